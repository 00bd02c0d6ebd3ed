import { pauseCues, resumeCues } from "../../../src/core/pause/changePause";
import { computePauseEndMs } from "../../../src/core/pause/computePauseEndMs";
import { createDefaultRecords } from "../../../src/models/AppRecords";
import { getRecords, launchApp } from "../../support/runtime";
import { parseTime, toIsoTime } from "../../support/runtimeData";

const DEFAULTS = createDefaultRecords("en");

function createLogEntry(time: string, minutesPaused: number) {
  return { at: toIsoTime(time), minutesPaused };
}

describe("the pause log", () => {
  const openEnded = pauseCues(DEFAULTS, parseTime("14:00"), null);
  const timed = pauseCues(DEFAULTS, parseTime("14:00"), parseTime("15:00"));

  it("records a timed pause's duration at its start", () => {
    expect(timed.pauseLog).toEqual([createLogEntry("14:00", 60)]);
  });

  it("records an open-ended pause's duration on resume", () => {
    expect(resumeCues(openEnded, parseTime("14:25")).pauseLog).toEqual([
      createLogEntry("14:00", 25),
    ]);
  });

  it("shortens a timed pause that is resumed early", () => {
    expect(resumeCues(timed, parseTime("14:10")).pauseLog).toEqual([
      createLogEntry("14:00", 10),
    ]);
  });

  it("does not lengthen a timed pause that has ended", () => {
    expect(resumeCues(timed, parseTime("16:00")).pauseLog).toEqual([
      createLogEntry("14:00", 60),
    ]);
  });

  it("records the duration of a pause that another pause replaces", () => {
    const { pauseLog } = pauseCues(
      openEnded,
      parseTime("14:20"),
      parseTime("14:50"),
    );
    expect(pauseLog).toEqual([
      createLogEntry("14:00", 20),
      createLogEntry("14:20", 30),
    ]);
  });

  it("keeps the last 60 days", async () => {
    const retainedEntry = createLogEntry("2027-01-08T14:07", 30);
    const pauseLog = [createLogEntry("2027-01-08T14:06", 30), retainedEntry];
    const app = await launchApp({ records: { pauseLog } });
    expect(getRecords(app).pauseLog).toEqual([retainedEntry]);
  });
});

describe("computePauseEndMs", () => {
  it.each([
    ["halfHour", "14:30:40", "15:00"],
    ["oneHour", "14:07", "15:07"],
    ["twoHours", "23:00", "2027-03-10T01:00"],
    ["untilTomorrow", "14:07", "2027-03-10T06:00"],
    ["untilTomorrow", "01:00", "06:00"],
    ["untilTomorrow", "06:00", "2027-03-10T06:00"],
  ] as const)("ends %s from %s at %s", (duration, time, expected) => {
    expect(computePauseEndMs(duration, parseTime(time), "UTC")).toBe(
      parseTime(expected),
    );
  });

  it("ends untilTomorrow at the local 06:00 across a daylight saving change", () => {
    expect(
      computePauseEndMs(
        "untilTomorrow",
        parseTime("2027-03-27T20:00"),
        "Europe/Berlin",
      ),
    ).toBe(parseTime("2027-03-28T04:00"));
  });
});
