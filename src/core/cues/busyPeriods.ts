import type { MeetingBlock } from "../../models/MeetingBlock";

export interface BusyPeriod {
  /** Inclusive. */
  startMs: number;
  /** Exclusive. */
  endMs: number;
}

/** Returns the union of `meetingBlocks` as ascending, disjoint periods. */
export function mergeMeetingBlocks(
  meetingBlocks: MeetingBlock[],
): BusyPeriod[] {
  const meetings = meetingBlocks
    .map(({ start, end }) => ({
      startMs: Date.parse(start),
      endMs: Date.parse(end),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs)
    .sort((first, second) => first.startMs - second.startMs);

  const busyPeriods: BusyPeriod[] = [];
  for (const meeting of meetings) {
    const lastPeriod = busyPeriods.at(-1);
    if (lastPeriod && meeting.startMs <= lastPeriod.endMs) {
      lastPeriod.endMs = Math.max(lastPeriod.endMs, meeting.endMs);
    } else {
      busyPeriods.push(meeting);
    }
  }
  return busyPeriods;
}

/** Binary search in the result of `mergeMeetingBlocks`. */
export function isBusyTime(busyPeriods: BusyPeriod[], timeMs: number): boolean {
  let lowIndex = 0;
  let highIndex = busyPeriods.length - 1;
  while (lowIndex <= highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const { startMs, endMs } = busyPeriods[middleIndex] as BusyPeriod;
    if (timeMs < startMs) {
      highIndex = middleIndex - 1;
    } else if (timeMs >= endMs) {
      lowIndex = middleIndex + 1;
    } else {
      return true;
    }
  }
  return false;
}
