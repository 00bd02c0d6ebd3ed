import fc from "fast-check";

import { getCueStatus } from "../../../src/core/cues/getCueStatus";
import { listCueTimes } from "../../../src/core/cues/listCueTimes";
import { listStatusChanges } from "../../../src/core/cues/listStatusChanges";
import { planTriggers } from "../../../src/core/cues/planTriggers";
import type { CueRules } from "../../../src/models/CueRules";
import {
  ALL_INTERVALS_MIN,
  createScenarioArbitrary,
  SEED,
  ZONE_CASES,
} from "./support/arbitraries";
import { createRules, DAY_MS } from "./support/fixtures";
import {
  getExpectedOneShotPlan,
  getExpectedRepeatingPlan,
  getExpectedState,
  getMinuteIndex,
  listExpectedCues,
  listLocalMinutes,
  listMultiples,
  type LocalMinute,
} from "./support/reference";

describe.each(ZONE_CASES)("with %s in %s", (_description, timeZone, anchor) => {
  const anchorMs = Date.parse(anchor);
  let minutes: LocalMinute[];

  beforeAll(() => {
    minutes = listLocalMinutes(timeZone, anchorMs);
  });

  /** Runs `assertScenario` once per interval, each time with other random rules. */
  function assertProperty(
    assertScenario: (rules: CueRules, nowMs: number) => void,
  ) {
    const scenarioArbitrary = createScenarioArbitrary(timeZone, anchorMs);
    for (const intervalMin of ALL_INTERVALS_MIN) {
      fc.assert(
        fc.property(
          scenarioArbitrary,
          fc.constant(intervalMin),
          ({ rules, nowMs }) =>
            assertScenario({ ...rules, intervalMin }, nowMs),
        ),
        {
          seed: SEED + anchorMs / 1000 + intervalMin,
          numRuns: 1,
          unbiased: true,
        },
      );
    }
  }

  function assertCueTimes(rules: CueRules, fromMs: number) {
    const toMs = fromMs + 4 * DAY_MS;
    expect(listCueTimes(rules, { fromMs, toMs })).toEqual(
      listExpectedCues(rules, minutes, fromMs, toMs).map((cue) => cue.timeMs),
    );
  }

  test("listCueTimes equals the reference without exclusions", () => {
    for (const intervalMin of ALL_INTERVALS_MIN) {
      const rules = createRules({ intervalMin, timeZone });
      assertCueTimes(rules, anchorMs - 2 * DAY_MS);
    }
  });

  test("listCueTimes equals the reference", () => {
    assertProperty(assertCueTimes);
  });

  test("planTriggers without repeats equals the reference", () => {
    assertProperty((rules, nowMs) => {
      expect(planTriggers(rules, { nowMs, allowRepeats: false })).toEqual(
        getExpectedOneShotPlan(rules, minutes, nowMs),
      );
    });
  });

  test("planTriggers with repeats equals the reference", () => {
    assertProperty((rules, nowMs) => {
      expect(planTriggers(rules, { nowMs, allowRepeats: true })).toEqual(
        getExpectedRepeatingPlan(rules, minutes, nowMs),
      );
    });
  });

  test("getCueStatus equals the reference", () => {
    assertProperty((rules, nowMs) => {
      const [fromMs, toMs] = [nowMs - 14 * DAY_MS, nowMs + 14 * DAY_MS];
      const unpausedRules = {
        ...rules,
        pauseState: { paused: false, until: null },
      };
      const currentMinute = minutes[getMinuteIndex(minutes, nowMs)];
      const [nextCue] = listExpectedCues(rules, minutes, nowMs, toMs);
      const arcStart =
        listExpectedCues(unpausedRules, minutes, fromMs, nowMs).at(-1) ??
        listMultiples(rules, minutes, fromMs, nowMs).at(-1);

      expect(getCueStatus(rules, nowMs)).toEqual({
        state: getExpectedState(rules, currentMinute),
        nextCueMs: nextCue?.timeMs ?? null,
        arcStartMs: nextCue ? arcStart?.timeMs : null,
      });
    });
  });

  test("listStatusChanges lists exactly the minutes at which the reference changes", () => {
    assertProperty((rules, nowMs) => {
      const toMs = nowMs + 2 * DAY_MS;
      const rangeMinutes = minutes.slice(
        getMinuteIndex(minutes, nowMs),
        getMinuteIndex(minutes, toMs) + 1,
      );
      const cues = listExpectedCues(rules, minutes, nowMs, toMs + 14 * DAY_MS);
      const statuses = rangeMinutes.map((minute) => {
        const startMs = minute.timeMs < nowMs ? nowMs : minute.timeMs;
        const cueMs = cues.find((cue) => cue.timeMs > startMs)?.timeMs;
        return {
          startMs,
          state: getExpectedState(rules, minute),
          nextCueMs: cueMs && cueMs <= startMs + 14 * DAY_MS ? cueMs : null,
        };
      });
      const expected = statuses.filter(
        (status, index) =>
          index === 0 ||
          status.state !== statuses[index - 1].state ||
          status.nextCueMs !== statuses[index - 1].nextCueMs ||
          rangeMinutes[index].date !== rangeMinutes[index - 1].date,
      );

      expect(listStatusChanges(rules, { fromMs: nowMs, toMs })).toEqual(
        expected,
      );
    });
  });

  test("listStatusChanges agrees with getCueStatus at both ends of each item", () => {
    assertProperty((rules, nowMs) => {
      const toMs = nowMs + DAY_MS / 2;
      const changes = listStatusChanges(rules, { fromMs: nowMs, toMs });

      changes.forEach(({ startMs, ...status }, index) => {
        const lastMs = (changes[index + 1]?.startMs ?? toMs + 1) - 1;
        expect(getCueStatus(rules, startMs)).toMatchObject(status);
        expect(getCueStatus(rules, lastMs)).toMatchObject(status);
      });
    });
  });
});
