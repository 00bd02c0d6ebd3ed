import type { PauseState } from "../../models/Pause";

export function isPauseActive(pauseState: PauseState, nowMs: number): boolean {
  return nowMs < getPauseEndMs(pauseState);
}

/** Every time before the result is paused. It is infinite unless the pause is timed. */
export function getPauseEndMs({ paused, until }: PauseState): number {
  if (!paused) {
    return -Infinity;
  }
  return until === null ? Infinity : Date.parse(until);
}
