import type { CueType } from "../models/Settings";
import type { IconName } from "./Icon";

export const CUE_TYPE_ICONS: Record<CueType, IconName> = {
  chime: "music-note",
  voice: "account-voice",
  haptic: "vibrate",
};
