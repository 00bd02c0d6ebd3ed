import type { Billing } from "../../core/services/Billing";
import type { Clock } from "../../core/services/Clock";
import type { Entitlement } from "../../models/Entitlement";
import type { Spec as StoreBilling } from "../specs/NativeStoreBilling";
import { deriveEntitlement } from "./deriveEntitlement";
import { listOffers, selectStoreOffer } from "./offers";
import { PRODUCTS } from "./products";

export function createBilling(store: StoreBilling, clock: Clock): Billing {
  async function readEntitlement(): Promise<Entitlement | null> {
    return deriveEntitlement(await store.getPurchases(), clock.getNowMs());
  }

  return {
    async getOffers() {
      const productIds = PRODUCTS.map((product) => product.productId);
      const offers = listOffers(await store.getOffers(productIds));
      if (offers.length === 0) {
        throw new Error(`The store has no offer for ${productIds.join(", ")}`);
      }
      return offers;
    },

    async purchase(productId) {
      const storeOffers = await store.getOffers([productId]);
      const storeOffer = selectStoreOffer(storeOffers, productId);
      if (storeOffer === undefined) {
        throw new Error(`The store has no offer for ${productId}`);
      }
      const status = await store.purchase(productId, storeOffer.offerToken);
      if (status === "pending" || status === "cancelled") {
        return { status };
      }
      const entitlement = await readEntitlement();
      if (entitlement === null) {
        throw new Error(
          `The store lists no subscription after status "${status}" for ${productId}`,
        );
      }
      return { status: "purchased", entitlement };
    },

    async restore() {
      await store.syncPurchases();
      return readEntitlement();
    },

    currentEntitlement: readEntitlement,

    onPurchasesChange(listener) {
      const subscription = store.onPurchasesChange(listener);
      return () => subscription.remove();
    },
  };
}
