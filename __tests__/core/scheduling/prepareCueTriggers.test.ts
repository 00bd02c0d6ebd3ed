import {
  findTrigger,
  launchApp,
  listTriggers,
  refreshInBackground,
  setTime,
  type TestApp,
  updateSettings,
} from "../../support/runtime";
import {
  createHourMask,
  createTimedPause,
  parseTime,
  QUIET_NIGHTS,
} from "../../support/runtimeData";

const DEFAULT_BODY = "Your gentle cue";

function listOpenAppRequestTimes(app: TestApp) {
  return listTriggers(app)
    .filter(({ body }) => body === "Open Emberbell to keep your cues going")
    .map(({ dueAtMs }) => dueAtMs);
}

it("titles a cue with its time in the phone's current format", async () => {
  const app = await launchApp();
  app.clock.setState({ uses24HourClock: false });
  await app.lifecycle.emitSystemEvent("localeChanged");
  expect(findTrigger(app, "15:00")?.title).toBe("3:00\u00A0PM");
});

it("translates the pending cues after a language change", async () => {
  const app = await launchApp();
  await updateSettings(app, { language: "de" });
  expect(new Set(listTriggers(app).map(({ body }) => body))).toEqual(
    new Set(["Dein sanftes Signal"]),
  );
});

describe("the request to open the app", () => {
  it("is the body of the last one-shot trigger on iOS", async () => {
    const app = await launchApp({
      platformName: "ios",
      settings: { intervalMin: 5 },
    });
    expect(listOpenAppRequestTimes(app)).toEqual([parseTime("19:05")]);
  });

  it("moves to the new last trigger in a rebuild", async () => {
    const app = await launchApp({
      platformName: "ios",
      settings: { intervalMin: 5 },
    });
    setTime("15:07");
    await refreshInBackground(app);
    expect(listOpenAppRequestTimes(app)).toEqual([parseTime("20:05")]);
  });

  it("ends the one-shot triggers of a timed pause", async () => {
    const app = await launchApp({
      platformName: "ios",
      time: "13:30",
      records: {
        quietRules: QUIET_NIGHTS,
        pauseState: createTimedPause("14:30"),
      },
    });
    expect(listOpenAppRequestTimes(app)).toEqual([
      parseTime("2027-04-05T14:00"),
    ]);
  });

  it("ends the 48 hours of one-shot triggers while calendar sync is on", async () => {
    const app = await launchApp({
      platformName: "ios",
      isPro: true,
      settings: { calendarSync: true },
      calendar: { permission: "granted" },
    });
    expect(
      listTriggers(app).filter(({ repeatsDaily }) => !repeatsDaily),
    ).toHaveLength(48);
    expect(listOpenAppRequestTimes(app)).toEqual([
      parseTime("2027-03-11T14:00"),
    ]);
  });

  it("is absent from a plan of repeating triggers", async () => {
    expect(
      listOpenAppRequestTimes(await launchApp({ platformName: "ios" })),
    ).toEqual([]);
  });

  it("is absent on Android", async () => {
    expect(
      listOpenAppRequestTimes(
        await launchApp({ settings: { intervalMin: 5 } }),
      ),
    ).toEqual([]);
  });
});

describe("the following cue in a body", () => {
  const options = {
    platformName: "ios",
    settings: { countdownNotif: true },
  } as const;

  it("is named by a one-shot trigger", async () => {
    const app = await launchApp({
      ...options,
      settings: { countdownNotif: true, intervalMin: 5 },
    });
    expect(findTrigger(app, "14:10")?.body).toBe("Next cue at 14:15");
  });

  it("is named by a repeating trigger if it is the same on every day", async () => {
    const app = await launchApp({
      ...options,
      records: { quietRules: QUIET_NIGHTS },
    });
    expect(findTrigger(app, "21:00")?.body).toBe("Next cue at 07:00");
  });

  it("is omitted by a repeating trigger if it differs between days", async () => {
    const quietRules = QUIET_NIGHTS.map((rule) =>
      rule.id === "weekend" ? { ...rule, end: "09:00" } : rule,
    );
    const app = await launchApp({ ...options, records: { quietRules } });
    expect(findTrigger(app, "21:00")).toMatchObject({
      repeatsDaily: true,
      body: DEFAULT_BODY,
    });
  });

  it("has no weekday in the repeating trigger of a single daily cue", async () => {
    const app = await launchApp({
      ...options,
      records: { hourMask: createHourMask([15]) },
    });
    expect(listTriggers(app)).toMatchObject([
      { repeatsDaily: true, body: "Next cue at 15:00" },
    ]);
  });

  it("is omitted while the countdown is off", async () => {
    const app = await launchApp({ platformName: "ios" });
    expect(findTrigger(app, "15:00")?.body).toBe(DEFAULT_BODY);
  });

  it("is omitted on Android", async () => {
    const app = await launchApp({ ...options, platformName: "android" });
    expect(findTrigger(app, "15:00")?.body).toBe(DEFAULT_BODY);
  });
});
