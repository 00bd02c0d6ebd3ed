import { changeNotices } from "../../models/AppRecords";
import type { Entitlement } from "../../models/Entitlement";
import type { AppServices } from "../services/AppServices";
import type { Offer, PurchaseResult } from "../services/Billing";
import { runOptionalStep } from "../services/runOptionalStep";
import { withTimeout } from "../services/withTimeout";
import type { RecordStore } from "../storage/createRecordStore";
import { mergeStoreAnswer } from "./entitlementCache";

/** Keeps the cached entitlement in step with the app store. The records must be loaded. */
export interface Subscription {
  /** Keeps the cache if the store fails. Concurrent calls share one request. */
  verifyEntitlement(): Promise<void>;
  /** Verifies with a new request, since one in progress may predate the change. */
  handlePurchasesChange(): Promise<void>;
  getOffers(): Promise<Offer[]>;
  purchaseOffer(productId: string): Promise<PurchaseResult["status"]>;
  /** Resolves to whether the store has a subscription. */
  restorePurchases(): Promise<boolean>;
}

export function createSubscription(
  { billing, clock, errorLog }: AppServices,
  recordStore: RecordStore,
): Subscription {
  let pendingVerification: Promise<void> | null = null;

  function saveStoreAnswer(storeAnswer: Entitlement | null): Promise<void> {
    return recordStore.updateRecords((records) => ({
      ...(storeAnswer === null
        ? records
        : changeNotices(records, { lapse: null })),
      entitlement: mergeStoreAnswer(
        records.entitlement,
        storeAnswer,
        clock.getNowMs(),
      ),
    }));
  }

  async function queryEntitlement(): Promise<void> {
    const { entitlement } = recordStore.getRecords();
    const storeAnswer = await withTimeout(
      "billing",
      billing.currentEntitlement(),
    );
    // A `null` answer can predate a purchase that was saved during the request.
    const isOutdated =
      storeAnswer === null &&
      recordStore.getRecords().entitlement !== entitlement;
    if (!isOutdated) {
      await saveStoreAnswer(storeAnswer);
    }
  }

  function verifyEntitlement(): Promise<void> {
    pendingVerification ??= runOptionalStep(
      errorLog,
      "billing.currentEntitlement",
      queryEntitlement,
    ).finally(() => {
      pendingVerification = null;
    });
    return pendingVerification;
  }

  async function handlePurchasesChange(): Promise<void> {
    await pendingVerification;
    await verifyEntitlement();
  }

  // Purchase and restore wait for user input, so they have no timeout.
  async function purchaseOffer(
    productId: string,
  ): Promise<PurchaseResult["status"]> {
    const result = await billing.purchase(productId);
    if (result.status === "purchased") {
      await saveStoreAnswer(result.entitlement);
    }
    return result.status;
  }

  async function restorePurchases(): Promise<boolean> {
    const storeAnswer = await billing.restore();
    await saveStoreAnswer(storeAnswer);
    return storeAnswer !== null;
  }

  return {
    verifyEntitlement,
    handlePurchasesChange,
    getOffers: () => withTimeout("billing", billing.getOffers()),
    purchaseOffer,
    restorePurchases,
  };
}
