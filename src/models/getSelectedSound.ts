import type { Settings } from "./Settings";
import { getChime, getVoice, type Sound } from "./Sound";

/** The sound that cues play, or `null` for vibration only. */
export function getSelectedSound({
  cueType,
  chimeId,
  voiceId,
}: Settings): Sound | null {
  switch (cueType) {
    case "chime":
      return getChime(chimeId);
    case "voice":
      return getVoice(voiceId);
    case "haptic":
      return null;
  }
}
