import {
  findTrigger,
  launchApp,
  listClipNames,
  listFailedOperations,
  listTriggers,
  listTriggerSounds,
  refreshInBackground,
  restartApp,
  setTime,
  type TestApp,
  updateSettings,
} from "../../support/runtime";
import {
  createHourMask,
  PLATFORM_NAMES,
  SOFT_BELL,
} from "../../support/runtimeData";

const VOICE_OPTIONS = {
  settings: { cueType: "voice", chimeId: "marimba" },
  records: { hourMask: createHourMask([15, 16]) },
} as const;
const AMBER_CLIP_NAMES = [
  "voice_amber_en_v1_1500.wav",
  "voice_amber_en_v1_1600.wav",
];

function toVoiceSound(fileName: string) {
  return { kind: "voice", fileName };
}

function listMissingClipNames(app: TestApp) {
  return listTriggers(app)
    .flatMap(({ sound }) => (sound.kind === "voice" ? [sound.fileName] : []))
    .filter((fileName) => !listClipNames(app).includes(fileName));
}

describe.each(PLATFORM_NAMES)("on %s", (platformName) => {
  const options = { ...VOICE_OPTIONS, platformName };

  it("gives each cue the clip of its time", async () => {
    const app = await launchApp(options);
    expect(listTriggerSounds(app)).toEqual(AMBER_CLIP_NAMES.map(toVoiceSound));
    expect(listClipNames(app)).toEqual(AMBER_CLIP_NAMES);
  });

  it.each([
    { name: "a missing segment", audioFiles: { readFault: "reject" } },
    {
      name: "an undecodable segment",
      readVoiceSegment: async () => new Uint8Array([1, 2, 3]),
    },
    { name: "a full disk", audioFiles: { writeFault: "reject" } },
  ] as const)(
    "falls back to the first free chime after $name",
    async (fault) => {
      const app = await launchApp({ ...options, ...fault });
      expect(listTriggerSounds(app)).toEqual([SOFT_BELL]);
    },
  );

  it.each([
    { changes: { voiceId: "cedar" }, prefix: "voice_cedar_en_v1_" },
    { changes: { language: "de" }, prefix: "voice_amber_de_v1_" },
  ] as const)(
    "replaces every clip after the change $changes",
    async ({ changes, prefix }) => {
      const app = await launchApp(options);
      await updateSettings(app, changes);
      const expectedNames = [`${prefix}1500.wav`, `${prefix}1600.wav`];
      expect(listTriggerSounds(app)).toEqual(expectedNames.map(toVoiceSound));
      expect(listClipNames(app)).toEqual(expectedNames);
    },
  );

  it("never has a pending cue without its clip during a voice change", async () => {
    const app = await launchApp(options);
    const missingNames: string[] = [];
    const collectMissingNames = () =>
      missingNames.push(...listMissingClipNames(app));
    app.audioFiles.subscribe(collectMissingNames);
    app.notifications.subscribe(collectMissingNames);
    await updateSettings(app, { voiceId: "cedar" });
    expect(missingNames).toEqual([]);
  });
});

it("falls back only for the cue whose clip failed", async () => {
  const app = await launchApp(VOICE_OPTIONS);
  jest
    .spyOn(app.audioFiles, "writeClip")
    .mockRejectedValueOnce(new Error("ENOSPC"));
  await updateSettings(app, { voiceId: "cedar" });
  expect(listTriggerSounds(app)).toEqual([
    SOFT_BELL,
    toVoiceSound("voice_cedar_en_v1_1600.wav"),
  ]);
});

it("still schedules cues if the clip prefix cannot be saved", async () => {
  const app = await launchApp({
    ...VOICE_OPTIONS,
    settings: { cueType: "voice", onboarded: false },
  });
  app.audioFiles.setState({ writeFault: "reject" });
  jest
    .spyOn(app.notifications, "setVoiceClipPrefix")
    .mockRejectedValue(new Error("ENOSPC"));
  await updateSettings(app, { onboarded: true });
  expect(listTriggerSounds(app)).toEqual([SOFT_BELL]);
  expect(listFailedOperations(app)).toContain("setVoiceClipPrefix");
});

it("returns to the voice when clips can be written again", async () => {
  const app = await launchApp({
    ...VOICE_OPTIONS,
    audioFiles: { writeFault: "reject" },
  });
  app.audioFiles.setState({ writeFault: "none" });
  await refreshInBackground(app);
  expect(listTriggerSounds(app)).toEqual(AMBER_CLIP_NAMES.map(toVoiceSound));
});

it("recreates clips that were deleted outside the app", async () => {
  const app = await launchApp(VOICE_OPTIONS);
  app.audioFiles.setState({ clips: {} });
  await refreshInBackground(app);
  expect(listClipNames(app)).toEqual(AMBER_CLIP_NAMES);
});

it("never overwrites a clip", async () => {
  const app = await restartApp(await launchApp(VOICE_OPTIONS));
  const writeClip = jest.spyOn(app.audioFiles, "writeClip");
  await refreshInBackground(app);
  expect(writeClip).not.toHaveBeenCalled();
});

it("keeps the old clips while their triggers cannot be replaced", async () => {
  const app = await launchApp(VOICE_OPTIONS);
  app.notifications.setState({ createFault: "reject" });
  await updateSettings(app, { voiceId: "cedar" });
  expect(listClipNames(app)).toEqual(expect.arrayContaining(AMBER_CLIP_NAMES));
});

it("keeps the old clip of a cue that is due", async () => {
  const app = await launchApp(VOICE_OPTIONS);
  setTime("15:00:30");
  await updateSettings(app, { voiceId: "cedar" });
  expect(findTrigger(app, "15:00")).toBeDefined();
  expect(listMissingClipNames(app)).toEqual([]);
});

it.each([
  ["14:07:30", ["voice_willow_de_v1_1407.wav"]],
  ["14:09", []],
])(
  "after a rebuild at %s, the clips of a 14:07 preview are %j",
  async (time, expected) => {
    const app = await launchApp();
    await app.clipStore.prepareImmediateClip(
      { voiceId: "willow", language: "de" },
      14 * 60 + 7,
    );
    setTime(time);
    await refreshInBackground(app);
    expect(listClipNames(app)).toEqual(expected);
  },
);
