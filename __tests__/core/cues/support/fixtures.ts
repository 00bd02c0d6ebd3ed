import type { CueRules } from "../../../../src/models/CueRules";
import type { QuietRule } from "../../../../src/models/QuietRule";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Consecutive dates without daylight saving in Europe/Berlin.
export const FRIDAY = "2026-01-09";
export const SATURDAY = "2026-01-10";
export const SUNDAY = "2026-01-11";
export const MONDAY = "2026-01-12";
export const TUESDAY = "2026-01-13";

/** Hourly cues in Europe/Berlin with no exclusions, unless overridden. */
export function createRules(overrides: Partial<CueRules> = {}): CueRules {
  return {
    intervalMin: 60,
    hourMask: createHourMask([]),
    quietRules: createQuietRules({}),
    pauseState: { paused: false, until: null },
    meetingBlocks: [],
    timeZone: "Europe/Berlin",
    ...overrides,
  };
}

export function createHourMask(disabledHours: number[]) {
  return { hours: ALL_HOURS.map((hour) => !disabledHours.includes(hour)) };
}

export const ALL_HOURS = Array.from({ length: 24 }, (_, hour) => hour);

/** Each period is "HH:MM-HH:MM". An omitted rule is disabled. */
export function createQuietRules(periods: {
  weekday?: string;
  weekend?: string;
}): QuietRule[] {
  return (["weekday", "weekend"] as const).map((id) => {
    const [start, end] = (periods[id] ?? "22:00-07:00").split("-");
    return { id, enabled: id in periods, start, end };
  });
}

export const NIGHTLY_QUIET_RULES = createQuietRules({
  weekday: "22:00-07:00",
  weekend: "22:00-07:00",
});

export function createMeeting(startMs: number, endMs: number) {
  return { start: toIso(startMs), end: toIso(endMs), calendarId: "work" };
}

export function createPause(untilMs: number | null) {
  return { paused: true, until: untilMs === null ? null : toIso(untilMs) };
}

export function toIso(timeMs: number) {
  return new Date(timeMs).toISOString();
}

/** Parses a date and time in Berlin's standard time, UTC+1. */
export function parseBerlinTime(date: string, timeOfDay: string) {
  return Date.parse(`${date}T${timeOfDay}+01:00`);
}

/** Returns a function that formats a time as "YYYY-MM-DD HH:MM" in `timeZone`. */
export function createLocalFormatter(timeZone: string) {
  const { format } = new Intl.DateTimeFormat("sv-SE", {
    timeZone,
    dateStyle: "short",
    timeStyle: "short",
  });
  return (timeMs: number) => format(timeMs);
}
