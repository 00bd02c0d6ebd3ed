import type { Language } from "../../models/Language";
import { getVoice, type VoiceId } from "../../models/Sound";
import { formatTimeOfDay } from "../time/timeOfDay";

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
  const hhmm = formatTimeOfDay(minuteOfDay).replace(":", "");
  return `${getClipPrefix(selection)}${hhmm}.wav`;
}
