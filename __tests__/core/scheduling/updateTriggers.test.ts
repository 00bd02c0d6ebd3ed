import { pauseCues } from "../../../src/core/pause/changePause";
import {
  advanceTimers,
  findTrigger,
  getRecords,
  launchApp,
  listFailedOperations,
  listTriggers,
  refreshInBackground,
  setTime,
  updateSettings,
} from "../../support/runtime";
import { MARIMBA, parseTime, SOFT_BELL } from "../../support/runtimeData";

describe("an undelivered one-shot trigger for 15:00", () => {
  it.each(["15:00", "15:01:59.999"])(
    "is kept by a rebuild at %s",
    async (time) => {
      const app = await launchApp();
      setTime(time);
      await refreshInBackground(app);
      expect(findTrigger(app, "15:00")).toBeDefined();
    },
  );

  it("is kept by a rebuild that recreates every trigger", async () => {
    const app = await launchApp();
    setTime("15:01");
    await app.lifecycle.emitSystemEvent("timeChanged");
    expect(findTrigger(app, "15:00")).toBeDefined();
  });

  it("is cancelled by a rebuild more than two minutes later", async () => {
    const app = await launchApp();
    setTime("15:02:00.001");
    await refreshInBackground(app);
    expect(findTrigger(app, "15:00")).toBeUndefined();
  });

  it("is cancelled by a pause within the two minutes", async () => {
    const app = await launchApp();
    setTime("15:01");
    await app.changeRecords((records) => pauseCues(records, Date.now(), null));
    expect(listTriggers(app)).toEqual([]);
  });
});

it("cancels a repeating trigger outside the new plan although it is due", async () => {
  const app = await launchApp({ platformName: "ios" });
  setTime("15:00:30");
  await updateSettings(app, { intervalMin: 5 });
  expect(listTriggers(app).filter(({ repeatsDaily }) => repeatsDaily)).toEqual(
    [],
  );
});

describe("when 15:00 passes during a rebuild", () => {
  async function changeChimeAcrossCue(platformName: "android" | "ios") {
    const app = await launchApp({ platformName, time: "14:59:59.950" });
    app.notifications.setState({ createDelayMs: 100 });
    await Promise.all([
      updateSettings(app, { chimeId: "marimba" }),
      advanceTimers(10_000),
    ]);
    return app;
  }

  it("keeps the existing one-shot trigger", async () => {
    const app = await changeChimeAcrossCue("android");
    expect(findTrigger(app, "15:00")?.sound).toEqual(SOFT_BELL);
  });

  it("reports no failure", async () => {
    expect(listFailedOperations(await changeChimeAcrossCue("android"))).toEqual(
      [],
    );
  });

  it("creates the repeating trigger for its next occurrence", async () => {
    const app = await changeChimeAcrossCue("ios");
    expect(findTrigger(app, "2027-03-10T15:00")).toMatchObject({
      fireAtMs: parseTime("2027-03-10T15:00"),
      repeatsDaily: true,
      sound: MARIMBA,
    });
  });

  it("publishes the cue after it", async () => {
    const app = await changeChimeAcrossCue("android");
    expect(app.widget.getState().snapshot?.entries[0]?.timeText).toBe("16:00");
  });
});

it("recreates a recorded trigger that the OS no longer lists", async () => {
  const app = await launchApp();
  app.notifications.setState({ triggers: listTriggers(app).slice(1) });
  await refreshInBackground(app);
  expect(findTrigger(app, "15:00")).toBeDefined();
});

describe("when one trigger cannot be created", () => {
  async function failFirstCreation() {
    const app = await launchApp({ settings: { onboarded: false } });
    jest
      .spyOn(app.notifications, "createTrigger")
      .mockRejectedValueOnce(new Error("SQLITE_BUSY"));
    await updateSettings(app, { onboarded: true });
    return app;
  }

  it("creates the others", async () => {
    expect(listTriggers(await failFirstCreation())).toHaveLength(47);
  });

  it("records only those that the OS accepted", async () => {
    const app = await failFirstCreation();
    expect(
      getRecords(app).scheduledCues.map((cue) => cue.osNotificationId),
    ).toEqual(listTriggers(app).map(({ id }) => id));
  });
});

it("retries a failed cancellation in the next rebuild", async () => {
  const app = await launchApp();
  jest
    .spyOn(app.notifications, "cancelTrigger")
    .mockRejectedValueOnce(new Error("SQLITE_BUSY"));
  await app.changeRecords((records) => pauseCues(records, Date.now(), null));
  await refreshInBackground(app);
  expect(listTriggers(app)).toEqual([]);
});

it("keeps the triggers and reports a failure if the time zone is invalid", async () => {
  const app = await launchApp();
  app.clock.setState({ timeZone: "Invalid/Zone" });
  await app.lifecycle.emitSystemEvent("timeZoneChanged");
  expect(listTriggers(app)).toHaveLength(48);
  expect(app.deliveryStatus.getValue().hasSchedulingFailed).toBe(true);
});
