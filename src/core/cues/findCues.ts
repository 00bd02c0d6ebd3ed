import { millisecondsInDay, minutesInDay } from "date-fns/constants";

import type { OffsetReader } from "../time/utcOffset";
import {
  findInstantMs,
  getWeekday,
  MAX_UTC_OFFSET_MS,
  toWallClock,
} from "../time/wallClock";
import type { CompiledRules } from "./compileRules";
import { getCueState } from "./cueState";

/** Contains each time with `fromMs < time <= toMs`. */
export interface TimeRange {
  fromMs: number;
  toMs: number;
}

export interface Cue {
  timeMs: number;
  minuteOfDay: number;
}

/** How far the searches for the next and the previous cue extend. */
export const SEARCH_DURATION_MS = 14 * millisecondsInDay;

/** Lists the multiples of `intervalMin` within one day. */
export function listIntervalMinutes(intervalMin: number): number[] {
  return Array.from(
    { length: Math.ceil(minutesInDay / intervalMin) },
    (_, index) => index * intervalMin,
  );
}

/** Returns the first `maxCount` cues in `range`, ascending. `minutesOfDay` must be ascending. */
export function findCues(
  rules: CompiledRules,
  range: TimeRange,
  maxCount: number = Infinity,
  minutesOfDay: number[] = listIntervalMinutes(rules.intervalMin),
): Cue[] {
  const cues: Cue[] = [];
  const fromMs = Math.max(range.fromMs, rules.pauseEndMs - 1);
  const { toMs } = range;
  if (fromMs >= toMs) {
    return cues;
  }
  for (const epochDay of listEpochDays({ fromMs, toMs }, rules.readOffset)) {
    const weekday = getWeekday(epochDay);
    for (const minuteOfDay of minutesOfDay) {
      const timeMs = findInstantMs(epochDay, minuteOfDay, rules.readOffset);
      if (timeMs === null || timeMs <= fromMs) {
        continue;
      }
      if (timeMs > toMs || cues.length >= maxCount) {
        return cues;
      }
      const wallClock = { epochDay, weekday, minuteOfDay };
      if (getCueState(rules, timeMs, wallClock) === "active") {
        cues.push({ timeMs, minuteOfDay });
      }
    }
  }
  return cues;
}

export function findNextCues(
  rules: CompiledRules,
  afterMs: number,
  maxCount: number,
): Cue[] {
  const range = { fromMs: afterMs, toMs: afterMs + SEARCH_DURATION_MS };
  return findCues(rules, range, maxCount);
}

/**
 * Lists the local dates that `range` can overlap. The last date is an upper
 * bound, which saves the offset lookups for a `toMs` that is seldom reached.
 */
export function listEpochDays(
  { fromMs, toMs }: TimeRange,
  readOffset: OffsetReader,
): number[] {
  const firstDay = toWallClock(fromMs, readOffset(fromMs).offsetMs).epochDay;
  const lastDay = toWallClock(toMs, MAX_UTC_OFFSET_MS).epochDay;
  return Array.from(
    { length: lastDay - firstDay + 1 },
    (_, index) => firstDay + index,
  );
}
