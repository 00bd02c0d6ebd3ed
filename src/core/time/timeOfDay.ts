import { minutesInHour } from "date-fns/constants";

/** Converts "HH:MM" to minutes since midnight. */
export function parseTimeOfDay(timeOfDay: string): number {
  return (
    Number(timeOfDay.slice(0, 2)) * minutesInHour + Number(timeOfDay.slice(3))
  );
}

/** Converts minutes since midnight (0 to 1439) to "HH:MM". */
export function formatTimeOfDay(minuteOfDay: number): string {
  return [getHour(minuteOfDay), minuteOfDay % minutesInHour]
    .map((field) => String(field).padStart(2, "0"))
    .join(":");
}

export function getHour(minuteOfDay: number): number {
  return Math.floor(minuteOfDay / minutesInHour);
}
