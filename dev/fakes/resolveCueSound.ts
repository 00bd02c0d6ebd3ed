import type { PlatformName } from "../../src/core/services/AppServices";
import type { Clock } from "../../src/core/services/Clock";
import type { CueSound } from "../../src/core/services/Notifications";
import { DEFAULT_CHIME_ID, getChime } from "../../src/models/Sound";
import type { FakeAudioFiles } from "./FakeAudioFiles";
import { findVoiceClip } from "./findVoiceClip";
import type { Delivery } from "./NotificationsState";

export interface SoundDependencies {
  platformName: PlatformName;
  clock: Clock;
  audioFiles: FakeAudioFiles;
}

/** Returns what the OS plays now for a trigger that requests `sound`. */
export function resolveCueSound(
  { platformName, clock, audioFiles }: SoundDependencies,
  sound: CueSound,
  voiceClipPrefix: string,
): Delivery["sound"] {
  if (sound.kind !== "voice") {
    return sound;
  }
  const { clips } = audioFiles.getState();
  if (platformName === "ios") {
    return sound.fileName in clips ? sound : { kind: "systemDefault" };
  }
  const fileName = findVoiceClip(clock, audioFiles, voiceClipPrefix);
  return fileName === undefined
    ? { kind: "chime", fileBase: getChime(DEFAULT_CHIME_ID).fileBase }
    : { kind: "voice", fileName };
}
