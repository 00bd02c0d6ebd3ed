import type { Entitlement } from "../../models/Entitlement";
import type { Unsubscribe } from "./Unsubscribe";

export interface Offer {
  productId: string;
  period: "month" | "year";
  /** The recurring price, formatted by the store. */
  priceText: string;
  /** `null` if the user is not eligible for a free trial. */
  trialDayCount: number | null;
}

export type PurchaseResult =
  | { status: "purchased"; entitlement: Entitlement }
  /** Awaiting approval or payment. */
  | { status: "pending" }
  | { status: "cancelled" };

/** Every method rejects if the store is unreachable or refuses the request. */
export interface Billing {
  /** Yearly first; never empty. */
  getOffers(): Promise<Offer[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** May prompt for sign-in. Resolves to `null` if there is no subscription. */
  restore(): Promise<Entitlement | null>;
  /** Never prompts. Resolves to `null` if there is no subscription. */
  currentEntitlement(): Promise<Entitlement | null>;
  /** Reports changes outside a `purchase` call, such as an approved pending purchase. */
  onPurchasesChange(listener: () => void): Unsubscribe;
}
