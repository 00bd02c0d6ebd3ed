import type { AppRecords } from "../../../src/models/AppRecords";
import { launchApp, listTriggers, updateSettings } from "../../support/runtime";
import {
  createHourMask,
  createTimedPause,
  OPEN_ENDED_PAUSE,
  parseTime,
} from "../../support/runtimeData";

const settings = { countdownNotif: true };

async function getCountdown(records: Partial<AppRecords> = {}) {
  const app = await launchApp({ settings, records });
  return app.notifications.getState().countdown;
}

it("counts to the next cue and expires with it", async () => {
  expect(await getCountdown()).toMatchObject({
    title: "Next cue at 15:00",
    countsToMs: parseTime("15:00"),
    expiresAtMs: parseTime("15:00"),
  });
});

it("has no count during an open-ended pause", async () => {
  expect(await getCountdown({ pauseState: OPEN_ENDED_PAUSE })).toMatchObject({
    title: "Cues are paused",
    countsToMs: null,
    expiresAtMs: null,
  });
});

it("expires at the end of a timed pause", async () => {
  expect(
    await getCountdown({ pauseState: createTimedPause("15:07") }),
  ).toMatchObject({
    title: "Paused until 15:07",
    body: "Next cue at 16:00",
    expiresAtMs: parseTime("15:07"),
  });
});

it("does not mention a pause that has ended", async () => {
  expect(
    await getCountdown({ pauseState: createTimedPause("14:07") }),
  ).toMatchObject({
    title: "Next cue at 15:00",
    expiresAtMs: parseTime("15:00"),
  });
});

it("says when the settings allow no cue", async () => {
  expect(await getCountdown({ hourMask: createHourMask([]) })).toMatchObject({
    title: "No cues coming up",
    countsToMs: null,
  });
});

it("is removed when its switch is turned off", async () => {
  const app = await launchApp({ settings });
  await updateSettings(app, { countdownNotif: false });
  expect(app.notifications.getState().countdown).toBeNull();
});

it.each([
  { permission: "denied" },
  { isChannelBlocked: true },
  { createFault: "reject" },
] as const)("is absent while %j prevents cues", async (notifications) => {
  const app = await launchApp({ settings, notifications });
  expect(app.notifications.getState().countdown).toBeNull();
});

it("does not affect the triggers or the widget if it cannot be shown", async () => {
  const app = await launchApp();
  jest
    .spyOn(app.notifications, "showCountdown")
    .mockRejectedValue(new Error("DeadObjectException"));
  await updateSettings(app, { ...settings, intervalMin: 15 });
  expect(listTriggers(app)[0]?.title).toBe("14:15");
  expect(app.widget.getCurrentEntry()?.timeText).toBe("14:15");
});
