import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import type { AppRecords } from "../../models/AppRecords";
import {
  NOT_PAUSED,
  type PauseLogEntry,
  type PauseState,
} from "../../models/Pause";
import { isPauseActive } from "../cues/isPauseActive";

const PAUSE_LOG_RETENTION_MS = 60 * millisecondsInDay;

function countMinutes(fromMs: number, toMs: number): number {
  return Math.max(0, Math.round((toMs - fromMs) / millisecondsInMinute));
}

/** Sets the pause state without logging it. */
export function setPauseState(
  records: AppRecords,
  pauseState: PauseState,
  changedAtMs: number,
): AppRecords {
  return {
    ...records,
    pauseState,
    pauseRevision: { ...records.pauseRevision, changedAtMs },
  };
}

/** Starts a pause that ends at `untilMs`, or has no end if that is `null`. */
export function pauseCues(
  records: AppRecords,
  nowMs: number,
  untilMs: number | null,
): AppRecords {
  const until = untilMs === null ? null : new Date(untilMs).toISOString();
  const entry: PauseLogEntry = {
    at: new Date(nowMs).toISOString(),
    minutesPaused: countMinutes(nowMs, untilMs ?? nowMs),
  };
  // A pause that this one replaces ends now.
  const { pauseLog } = resumeCues(records, nowMs);
  return {
    ...setPauseState(records, { paused: true, until }, nowMs),
    pauseLog: [...pauseLog, entry],
  };
}

/** Ends the current pause and records its actual duration. */
export function resumeCues(records: AppRecords, nowMs: number): AppRecords {
  if (!isPauseActive(records.pauseState, nowMs)) {
    return records;
  }
  const pausedAtMs = records.pauseRevision.changedAtMs;
  return {
    ...setPauseState(records, NOT_PAUSED, nowMs),
    pauseLog: records.pauseLog.map((entry) =>
      Date.parse(entry.at) === pausedAtMs
        ? { ...entry, minutesPaused: countMinutes(pausedAtMs, nowMs) }
        : entry,
    ),
  };
}

export function prunePauseLog(records: AppRecords, nowMs: number): AppRecords {
  const pauseLog = records.pauseLog.filter(
    (entry) => nowMs - Date.parse(entry.at) <= PAUSE_LOG_RETENTION_MS,
  );
  return pauseLog.length === records.pauseLog.length
    ? records
    : { ...records, pauseLog };
}
