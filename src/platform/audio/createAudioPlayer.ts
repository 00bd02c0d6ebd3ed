import { Platform } from "react-native";
import Sound from "react-native-sound";

import type { AudioPlayer, AudioSource } from "../../core/services/AudioPlayer";
import type { Spec as SystemBridge } from "../specs/NativeSystemBridge";

export function createAudioPlayer(systemBridge: SystemBridge): AudioPlayer {
  let currentPlayback: AbortController | null = null;

  async function loadSource(source: AudioSource): Promise<Sound> {
    return source.kind === "chime"
      ? loadSound(`${source.fileBase}.wav`, Sound.MAIN_BUNDLE)
      : loadSound(source.fileName, await systemBridge.prepareClipDirectory());
  }

  function stop(): void {
    currentPlayback?.abort();
  }

  async function play(source: AudioSource): Promise<void> {
    stop();
    currentPlayback = new AbortController();
    const { signal } = currentPlayback;
    mixWithOtherAudio();
    const sound = await loadSource(source);
    try {
      if (!signal.aborted) {
        await playSound(sound, signal);
      }
    } finally {
      // Releasing also stops the playback.
      sound.release();
    }
  }

  return { play, stop };
}

/**
 * "Ambient" follows the silent switch on iOS and the notification volume on Android, as cues do.
 * Android takes permanent audio focus unless `mixWithOthers` is true. On iOS the category
 * already mixes, and `mixWithOthers` adds a Bluetooth option that only recording categories accept.
 */
function mixWithOtherAudio(): void {
  Sound.setCategory("Ambient", Platform.OS === "android");
}

function loadSound(fileName: string, directory: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const sound = new Sound(fileName, directory, (error) =>
      error === null
        ? resolve(sound)
        : reject(new Error(`Loading ${fileName} failed`, { cause: error })),
    );
  });
}

/** react-native-sound does not call the completion callback of a stopped sound. */
function playSound(sound: Sound, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    signal.addEventListener("abort", () => resolve());
    sound.play((isSuccessful) =>
      isSuccessful
        ? resolve()
        : reject(new Error("Sound.play completed unsuccessfully")),
    );
  });
}
