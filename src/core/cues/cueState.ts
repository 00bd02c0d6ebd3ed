import type { WallClock } from "../time/wallClock";
import { isBusyTime } from "./busyPeriods";
import type { CompiledRules } from "./compileRules";
import { isQuietTime } from "./quietTimes";

export type CueState = "active" | "paused" | "meeting" | "quiet";

/** `wallClock` is the local time of `timeMs`. */
export function getCueState(
  rules: CompiledRules,
  timeMs: number,
  wallClock: WallClock,
): CueState {
  if (timeMs < rules.pauseEndMs) {
    return "paused";
  }
  if (isBusyTime(rules.busyPeriods, timeMs)) {
    return "meeting";
  }
  if (isQuietTime(rules.quietTimes, wallClock.weekday, wallClock.minuteOfDay)) {
    return "quiet";
  }
  return "active";
}
