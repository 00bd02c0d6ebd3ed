import { millisecondsInDay, millisecondsInWeek } from "date-fns/constants";

import type { Entitlement } from "../../models/Entitlement";
import type { StorePurchase } from "../specs/NativeStoreBilling";
import { PRODUCTS } from "./products";

const MONTH_COUNT_BY_PERIOD = { month: 1, year: 12 };

/** Returns the entitlement of the paid purchase that expires last. Its `expiresAt` is after `nowMs`. */
export function deriveEntitlement(
  purchases: StorePurchase[],
  nowMs: number,
): Entitlement | null {
  const [latest] = purchases
    .filter((purchase) => !purchase.isPending)
    .map((purchase) => ({ purchase, expiryMs: getExpiryMs(purchase, nowMs) }))
    .sort((first, second) => second.expiryMs - first.expiryMs);
  if (latest === undefined) {
    return null;
  }
  const { isTrial, expirationTimeMs } = latest.purchase;
  return {
    pro: true,
    trialEndsAt:
      isTrial && expirationTimeMs !== null
        ? new Date(expirationTimeMs).toISOString()
        : null,
    expiresAt: new Date(latest.expiryMs).toISOString(),
    lastVerified: new Date(nowMs).toISOString(),
  };
}

function getExpiryMs(purchase: StorePurchase, nowMs: number): number {
  const { expirationTimeMs } = purchase;
  if (expirationTimeMs === null) {
    return estimateExpiryMs(purchase, nowMs);
  }
  // The App Store still lists an expired subscription during its billing grace period.
  return expirationTimeMs > nowMs
    ? expirationTimeMs
    : nowMs + millisecondsInDay;
}

/** Play Billing reports no expiry, so this is the first period boundary after `nowMs`. */
function estimateExpiryMs(
  { productId, purchaseTimeMs }: StorePurchase,
  nowMs: number,
): number {
  const product = PRODUCTS.find((entry) => entry.productId === productId);
  if (product === undefined) {
    return nowMs + millisecondsInWeek;
  }
  const periodMonthCount = MONTH_COUNT_BY_PERIOD[product.period];
  let monthCount = periodMonthCount;
  while (addUtcMonths(purchaseTimeMs, monthCount) <= nowMs) {
    monthCount += periodMonthCount;
  }
  return addUtcMonths(purchaseTimeMs, monthCount);
}

/** A day that the target month lacks overflows into the next month, which favors the subscriber. */
function addUtcMonths(timeMs: number, monthCount: number): number {
  const date = new Date(timeMs);
  return date.setUTCMonth(date.getUTCMonth() + monthCount);
}
