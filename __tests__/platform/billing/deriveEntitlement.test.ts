import fc from "fast-check";

import { deriveEntitlement } from "../../../src/platform/billing/deriveEntitlement";
import { createPurchase, MONTHLY_ID, NOW_MS, YEARLY_ID } from "./storeFixtures";

function getExpiresAt(...args: Parameters<typeof createPurchase>) {
  return deriveEntitlement([createPurchase(...args)], NOW_MS)?.expiresAt;
}

it("returns null without a purchase", () => {
  expect(deriveEntitlement([], NOW_MS)).toBeNull();
});

it("grants nothing for a pending purchase", () => {
  const purchases = [createPurchase({ isPending: true })];

  expect(deriveEntitlement(purchases, NOW_MS)).toBeNull();
});

it("uses the purchase that expires last", () => {
  const purchases = [
    createPurchase({ productId: MONTHLY_ID }),
    createPurchase({ productId: YEARLY_ID }),
  ];

  expect(deriveEntitlement(purchases, NOW_MS)?.expiresAt).toBe(
    "2028-01-10T08:00:00.000Z",
  );
});

it("never returns a past expiresAt for a listed subscription", () => {
  const timeMs = fc.integer({
    min: Date.UTC(2020, 0),
    max: Date.UTC(2040, 0),
  });
  const purchase = fc.record({
    productId: fc.constantFrom(YEARLY_ID, MONTHLY_ID, "unknown"),
    purchaseTimeMs: timeMs,
    expirationTimeMs: fc.option(timeMs),
  });

  fc.assert(
    fc.property(purchase, timeMs, (changes, nowMs) => {
      const entitlement = deriveEntitlement([createPurchase(changes)], nowMs);
      expect(Date.parse(entitlement!.expiresAt!)).toBeGreaterThan(nowMs);
    }),
    { seed: 1, numRuns: 500 },
  );
});

describe("with the App Store's expiration time", () => {
  const expirationTimeMs = Date.parse("2027-03-25T09:00:00Z");

  it("ends a trial at the expiration time", () => {
    const purchases = [createPurchase({ expirationTimeMs, isTrial: true })];

    expect(deriveEntitlement(purchases, NOW_MS)).toEqual({
      pro: true,
      trialEndsAt: "2027-03-25T09:00:00.000Z",
      expiresAt: "2027-03-25T09:00:00.000Z",
      lastVerified: "2027-03-20T12:00:00.000Z",
    });
  });

  it("has no trial end in a paid period", () => {
    const purchases = [createPurchase({ expirationTimeMs })];

    expect(deriveEntitlement(purchases, NOW_MS)?.trialEndsAt).toBeNull();
  });

  it("extends by one day during the billing grace period", () => {
    expect(getExpiresAt({ expirationTimeMs: NOW_MS })).toBe(
      "2027-03-21T12:00:00.000Z",
    );
  });
});

describe("without an expiration time, as on Play Billing", () => {
  it("expires at the next monthly boundary", () => {
    expect(getExpiresAt()).toBe("2027-04-10T08:00:00.000Z");
  });

  it("expires at the next yearly boundary", () => {
    const purchaseTimeMs = Date.parse("2024-05-01T00:00:00Z");

    expect(getExpiresAt({ productId: YEARLY_ID, purchaseTimeMs })).toBe(
      "2027-05-01T00:00:00.000Z",
    );
  });

  it("skips a boundary that equals nowMs", () => {
    const purchaseTimeMs = Date.parse("2027-02-20T12:00:00Z");

    expect(getExpiresAt({ purchaseTimeMs })).toBe("2027-04-20T12:00:00.000Z");
  });

  it("expires in seven days for an unknown product", () => {
    expect(getExpiresAt({ productId: "app.emberbell.pro.weekly" })).toBe(
      "2027-03-27T12:00:00.000Z",
    );
  });
});
