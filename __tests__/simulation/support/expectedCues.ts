import type { SimulatedDevice } from "../../../dev/simulation/SimulatedDevice";
import type { CueRules } from "../../../src/models/CueRules";
import { createRules, HOUR_MS, toIso } from "../../core/cues/support/fixtures";
import {
  listExpectedCues,
  listLocalMinutes,
  type LocalMinute,
} from "../../core/cues/support/reference";
import { listCues } from "./device";

/** A period in which the device is powered on and stays in one time zone. */
export interface Period {
  timeZone: string;
  fromMs: number;
  toMs: number;
}

const minutesByPeriod = new WeakMap<Period, LocalMinute[]>();

function getLocalMinutes(period: Period) {
  const minutes =
    minutesByPeriod.get(period) ??
    listLocalMinutes(
      period.timeZone,
      period.fromMs - (period.fromMs % HOUR_MS),
    );
  minutesByPeriod.set(period, minutes);
  return minutes;
}

/** Lists "<UTC time> <local HH:MM>" for each cue, using no code from src/. */
export function describeExpectedCues(
  rules: Partial<CueRules>,
  periods: Period[],
) {
  return periods
    .flatMap((period) =>
      listExpectedCues(
        createRules(rules),
        getLocalMinutes(period),
        period.fromMs,
        period.toMs,
      ),
    )
    .map(
      ({ timeMs, minuteOfDay }) =>
        `${toIso(timeMs)} ${toIso(minuteOfDay * 60_000).slice(11, 16)}`,
    );
}

/** Lists "<UTC time> <title>" for each delivered cue. */
export function describeDeliveredCues(device: SimulatedDevice) {
  return listCues(device).map(
    ({ timeMs, title }) => `${toIso(timeMs)} ${title}`,
  );
}
