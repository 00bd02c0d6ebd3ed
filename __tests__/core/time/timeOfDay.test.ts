import {
  formatTimeOfDay,
  parseTimeOfDay,
} from "../../../src/core/time/timeOfDay";

describe.each([
  ["00:00", 0],
  ["07:05", 425],
  ["23:59", 1439],
])("%s is minute %i", (timeOfDay, minuteOfDay) => {
  test("parseTimeOfDay", () => {
    expect(parseTimeOfDay(timeOfDay)).toBe(minuteOfDay);
  });

  test("formatTimeOfDay", () => {
    expect(formatTimeOfDay(minuteOfDay)).toBe(timeOfDay);
  });
});
