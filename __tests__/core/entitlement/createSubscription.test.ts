import {
  advanceTimers,
  getRecords,
  launchApp,
  listFailedOperations,
  listTriggers,
  listTriggerSounds,
  restartApp,
  returnToForeground,
  setTime,
} from "../../support/runtime";
import { parseTime, toIsoTime } from "../../support/runtimeData";

describe("purchaseOffer", () => {
  it("unlocks Pro and stores the trial's end", async () => {
    const app = await launchApp();
    await app.subscription.purchaseOffer("pro_yearly");
    app.billing.setState({ fault: "reject" });
    expect(getRecords(await restartApp(app)).entitlement).toMatchObject({
      pro: true,
      trialEndsAt: toIsoTime("2027-03-16T14:07"),
    });
  });

  it.each(["pending", "cancelled"] as const)(
    "unlocks nothing if the purchase is %s",
    async (purchaseOutcome) => {
      const app = await launchApp({ billing: { purchaseOutcome } });
      expect(await app.subscription.purchaseOffer("pro_yearly")).toBe(
        purchaseOutcome,
      );
      expect(getRecords(app).entitlement.pro).toBe(false);
    },
  );

  it("changes no record if the purchase fails", async () => {
    const app = await launchApp({ billing: { purchaseOutcome: "failed" } });
    const previousRecords = getRecords(app);
    await expect(app.subscription.purchaseOffer("pro_yearly")).rejects.toThrow(
      "refused",
    );
    expect(getRecords(app)).toEqual(previousRecords);
  });

  it("unlocks Pro when a pending purchase is approved", async () => {
    const app = await launchApp({ billing: { purchaseOutcome: "pending" } });
    await app.subscription.purchaseOffer("pro_yearly");
    app.billing.approvePendingPurchase();
    await advanceTimers();
    expect(getRecords(app).entitlement.pro).toBe(true);
  });

  it("is not overridden by a verification that started before it", async () => {
    const app = await launchApp();
    jest
      .spyOn(app.billing, "currentEntitlement")
      .mockImplementationOnce(
        () => new Promise((resolve) => setTimeout(() => resolve(null), 2_000)),
      );
    await returnToForeground(app);
    await app.subscription.purchaseOffer("pro_yearly");
    await advanceTimers(2_000);
    expect(getRecords(app).entitlement.expiresAt).toBe(
      toIsoTime("2027-03-16T14:07"),
    );
  });
});

describe("a purchase approved during a verification", () => {
  it("unlocks Pro once that verification has ended", async () => {
    const app = await launchApp();
    jest
      .spyOn(app.billing, "currentEntitlement")
      .mockImplementationOnce(
        () => new Promise((resolve) => setTimeout(() => resolve(null), 2_000)),
      );
    await returnToForeground(app);
    app.billing.setState({
      subscription: { expiresAtMs: parseTime("2027-04-01T00:00") },
    });
    app.billing.emitPurchasesChange();
    await advanceTimers(2_000);
    expect(getRecords(app).entitlement.pro).toBe(true);
  });
});

describe("restorePurchases", () => {
  it("unlocks Pro if the store has a subscription", async () => {
    const app = await launchApp();
    app.billing.setState({
      subscription: { expiresAtMs: parseTime("2027-04-01T00:00") },
    });
    expect(await app.subscription.restorePurchases()).toBe(true);
    expect(getRecords(app).entitlement.pro).toBe(true);
  });

  it("resolves to false if the store has none", async () => {
    const app = await launchApp();
    expect(await app.subscription.restorePurchases()).toBe(false);
  });
});

describe("a store answer of no subscription", () => {
  it("starts the grace period now", async () => {
    const app = await launchApp({
      isPro: true,
      billing: { subscription: null },
    });
    expect(getRecords(app).entitlement).toMatchObject({
      pro: true,
      expiresAt: toIsoTime("14:07"),
    });
  });

  it("does not extend a grace period that has started", async () => {
    const app = await launchApp({
      isPro: true,
      billing: { subscription: null },
    });
    setTime("2027-03-11T09:00");
    await returnToForeground(app);
    expect(getRecords(app).entitlement.expiresAt).toBe(toIsoTime("14:07"));
  });
});

it("keeps the cache after a store error", async () => {
  const app = await launchApp({ isPro: true });
  const { entitlement } = getRecords(app);
  app.billing.setState({ fault: "reject" });
  setTime("2027-03-20T09:00");
  await returnToForeground(app);
  expect(getRecords(app).entitlement).toEqual(entitlement);
});

describe("a store that never responds", () => {
  const options = {
    isPro: true,
    settings: { cueType: "haptic" },
    billing: { fault: "hang" },
  } as const;

  it("does not delay the paid cues", async () => {
    const app = await launchApp(options);
    expect(listTriggers(app)).toHaveLength(48);
    expect(listTriggerSounds(app)).toEqual([{ kind: "haptic" }]);
  });

  it("is logged after the timeout", async () => {
    const app = await launchApp(options);
    await advanceTimers(10_000);
    expect(listFailedOperations(app)).toEqual(["billing.currentEntitlement"]);
  });

  it("does not block the next verification", async () => {
    const app = await launchApp(options);
    await advanceTimers(10_000);
    app.billing.setState({ fault: "none" });
    await returnToForeground(app);
    expect(getRecords(app).entitlement.lastVerified).toBe(
      toIsoTime("14:07:10"),
    );
  });

  it("makes getOffers reject", async () => {
    const app = await launchApp(options);
    await Promise.all([
      expect(app.subscription.getOffers()).rejects.toThrow("did not respond"),
      advanceTimers(10_000),
    ]);
  });
});
