import fc from "fast-check";

import { listCueTimes } from "../../../src/core/cues/listCueTimes";
import {
  acceptSuggestion,
  affectsEveryDay,
} from "../../../src/core/suggestions/acceptSuggestion";
import { formatTimeOfDay } from "../../../src/core/time/timeOfDay";
import { createDefaultRecords } from "../../../src/models/AppRecords";
import type { QuietRuleId } from "../../../src/models/QuietRule";
import type { Suggestion } from "../../../src/models/Suggestion";
import { createScenarioArbitrary, SEED } from "../cues/support/arbitraries";
import {
  ALL_HOURS,
  createHourMask,
  createQuietRules,
  DAY_MS,
  MONDAY,
  NIGHTLY_QUIET_RULES,
} from "../cues/support/fixtures";

const DEFAULT_RECORDS = createDefaultRecords("en");

function createSuggestion(id: QuietRuleId, hour: number): Suggestion {
  const [start, end] = [hour, (hour + 1) % 24].map((boundaryHour) =>
    formatTimeOfDay(boundaryHour * 60),
  );
  return {
    id: `${id}-${hour}`,
    rule: { id, enabled: true, start, end },
    reasonKey: `suggestions.reason.${id}`,
  };
}

const SUGGESTION = createSuggestion("weekday", 13);

test("a disabled target rule becomes the suggested period", () => {
  expect(acceptSuggestion(DEFAULT_RECORDS, SUGGESTION)).toEqual({
    ...DEFAULT_RECORDS,
    quietRules: createQuietRules({ weekday: "13:00-14:00" }),
  });
});

test("with night quiet hours set, the hour is switched off instead", () => {
  const records = { ...DEFAULT_RECORDS, quietRules: NIGHTLY_QUIET_RULES };
  expect(acceptSuggestion(records, SUGGESTION)).toEqual({
    ...records,
    hourMask: createHourMask([13]),
  });
});

test("accepting twice equals accepting once", () => {
  const records = acceptSuggestion(DEFAULT_RECORDS, SUGGESTION);
  expect(acceptSuggestion(records, SUGGESTION)).toEqual(records);
});

test.each([
  [{}, false],
  [{ weekend: "22:00-07:00" }, false],
  [{ weekday: "22:00-07:00" }, true],
])(
  "affectsEveryDay for a weekday suggestion with %j is %s",
  (periods, expected) => {
    expect(affectsEveryDay(createQuietRules(periods), SUGGESTION)).toBe(
      expected,
    );
  },
);

test("accepting removes the hour's cues on the announced days and changes no other cue", () => {
  const fromMs = Date.parse(MONDAY);
  const range = { fromMs, toMs: fromMs + 7 * DAY_MS };
  fc.assert(
    fc.property(
      createScenarioArbitrary("UTC", fromMs),
      fc.constantFrom<QuietRuleId>("weekday", "weekend"),
      fc.constantFrom(...ALL_HOURS),
      (scenario, ruleId, hour) => {
        const rules = { ...scenario.rules, intervalMin: 30 };
        const suggestion = createSuggestion(ruleId, hour);
        const isEveryDay = affectsEveryDay(rules.quietRules, suggestion);
        const expected = listCueTimes(rules, range).filter((timeMs) => {
          const date = new Date(timeMs);
          const isWeekend = [0, 6].includes(date.getUTCDay());
          const isTargetDay =
            isEveryDay || isWeekend === (ruleId === "weekend");
          return !(isTargetDay && date.getUTCHours() === hour);
        });

        const { hourMask, quietRules } = acceptSuggestion(
          { ...DEFAULT_RECORDS, ...rules },
          suggestion,
        );

        expect(listCueTimes({ ...rules, hourMask, quietRules }, range)).toEqual(
          expected,
        );
      },
    ),
    { seed: SEED, numRuns: 300 },
  );
});
