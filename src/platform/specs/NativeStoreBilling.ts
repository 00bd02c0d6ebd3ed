import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

export type StorePricingPhase = {
  priceText: string;
  isFree: boolean;
  /** ISO 8601 duration with one unit, such as P7D, P1W, P1M or P1Y. */
  period: string;
};

export type StoreOffer = {
  productId: string;
  /** Play Billing's offer token; empty on iOS. */
  offerToken: string;
  /** The phases that the user is eligible for, in order. The last one recurs. */
  phases: StorePricingPhase[];
};

export type StorePurchase = {
  productId: string;
  /** Android: payment is outstanding. Always false on iOS. */
  isPending: boolean;
  purchaseTimeMs: number;
  /** `null` on Android. Already in the past during the App Store's billing grace period. */
  expirationTimeMs: number | null;
  /** iOS: the current period is a free trial. Always false on Android, which does not report it. */
  isTrial: boolean;
};

export interface Spec extends TurboModule {
  getOffers(productIds: string[]): Promise<StoreOffer[]>;
  /** Resolves to "purchased" (also if already owned), "pending" or "cancelled". */
  purchase(productId: string, offerToken: string): Promise<string>;
  /** The current subscriptions. Android acknowledges each; iOS lists only verified ones. */
  getPurchases(): Promise<StorePurchase[]>;
  /** iOS: calls AppStore.sync(), which prompts for sign-in. Android: no effect. */
  syncPurchases(): Promise<void>;
  /** Emitted when the store reports a change outside a `purchase` call. */
  readonly onPurchasesChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("StoreBilling");
