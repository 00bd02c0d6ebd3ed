import { millisecondsInDay } from "date-fns/constants";

import type { Billing, Offer } from "../../src/core/services/Billing";
import type { Clock } from "../../src/core/services/Clock";
import type { Entitlement } from "../../src/models/Entitlement";
import { type Fault, simulateCall } from "./Fault";
import { createStore, type Store } from "./Store";

interface Subscription {
  expiresAtMs: number;
  isTrial?: boolean;
}

export interface BillingState {
  /** The store reports no subscription from `expiresAtMs` on. */
  subscription: Subscription | null;
  isTrialEligible: boolean;
  purchaseOutcome: "purchased" | "pending" | "cancelled" | "failed";
  pendingProductId: string | null;
  /** The `productId` of every `purchase` call, oldest first. */
  requestedProductIds: string[];
  /** "reject" simulates an unreachable store. */
  fault: Fault;
  delayMs: number;
}

export interface FakeBilling extends Billing, Store<BillingState> {
  /** Completes the pending purchase and notifies `onPurchasesChange` listeners. */
  approvePendingPurchase(): void;
  emitPurchasesChange(): void;
}

const TRIAL_DAY_COUNT = 7;
const PERIOD_DAY_COUNTS = { year: 365, month: 30 };
const PRODUCTS: Omit<Offer, "trialDayCount">[] = [
  { productId: "pro_yearly", period: "year", priceText: "$19.99" },
  { productId: "pro_monthly", period: "month", priceText: "$2.99" },
];

export function createFakeBilling(
  clock: Clock,
  initial?: Partial<BillingState>,
): FakeBilling {
  const store = createStore<BillingState>(
    {
      subscription: null,
      isTrialEligible: true,
      purchaseOutcome: "purchased",
      pendingProductId: null,
      requestedProductIds: [],
      fault: "none",
      delayMs: 0,
    },
    initial,
  );
  const purchasesListeners = new Set<() => void>();

  function simulateRequest(method: keyof Billing): Promise<void> {
    const { fault, delayMs } = store.getState();
    return simulateCall(`billing.${method}`, fault, delayMs);
  }

  async function queryEntitlement(
    method: keyof Billing,
  ): Promise<Entitlement | null> {
    await simulateRequest(method);
    const { subscription } = store.getState();
    const nowMs = clock.getNowMs();
    return subscription !== null && nowMs < subscription.expiresAtMs
      ? toEntitlement(subscription, nowMs)
      : null;
  }

  function startSubscription(productId: string | null): Subscription {
    const product = PRODUCTS.find(
      (candidate) => candidate.productId === productId,
    );
    if (product === undefined) {
      throw new Error(`No product has productId ${productId}`);
    }
    const isTrial = store.getState().isTrialEligible;
    const dayCount = isTrial
      ? TRIAL_DAY_COUNT
      : PERIOD_DAY_COUNTS[product.period];
    const expiresAtMs = clock.getNowMs() + dayCount * millisecondsInDay;
    const subscription = { expiresAtMs, isTrial };
    store.setState({
      subscription,
      isTrialEligible: false,
      pendingProductId: null,
    });
    return subscription;
  }

  function emitPurchasesChange(): void {
    purchasesListeners.forEach((listener) => listener());
  }

  return {
    ...store,
    async getOffers() {
      await simulateRequest("getOffers");
      const trialDayCount = store.getState().isTrialEligible
        ? TRIAL_DAY_COUNT
        : null;
      return PRODUCTS.map((product) => ({ ...product, trialDayCount }));
    },
    async purchase(productId) {
      store.setState({
        requestedProductIds: [
          ...store.getState().requestedProductIds,
          productId,
        ],
      });
      await simulateRequest("purchase");
      switch (store.getState().purchaseOutcome) {
        case "purchased":
          return {
            status: "purchased",
            entitlement: toEntitlement(
              startSubscription(productId),
              clock.getNowMs(),
            ),
          };
        case "pending":
          store.setState({ pendingProductId: productId });
          return { status: "pending" };
        case "cancelled":
          return { status: "cancelled" };
        case "failed":
          throw new Error(`The store refused productId ${productId}`);
      }
    },
    restore: () => queryEntitlement("restore"),
    currentEntitlement: () => queryEntitlement("currentEntitlement"),
    onPurchasesChange(listener) {
      purchasesListeners.add(listener);
      return () => purchasesListeners.delete(listener);
    },
    approvePendingPurchase() {
      startSubscription(store.getState().pendingProductId);
      emitPurchasesChange();
    },
    emitPurchasesChange,
  };
}

function toEntitlement(subscription: Subscription, nowMs: number): Entitlement {
  const expiresAt = new Date(subscription.expiresAtMs).toISOString();
  return {
    pro: true,
    trialEndsAt: subscription.isTrial ? expiresAt : null,
    expiresAt,
    lastVerified: new Date(nowMs).toISOString(),
  };
}
