import { findInstantMs, getWeekday } from "../time/wallClock";
import type { CompiledRules } from "./compileRules";
import { getCueState } from "./cueState";
import {
  type Cue,
  listEpochDays,
  listIntervalMinutes,
  type TimeRange,
} from "./findCues";

/**
 * Returns the first cue of each time of day that no rule excludes anywhere in
 * `range`, for at most `maxCount` times of day.
 */
export function findDailyCues(
  rules: CompiledRules,
  range: TimeRange,
  maxCount: number,
): Cue[] {
  const epochDays = listEpochDays(range, rules.readOffset);

  function findDailyCue(minuteOfDay: number): Cue | null {
    let firstCue: Cue | null = null;
    for (const epochDay of epochDays) {
      const timeMs = findInstantMs(epochDay, minuteOfDay, rules.readOffset);
      // A time that daylight saving skips is not an exclusion.
      if (timeMs === null || timeMs <= range.fromMs || timeMs > range.toMs) {
        continue;
      }
      const wallClock = {
        epochDay,
        weekday: getWeekday(epochDay),
        minuteOfDay,
      };
      if (getCueState(rules, timeMs, wallClock) !== "active") {
        return null;
      }
      firstCue ??= { timeMs, minuteOfDay };
    }
    return firstCue;
  }

  const dailyCues: Cue[] = [];
  for (const minuteOfDay of listIntervalMinutes(rules.intervalMin)) {
    if (dailyCues.length === maxCount) {
      break;
    }
    const cue = findDailyCue(minuteOfDay);
    if (cue) {
      dailyCues.push(cue);
    }
  }
  return dailyCues;
}
