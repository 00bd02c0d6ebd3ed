import {
  createQuietRules,
  NIGHTLY_QUIET_RULES,
} from "../core/cues/support/fixtures";
import {
  describeDeliveredCues,
  describeExpectedCues,
} from "./support/expectedCues";
import { ITINERARIES, runItinerary } from "./support/itineraries";

const QUIET_RULES = {
  no: createQuietRules({}),
  nightly: NIGHTLY_QUIET_RULES,
  weekday: createQuietRules({ weekday: "22:00-07:00" }),
  // Each cue costs one rebuild, so the shortest interval runs eight hours a day.
  long: createQuietRules({ weekday: "17:00-09:00", weekend: "17:00-09:00" }),
};

const TIMEOUT_MS = 300_000;

describe("30 days on Android with no launch and no background refresh", () => {
  it.each([
    [5, "long", "autumn, westward"],
    [15, "nightly", "spring, eastward"],
    [45, "no", "autumn, westward"],
    [60, "weekday", "spring, eastward"],
  ] as const)(
    "delivers exactly the expected cues at %i minutes with %s quiet hours (%s)",
    async (intervalMin, quietRulesName, itineraryName) => {
      const rules = { intervalMin, quietRules: QUIET_RULES[quietRulesName] };
      const periods = ITINERARIES[itineraryName];

      const device = await runItinerary("android", rules, periods);

      expect(describeDeliveredCues(device)).toEqual(
        describeExpectedCues(rules, periods),
      );
    },
    TIMEOUT_MS,
  );
});
