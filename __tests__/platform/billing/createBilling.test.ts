import type { Clock } from "../../../src/core/services/Clock";
import { createBilling } from "../../../src/platform/billing/createBilling";
import {
  createPurchase,
  createStoreOffer,
  MONTHLY_ID,
  NOW_MS,
  YEARLY_ID,
} from "./storeFixtures";

function setUpBilling() {
  const subscription = { remove: jest.fn() };
  const store = {
    getOffers: jest
      .fn()
      .mockResolvedValue([
        createStoreOffer(MONTHLY_ID),
        createStoreOffer(MONTHLY_ID, "P7D"),
      ]),
    purchase: jest.fn().mockResolvedValue("purchased"),
    getPurchases: jest.fn().mockResolvedValue([createPurchase()]),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    onPurchasesChange: jest.fn().mockReturnValue(subscription),
  };
  const clock = { getNowMs: () => NOW_MS } as Clock;
  return { billing: createBilling(store, clock), store, subscription };
}

describe("getOffers", () => {
  it("queries both products", async () => {
    const { billing, store } = setUpBilling();

    await billing.getOffers();

    expect(store.getOffers).toHaveBeenCalledWith([YEARLY_ID, MONTHLY_ID]);
  });

  it("rejects if the store lists no product", async () => {
    const { billing, store } = setUpBilling();
    store.getOffers.mockResolvedValue([]);

    await expect(billing.getOffers()).rejects.toThrow("has no offer");
  });
});

describe("purchase", () => {
  it("passes the token of the offer that getOffers presents", async () => {
    const { billing, store } = setUpBilling();

    await billing.purchase(MONTHLY_ID);

    expect(store.purchase).toHaveBeenCalledWith(MONTHLY_ID, "token-P7D");
  });

  it("returns the entitlement that the store then lists", async () => {
    const { billing } = setUpBilling();

    expect(await billing.purchase(MONTHLY_ID)).toMatchObject({
      status: "purchased",
      entitlement: { pro: true, expiresAt: "2027-04-10T08:00:00.000Z" },
    });
  });

  it.each(["pending", "cancelled"])(
    "returns %s without an entitlement",
    async (status) => {
      const { billing, store } = setUpBilling();
      store.purchase.mockResolvedValue(status);

      expect(await billing.purchase(MONTHLY_ID)).toEqual({ status });
    },
  );

  it("rejects if the store lists no subscription afterwards", async () => {
    const { billing, store } = setUpBilling();
    store.getPurchases.mockResolvedValue([]);

    await expect(billing.purchase(MONTHLY_ID)).rejects.toThrow(
      "lists no subscription",
    );
  });

  it("rejects a product that has no offer", async () => {
    const { billing } = setUpBilling();

    await expect(billing.purchase(YEARLY_ID)).rejects.toThrow("has no offer");
  });
});

it("reads the purchases after the synchronization of restore", async () => {
  const { billing, store } = setUpBilling();
  store.getPurchases.mockResolvedValue([]);
  store.syncPurchases.mockImplementation(async () => {
    await new Promise(setImmediate);
    store.getPurchases.mockResolvedValue([createPurchase()]);
  });

  expect(await billing.restore()).toMatchObject({ pro: true });
});

it("never prompts for sign-in in currentEntitlement", async () => {
  const { billing, store } = setUpBilling();

  await billing.currentEntitlement();

  expect(store.syncPurchases).not.toHaveBeenCalled();
});

it("removes the native listener on unsubscribe", () => {
  const { billing, subscription } = setUpBilling();

  billing.onPurchasesChange(jest.fn())();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
