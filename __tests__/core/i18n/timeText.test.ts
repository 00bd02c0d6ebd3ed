import { millisecondsInMinute } from "date-fns/constants";

import { createFormatter } from "../../../src/core/i18n/createFormatter";
import { createI18n } from "../../../src/core/i18n/createI18n";
import { formatNextCue, getPeriodText } from "../../../src/core/i18n/cueText";
import {
  formatDuration,
  formatTimeLeft,
} from "../../../src/core/i18n/durationText";
import { type Language, LANGUAGES } from "../../../src/models/Language";
import { parseTime } from "../../support/runtimeData";

const i18n = createI18n("en");

function buildFormatter(language: Language, timeFormat = {}) {
  return createFormatter(i18n.getFixedT(language), {
    timeZone: "UTC",
    uses24HourClock: true,
    ...timeFormat,
  });
}

describe("formatTime", () => {
  it.each(LANGUAGES)("follows a 24-hour phone in %s", (language) => {
    expect(buildFormatter(language).formatTime(parseTime("22:05"))).toBe(
      "22:05",
    );
  });

  it.each([
    ["00:00", "12:00\u00A0AM"],
    ["09:05", "9:05\u00A0AM"],
    ["11:59", "11:59\u00A0AM"],
    ["12:00", "12:00\u00A0PM"],
    ["23:55", "11:55\u00A0PM"],
  ])("formats %s as %s on a 12-hour phone", (time, expected) => {
    const formatter = buildFormatter("en", { uses24HourClock: false });
    expect(formatter.formatTime(parseTime(time))).toBe(expected);
  });

  it("uses the given time zone", () => {
    const formatter = buildFormatter("en", { timeZone: "Asia/Kathmandu" });
    expect(formatter.formatTime(parseTime("20:00"))).toBe("01:45");
  });
});

it("formats a quiet period for a 12-hour phone", () => {
  const formatter = buildFormatter("en", { uses24HourClock: false });
  expect(getPeriodText(formatter, { start: "22:00", end: "07:30" })).toEqual({
    start: "10:00\u00A0PM",
    end: "7:30\u00A0AM",
  });
});

describe("formatNextCue", () => {
  it.each([
    ["2027-03-10T13:55", "Next cue at 13:55"],
    ["2027-03-10T14:00", "Next cue Wednesday at 14:00"],
  ])("at 14:00 on Tuesday, describes %s as %j", (time, expected) => {
    expect(
      formatNextCue(buildFormatter("en"), parseTime(time), parseTime("14:00")),
    ).toBe(expected);
  });

  it.each([
    ["01:15", true, "a la 01:15"],
    ["11:15", true, "a las 11:15"],
    ["13:15", true, "a las 13:15"],
    ["13:15", false, "a la 1:15"],
  ])(
    "selects the Spanish article for %s with uses24HourClock %s",
    (time, uses24HourClock, expected) => {
      const formatter = buildFormatter("es", { uses24HourClock });
      expect(
        formatNextCue(formatter, parseTime(time), parseTime("00:00")),
      ).toContain(expected);
    },
  );
});

it.each([
  [45, "45 min"],
  [60, "1 hour"],
  [90, "1 h 30 min"],
  [180, "3 hours"],
])("formats a duration of %d minutes as %j", (durationMin, expected) => {
  expect(formatDuration(i18n.t, durationMin)).toBe(expected);
});

it.each([
  [0.1, "in 1 minute"],
  [37.5, "in 38 minutes"],
  [59.5, "in 1 hour"],
  [158, "in 2 h 38 min"],
  [2880, "in 2 days"],
])("formats %d remaining minutes as %j", (durationMin, expected) => {
  expect(formatTimeLeft(i18n.t, durationMin * millisecondsInMinute)).toBe(
    expected,
  );
});
