import { THEMES } from "../../../src/models/Theme";
import {
  launchApp,
  setTime,
  type TestApp,
  updateSettings,
} from "../../support/runtime";
import {
  createHourMask,
  createTimedPause,
  OPEN_ENDED_PAUSE,
  parseTime,
  QUIET_NIGHTS,
} from "../../support/runtimeData";

const PAUSE_BUTTON = { action: "pause", label: "Pause" };
const RESUME_BUTTON = { action: "resume", label: "Resume" };

/** What the widget draws at `time` with no further rebuild. */
function getEntryAt(app: TestApp, time: string) {
  setTime(time);
  return app.widget.getCurrentEntry();
}

describe("the current entry", () => {
  it("shows the state, the next cue and Pause", async () => {
    expect(getEntryAt(await launchApp(), "14:07")).toMatchObject({
      stateLabel: "Active",
      caption: "Next cue",
      timeText: "15:00",
      dayPeriodText: "",
      accessibilityLabel: "Active. Next cue at 15:00",
      button: PAUSE_BUTTON,
    });
  });

  it("follows a 12-hour phone", async () => {
    const app = await launchApp({ clock: { uses24HourClock: false } });
    expect(getEntryAt(app, "14:07")).toMatchObject({
      timeText: "3:00",
      dayPeriodText: "PM",
    });
  });

  it("follows the language", async () => {
    const app = await launchApp();
    await updateSettings(app, { language: "es" });
    expect(getEntryAt(app, "14:07")?.accessibilityLabel).toContain(
      "Próximo aviso a las 15:00",
    );
  });

  it("asks to open the app before onboarding", async () => {
    const app = await launchApp({ settings: { onboarded: false } });
    expect(getEntryAt(app, "14:07")).toMatchObject({
      caption: "Open Emberbell to begin",
      timeText: "",
      button: null,
    });
  });

  it.each([
    { permission: "denied" },
    { isChannelBlocked: true },
    { createFault: "reject" },
  ] as const)("says that cues are off with %j", async (notifications) => {
    expect(
      getEntryAt(await launchApp({ notifications }), "14:07"),
    ).toMatchObject({ stateLabel: "Cues are off", timeText: "", button: null });
  });

  it("says when the settings allow no cue", async () => {
    const app = await launchApp({ records: { hourMask: createHourMask([]) } });
    expect(getEntryAt(app, "14:07")).toMatchObject({
      caption: "No cues coming up",
      timeText: "",
    });
  });

  it("names the weekday of a cue more than a day ahead", async () => {
    const app = await launchApp({
      records: { pauseState: createTimedPause("2027-03-11T06:00") },
    });
    expect(getEntryAt(app, "14:07")).toMatchObject({
      caption: "Thursday",
      timeText: "06:00",
    });
  });
});

it("uses the selected theme's colors", async () => {
  const app = await launchApp();
  await updateSettings(app, { themeId: "sunset" });
  expect(THEMES.sunset.palette).toMatchObject(
    app.widget.getState().snapshot!.colors,
  );
});

it("has an entry for a pause that no rebuild has processed", async () => {
  const app = await launchApp();
  app.widget.setState({
    pauseChange: { paused: true, changedAtMs: Date.now() },
  });
  expect(getEntryAt(app, "14:07")).toMatchObject({
    stateLabel: "Paused",
    button: RESUME_BUTTON,
  });
});

describe("the timeline", () => {
  it.each([
    ["14:59:59", "Active", "15:00"],
    ["15:00", "Active", "16:00"],
    ["22:00", "Quiet hours", "07:00"],
    ["2027-03-10T07:00", "Active", "08:00"],
  ])("at %s shows %s and %s", async (time, stateLabel, timeText) => {
    const app = await launchApp({ records: { quietRules: QUIET_NIGHTS } });
    expect(getEntryAt(app, time)).toMatchObject({ stateLabel, timeText });
  });

  it("shows a meeting", async () => {
    const app = await launchApp({
      isPro: true,
      settings: { calendarSync: true, calendarIds: ["work"] },
      calendar: {
        permission: "granted",
        events: [
          {
            calendarId: "work",
            startMs: parseTime("14:30"),
            endMs: parseTime("15:30"),
          },
        ],
      },
    });
    expect(getEntryAt(app, "14:30")).toMatchObject({
      stateLabel: "In meeting",
      timeText: "16:00",
    });
  });

  it.each([
    ["15:06", RESUME_BUTTON],
    ["15:07", PAUSE_BUTTON],
  ])(
    "with a pause until 15:07, at %s has the button %j",
    async (time, button) => {
      const app = await launchApp({
        records: { pauseState: createTimedPause("15:07") },
      });
      expect(getEntryAt(app, time)?.button).toEqual(button);
    },
  );

  it("shows an open-ended pause indefinitely", async () => {
    const app = await launchApp({ records: { pauseState: OPEN_ENDED_PAUSE } });
    expect(getEntryAt(app, "2027-06-01T12:00")).toMatchObject({
      stateLabel: "Paused",
      caption: "Until you resume",
      button: RESUME_BUTTON,
    });
  });

  it.each([
    ["android", "2027-03-11T14:00"],
    ["ios", "2027-03-16T14:07"],
  ] as const)(
    "on %s shows no time from its end at %s",
    async (platformName, time) => {
      expect(getEntryAt(await launchApp({ platformName }), time)).toMatchObject(
        { caption: "Open Emberbell to see your next cue", timeText: "" },
      );
    },
  );
});

describe("a finite iOS plan", () => {
  // 60 one-shot triggers, 20 minutes apart, end at 2027-03-10T19:00.
  const options = {
    platformName: "ios",
    isPro: true,
    settings: { intervalMin: 20, calendarSync: true },
    records: { quietRules: QUIET_NIGHTS },
    calendar: { permission: "granted" },
  } as const;

  it.each([
    ["18:59", "Next cue"],
    ["19:00", "Open the app soon"],
    ["2027-03-10T19:00", "Open Emberbell to keep your cues going"],
  ])("at %s has the caption %j", async (time, expected) => {
    expect(getEntryAt(await launchApp(options), time)?.caption).toBe(expected);
  });
});
