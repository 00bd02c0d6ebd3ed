import {
  daysInWeek,
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from "date-fns/constants";

import {
  createOffsetReader,
  getUtcOffsetMs,
  type OffsetReader,
} from "./utcOffset";

export interface WallClock {
  /** The local date, as days since 1970-01-01. */
  epochDay: number;
  /** 0 is Sunday. */
  weekday: number;
  minuteOfDay: number;
}

/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 4;

/** The offset of Pacific/Kiritimati, the furthest ahead of UTC. */
export const MAX_UTC_OFFSET_MS = 14 * millisecondsInHour;

export function getWallClock(timeMs: number, timeZone: string): WallClock {
  return toWallClock(timeMs, getUtcOffsetMs(timeMs, timeZone));
}

/** Like `getWallClock`, but nearby times share their offset lookups. */
export function createWallClockReader(
  timeZone: string,
): (timeMs: number) => WallClock {
  const readOffset = createOffsetReader(timeZone);
  return (timeMs) => toWallClock(timeMs, readOffset(timeMs).offsetMs);
}

/**
 * Returns the first instant after `afterMs` with the wall-clock time
 * `minuteOfDay`, by the rules of `findInstantMs`.
 */
export function getNextOccurrenceMs(
  minuteOfDay: number,
  afterMs: number,
  timeZone: string,
): number {
  const readOffset = createOffsetReader(timeZone);
  const start = toWallClock(afterMs, readOffset(afterMs).offsetMs);
  for (let epochDay = start.epochDay; ; epochDay++) {
    const timeMs = findInstantMs(epochDay, minuteOfDay, readOffset);
    if (timeMs !== null && timeMs > afterMs) {
      return timeMs;
    }
  }
}

export function toWallClock(timeMs: number, offsetMs: number): WallClock {
  const localMs = timeMs + offsetMs;
  const epochDay = Math.floor(localMs / millisecondsInDay);
  return {
    epochDay,
    weekday: getWeekday(epochDay),
    minuteOfDay: Math.floor(
      (localMs - epochDay * millisecondsInDay) / millisecondsInMinute,
    ),
  };
}

export function getWeekday(epochDay: number): number {
  return (((epochDay + EPOCH_WEEKDAY) % daysInWeek) + daysInWeek) % daysInWeek;
}

/**
 * Returns the instant of a local date and time: the first one if an offset
 * change repeats that time, and `null` if one skips it.
 */
export function findInstantMs(
  epochDay: number,
  minuteOfDay: number,
  readOffset: OffsetReader,
): number | null {
  const localMs =
    epochDay * millisecondsInDay + minuteOfDay * millisecondsInMinute;
  let period = readOffset(localMs - MAX_UTC_OFFSET_MS);
  while (localMs - period.offsetMs >= period.endMs) {
    period = readOffset(period.endMs);
  }
  const timeMs = localMs - period.offsetMs;
  return timeMs >= period.startMs ? timeMs : null;
}
