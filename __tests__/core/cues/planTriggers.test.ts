import { planTriggers } from "../../../src/core/cues/planTriggers";
import type { CueRules } from "../../../src/models/CueRules";
import {
  ALL_HOURS,
  createHourMask,
  createLocalFormatter,
  createMeeting,
  createPause,
  createQuietRules,
  createRules,
  DAY_MS,
  FRIDAY,
  HOUR_MS,
  MINUTE_MS,
  MONDAY,
  NIGHTLY_QUIET_RULES,
  parseBerlinTime,
  TUESDAY,
} from "./support/fixtures";

const NOW_MS = parseBerlinTime(MONDAY, "13:30");
const formatBerlinTime = createLocalFormatter("Europe/Berlin");

function planOneShots(rules: CueRules, nowMs = NOW_MS) {
  return planTriggers(rules, { nowMs, allowRepeats: false });
}

function planWithRepeats(rules: CueRules, nowMs = NOW_MS) {
  const plan = planTriggers(rules, { nowMs, allowRepeats: true });
  return {
    plan,
    daily: plan.filter((trigger) => trigger.repeatsDaily),
    oneShots: plan.filter((trigger) => !trigger.repeatsDaily),
  };
}

describe("without repeats", () => {
  test("lists the cues of the next 48 hours as one-shots", () => {
    expect(planOneShots(createRules())).toEqual(
      Array.from({ length: 48 }, (_, index) => ({
        fireAtMs: parseBerlinTime(MONDAY, "14:00") + index * HOUR_MS,
        repeatsDaily: false,
        minuteOfDay: ((14 + index) % 24) * 60,
      })),
    );
  });

  test("keeps the earliest 60 cues", () => {
    const plan = planOneShots(createRules({ intervalMin: 5 }));
    expect(plan).toHaveLength(60);
    expect(plan[59].fireAtMs).toBe(NOW_MS + 300 * MINUTE_MS);
  });

  test("lists the first later cue if 48 hours have none", () => {
    const quietRules = createQuietRules({
      weekday: "22:00-07:00",
      weekend: "00:00-23:59",
    });
    const plan = planOneShots(
      createRules({ quietRules }),
      parseBerlinTime(FRIDAY, "21:30"),
    );
    expect(plan.map((trigger) => trigger.fireAtMs)).toEqual([
      parseBerlinTime(MONDAY, "07:00"),
    ]);
  });
});

describe("with repeats", () => {
  test("hourly gives 24 daily triggers, each at its next cue", () => {
    const { plan } = planWithRepeats(createRules());
    expect(plan).toEqual(
      planOneShots(createRules())
        .slice(0, 24)
        .map((trigger) => ({ ...trigger, repeatsDaily: true })),
    );
  });

  test("15 minutes with nightly quiet hours gives 60 daily triggers", () => {
    const { daily, oneShots } = planWithRepeats(
      createRules({ intervalMin: 15, quietRules: NIGHTLY_QUIET_RULES }),
    );
    expect([daily.length, oneShots.length]).toEqual([60, 0]);
  });

  test("a pause over 14:00 gives 14 daily triggers, and one-shots for 14:00 from tomorrow on", () => {
    const pauseState = createPause(parseBerlinTime(MONDAY, "14:30"));
    const { daily, oneShots } = planWithRepeats(
      createRules({ pauseState, quietRules: NIGHTLY_QUIET_RULES }),
    );
    expect(daily).toHaveLength(14);
    expect(oneShots.map((trigger) => trigger.fireAtMs)).toEqual(
      Array.from(
        { length: 27 },
        (_, index) => parseBerlinTime(TUESDAY, "14:00") + index * DAY_MS,
      ),
    );
  });

  test("5 minutes gives 60 one-shots", () => {
    const { daily, oneShots } = planWithRepeats(
      createRules({ intervalMin: 5 }),
    );
    expect([daily.length, oneShots.length]).toEqual([0, 60]);
  });

  test("one-shots fill the plan up to 60 triggers", () => {
    const quietRules = createQuietRules({ weekend: "22:00-07:00" });
    const { daily, oneShots } = planWithRepeats(createRules({ quietRules }));
    expect([daily.length, oneShots.length]).toEqual([15, 45]);
  });

  test("a meeting on day 27 makes its time of day a one-shot", () => {
    const startMs = parseBerlinTime(MONDAY, "10:00") + 27 * DAY_MS;
    const meetingBlocks = [createMeeting(startMs, startMs + HOUR_MS)];
    const { oneShots } = planWithRepeats(createRules({ meetingBlocks }));
    expect(oneShots.map((trigger) => trigger.minuteOfDay)).toEqual(
      Array(27).fill(600),
    );
  });

  test("a time that daylight saving skips stays daily, starting at its next cue", () => {
    const { daily } = planWithRepeats(
      createRules(),
      parseBerlinTime("2026-03-28", "23:30"),
    );
    expect(daily).toHaveLength(24);
    expect(formatBerlinTime(daily[23].fireAtMs)).toBe("2026-03-30 02:00");
  });

  test("uses one-shots if exactly 60 times of day qualify and other cues remain", () => {
    const quietRules = createQuietRules({
      weekday: "22:00-07:00",
      weekend: "23:00-07:00",
    });
    const rules = createRules({ intervalMin: 15, quietRules });
    expect(planWithRepeats(rules).plan).toEqual(planOneShots(rules));
  });

  test("uses one-shots if the daily triggers would displace an earlier cue", () => {
    // 07:00 to 11:00 is daily (48 triggers), which leaves 12 for the afternoon.
    const rules = createRules({
      intervalMin: 5,
      quietRules: createQuietRules({
        weekday: "22:00-07:00",
        weekend: "11:00-07:00",
      }),
    });
    expect(planWithRepeats(rules).plan).toEqual(planOneShots(rules));
  });
});

describe.each([false, true])("with allowRepeats %s", (allowRepeats) => {
  test.each([
    ["during a pause without an end", { pauseState: createPause(null) }],
    ["if every hour is off", { hourMask: createHourMask(ALL_HOURS) }],
  ])("the plan is empty %s", (_description, overrides) => {
    expect(
      planTriggers(createRules(overrides), { nowMs: NOW_MS, allowRepeats }),
    ).toEqual([]);
  });
});
