import type { Entitlement } from "../../src/models/Entitlement";
import type { HourMask } from "../../src/models/HourMask";
import type { PauseState } from "../../src/models/Pause";
import type { QuietRule } from "../../src/models/QuietRule";

const DEFAULT_DATE = "2027-03-09";

export const PLATFORM_NAMES = ["android", "ios"] as const;

export const SOFT_BELL = { kind: "chime", fileBase: "chime_soft_bell" };
export const MARIMBA = { kind: "chime", fileBase: "chime_marimba" };

export const OPEN_ENDED_PAUSE: PauseState = { paused: true, until: null };

export const QUIET_NIGHTS: QuietRule[] = [
  { id: "weekday", enabled: true, start: "22:00", end: "07:00" },
  { id: "weekend", enabled: true, start: "22:00", end: "07:00" },
];

/** Parses a UTC date-time, or a time of day on Tuesday 2027-03-09, to epoch milliseconds. */
export function parseTime(time: string) {
  return Date.parse(
    time.includes("T") ? `${time}Z` : `${DEFAULT_DATE}T${time}Z`,
  );
}

export function toIsoTime(time: string) {
  return new Date(parseTime(time)).toISOString();
}

export function createTimedPause(endTime: string): PauseState {
  return { paused: true, until: toIsoTime(endTime) };
}

export function createHourMask(enabledHours: number[]): HourMask {
  return {
    hours: Array.from({ length: 24 }, (_, hour) => enabledHours.includes(hour)),
  };
}

export function createProEntitlement(expiryTime: string): Entitlement {
  return {
    pro: true,
    trialEndsAt: null,
    expiresAt: toIsoTime(expiryTime),
    lastVerified: toIsoTime("00:00"),
  };
}
