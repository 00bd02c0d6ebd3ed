import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";

import type { Clock } from "../../src/core/services/Clock";
import type { FakeAudioFiles } from "./FakeAudioFiles";

/** Models Android's voice provider: the clip for the current minute, or else for the nearest five minutes. */
export function findVoiceClip(
  clock: Clock,
  audioFiles: FakeAudioFiles,
  prefix: string,
): string | undefined {
  const context = { in: tz(clock.getTimeZone()) };
  const nowMs = clock.getNowMs();
  const { clips } = audioFiles.getState();
  return [nowMs, roundToNearestMinutes(nowMs, { nearestTo: 5, ...context })]
    .map((time) => `${prefix}${format(time, "HHmm", context)}.wav`)
    .find((fileName) => fileName in clips);
}
