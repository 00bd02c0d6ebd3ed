import type { AppRecords } from "../../models/AppRecords";
import { setHourEnabled } from "../../models/HourMask";
import { type QuietRule, replaceQuietRule } from "../../models/QuietRule";
import type { Suggestion } from "../../models/Suggestion";
import { getHour, parseTimeOfDay } from "../time/timeOfDay";

/**
 * Whether accepting switches the hour off in the hour mask, because the target
 * rule is enabled with another period. A rule that already has the proposed
 * period does not count, so accepting twice equals accepting once.
 */
export function affectsEveryDay(
  quietRules: QuietRule[],
  { rule: proposedRule }: Suggestion,
): boolean {
  return quietRules.some(
    ({ id, enabled, start, end }) =>
      id === proposedRule.id &&
      enabled &&
      (start !== proposedRule.start || end !== proposedRule.end),
  );
}

/** Silences the suggestion's hour and keeps all existing quiet hours. */
export function acceptSuggestion(
  records: AppRecords,
  suggestion: Suggestion,
): AppRecords {
  const { hourMask, quietRules } = records;
  if (affectsEveryDay(quietRules, suggestion)) {
    const hour = getHour(parseTimeOfDay(suggestion.rule.start));
    return { ...records, hourMask: setHourEnabled(hourMask, hour, false) };
  }
  // A clock hour is never overnight (23:00 to 00:00 ends at 24:00), so the
  // other rule's overnight period still continues into this rule's days.
  return {
    ...records,
    quietRules: replaceQuietRule(quietRules, suggestion.rule),
  };
}
