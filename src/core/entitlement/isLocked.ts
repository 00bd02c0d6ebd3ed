import type { Tier } from "../../models/Tier";

/** Sounds and themes carry their tier in their catalogs. */
export const PRO_FEATURES = {
  vibration: { tier: "pro" },
  calendarSync: { tier: "pro" },
  suggestions: { tier: "pro" },
} as const;

/** The only definition of what a user cannot select. */
export function isLocked(item: { tier: Tier }, isPro: boolean): boolean {
  return item.tier === "pro" && !isPro;
}
