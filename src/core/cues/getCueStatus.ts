import { millisecondsInDay } from "date-fns/constants";

import type { CueRules } from "../../models/CueRules";
import { toWallClock } from "../time/wallClock";
import { type CompiledRules, compileRules } from "./compileRules";
import { type CueState, getCueState } from "./cueState";
import { findCues, findNextCues, SEARCH_DURATION_MS } from "./findCues";
import { NO_QUIET_TIMES } from "./quietTimes";

export type { CueState };

export interface CueStatus {
  state: CueState;
  /** `null` if the next 14 days have no cue. */
  nextCueMs: number | null;
  /** The previous cue time, at or before now. `null` exactly when `nextCueMs` is. */
  arcStartMs: number | null;
}

export function getCueStatus(rules: CueRules, nowMs: number): CueStatus {
  const compiledRules = compileRules(rules);
  const { offsetMs } = compiledRules.readOffset(nowMs);
  const [nextCue] = findNextCues(compiledRules, nowMs, 1);
  return {
    state: getCueState(compiledRules, nowMs, toWallClock(nowMs, offsetMs)),
    nextCueMs: nextCue?.timeMs ?? null,
    arcStartMs: nextCue ? findArcStartMs(compiledRules, nowMs) : null,
  };
}

function findArcStartMs(rules: CompiledRules, nowMs: number): number | null {
  // A pause has no recorded start, so it would exclude every past cue.
  const unpausedRules = { ...rules, pauseEndMs: -Infinity };
  return (
    findPreviousCueMs(unpausedRules, nowMs) ??
    findPreviousCueMs(
      { ...unpausedRules, busyPeriods: [], quietTimes: NO_QUIET_TIMES },
      nowMs,
    )
  );
}

function findPreviousCueMs(rules: CompiledRules, nowMs: number): number | null {
  const searchStartMs = nowMs - SEARCH_DURATION_MS;
  for (let toMs = nowMs; toMs > searchStartMs; toMs -= millisecondsInDay) {
    const range = { fromMs: toMs - millisecondsInDay, toMs };
    const lastCue = findCues(rules, range).at(-1);
    if (lastCue) {
      return lastCue.timeMs;
    }
  }
  return null;
}
