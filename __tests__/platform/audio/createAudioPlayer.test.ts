import type { PlatformName } from "../../../src/core/services/AppServices";
import type { AudioPlayer } from "../../../src/core/services/AudioPlayer";

const CHIME = { kind: "chime", fileBase: "chime_harp" } as const;
const VOICE = { kind: "voice", fileName: "amber_1400.wav" } as const;

/** Loads the adapter over react-native-sound's real JavaScript. Only the native module is mocked. */
function loadPlayer(platformName: PlatformName = "ios") {
  jest.resetModules();
  const { NativeModules, Platform } = require("react-native");
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getDirectories: () => ({ MainBundlePath: "/Emberbell.app" }),
    setCategory: jest.fn(),
    prepare: jest.fn(),
    play: jest.fn(),
    release: jest.fn(),
  };
  Platform.OS = platformName;
  NativeModules.RNSound = nativeModule;
  const player: AudioPlayer =
    require("../../../src/platform/audio/createAudioPlayer").createAudioPlayer({
      prepareClipDirectory: async () => "/clips",
    });

  async function finishLoading(error: object | null = null) {
    await new Promise(setImmediate);
    nativeModule.prepare.mock.lastCall[3](error, {});
    await new Promise(setImmediate);
  }

  function finishPlaying(isSuccessful: boolean) {
    nativeModule.play.mock.lastCall[1](isSuccessful);
  }

  return { player, nativeModule, finishLoading, finishPlaying };
}

it.each([
  ["ios", CHIME, "/Emberbell.app/chime_harp.wav"],
  ["android", CHIME, "chime_harp"],
  ["android", VOICE, "/clips/amber_1400.wav"],
] as const)("on %s loads %j from %s", async (platformName, source, path) => {
  const { player, nativeModule, finishLoading } = loadPlayer(platformName);

  player.play(source);
  await finishLoading();

  expect(nativeModule.prepare.mock.lastCall[0]).toBe(path);
});

it.each([
  ["ios", false],
  ["android", true],
] as const)("does not interrupt music on %s", (platformName, mixWithOthers) => {
  const { player, nativeModule } = loadPlayer(platformName);

  player.play(CHIME);

  expect(nativeModule.setCategory).toHaveBeenCalledWith(
    "Ambient",
    mixWithOthers,
  );
});

it("resolves and releases the sound when it ends", async () => {
  const { player, nativeModule, finishLoading, finishPlaying } = loadPlayer();
  const playback = player.play(CHIME);
  await finishLoading();
  expect(nativeModule.release).not.toHaveBeenCalled();

  finishPlaying(true);
  await playback;

  expect(nativeModule.release).toHaveBeenCalledTimes(1);
});

it("ends the previous playback when another starts", async () => {
  const { player, nativeModule, finishLoading } = loadPlayer();
  const firstPlayback = player.play(CHIME);
  await finishLoading();
  const [firstKey] = nativeModule.play.mock.lastCall;

  player.play(VOICE);
  await firstPlayback;

  expect(nativeModule.release.mock.calls).toEqual([[firstKey]]);
});

it("releases a sound that was stopped while loading without playing it", async () => {
  const { player, nativeModule, finishLoading } = loadPlayer();
  const playback = player.play(CHIME);

  player.stop();
  await finishLoading();
  await playback;

  expect(nativeModule.play).not.toHaveBeenCalled();
  expect(nativeModule.release).toHaveBeenCalledTimes(1);
});

it("rejects if the file does not load", async () => {
  const { player, finishLoading } = loadPlayer();

  await expect(
    Promise.all([player.play(CHIME), finishLoading({ code: -1 })]),
  ).rejects.toThrow("Loading chime_harp.wav failed");
});

it("rejects if decoding fails during playback", async () => {
  const { player, finishLoading, finishPlaying } = loadPlayer();
  const playback = player.play(CHIME);
  await finishLoading();

  finishPlaying(false);

  await expect(playback).rejects.toThrow("unsuccessfully");
});
