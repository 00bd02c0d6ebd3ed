import { millisecondsInMinute, minutesInHour } from "date-fns/constants";

import { getNextOccurrenceMs } from "../time/wallClock";

export const PAUSE_DURATIONS = [
  "halfHour",
  "oneHour",
  "twoHours",
  "untilTomorrow",
] as const;

export type PauseDuration = (typeof PAUSE_DURATIONS)[number];

const DURATIONS_MIN = { halfHour: 30, oneHour: 60, twoHours: 120 };
const MORNING_MINUTE_OF_DAY = 6 * minutesInHour;

/** Returns a whole minute, so that a cue at the displayed end time is played. */
export function computePauseEndMs(
  duration: PauseDuration,
  nowMs: number,
  timeZone: string,
): number {
  if (duration === "untilTomorrow") {
    return getNextOccurrenceMs(MORNING_MINUTE_OF_DAY, nowMs, timeZone);
  }
  return (
    (Math.floor(nowMs / millisecondsInMinute) + DURATIONS_MIN[duration]) *
    millisecondsInMinute
  );
}
