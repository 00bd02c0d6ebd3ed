import type { ParseKeys } from "i18next";
import { atom } from "jotai";

import { runActionAtom, showMessageAtom } from "./messageAtoms";
import { runtimeAtom } from "./runtimeAtoms";

/** Held here, not in a screen, because a store request outlives the Upgrade screen. */
export const isWaitingForStoreAtom = atom(false);

export const isPurchasePendingAtom = atom(false);

/** Ignores `request` while another store request is running. */
const runStoreRequestAtom = atom(
  null,
  async (
    get,
    set,
    errorKey: ParseKeys,
    request: () => Promise<void>,
  ): Promise<void> => {
    if (get(isWaitingForStoreAtom)) {
      return;
    }
    set(isWaitingForStoreAtom, true);
    await set(runActionAtom, errorKey, request);
    set(isWaitingForStoreAtom, false);
  },
);

export const purchaseOfferAtom = atom(
  null,
  (get, set, productId: string): void => {
    void set(
      runStoreRequestAtom,
      "upgrade.outcomes.purchaseFailed",
      async () => {
        const status =
          await get(runtimeAtom).subscription.purchaseOffer(productId);
        set(isPurchasePendingAtom, status === "pending");
        if (status !== "pending") {
          set(showMessageAtom, `upgrade.outcomes.${status}`);
        }
      },
    );
  },
);

export const restorePurchasesAtom = atom(null, (get, set): void => {
  void set(runStoreRequestAtom, "upgrade.outcomes.restoreFailed", async () => {
    const isRestored = await get(runtimeAtom).subscription.restorePurchases();
    set(
      showMessageAtom,
      isRestored
        ? "upgrade.outcomes.restored"
        : "upgrade.outcomes.nothingToRestore",
    );
  });
});
