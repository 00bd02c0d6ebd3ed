import fc from "fast-check";

import type { CueRules } from "../../src/models/CueRules";
import {
  createHourMask,
  createPause,
  createQuietRules,
  DAY_MS,
  MINUTE_MS,
  NIGHTLY_QUIET_RULES,
} from "../core/cues/support/fixtures";
import { listCues, setUpDevice } from "./support/device";
import {
  describeDeliveredCues,
  describeExpectedCues,
  type Period,
} from "./support/expectedCues";
import { ITINERARIES, runItinerary } from "./support/itineraries";

const OPEN_APP_TEXT = "Open Emberbell to keep your cues going";
const TIMEOUT_MS = 60_000;

describe.each(Object.entries(ITINERARIES))(
  "30 days on iOS with no launch and no background refresh (%s)",
  (_, periods) => {
    it.each([15, 30, 60])(
      "delivers exactly the expected cues at %i minutes with nightly quiet hours",
      async (intervalMin) => {
        const rules = { intervalMin, quietRules: NIGHTLY_QUIET_RULES };

        const device = await runItinerary("ios", rules, periods);

        expect(describeDeliveredCues(device)).toEqual(
          describeExpectedCues(rules, periods),
        );
      },
      TIMEOUT_MS,
    );
  },
);

function createMonth(timeZone: string, start: string): Period {
  const fromMs = Date.parse(start);
  return { timeZone, fromMs, toMs: fromMs + 30 * DAY_MS };
}

const quietPeriodArbitrary = fc.constantFrom(
  "22:00-07:00",
  "23:30-10:00",
  "13:00-15:00",
  "18:00-00:00",
);

const rulesArbitrary = fc.record({
  intervalMin: fc.integer({ min: 1, max: 36 }).map((step) => step * 5),
  hourMask: fc
    .uniqueArray(fc.integer({ min: 0, max: 23 }), { maxLength: 12 })
    .map(createHourMask),
  quietRules: fc
    .record(
      { weekday: quietPeriodArbitrary, weekend: quietPeriodArbitrary },
      { requiredKeys: [] },
    )
    .map(createQuietRules),
});

describe.each([
  createMonth("Europe/Berlin", "2027-03-26T13:32Z"),
  createMonth("America/New_York", "2027-11-05T20:47Z"),
  createMonth("Asia/Kathmandu", "2027-01-11T04:01Z"),
])("30 days on iOS with any settings in $timeZone", (period) => {
  async function runMonth({
    intervalMin,
    ...records
  }: Omit<CueRules, "timeZone" | "meetingBlocks">) {
    const device = await setUpDevice("ios", {
      startMs: period.fromMs,
      timeZone: period.timeZone,
      settings: { intervalMin },
      records,
    });
    await device.advanceTo(period.toMs);
    return device;
  }

  const pauseArbitrary = fc
    .integer({ min: 0, max: 900 })
    .map((pauseMin) => createPause(period.fromMs + pauseMin * MINUTE_MS));

  it(
    "delivers every cue up to the request to open the app, and no forbidden one",
    () =>
      fc.assert(
        fc.asyncProperty(
          rulesArbitrary,
          pauseArbitrary,
          async (baseRules, pauseState) => {
            const rules = { ...baseRules, pauseState };
            const device = await runMonth(rules);

            const delivered = describeDeliveredCues(device);
            const expected = describeExpectedCues(rules, [period]);
            const requestIndex = listCues(device).findIndex(
              ({ body }) => body === OPEN_APP_TEXT,
            );
            const endIndex = requestIndex === -1 ? Infinity : requestIndex + 1;
            expect(delivered.slice(0, endIndex)).toEqual(
              expected.slice(0, endIndex),
            );
            expect(delivered.filter((cue) => !expected.includes(cue))).toEqual(
              [],
            );
          },
        ),
        { seed: 1, numRuns: 20 },
      ),
    TIMEOUT_MS,
  );
});
