import {
  advanceTimers,
  getRecords,
  launchApp,
  listFailedOperations,
  listTriggers,
  listTriggerSounds,
  refreshInBackground,
  restartApp,
  updateSettings,
} from "../../support/runtime";
import { MARIMBA, parseTime } from "../../support/runtimeData";

describe("a failed read", () => {
  async function restartWithReadFault() {
    const previousApp = await launchApp({ settings: { intervalMin: 30 } });
    previousApp.storage.setState({ readFault: "reject" });
    return { previousApp, app: await restartApp(previousApp) };
  }

  it("is exposed for the retry screen", async () => {
    const { app } = await restartWithReadFault();
    expect(app.recordStore.failure.getValue()).toBe("read");
    expect(app.recordStore.records.getValue()).toBeNull();
  });

  it("overwrites no record", async () => {
    const { previousApp, app } = await restartWithReadFault();
    await refreshInBackground(app);
    expect(app.storage.getState().entries).toEqual(
      previousApp.storage.getState().entries,
    );
  });

  it("cancels no trigger", async () => {
    const { app } = await restartWithReadFault();
    await refreshInBackground(app);
    expect(listTriggers(app)).toHaveLength(60);
  });

  it("rejects changes", async () => {
    const { app } = await restartWithReadFault();
    await expect(updateSettings(app, { intervalMin: 15 })).rejects.toThrow(
      "loadRecords",
    );
  });

  it("requests a background refresh in 15 minutes", async () => {
    const { app } = await restartWithReadFault();
    expect(app.lifecycle.getState().backgroundRefreshAtMs).toBe(
      parseTime("14:22"),
    );
  });

  it("ends with a successful retry", async () => {
    const { app } = await restartWithReadFault();
    app.storage.setState({ readFault: "none" });
    await app.handleAppOpened();
    expect(app.recordStore.failure.getValue()).toBeNull();
    expect(getRecords(app).settings.intervalMin).toBe(30);
  });
});

describe("a failed write", () => {
  async function changeChimeWithWriteFault() {
    const app = await launchApp({ settings: { intervalMin: 30 } });
    app.storage.setState({ writeFault: "reject" });
    await updateSettings(app, { chimeId: "marimba" });
    return app;
  }

  it("is exposed and logged", async () => {
    const app = await changeChimeWithWriteFault();
    expect(app.recordStore.failure.getValue()).toBe("write");
    expect(listFailedOperations(app)).toContain("storage.write");
  });

  it("still applies the change to the triggers", async () => {
    expect(listTriggerSounds(await changeChimeWithWriteFault())).toEqual([
      MARIMBA,
    ]);
  });

  it("leaves the saved records intact", async () => {
    const app = await restartApp(await changeChimeWithWriteFault());
    expect(getRecords(app).settings).toMatchObject({
      intervalMin: 30,
      chimeId: "softBell",
    });
  });

  it("ends with a successful retry", async () => {
    const app = await changeChimeWithWriteFault();
    app.storage.setState({ writeFault: "none" });
    await app.recordStore.saveRecords();
    expect(app.recordStore.failure.getValue()).toBeNull();
    expect(getRecords(await restartApp(app)).settings.chimeId).toBe("marimba");
  });

  it("is repeated by the next write of another record", async () => {
    const app = await changeChimeWithWriteFault();
    app.storage.setState({ writeFault: "none" });
    await app.changeRecords((records) => ({
      ...records,
      hasRequestedNotifications: true,
    }));
    expect(getRecords(await restartApp(app)).settings.chimeId).toBe("marimba");
  });
});

it("applies a change before its write completes", async () => {
  const app = await launchApp();
  app.storage.setState({ writeFault: "hang" });
  updateSettings(app, { intervalMin: 15 });
  expect(getRecords(app).settings.intervalMin).toBe(15);
});

it("saves a change made during a slow write", async () => {
  const app = await launchApp();
  app.storage.setState({ delayMs: 100 });
  updateSettings(app, { intervalMin: 15 });
  await advanceTimers(50);
  updateSettings(app, { intervalMin: 30 });
  await advanceTimers(1_000);
  app.storage.setState({ delayMs: 0 });
  expect(getRecords(await restartApp(app)).settings.intervalMin).toBe(30);
});
