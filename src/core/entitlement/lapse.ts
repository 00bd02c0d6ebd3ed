import type { AppRecords } from "../../models/AppRecords";
import type { Settings } from "../../models/Settings";
import {
  DEFAULT_CHIME_ID,
  DEFAULT_VOICE_ID,
  getChime,
  getVoice,
} from "../../models/Sound";
import { DEFAULT_THEME_ID, THEMES } from "../../models/Theme";
import type { Tier } from "../../models/Tier";
import { setPauseState } from "../pause/changePause";
import { isEntitled } from "./entitlementCache";
import { isLocked, PRO_FEATURES } from "./isLocked";

function requiresPro(item: { tier: Tier }): boolean {
  return isLocked(item, false);
}

/** The free replacement for each paid selection in `settings`. */
function getFreeReplacements(settings: Settings): Partial<Settings> {
  const replacements: Partial<Settings> = {};
  if (requiresPro(getChime(settings.chimeId))) {
    replacements.chimeId = DEFAULT_CHIME_ID;
  }
  if (requiresPro(getVoice(settings.voiceId))) {
    replacements.voiceId = DEFAULT_VOICE_ID;
  }
  if (requiresPro(THEMES[settings.themeId])) {
    replacements.themeId = DEFAULT_THEME_ID;
  }
  if (settings.cueType === "haptic" && requiresPro(PRO_FEATURES.vibration)) {
    replacements.cueType = "chime";
    replacements.chimeId = DEFAULT_CHIME_ID;
  }
  if (settings.calendarSync && requiresPro(PRO_FEATURES.calendarSync)) {
    replacements.calendarSync = false;
  }
  return replacements;
}

export function isLapseDue(
  { entitlement, settings }: AppRecords,
  nowMs: number,
): boolean {
  const hasPaidSelection =
    Object.keys(getFreeReplacements(settings)).length > 0;
  return (
    !isEntitled(entitlement, nowMs) && (entitlement.pro || hasPaidSelection)
  );
}

export function applyLapse(records: AppRecords, nowMs: number): AppRecords {
  // A phone that only vibrated must not start to sound by itself.
  const shouldPause = records.settings.cueType === "haptic";
  const lapsedRecords: AppRecords = {
    ...records,
    settings: { ...records.settings, ...getFreeReplacements(records.settings) },
    entitlement: { ...records.entitlement, pro: false },
    notices: {
      ...records.notices,
      lapse: shouldPause ? "revertedAndPaused" : "reverted",
    },
  };
  const { paused, until } = records.pauseState;
  const hasOpenEndedPause = paused && until === null;
  return shouldPause && !hasOpenEndedPause
    ? setPauseState(lapsedRecords, { paused: true, until: null }, nowMs)
    : lapsedRecords;
}
