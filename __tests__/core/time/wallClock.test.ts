import {
  createWallClockReader,
  getNextOccurrenceMs,
  getWallClock,
} from "../../../src/core/time/wallClock";
import { ZONE_CASES } from "../cues/support/arbitraries";
import { DAY_MS, HOUR_MS } from "../cues/support/fixtures";

describe("getWallClock", () => {
  test.each([
    ["UTC", "2026-01-11", 0, 23 * 60 + 30],
    ["Europe/London", "2026-01-11", 0, 23 * 60 + 30],
    ["Europe/Berlin", "2026-01-12", 1, 30],
    ["Asia/Kathmandu", "2026-01-12", 1, 5 * 60 + 15],
    ["America/St_Johns", "2026-01-11", 0, 20 * 60],
    ["Pacific/Marquesas", "2026-01-11", 0, 14 * 60],
  ])("converts an instant to %s", (timeZone, date, weekday, minuteOfDay) => {
    expect(
      getWallClock(Date.parse("2026-01-11T23:30:59.999Z"), timeZone),
    ).toEqual({
      epochDay: Date.parse(date) / DAY_MS,
      weekday,
      minuteOfDay,
    });
  });

  test("supports local dates before 1970", () => {
    expect(getWallClock(-5 * DAY_MS, "UTC")).toEqual({
      epochDay: -5,
      weekday: 6,
      minuteOfDay: 0,
    });
  });

  test("throws for an unknown time zone", () => {
    expect(() => getWallClock(0, "Mars/Olympus")).toThrow(
      'No UTC offset for timeZone "Mars/Olympus" at timeMs 0',
    );
  });
});

describe("createWallClockReader", () => {
  test.each(ZONE_CASES)(
    "equals getWallClock around %s in %s",
    (_description, timeZone, anchor) => {
      const times = [5 * DAY_MS, -HOUR_MS, -1, 0, HOUR_MS, -5 * DAY_MS].map(
        (deltaMs) => Date.parse(anchor) + deltaMs,
      );
      expect(times.map(createWallClockReader(timeZone))).toEqual(
        times.map((timeMs) => getWallClock(timeMs, timeZone)),
      );
    },
  );
});

describe("getNextOccurrenceMs", () => {
  test.each([
    [
      "returns today's time if it is ahead",
      "2026-01-12T02:29+01:00",
      "2026-01-12T02:30+01:00",
    ],
    [
      "excludes afterMs itself",
      "2026-01-12T02:30+01:00",
      "2026-01-13T02:30+01:00",
    ],
    [
      "passes over a skipped time",
      "2026-03-28T12:00+01:00",
      "2026-03-30T02:30+02:00",
    ],
    [
      "returns the first occurrence of a repeated time",
      "2026-10-25T00:00+02:00",
      "2026-10-25T02:30+02:00",
    ],
    [
      "passes over the second occurrence of a repeated time",
      "2026-10-25T02:10+01:00",
      "2026-10-26T02:30+01:00",
    ],
  ])("%s", (_description, after, expected) => {
    expect(getNextOccurrenceMs(150, Date.parse(after), "Europe/Berlin")).toBe(
      Date.parse(expected),
    );
  });
});
