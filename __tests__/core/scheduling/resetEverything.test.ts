import { createDefaultRecords } from "../../../src/models/AppRecords";
import {
  advanceTimers,
  getRecords,
  launchApp,
  listClipNames,
  listTriggers,
  restartApp,
  setTime,
  updateSettings,
} from "../../support/runtime";
import { createHourMask, QUIET_NIGHTS } from "../../support/runtimeData";

function launchConfiguredApp() {
  return launchApp({
    isPro: true,
    settings: {
      cueType: "voice",
      language: "de",
      themeId: "ocean",
      countdownNotif: true,
    },
    records: {
      hourMask: createHourMask([15]),
      quietRules: QUIET_NIGHTS,
      dismissedSuggestionIds: ["weekday-14"],
      hasRequestedNotifications: true,
    },
  });
}

it("stores the default of every record, in the phone's language", async () => {
  const app = await launchConfiguredApp();
  app.clock.setState({ languageCodes: ["fr"] });
  await app.scheduler.resetEverything();
  app.billing.setState({ fault: "reject" });
  expect(getRecords(await restartApp(app))).toEqual(createDefaultRecords("fr"));
});

it("cancels every trigger, including a due cue and the test cue", async () => {
  const app = await launchConfiguredApp();
  setTime("15:00:30");
  await app.scheduler.sendTestCue();
  await app.scheduler.resetEverything();
  expect(listTriggers(app)).toEqual([]);
});

it("deletes the clips", async () => {
  const app = await launchConfiguredApp();
  await app.scheduler.sendTestCue();
  await app.scheduler.resetEverything();
  expect(listClipNames(app)).toEqual([]);
});

it("removes the countdown", async () => {
  const app = await launchConfiguredApp();
  await app.scheduler.resetEverything();
  expect(app.notifications.getState().countdown).toBeNull();
});

it("does not apply an earlier widget pause again", async () => {
  const app = await launchConfiguredApp();
  await app.widget.pressButton();
  await app.scheduler.resetEverything();
  await updateSettings(app, { onboarded: true });
  expect(listTriggers(app)).toHaveLength(48);
});

it("returns the widget to its state before onboarding", async () => {
  const app = await launchConfiguredApp();
  await app.scheduler.resetEverything();
  expect(app.widget.getCurrentEntry()?.caption).toBe("Open Emberbell to begin");
});

it("leaves no trigger of a rebuild that is in progress", async () => {
  const app = await launchApp({ notifications: { createDelayMs: 10 } });
  await advanceTimers(100);
  await Promise.all([app.scheduler.resetEverything(), advanceTimers(1_000)]);
  expect(listTriggers(app)).toEqual([]);
});

it("lets the next verification restore Pro", async () => {
  const app = await launchConfiguredApp();
  await app.scheduler.resetEverything();
  await app.subscription.verifyEntitlement();
  expect(getRecords(app).entitlement.pro).toBe(true);
});

it("rejects and keeps the records if the widget's data cannot be cleared", async () => {
  const app = await launchConfiguredApp();
  app.widget.setState({ fault: "reject" });
  await expect(app.scheduler.resetEverything()).rejects.toThrow("widget");
  expect(getRecords(app).settings.onboarded).toBe(true);
});

it("rejects if a trigger cannot be cancelled", async () => {
  const app = await launchConfiguredApp();
  jest
    .spyOn(app.notifications, "cancelTrigger")
    .mockRejectedValue(new Error("SQLITE_BUSY"));
  await expect(app.scheduler.resetEverything()).rejects.toThrow(
    "pending triggers",
  );
});
