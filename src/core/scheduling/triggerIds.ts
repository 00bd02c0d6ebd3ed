import type { PlannedTrigger } from "../cues/planTriggers";
import { CUE_ID_PREFIX, type CueTrigger } from "../services/Notifications";

export const TEST_CUE_ID = `${CUE_ID_PREFIX}test`;

export function getOneShotId(fireAtMs: number): string {
  return `${CUE_ID_PREFIX}${fireAtMs}`;
}

export function getTriggerId({
  fireAtMs,
  repeatsDaily,
  minuteOfDay,
}: PlannedTrigger): string {
  return repeatsDaily
    ? `${CUE_ID_PREFIX}daily-${minuteOfDay}`
    : getOneShotId(fireAtMs);
}

/** Omits `fireAtMs`: the id implies it, and a repeating trigger's advances daily. */
export function getContentId({
  id,
  title,
  body,
  sound,
  isExact,
}: CueTrigger): string {
  return JSON.stringify([id, title, body, sound, isExact]);
}
