import type { Offer } from "../../core/services/Billing";
import type { StoreOffer } from "../specs/NativeStoreBilling";
import { type Product, PRODUCTS } from "./products";

const DAY_COUNT_BY_UNIT: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

/** Selects the longest free trial of `productId`, or else the offer with the fewest phases. */
export function selectStoreOffer(
  storeOffers: StoreOffer[],
  productId: string,
): StoreOffer | undefined {
  return storeOffers
    .filter((offer) => offer.productId === productId)
    .sort(
      (first, second) =>
        (getTrialDayCount(second) ?? 0) - (getTrialDayCount(first) ?? 0) ||
        first.phases.length - second.phases.length,
    )[0];
}

/** Returns one offer for each product that the store lists, in the order of PRODUCTS. */
export function listOffers(storeOffers: StoreOffer[]): Offer[] {
  return PRODUCTS.flatMap((product) => {
    const storeOffer = selectStoreOffer(storeOffers, product.productId);
    return storeOffer === undefined ? [] : [toOffer(product, storeOffer)];
  });
}

function toOffer(product: Product, storeOffer: StoreOffer): Offer {
  const recurringPhase = storeOffer.phases[storeOffer.phases.length - 1];
  if (recurringPhase === undefined) {
    throw new Error(`The offer for ${product.productId} has no pricing phase`);
  }
  return {
    ...product,
    priceText: recurringPhase.priceText,
    trialDayCount: getTrialDayCount(storeOffer),
  };
}

function getTrialDayCount({ phases: [firstPhase] }: StoreOffer): number | null {
  return firstPhase?.isFree ? parseDayCount(firstPhase.period) : null;
}

function parseDayCount(period: string): number {
  const [, unitCount, unit = ""] = /^P(\d+)([A-Z])$/.exec(period) ?? [];
  const daysPerUnit = DAY_COUNT_BY_UNIT[unit];
  if (daysPerUnit === undefined) {
    throw new Error(
      `period must be an ISO 8601 duration with one unit, received "${period}"`,
    );
  }
  return Number(unitCount) * daysPerUnit;
}
