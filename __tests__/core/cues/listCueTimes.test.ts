import { listCueTimes } from "../../../src/core/cues/listCueTimes";
import type { CueRules } from "../../../src/models/CueRules";
import {
  createHourMask,
  createLocalFormatter,
  createMeeting,
  createPause,
  createQuietRules,
  createRules,
  DAY_MS,
  FRIDAY,
  HOUR_MS,
  MONDAY,
  parseBerlinTime,
  SATURDAY,
  SUNDAY,
  toIso,
  TUESDAY,
} from "./support/fixtures";

/** Lists the cues of one local date as "HH:MM". */
function listDayCues(rules: CueRules, date: string) {
  const dateMs = Date.parse(date);
  return listCueTimes(rules, {
    fromMs: dateMs - DAY_MS,
    toMs: dateMs + 2 * DAY_MS,
  })
    .map(createLocalFormatter(rules.timeZone))
    .filter((localTime) => localTime.startsWith(date))
    .map((localTime) => localTime.slice(-5));
}

/** Lists the full hours from `firstHour` through `lastHour` as "HH:00". */
function listHours(firstHour: number, lastHour: number) {
  return Array.from(
    { length: lastHour - firstHour + 1 },
    (_, index) => `${String(firstHour + index).padStart(2, "0")}:00`,
  );
}

function createMondayMeeting(start: string, end: string) {
  return createMeeting(
    parseBerlinTime(MONDAY, start),
    parseBerlinTime(MONDAY, end),
  );
}

describe("interval", () => {
  test("counts multiples from local midnight", () => {
    const cues = listDayCues(createRules({ intervalMin: 45 }), MONDAY);
    expect(cues.slice(0, 3)).toEqual(["00:00", "00:45", "01:30"]);
  });

  test("restarts each day: 35 minutes gives 23:55, then 00:00", () => {
    const rules = createRules({ intervalMin: 35 });
    expect(listDayCues(rules, MONDAY).at(-1)).toBe("23:55");
    expect(listDayCues(rules, TUESDAY)[0]).toBe("00:00");
  });
});

describe("range", () => {
  const fromMs = parseBerlinTime(MONDAY, "10:00");

  test("excludes fromMs and includes toMs", () => {
    const toMs = fromMs + HOUR_MS;
    expect(listCueTimes(createRules(), { fromMs, toMs })).toEqual([toMs]);
  });

  test("is empty if toMs precedes fromMs", () => {
    const toMs = fromMs - 3 * DAY_MS;
    expect(listCueTimes(createRules(), { fromMs, toMs })).toEqual([]);
  });

  test("throws for an unknown time zone", () => {
    const rules = createRules({ timeZone: "Mars/Olympus" });
    expect(() =>
      listCueTimes(rules, { fromMs, toMs: fromMs + DAY_MS }),
    ).toThrow('timeZone "Mars/Olympus"');
  });
});

describe("daylight saving", () => {
  test("a skipped time has no cue", () => {
    expect(listDayCues(createRules(), "2026-03-29")).toEqual([
      ...listHours(0, 1),
      ...listHours(3, 23),
    ]);
  });

  test("a repeated time has one cue, at its first occurrence", () => {
    const cueTimes = listCueTimes(createRules(), {
      fromMs: Date.parse("2026-10-25T01:30+02:00"),
      toMs: Date.parse("2026-10-25T03:00+01:00"),
    });
    expect(cueTimes.map(toIso)).toEqual([
      "2026-10-25T00:00:00.000Z",
      "2026-10-25T02:00:00.000Z",
    ]);
  });
});

test("an hour that is switched off has no cues", () => {
  const rules = createRules({
    intervalMin: 15,
    hourMask: createHourMask([15]),
  });
  expect(listDayCues(rules, MONDAY).slice(59, 61)).toEqual(["14:45", "16:00"]);
});

describe("quiet rules", () => {
  const night = "22:00-07:00";

  test.each([
    [{ weekday: night }, FRIDAY, listHours(7, 21)],
    [{ weekday: night }, SATURDAY, listHours(7, 23)],
    [{ weekday: night }, SUNDAY, listHours(0, 23)],
    [{ weekday: night }, MONDAY, listHours(7, 21)],
    [{ weekday: night, weekend: "23:00-10:00" }, SATURDAY, listHours(10, 22)],
    [{ weekday: night, weekend: "23:00-10:00" }, SUNDAY, listHours(10, 22)],
    [{ weekday: night, weekend: "23:00-10:00" }, MONDAY, listHours(7, 21)],
    [
      { weekday: night, weekend: "13:00-15:00" },
      SATURDAY,
      [...listHours(7, 12), ...listHours(15, 23)],
    ],
    [{ weekend: "23:00-10:00" }, MONDAY, listHours(10, 23)],
  ])("%j gives the expected cues on %s", (periods, date, expected) => {
    const rules = createRules({ quietRules: createQuietRules(periods) });
    expect(listDayCues(rules, date)).toEqual(expected);
  });

  test("an end of 00:00 means 24:00", () => {
    const quietRules = createQuietRules({ weekday: "22:00-00:00" });
    expect(listDayCues(createRules({ quietRules }), MONDAY)).toEqual(
      listHours(0, 21),
    );
  });

  test("a rule that ends at 00:00 lets the previous night's period continue", () => {
    const quietRules = createQuietRules({
      weekday: night,
      weekend: "23:00-00:00",
    });
    expect(listDayCues(createRules({ quietRules }), SATURDAY)).toEqual(
      listHours(7, 22),
    );
  });
});

describe("pause", () => {
  test("a pause until 06:00 lets the 06:00 cue fire", () => {
    const pauseState = createPause(parseBerlinTime(MONDAY, "06:00"));
    expect(listDayCues(createRules({ pauseState }), MONDAY)).toEqual(
      listHours(6, 23),
    );
  });

  test("a pause without an end excludes every cue", () => {
    const pauseState = createPause(null);
    expect(listDayCues(createRules({ pauseState }), MONDAY)).toEqual([]);
  });
});

describe("meetings", () => {
  test("a meeting includes its start and excludes its end", () => {
    const meetingBlocks = [createMondayMeeting("10:00", "11:00")];
    expect(listDayCues(createRules({ meetingBlocks }), MONDAY)).toEqual([
      ...listHours(0, 9),
      ...listHours(11, 23),
    ]);
  });

  test("unsorted, overlapping and nested meetings exclude their union", () => {
    const meetingBlocks = [
      createMondayMeeting("12:30", "14:30"),
      createMondayMeeting("09:00", "13:00"),
      createMondayMeeting("10:00", "10:30"),
    ];
    expect(listDayCues(createRules({ meetingBlocks }), MONDAY)).toEqual([
      ...listHours(0, 8),
      ...listHours(15, 23),
    ]);
  });

  test("an overnight meeting excludes cues on both dates", () => {
    const meeting = createMeeting(
      parseBerlinTime(MONDAY, "23:00"),
      parseBerlinTime(TUESDAY, "02:00"),
    );
    const rules = createRules({ meetingBlocks: [meeting] });
    expect(listDayCues(rules, MONDAY)).toEqual(listHours(0, 22));
    expect(listDayCues(rules, TUESDAY)).toEqual(listHours(2, 23));
  });

  test("a meeting that does not end after its start excludes nothing", () => {
    const meetingBlocks = [
      createMondayMeeting("10:00", "10:00"),
      createMondayMeeting("15:00", "12:00"),
    ];
    expect(listDayCues(createRules({ meetingBlocks }), MONDAY)).toEqual(
      listHours(0, 23),
    );
  });
});
