import type { Language } from "../../models/Language";
import { getVoice, type VoiceId } from "../../models/Sound";

export interface VoiceSelection {
  voiceId: VoiceId;
  language: Language;
}

/**
 * Increment when the segments or their joining change: iOS caches notification
 * sounds by file name, and existing clips are never overwritten.
 */
const ASSET_VERSION = 1;

export function getClipPrefix({ voiceId, language }: VoiceSelection): string {
  return `voice_${getVoice(voiceId).fileBase}_${language}_v${ASSET_VERSION}_`;
}

/** Returns `<prefix><HHMM>.wav`, in 24-hour time. */
export function getClipFileName(
  selection: VoiceSelection,
  minuteOfDay: number,
): string {
  const hhmm = Math.floor(minuteOfDay / 60) * 100 + (minuteOfDay % 60);
  return `${getClipPrefix(selection)}${String(hhmm).padStart(4, "0")}.wav`;
}
