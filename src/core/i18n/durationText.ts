import {
  millisecondsInMinute,
  minutesInDay,
  minutesInHour,
} from "date-fns/constants";
import type { TFunction } from "i18next";

/** Such as "45 min", "2 hours" or "1 h 30 min". */
export function formatDuration(t: TFunction, durationMin: number): string {
  const hours = Math.floor(durationMin / minutesInHour);
  const minutes = durationMin % minutesInHour;
  if (hours === 0) {
    return t("duration.minutes", { minutes });
  }
  return minutes === 0
    ? t("duration.hours", { count: hours })
    : t("duration.hoursAndMinutes", { hours, minutes });
}

/** Such as "in 38 minutes", "in 2 h 38 min" or "in 2 days". */
export function formatTimeLeft(t: TFunction, durationMs: number): string {
  const durationMin = Math.ceil(durationMs / millisecondsInMinute);
  if (durationMin < minutesInHour) {
    return t("status.inMinutes", { count: durationMin });
  }
  if (durationMin < 2 * minutesInDay) {
    return t("status.inDuration", { duration: formatDuration(t, durationMin) });
  }
  return t("status.inDays", { count: Math.round(durationMin / minutesInDay) });
}
