import {
  findTrigger,
  launchApp,
  listTriggers,
  refreshInBackground,
} from "../../support/runtime";
import {
  MARIMBA,
  OPEN_ENDED_PAUSE,
  SOFT_BELL,
} from "../../support/runtimeData";

const TEST_CUE_TIME = "14:07:05";

it.each([
  [{ chimeId: "marimba" }, MARIMBA],
  [{ cueType: "haptic" }, { kind: "haptic" }],
  [
    { cueType: "voice", intervalMin: 180 },
    { kind: "voice", fileName: "voice_amber_en_v1_1407.wav" },
  ],
] as const)(
  "schedules the sound of %j in five seconds",
  async (settings, sound) => {
    const app = await launchApp({ isPro: true, settings });
    await app.scheduler.sendTestCue();
    expect(findTrigger(app, TEST_CUE_TIME)).toMatchObject({
      title: "Test cue",
      repeatsDaily: false,
      sound,
    });
  },
);

it("falls back to the first free chime without a clip", async () => {
  const app = await launchApp({
    settings: { cueType: "voice" },
    audioFiles: { writeFault: "reject" },
  });
  await app.scheduler.sendTestCue();
  expect(findTrigger(app, TEST_CUE_TIME)?.sound).toEqual(SOFT_BELL);
});

it("is scheduled while exact alarms are denied", async () => {
  const app = await launchApp({ notifications: { canScheduleExactly: false } });
  await app.scheduler.sendTestCue();
  expect(findTrigger(app, TEST_CUE_TIME)).toBeDefined();
});

it("is kept by a rebuild during a pause", async () => {
  const app = await launchApp({ records: { pauseState: OPEN_ENDED_PAUSE } });
  await app.scheduler.sendTestCue();
  await refreshInBackground(app);
  expect(listTriggers(app)).toMatchObject([{ title: "Test cue" }]);
});

it("replaces a pending test cue", async () => {
  const app = await launchApp();
  await app.scheduler.sendTestCue();
  await app.scheduler.sendTestCue();
  expect(
    listTriggers(app).filter(({ title }) => title === "Test cue"),
  ).toHaveLength(1);
});

it("rejects if the OS refuses the trigger", async () => {
  const app = await launchApp({ notifications: { createFault: "reject" } });
  await expect(app.scheduler.sendTestCue()).rejects.toThrow("createTrigger");
});
