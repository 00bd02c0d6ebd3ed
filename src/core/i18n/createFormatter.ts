import { minutesInHour } from "date-fns/constants";
import type { TFunction } from "i18next";

import { formatTimeOfDay, getHour } from "../time/timeOfDay";
import { createWallClockReader, type WallClock } from "../time/wallClock";

export interface TimeParts {
  /** Such as "15:00" or "3:00". */
  timeText: string;
  /** Such as "PM". Empty on a 24-hour clock. */
  dayPeriodText: string;
}

/** Produces user-facing text in one language, time zone and hour cycle. */
export interface Formatter {
  t: TFunction;
  readWallClock(timeMs: number): WallClock;
  getTimeParts(minuteOfDay: number): TimeParts;
  formatMinuteOfDay(minuteOfDay: number): string;
  formatTime(timeMs: number): string;
  formatWeekday(timeMs: number): string;
}

export interface TimeFormat {
  timeZone: string;
  uses24HourClock: boolean;
}

const NO_BREAK_SPACE = "\u00A0";

export function createFormatter(
  t: TFunction,
  { timeZone, uses24HourClock }: TimeFormat,
): Formatter {
  const readWallClock = createWallClockReader(timeZone);

  function getTimeParts(minuteOfDay: number): TimeParts {
    if (uses24HourClock) {
      return { timeText: formatTimeOfDay(minuteOfDay), dayPeriodText: "" };
    }
    const hour = getHour(minuteOfDay);
    const minuteText = String(minuteOfDay % minutesInHour).padStart(2, "0");
    return {
      timeText: `${hour % 12 || 12}:${minuteText}`,
      dayPeriodText: t(hour < 12 ? "time.am" : "time.pm"),
    };
  }

  function formatMinuteOfDay(minuteOfDay: number): string {
    const { timeText, dayPeriodText } = getTimeParts(minuteOfDay);
    return uses24HourClock
      ? timeText
      : timeText + NO_BREAK_SPACE + dayPeriodText;
  }

  return {
    t,
    readWallClock,
    getTimeParts,
    formatMinuteOfDay,
    formatTime: (timeMs) =>
      formatMinuteOfDay(readWallClock(timeMs).minuteOfDay),
    formatWeekday: (timeMs) =>
      t(
        `time.weekdays.${readWallClock(timeMs).weekday as 0 | 1 | 2 | 3 | 4 | 5 | 6}`,
      ),
  };
}
