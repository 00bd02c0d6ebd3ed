import { millisecondsInDay } from "date-fns/constants";

import type { Entitlement } from "../../models/Entitlement";

const GRACE_MS = 3 * millisecondsInDay;

function getExpiryMs({ expiresAt }: Entitlement): number {
  return expiresAt === null ? Infinity : Date.parse(expiresAt);
}

/** The last instant at which the cached entitlement is valid. */
export function getGraceEndMs(entitlement: Entitlement): number {
  return getExpiryMs(entitlement) + GRACE_MS;
}

export function isEntitled(entitlement: Entitlement, nowMs: number): boolean {
  return entitlement.pro && nowMs <= getGraceEndMs(entitlement);
}

export function isCacheStale(entitlement: Entitlement, nowMs: number): boolean {
  const isExpired = entitlement.pro && nowMs > getExpiryMs(entitlement);
  return (
    isExpired ||
    nowMs - Date.parse(entitlement.lastVerified) > millisecondsInDay
  );
}

/** A `storeAnswer` of `null` (no subscription) starts the grace period, unless it has started already. */
export function mergeStoreAnswer(
  cached: Entitlement,
  storeAnswer: Entitlement | null,
  nowMs: number,
): Entitlement {
  if (storeAnswer !== null) {
    return storeAnswer;
  }
  const now = new Date(nowMs).toISOString();
  const startsGrace = cached.pro && getExpiryMs(cached) > nowMs;
  return {
    ...cached,
    expiresAt: startsGrace ? now : cached.expiresAt,
    lastVerified: now,
  };
}
