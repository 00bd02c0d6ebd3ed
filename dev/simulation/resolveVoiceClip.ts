import { DEFAULT_CHIME_ID, getChime } from "../../src/models/Sound";
import { findVoiceClip } from "../fakes/findVoiceClip";
import type { OsDependencies } from "./OsModel";

/** Returns the file that Android's voice provider serves now. */
export function resolveVoiceClip({
  audioFiles,
  clock,
  state,
}: OsDependencies): string {
  return (
    findVoiceClip(clock, audioFiles, state.voiceClipPrefix) ??
    `${getChime(DEFAULT_CHIME_ID).fileBase}.wav`
  );
}
