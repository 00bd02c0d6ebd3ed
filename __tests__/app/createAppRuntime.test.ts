import { setHourEnabled } from "../../src/models/HourMask";
import { replaceQuietRule } from "../../src/models/QuietRule";
import {
  advanceTimers,
  getRecords,
  launchApp,
  listFailedOperations,
  listTriggerTimes,
  refreshInBackground,
  returnToForeground,
  setTime,
  updateSettings,
} from "../support/runtime";
import {
  createProEntitlement,
  parseTime,
  toIsoTime,
} from "../support/runtimeData";

describe("the pending triggers", () => {
  it("acceptance check 1: first launch", async () => {
    const app = await launchApp({ storage: { entries: {} } });
    await updateSettings(app, { onboarded: true });
    const triggerTimes = listTriggerTimes(app);
    expect(triggerTimes).toHaveLength(48);
    expect(triggerTimes[0]).toBe(parseTime("15:00"));
    expect(triggerTimes.at(-1)).toBe(parseTime("2027-03-11T14:00"));
  });

  it("acceptance check 2: interval change", async () => {
    const app = await launchApp({ time: "14:07" });
    await updateSettings(app, { intervalMin: 15 });
    expect(listTriggerTimes(app)[0]).toBe(parseTime("14:15"));
  });

  it("acceptance check 3: hour mask", async () => {
    const app = await launchApp({
      time: "14:40",
      settings: { intervalMin: 15 },
    });
    await app.changeRecords((records) => ({
      ...records,
      hourMask: setHourEnabled(records.hourMask, 15, false),
    }));
    expect(listTriggerTimes(app).slice(0, 2)).toEqual(
      ["14:45", "16:00"].map(parseTime),
    );
  });

  it("acceptance check 4: overnight quiet hours", async () => {
    const app = await launchApp({ time: "20:30" });
    await app.changeRecords((records) => ({
      ...records,
      quietRules: replaceQuietRule(records.quietRules, {
        id: "weekday",
        enabled: true,
        start: "22:00",
        end: "07:00",
      }),
    }));
    expect(listTriggerTimes(app).slice(0, 2)).toEqual(
      ["21:00", "2027-03-10T07:00"].map(parseTime),
    );
  });

  it("are extended after a delivered cue", async () => {
    const app = await launchApp();
    await app.notifications.advanceToNextTrigger();
    expect(listTriggerTimes(app).at(-1)).toBe(parseTime("2027-03-11T15:00"));
  });
});

it("logs no error on a first launch", async () => {
  expect(
    listFailedOperations(await launchApp({ storage: { entries: {} } })),
  ).toEqual([]);
});

describe("the language", () => {
  it.each([
    [["de"], "de"],
    [["ja"], "en"],
    [["ja", "fr"], "fr"],
    [[], "en"],
  ])("defaults from the phone's %j to %s", async (languageCodes, expected) => {
    const app = await launchApp({ clock: { languageCodes } });
    expect(getRecords(app).settings.language).toBe(expected);
  });

  it("is the stored one rather than the phone's", async () => {
    const app = await launchApp({
      settings: { language: "es" },
      clock: { languageCodes: ["de"] },
    });
    expect(app.i18n.language).toBe("es");
  });

  it("changes synchronously with the setting", async () => {
    const app = await launchApp();
    updateSettings(app, { language: "fr" });
    expect(app.i18n.language).toBe("fr");
  });
});

describe("the device state", () => {
  it("follows a time zone change", async () => {
    const app = await launchApp();
    app.clock.setState({ timeZone: "Asia/Kolkata" });
    await app.lifecycle.emitSystemEvent("timeZoneChanged");
    expect(app.deviceState.getValue().timeZone).toBe("Asia/Kolkata");
  });

  it("is re-read on return to the foreground", async () => {
    const app = await launchApp();
    app.clock.setState({ uses24HourClock: false });
    await returnToForeground(app);
    expect(app.deviceState.getValue().uses24HourClock).toBe(false);
  });
});

describe("entitlement verification", () => {
  it("runs at launch", async () => {
    const app = await launchApp({
      billing: { subscription: { expiresAtMs: parseTime("2027-04-01T00:00") } },
    });
    expect(getRecords(app).entitlement.pro).toBe(true);
  });

  it("runs on return to the foreground", async () => {
    const app = await launchApp({ isPro: true });
    setTime("14:10");
    await returnToForeground(app);
    expect(getRecords(app).entitlement.lastVerified).toBe(toIsoTime("14:10"));
  });

  it.each([
    {
      name: "a day old",
      expiry: "2027-04-01T00:00",
      time: "2027-03-10T00:00",
      expectedCount: 0,
    },
    {
      name: "over a day old",
      expiry: "2027-04-01T00:00",
      time: "2027-03-10T00:01",
      expectedCount: 1,
    },
    {
      name: "past expiresAt",
      expiry: "12:00",
      time: "12:01",
      expectedCount: 1,
    },
  ])(
    "makes $expectedCount background requests for a cache that is $name",
    async ({ expiry, time, expectedCount }) => {
      const app = await launchApp({
        time,
        records: { entitlement: createProEntitlement(expiry) },
        lifecycle: { isInForeground: false },
      });
      const currentEntitlement = jest.spyOn(app.billing, "currentEntitlement");
      await refreshInBackground(app);
      expect(currentEntitlement).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

it("completes a background task within iOS's 30 seconds if no service responds", async () => {
  const app = await launchApp({
    platformName: "ios",
    time: "2027-03-20T14:07",
    settings: { calendarSync: true },
    records: { entitlement: createProEntitlement("2027-03-19T00:00") },
    lifecycle: { isInForeground: false },
    billing: { fault: "hang" },
    calendar: { permission: "granted", fault: "hang" },
    widget: { fault: "hang" },
  });
  const handleCompletion = jest.fn();
  refreshInBackground(app).then(handleCompletion);
  await advanceTimers(29_000);
  expect(handleCompletion).toHaveBeenCalled();
});
