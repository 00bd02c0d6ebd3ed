import { compileRules } from "../cues/compileRules";
import { findNextCues } from "../cues/findCues";
import { listCueTimes } from "../cues/listCueTimes";
import { type PlannedTrigger, REPEAT_WINDOW_MS } from "../cues/planTriggers";
import { formatNextCue } from "../i18n/cueText";
import type { Schedule } from "./createSchedule";

/** Maps each cue's minute of day to the minutes of day of the cues that directly follow it. */
function mapFollowingMinutes({
  rules,
  nowMs,
  formatter,
}: Schedule): Map<number, Set<number>> {
  const cueMinutes = listCueTimes(rules, {
    fromMs: nowMs,
    toMs: nowMs + REPEAT_WINDOW_MS,
  }).map((cueMs) => formatter.readWallClock(cueMs).minuteOfDay);
  const followingMinutes = new Map<number, Set<number>>();
  cueMinutes.forEach((minuteOfDay, index) => {
    const followingMinute = cueMinutes[index + 1];
    if (followingMinute !== undefined) {
      followingMinutes.set(
        minuteOfDay,
        (followingMinutes.get(minuteOfDay) ?? new Set<number>()).add(
          followingMinute,
        ),
      );
    }
  });
  return followingMinutes;
}

/**
 * Returns a function that names the cue after a trigger, or returns `null` if
 * there is none or, for a repeating trigger, if it differs between days.
 */
export function createFollowingCueDescriber(
  schedule: Schedule,
): (trigger: PlannedTrigger) => string | null {
  const { rules, formatter, plan } = schedule;
  const compiledRules = compileRules(rules);
  const hasRepeats = plan.some(({ repeatsDaily }) => repeatsDaily);
  const followingMinutes = hasRepeats ? mapFollowingMinutes(schedule) : null;

  return ({ fireAtMs, repeatsDaily, minuteOfDay }) => {
    const followingMs = findNextCues(compiledRules, fireAtMs, 1)[0]?.timeMs;
    const differsBetweenDays =
      repeatsDaily && followingMinutes?.get(minuteOfDay)?.size !== 1;
    if (followingMs === undefined || differsBetweenDays) {
      return null;
    }
    // A repeating trigger shows the same text on every day, so it names no weekday.
    return repeatsDaily
      ? formatter.t("status.nextCueAt", {
          time: formatter.formatTime(followingMs),
        })
      : formatNextCue(formatter, followingMs, fireAtMs);
  };
}
