import type {
  StoreOffer,
  StorePurchase,
} from "../../../src/platform/specs/NativeStoreBilling";

export const YEARLY_ID = "app.emberbell.pro.yearly";
export const MONTHLY_ID = "app.emberbell.pro.monthly";

export const NOW_MS = Date.parse("2027-03-20T12:00:00Z");

export function createStoreOffer(
  productId: string,
  trialPeriod?: string,
): StoreOffer {
  const recurringPhase =
    productId === YEARLY_ID
      ? { priceText: "$19.99", isFree: false, period: "P1Y" }
      : { priceText: "$2.99", isFree: false, period: "P1M" };
  return {
    productId,
    offerToken: `token-${trialPeriod ?? "base"}`,
    phases:
      trialPeriod === undefined
        ? [recurringPhase]
        : [
            { priceText: "Free", isFree: true, period: trialPeriod },
            recurringPhase,
          ],
  };
}

export function createPurchase(
  changes: Partial<StorePurchase> = {},
): StorePurchase {
  return {
    productId: MONTHLY_ID,
    isPending: false,
    purchaseTimeMs: Date.parse("2027-01-10T08:00:00Z"),
    expirationTimeMs: null,
    isTrial: false,
    ...changes,
  };
}
