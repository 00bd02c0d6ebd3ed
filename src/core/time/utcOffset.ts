import { tzOffset } from "@date-fns/tz/tzOffset";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

/** A period with a constant UTC offset. Adjacent periods can have the same offset. */
interface OffsetPeriod {
  /** Inclusive. */
  startMs: number;
  /** Exclusive. */
  endMs: number;
  offsetMs: number;
}

/** Returns the period that contains `timeMs`. */
export type OffsetReader = (timeMs: number) => OffsetPeriod;

/** A block holds at most one offset change: the closest changes of any zone are about a week apart. */
const BLOCK_DURATION_MS = 4 * millisecondsInDay;

export function getUtcOffsetMs(timeMs: number, timeZone: string): number {
  const offsetMin = tzOffset(timeZone, new Date(timeMs));
  if (Number.isNaN(offsetMin)) {
    throw new RangeError(
      `No UTC offset for timeZone "${timeZone}" at timeMs ${timeMs}`,
    );
  }
  return Math.round(offsetMin * millisecondsInMinute);
}

/**
 * Each lookup calls into native Intl, so the reader makes one per block
 * boundary, and searches inside a block only if its boundaries differ.
 */
export function createOffsetReader(timeZone: string): OffsetReader {
  const readOffsetMs = memoize((timeMs) => getUtcOffsetMs(timeMs, timeZone));
  const readBlock = memoize((blockIndex) =>
    splitBlock(blockIndex * BLOCK_DURATION_MS, readOffsetMs),
  );
  return (timeMs) => {
    const block = readBlock(Math.floor(timeMs / BLOCK_DURATION_MS));
    return timeMs < block.before.endMs ? block.before : block.after;
  };
}

/** Splits a block at its offset change. Without a change, `after` is empty. */
function splitBlock(
  startMs: number,
  readOffsetMs: (timeMs: number) => number,
): { before: OffsetPeriod; after: OffsetPeriod } {
  const endMs = startMs + BLOCK_DURATION_MS;
  const startOffsetMs = readOffsetMs(startMs);
  const endOffsetMs = readOffsetMs(endMs);
  const changeMs =
    startOffsetMs === endOffsetMs
      ? endMs
      : findOffsetChangeMs(startMs, endMs, readOffsetMs);
  return {
    before: { startMs, endMs: changeMs, offsetMs: startOffsetMs },
    after: { startMs: changeMs, endMs, offsetMs: endOffsetMs },
  };
}

/** Binary search for the first whole minute whose offset differs from that of `startMs`. */
function findOffsetChangeMs(
  startMs: number,
  endMs: number,
  readOffsetMs: (timeMs: number) => number,
): number {
  const startOffsetMs = readOffsetMs(startMs);
  let lowMinute = startMs / millisecondsInMinute;
  let highMinute = endMs / millisecondsInMinute;
  while (highMinute - lowMinute > 1) {
    const middleMinute = Math.floor((lowMinute + highMinute) / 2);
    if (readOffsetMs(middleMinute * millisecondsInMinute) === startOffsetMs) {
      lowMinute = middleMinute;
    } else {
      highMinute = middleMinute;
    }
  }
  return highMinute * millisecondsInMinute;
}

function memoize<Value>(
  computeValue: (key: number) => Value,
): (key: number) => Value {
  const cache = new Map<number, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = computeValue(key);
      cache.set(key, value);
    }
    return value;
  };
}
