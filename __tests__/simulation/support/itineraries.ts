import type { PlatformName } from "../../../src/core/services/AppServices";
import type { CueRules } from "../../../src/models/CueRules";
import { HOUR_MS } from "../../core/cues/support/fixtures";
import { setUpDevice } from "./device";
import type { Period } from "./expectedCues";

const PROCESS_LIFETIME_MS = 5 * HOUR_MS;

function createPeriod(timeZone: string, from: string, to: string): Period {
  const parseUtcTime = (text: string) => Date.parse(`2027-${text}Z`);
  return { timeZone, fromMs: parseUtcTime(from), toMs: parseUtcTime(to) };
}

/** Each lasts 30 days. A gap between periods is a reboot, and a new time zone is a flight. */
export const ITINERARIES = {
  // London's clocks go forward on March 28.
  "spring, eastward": [
    createPeriod("Europe/London", "03-15T09:02", "03-19T12:52"),
    createPeriod("Europe/London", "03-19T16:07", "04-02T11:22"),
    createPeriod("Asia/Kolkata", "04-02T11:22", "04-14T09:02"),
  ],
  // Berlin's clocks go back on October 31, and New York's on November 7. The
  // device is off for longer than its pending triggers last.
  "autumn, westward": [
    createPeriod("Europe/Berlin", "10-18T09:02", "10-22T18:33"),
    createPeriod("Europe/Berlin", "10-25T07:41", "11-03T15:22"),
    createPeriod("America/New_York", "11-03T15:22", "11-17T09:02"),
  ],
};

/** Sets the app up, then runs `periods` without opening it. */
export async function runItinerary(
  platformName: PlatformName,
  { intervalMin, ...records }: Pick<CueRules, "intervalMin" | "quietRules">,
  periods: Period[],
) {
  const device = await setUpDevice(platformName, {
    startMs: periods[0].fromMs,
    timeZone: periods[0].timeZone,
    settings: { intervalMin },
    records,
  });
  const { clock } = device.fakes;
  for (const { timeZone, fromMs, toMs } of periods) {
    if (fromMs > clock.getNowMs()) {
      await device.powerOffUntil(fromMs);
    }
    if (timeZone !== clock.getTimeZone()) {
      await device.changeTimeZone(timeZone);
    }
    while (clock.getNowMs() < toMs) {
      await device.advanceTo(
        Math.min(clock.getNowMs() + PROCESS_LIFETIME_MS, toMs),
      );
      device.killProcess();
    }
  }
  return device;
}
