import { listSuggestions } from "../../../src/core/suggestions/listSuggestions";
import {
  createHourMask,
  createMeeting,
  createPause,
  createQuietRules,
  createRules,
  DAY_MS,
  parseBerlinTime,
  toIso,
} from "../cues/support/fixtures";

// Days of January 2026. The last 14 days are Saturday 10 through Friday 23.
const NOW_MS = parseBerlinTime("2026-01-23", "23:45");
const FIVE_WEEKDAYS = [12, 13, 14, 15, 16];
const FOUR_WEEKEND_DAYS = [10, 11, 17, 18];

function createPauseLog(daysOfMonth: number[], timeOfDay = "13:20") {
  return daysOfMonth.map((dayOfMonth) => ({
    at: toIso(
      parseBerlinTime(
        `2026-01-${String(dayOfMonth).padStart(2, "0")}`,
        timeOfDay,
      ),
    ),
    minutesPaused: 120,
  }));
}

const DEFAULT_INPUTS = {
  rules: createRules(),
  pauseLog: createPauseLog(FIVE_WEEKDAYS),
  dismissedSuggestionIds: [] as string[],
  nowMs: NOW_MS,
};

function listIds(overrides: Partial<typeof DEFAULT_INPUTS>) {
  return listSuggestions({ ...DEFAULT_INPUTS, ...overrides }).map(
    (suggestion) => suggestion.id,
  );
}

describe("threshold", () => {
  test("five days propose the clock hour in which the pauses began", () => {
    expect(listSuggestions(DEFAULT_INPUTS)).toEqual([
      {
        id: "weekday-13",
        rule: { id: "weekday", enabled: true, start: "13:00", end: "14:00" },
        reasonKey: "suggestions.reason.weekday",
      },
    ]);
  });

  test.each([
    ["four days", createPauseLog([12, 13, 14, 15])],
    ["five pauses on four dates", createPauseLog([12, 13, 14, 15, 15])],
    [
      "five days in two clock hours",
      [
        ...createPauseLog([12, 13, 14], "13:59"),
        ...createPauseLog([15, 16], "14:00"),
      ],
    ],
    [
      "four days and one before the last 14",
      createPauseLog([9, 12, 13, 14, 15]),
    ],
    ["four days and one in the future", createPauseLog([12, 13, 14, 15, 26])],
  ])("%s propose nothing", (_description, pauseLog) => {
    expect(listIds({ pauseLog })).toEqual([]);
  });

  test("the last 14 days are today and the 13 dates before it", () => {
    const pauseLog = createPauseLog([10, 12, 13, 14, 23]);
    expect(listIds({ pauseLog })).toEqual(["weekday-13"]);
  });
});

describe("proposed rule", () => {
  test("is for weekends if most dates are weekend days", () => {
    const pauseLog = createPauseLog([...FOUR_WEEKEND_DAYS, 12, 13, 14]);
    expect(listIds({ pauseLog })).toEqual(["weekend-13"]);
  });

  test("is for weekdays on a tie", () => {
    const pauseLog = createPauseLog([...FOUR_WEEKEND_DAYS, 12, 13, 14, 15]);
    expect(listIds({ pauseLog })).toEqual(["weekday-13"]);
  });

  test("uses the hour of the rules' time zone", () => {
    const rules = createRules({ timeZone: "Asia/Kathmandu" });
    expect(listIds({ rules })).toEqual(["weekday-18"]);
  });

  test("ends at 00:00 for hour 23", () => {
    const pauseLog = createPauseLog(FIVE_WEEKDAYS, "23:10");
    const [{ rule }] = listSuggestions({ ...DEFAULT_INPUTS, pauseLog });
    expect(rule).toMatchObject({ start: "23:00", end: "00:00" });
  });
});

describe("existing exclusions", () => {
  test.each([
    ["it is switched off", { hourMask: createHourMask([13]) }],
    [
      "the rule for those days covers it",
      { quietRules: createQuietRules({ weekday: "12:00-14:00" }) },
    ],
    ["no multiple of the interval falls in it", { intervalMin: 120 }],
  ])("the hour is not proposed if %s", (_description, overrides) => {
    expect(listIds({ rules: createRules(overrides) })).toEqual([]);
  });

  test.each([
    [
      "night quiet hours",
      { quietRules: createQuietRules({ weekday: "22:00-07:00" }) },
    ],
    [
      "a rule for the other days",
      { quietRules: createQuietRules({ weekend: "12:00-14:00" }) },
    ],
    [
      "a rule that covers part of it",
      {
        intervalMin: 15,
        quietRules: createQuietRules({ weekday: "12:00-13:30" }),
      },
    ],
    ["a pause", { pauseState: createPause(null) }],
    [
      "meetings",
      { meetingBlocks: [createMeeting(NOW_MS, NOW_MS + 30 * DAY_MS)] },
    ],
  ])("the hour is proposed despite %s", (_description, overrides) => {
    expect(listIds({ rules: createRules(overrides) })).toEqual(["weekday-13"]);
  });
});

describe("with four qualifying hours", () => {
  const pauseLog = [
    ...createPauseLog(FIVE_WEEKDAYS, "15:00"),
    ...createPauseLog(FIVE_WEEKDAYS, "09:00"),
    ...createPauseLog([...FIVE_WEEKDAYS, 19], "17:00"),
    ...createPauseLog(FIVE_WEEKDAYS, "11:00"),
  ];

  test("lists three: the most frequent first, then the earliest", () => {
    expect(listIds({ pauseLog })).toEqual([
      "weekday-17",
      "weekday-9",
      "weekday-11",
    ]);
  });

  test("omits a dismissed suggestion before applying the limit", () => {
    const dismissedSuggestionIds = ["weekday-17"];
    expect(listIds({ pauseLog, dismissedSuggestionIds })).toEqual([
      "weekday-9",
      "weekday-11",
      "weekday-15",
    ]);
  });
});
