import { pauseCues, resumeCues } from "../../../src/core/pause/changePause";
import {
  advanceTimers,
  getRecords,
  launchApp,
  listTriggers,
  refreshInBackground,
  restartApp,
  setTime,
  type TestApp,
} from "../../support/runtime";
import {
  createTimedPause,
  OPEN_ENDED_PAUSE,
  parseTime,
  toIsoTime,
} from "../../support/runtimeData";

/** Stores a press as native code does, without starting a rebuild. */
function storeWidgetChange(app: TestApp, paused: boolean, time: string) {
  app.widget.setState({
    pauseChange: { paused, changedAtMs: parseTime(time) },
  });
}

function pauseInApp(app: TestApp, endTime: string) {
  return app.changeRecords((records) =>
    pauseCues(records, Date.now(), parseTime(endTime)),
  );
}

it("logs a widget pause once, at the time of the press", async () => {
  const app = await launchApp();
  storeWidgetChange(app, true, "14:10");
  setTime("14:20");
  await refreshInBackground(app);
  const restartedApp = await restartApp(app);
  await refreshInBackground(restartedApp);
  expect(getRecords(restartedApp).pauseLog).toEqual([
    { at: toIsoTime("14:10"), minutesPaused: 0 },
  ]);
});

it("logs the duration between Pause and Resume on the widget", async () => {
  const app = await launchApp();
  await app.widget.pressButton();
  setTime("14:52");
  await app.widget.pressButton();
  expect(getRecords(app).pauseLog).toEqual([
    { at: toIsoTime("14:07"), minutesPaused: 45 },
  ]);
});

it("applies a widget change that is later than the app's", async () => {
  const app = await launchApp();
  await pauseInApp(app, "16:00");
  storeWidgetChange(app, false, "14:10");
  setTime("14:20");
  await refreshInBackground(app);
  expect(getRecords(app).pauseState.paused).toBe(false);
});

it("discards a widget change that is earlier than the app's", async () => {
  const app = await launchApp();
  storeWidgetChange(app, true, "14:10");
  setTime("14:20");
  await pauseInApp(app, "16:00");
  expect(getRecords(app).pauseState).toEqual(createTimedPause("16:00"));
});

it("marks a discarded change as processed in the snapshot", async () => {
  const app = await launchApp({ records: { pauseState: OPEN_ENDED_PAUSE } });
  storeWidgetChange(app, true, "14:10");
  setTime("14:20");
  await app.changeRecords((records) => resumeCues(records, Date.now()));
  expect(app.widget.getCurrentEntry()?.stateLabel).toBe("Active");
});

it("applies a widget change after the clock is set back", async () => {
  const app = await launchApp();
  await pauseInApp(app, "16:00");
  setTime("12:00");
  await app.widget.pressButton();
  expect(getRecords(app).pauseState.paused).toBe(false);
});

it("applies a press that occurs during a rebuild", async () => {
  const app = await launchApp({ notifications: { createDelayMs: 10 } });
  await advanceTimers(100);
  storeWidgetChange(app, true, "14:07:00.100");
  await Promise.all([
    app.lifecycle.emitSystemEvent("widgetButton"),
    advanceTimers(1_000),
  ]);
  expect(listTriggers(app)).toEqual([]);
});

it("applies a press after a failed read of the widget's storage", async () => {
  const app = await launchApp();
  storeWidgetChange(app, true, "14:07");
  app.widget.setState({ fault: "reject" });
  await refreshInBackground(app);
  app.widget.setState({ fault: "none" });
  await refreshInBackground(app);
  expect(getRecords(app).pauseState).toEqual(OPEN_ENDED_PAUSE);
});
