import { resumeCues } from "../../../src/core/pause/changePause";
import { changeNotices } from "../../../src/models/AppRecords";
import type { Settings } from "../../../src/models/Settings";
import {
  advanceTimers,
  getRecords,
  launchApp,
  listTriggers,
  listTriggerSounds,
  refreshInBackground,
  restartApp,
  returnToForeground,
  setTime,
} from "../../support/runtime";
import {
  createProEntitlement,
  OPEN_ENDED_PAUSE,
  parseTime,
  SOFT_BELL,
} from "../../support/runtimeData";

const EXPIRY = "2027-03-10T12:30";
const GRACE_END = "2027-03-13T12:30";
const AFTER_GRACE = "2027-03-13T12:30:00.001";
const PAID_SETTINGS: Partial<Settings> = {
  chimeId: "harp",
  voiceId: "willow",
  themeId: "midnight",
  calendarSync: true,
};

function launchSubscriber(settings = PAID_SETTINGS) {
  return launchApp({
    settings,
    records: { entitlement: createProEntitlement(EXPIRY) },
    billing: { subscription: { expiresAtMs: parseTime(EXPIRY) } },
    calendar: { permission: "granted" },
  });
}

async function openAfterLapse(settings = PAID_SETTINGS) {
  const app = await launchSubscriber(settings);
  setTime(AFTER_GRACE);
  await returnToForeground(app);
  return app;
}

describe("the grace period", () => {
  it.each([
    [GRACE_END, true],
    [AFTER_GRACE, false],
  ])("offline at %s, pro is %s", async (time, expected) => {
    const app = await launchSubscriber();
    app.billing.setState({ fault: "reject" });
    setTime(time);
    await returnToForeground(app);
    expect(getRecords(app).entitlement.pro).toBe(expected);
  });

  it("requests a background refresh for the first instant after it", async () => {
    const app = await launchSubscriber();
    setTime("2027-03-13T10:00");
    await refreshInBackground(app);
    expect(app.lifecycle.getState().backgroundRefreshAtMs).toBe(
      parseTime(AFTER_GRACE),
    );
  });
});

it("keeps every selection of a renewed subscriber who returns after 40 days", async () => {
  const previousApp = await launchSubscriber();
  previousApp.billing.setState({
    subscription: { expiresAtMs: parseTime("2027-05-10T12:30") },
    delayMs: 2_000,
  });
  setTime("2027-04-18T14:07");
  const app = await restartApp(previousApp);
  await advanceTimers(2_000);
  expect(getRecords(app)).toMatchObject({
    settings: PAID_SETTINGS,
    entitlement: { pro: true },
    notices: { lapse: null },
  });
});

describe("a lapse", () => {
  it("reverts each paid selection to the first free item", async () => {
    expect(getRecords(await openAfterLapse()).settings).toMatchObject({
      chimeId: "softBell",
      voiceId: "amber",
      themeId: "dawn",
      calendarSync: false,
    });
  });

  it("keeps the free selections", async () => {
    const settings = {
      chimeId: "marimba",
      voiceId: "cedar",
      themeId: "sunset",
    } as const;
    expect(getRecords(await openAfterLapse(settings)).settings).toMatchObject(
      settings,
    );
  });

  it("continues the cues with the free chime", async () => {
    expect(listTriggerSounds(await openAfterLapse())).toEqual([SOFT_BELL]);
  });

  it("is applied when the store request times out", async () => {
    const app = await launchSubscriber();
    app.billing.setState({ fault: "hang" });
    setTime(AFTER_GRACE);
    await returnToForeground(app);
    await advanceTimers(10_000);
    expect(listTriggerSounds(app)).toEqual([SOFT_BELL]);
  });
});

describe("a lapse with vibration only", () => {
  const settings = { cueType: "haptic", chimeId: "marimba" } as const;

  it("pauses the cues and says so", async () => {
    const app = await openAfterLapse(settings);
    expect(getRecords(app)).toMatchObject({
      pauseState: OPEN_ENDED_PAUSE,
      notices: { lapse: "revertedAndPaused" },
    });
    expect(listTriggers(app)).toEqual([]);
  });

  it("resumes with the first free chime", async () => {
    const app = await openAfterLapse(settings);
    await app.changeRecords((records) => resumeCues(records, Date.now()));
    expect(listTriggerSounds(app)).toEqual([SOFT_BELL]);
  });

  it("adds nothing to the pause log", async () => {
    expect(getRecords(await openAfterLapse(settings)).pauseLog).toEqual([]);
  });

  it("logs the whole duration of an open-ended pause that began before it", async () => {
    const app = await launchSubscriber(settings);
    setTime("2027-03-13T12:00");
    await app.widget.pressButton();
    setTime(AFTER_GRACE);
    await returnToForeground(app);
    setTime("2027-03-13T13:00");
    await app.widget.pressButton();
    expect(getRecords(app).pauseLog).toMatchObject([{ minutesPaused: 60 }]);
  });
});

describe("the lapse notice", () => {
  it("is not posted as a notification while the app is open", async () => {
    const app = await openAfterLapse();
    expect(getRecords(app).notices.lapse).toBe("reverted");
    expect(app.notifications.getState().notice).toBeNull();
  });

  it("is posted once with the app closed", async () => {
    const app = await launchSubscriber();
    const showNotice = jest.spyOn(app.notifications, "showNotice");
    setTime(AFTER_GRACE);
    await refreshInBackground(app);
    await refreshInBackground(app);
    expect(showNotice.mock.calls).toMatchObject([[{ title: "Pro has ended" }]]);
  });

  it("does not return after it is dismissed", async () => {
    const app = await openAfterLapse();
    await app.changeRecords((records) =>
      changeNotices(records, { lapse: null }),
    );
    expect(getRecords(await restartApp(app)).notices.lapse).toBeNull();
  });

  it("is cleared by a new purchase", async () => {
    const app = await openAfterLapse();
    await app.subscription.purchaseOffer("pro_yearly");
    expect(getRecords(app).notices.lapse).toBeNull();
  });

  it("never appears for a user who has not subscribed", async () => {
    expect(getRecords(await launchApp()).notices.lapse).toBeNull();
  });
});
