import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";

import { DEFAULT_CHIME_ID, getChime } from "../../src/models/Sound";
import type { OsDependencies } from "./OsModel";

/** Returns the file that Android's voice provider serves now. */
export function resolveVoiceClip({
  audioFiles,
  clock,
  state,
}: OsDependencies): string {
  const context = { in: tz(clock.getTimeZone()) };
  const nowMs = clock.getNowMs();
  const { clips } = audioFiles.getState();
  const fileName = [
    nowMs,
    roundToNearestMinutes(nowMs, { nearestTo: 5, ...context }),
  ]
    .map((time) => format(time, "HHmm", context))
    .map((timeText) => `${state.voiceClipPrefix}${timeText}.wav`)
    .find((candidate) => candidate in clips);
  return fileName ?? `${getChime(DEFAULT_CHIME_ID).fileBase}.wav`;
}
