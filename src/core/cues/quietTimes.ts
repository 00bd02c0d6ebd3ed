import { daysInWeek, minutesInDay, minutesInHour } from "date-fns/constants";

import type { CueRules } from "../../models/CueRules";
import type { QuietRule, QuietRuleId } from "../../models/QuietRule";
import { getHour, parseTimeOfDay } from "../time/timeOfDay";

interface MinuteRange {
  /** Inclusive minute of the day. */
  start: number;
  /** Exclusive minute of the day, at most 1440. */
  end: number;
}

/** The weekly wall-clock times that the hour mask and the quiet rules exclude. */
export interface QuietTimes {
  enabledHours: boolean[];
  rangesByWeekday: MinuteRange[][];
}

const SUNDAY = 0;
const SATURDAY = 6;

export const WEEKDAYS = Array.from({ length: daysInWeek }, (_, index) => index);

export const NO_QUIET_TIMES: QuietTimes = {
  enabledHours: Array<boolean>(24).fill(true),
  rangesByWeekday: [],
};

export function getQuietRuleId(weekday: number): QuietRuleId {
  return weekday === SATURDAY || weekday === SUNDAY ? "weekend" : "weekday";
}

export function createQuietTimes({
  hourMask,
  quietRules,
}: Pick<CueRules, "hourMask" | "quietRules">): QuietTimes {
  const periods = WEEKDAYS.map((weekday) => findPeriod(quietRules, weekday));
  return {
    enabledHours: hourMask.hours,
    rangesByWeekday: WEEKDAYS.map((weekday) =>
      listDayRanges(periods[weekday], periods.at(weekday - 1)),
    ),
  };
}

export function isQuietTime(
  { enabledHours, rangesByWeekday }: QuietTimes,
  weekday: number,
  minuteOfDay: number,
): boolean {
  const ranges = rangesByWeekday[weekday] ?? [];
  return (
    !enabledHours[getHour(minuteOfDay)] ||
    ranges.some(({ start, end }) => start <= minuteOfDay && minuteOfDay < end)
  );
}

/** Lists, in ascending order, the minutes of the day at which `isQuietTime` can change. */
export function listQuietBoundaries({
  enabledHours,
  rangesByWeekday,
}: QuietTimes): number[] {
  const boundaries = new Set([
    ...enabledHours.flatMap((isEnabled, hour) =>
      isEnabled === enabledHours[hour - 1] ? [] : [hour * minutesInHour],
    ),
    ...rangesByWeekday.flat().flatMap(({ start, end }) => [start, end]),
  ]);
  return [...boundaries].sort((first, second) => first - second);
}

/** Returns the period of the weekday's rule, if that is enabled. An overnight period has `start > end`. */
function findPeriod(
  quietRules: QuietRule[],
  weekday: number,
): MinuteRange | undefined {
  const id = getQuietRuleId(weekday);
  const rule = quietRules.find((candidate) => candidate.id === id);
  if (!rule?.enabled) {
    return undefined;
  }
  const end = rule.end === "00:00" ? minutesInDay : parseTimeOfDay(rule.end);
  return { start: parseTimeOfDay(rule.start), end };
}

function listDayRanges(
  period: MinuteRange | undefined,
  previousDayPeriod: MinuteRange | undefined,
): MinuteRange[] {
  if (period && isOvernight(period)) {
    // The day's own overnight period replaces the rest of the previous day's.
    return [
      { start: 0, end: period.end },
      { start: period.start, end: minutesInDay },
    ];
  }
  const ranges = period ? [period] : [];
  if (previousDayPeriod && isOvernight(previousDayPeriod)) {
    ranges.push({ start: 0, end: previousDayPeriod.end });
  }
  return ranges;
}

function isOvernight({ start, end }: MinuteRange): boolean {
  return start > end;
}
