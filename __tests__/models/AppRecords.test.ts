import fc from "fast-check";

import {
  createDefaultRecords,
  parseRecords,
} from "../../src/models/AppRecords";
import { toIsoTime } from "../support/runtimeData";

const DEFAULTS = createDefaultRecords("en");

describe("defaults", () => {
  it("are an hourly soft bell, Dawn and the analog clock, before onboarding", () => {
    expect(DEFAULTS.settings).toEqual({
      intervalMin: 60,
      cueType: "chime",
      chimeId: "softBell",
      voiceId: "amber",
      themeId: "dawn",
      clockStyle: "analog",
      language: "en",
      countdownNotif: false,
      calendarSync: false,
      calendarIds: [],
      onboarded: false,
    });
  });

  it("exclude no cue", () => {
    expect(DEFAULTS).toMatchObject({
      hourMask: { hours: Array(24).fill(true) },
      pauseState: { paused: false, until: null },
      quietRules: [
        { id: "weekday", enabled: false, start: "22:00", end: "07:00" },
        { id: "weekend", enabled: false, start: "22:00", end: "07:00" },
      ],
    });
  });
});

describe("parseRecords", () => {
  it.each([
    ["intervalMin", 0],
    ["intervalMin", 17],
    ["intervalMin", 185],
    ["intervalMin", "15"],
    ["cueType", "siren"],
    ["chimeId", "amber"],
    ["voiceId", "toString"],
    ["themeId", null],
    ["language", "it"],
    ["countdownNotif", "yes"],
    ["calendarIds", "work"],
  ])("replaces only the invalid setting %s: %j", (field, value) => {
    const validFields = { clockStyle: "digital", onboarded: true };
    const { settings } = parseRecords(
      { settings: { ...validFields, [field]: value } },
      "en",
    );
    expect(settings).toEqual({ ...DEFAULTS.settings, ...validFields });
  });

  it.each([5, 180])("accepts the interval %d", (intervalMin) => {
    expect(
      parseRecords({ settings: { intervalMin } }, "en").settings.intervalMin,
    ).toBe(intervalMin);
  });

  it("keeps the valid flags of a truncated hour mask", () => {
    const { hourMask } = parseRecords(
      { hourMask: { hours: [false, 0, false] } },
      "en",
    );
    expect(hourMask.hours).toEqual([
      false,
      true,
      false,
      ...Array(21).fill(true),
    ]);
  });

  it("keeps the valid fields of a quiet rule", () => {
    const rule = { id: "weekend", enabled: true, start: "25:00", end: "09:30" };
    expect(parseRecords({ quietRules: [null, rule] }, "en").quietRules).toEqual(
      [DEFAULTS.quietRules[0], { ...rule, start: "22:00" }],
    );
  });

  it("replaces a quiet period whose start equals its end", () => {
    const rule = { id: "weekday", enabled: true, start: "09:00", end: "09:00" };
    expect(parseRecords({ quietRules: [rule] }, "en").quietRules[0]).toEqual({
      ...rule,
      start: "22:00",
      end: "07:00",
    });
  });

  it("drops only the invalid items of a list", () => {
    const entry = { at: toIsoTime("10:00"), minutesPaused: 30 };
    const pauseLog = [{ at: "yesterday" }, entry, 7];
    expect(parseRecords({ pauseLog }, "en").pauseLog).toEqual([entry]);
  });

  it("drops an event title from a meeting block", () => {
    const block = {
      start: toIsoTime("10:00"),
      end: toIsoTime("11:00"),
      calendarId: "work",
    };
    const meetingBlocks = [{ ...block, title: "Therapy" }];
    expect(parseRecords({ meetingBlocks }, "en").meetingBlocks).toEqual([
      block,
    ]);
  });

  it("outputs valid records for any JSON value", () => {
    fc.assert(
      fc.property(fc.jsonValue(), (value) => {
        const stored = Object.fromEntries(
          Object.keys(DEFAULTS).map((name) => [name, value]),
        );
        const records = parseRecords(stored, "en");
        expect(parseRecords(records, "en")).toEqual(records);
      }),
      { seed: 1 },
    );
  });
});
