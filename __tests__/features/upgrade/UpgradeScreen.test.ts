import { fireEvent, screen } from "@testing-library/react-native";

import { readRecords } from "../../../src/core/storage/recordPersistence";
import type { Scenario } from "../../e2e/support/Scenario";
import {
  advanceTime,
  pressButton,
  pressControl,
  runAction,
} from "../../support/rendering/actions";
import {
  getButton,
  getHeading,
  listOpenedPages,
  queryButton,
} from "../../support/rendering/queries";
import { renderApp } from "../../support/rendering/renderApp";

const START_TRIAL = "Start 7-day free trial";
const STORE_DELAY_MS = 500;

/** Opens Upgrade from a locked chime. */
async function openUpgrade(billing?: Scenario["billing"]) {
  const services = await renderApp({ billing });
  await pressButton("Sound");
  await pressButton(/^Harp, .*Locked/);
  return services;
}

async function startSlowPurchase() {
  const services = await openUpgrade();
  services.billing.setState({ delayMs: STORE_DELAY_MS });
  await pressButton(START_TRIAL);
  return services;
}

function getUnlockedChime() {
  return screen.getByRole("radio", { name: "Harp" });
}

describe("offers", () => {
  it("shows progress until the prices arrive", async () => {
    await openUpgrade({ delayMs: STORE_DELAY_MS });
    expect(
      screen.getByRole("progressbar", {
        name: "Getting prices from the store",
      }),
    ).toBeOnTheScreen();

    await advanceTime(STORE_DELAY_MS);

    expect(
      screen.getByRole("radio", { name: "Yearly, $19.99 a year" }),
    ).toBeChecked();
  });

  it("states the trial terms of the selected plan", async () => {
    await openUpgrade();

    await pressControl("radio", "Monthly");

    expect(
      screen.getByText(/^Free for 7 days, then \$2\.99 a month/),
    ).toBeOnTheScreen();
  });

  it("mentions no trial to an ineligible user", async () => {
    await openUpgrade({ isTrialEligible: false });

    expect(getButton("Subscribe")).toBeOnTheScreen();
    expect(screen.queryByText(/trial|Free for/)).not.toBeOnTheScreen();
  });

  it("loads the prices on retry after the store was unreachable", async () => {
    const services = await openUpgrade({ fault: "reject" });
    expect(screen.getByText("The store isn’t answering")).toBeOnTheScreen();

    services.billing.setState({ fault: "none" });
    await pressButton("Try again");

    expect(getButton(START_TRIAL)).toBeOnTheScreen();
  });

  it("offers a retry when the store does not answer", async () => {
    await openUpgrade({ fault: "hang" });

    await advanceTime(10_000);

    expect(getButton("Try again")).toBeOnTheScreen();
  });

  it("offers a subscriber the subscription page instead of a purchase", async () => {
    const services = await renderApp({ isPro: true });
    await pressButton("Settings");
    await pressButton("Pro is active");

    await pressButton("Manage subscription");

    expect(screen.getByText("You have Pro")).toBeOnTheScreen();
    expect(queryButton(/trial|Subscribe/)).not.toBeOnTheScreen();
    expect(listOpenedPages(services)).toEqual(["subscriptions"]);
  });

  it.each(["Terms", "Privacy"])("links to %s", async (name) => {
    await openUpgrade();

    await pressButton(name);

    expect(getHeading(name)).toBeOnTheScreen();
  });
});

describe("purchase", () => {
  it("buys the selected plan, unlocks and returns to the previous screen", async () => {
    const services = await openUpgrade();
    await pressControl("radio", "Monthly");

    await pressButton(START_TRIAL);

    expect(services.billing.getState().requestedProductIds).toEqual([
      "pro_monthly",
    ]);
    expect(getUnlockedChime()).toBeOnTheScreen();
    expect(screen.getByText(/^Pro is ready/)).toBeOnTheScreen();
  });

  it.each([
    ["cancelled", "No purchase was made."],
    ["failed", "The purchase didn’t go through. Nothing has changed."],
    ["pending", "Your purchase is waiting for approval"],
  ] as const)(
    "stays open and unlocks nothing when it ends as %s",
    async (purchaseOutcome, expectedMessage) => {
      const services = await openUpgrade({ purchaseOutcome });

      await pressButton(START_TRIAL);

      expect(
        screen.getByText(expectedMessage, { exact: false }),
      ).toBeOnTheScreen();
      expect(getButton(START_TRIAL)).toBeEnabled();
      expect((await readRecords(services)).entitlement.pro).toBe(false);
    },
  );

  it("unlocks and replaces the pending message on approval", async () => {
    const services = await openUpgrade({ purchaseOutcome: "pending" });
    await pressButton(START_TRIAL);

    await runAction(services.billing.approvePendingPurchase);

    expect(getUnlockedChime()).toBeOnTheScreen();
    expect(screen.getByText(/^Pro is ready/)).toBeOnTheScreen();
    expect(screen.queryByText(/waiting for approval/)).not.toBeOnTheScreen();
  });

  it("shows progress while waiting for the store", async () => {
    await startSlowPurchase();

    expect(getButton("Waiting for the store")).toBeDisabled();
  });

  it("sends one request for a double tap on Subscribe", async () => {
    const services = await openUpgrade({ isTrialEligible: false });
    const button = getButton("Subscribe");

    // Both presses precede the render that disables the button.
    await runAction(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(services.billing.getState().requestedProductIds).toEqual([
      "pro_yearly",
    ]);
  });

  it("unlocks without navigating when the user has left Upgrade", async () => {
    await startSlowPurchase();
    await pressButton("Close");

    await advanceTime(STORE_DELAY_MS);

    expect(getUnlockedChime()).toBeOnTheScreen();
  });

  it("leaves Terms open when the purchase completes behind it", async () => {
    await startSlowPurchase();
    await pressButton("Terms");

    await advanceTime(STORE_DELAY_MS);
    expect(getHeading("Terms")).toBeOnTheScreen();

    await pressButton("Back");
    expect(getUnlockedChime()).toBeOnTheScreen();
  });
});

describe("restore", () => {
  it("unlocks and returns to the previous screen", async () => {
    const services = await openUpgrade();
    services.billing.setState({
      subscription: { expiresAtMs: Date.parse("2028-01-01") },
    });

    await pressButton("Restore purchases");

    expect(getUnlockedChime()).toBeOnTheScreen();
  });

  it.each([
    ["none", "This store account has no subscription to restore."],
    ["reject", "Purchases couldn’t be restored. Nothing has changed."],
  ] as const)(
    "stays open without a subscription, with the store fault '%s'",
    async (fault, expectedMessage) => {
      await openUpgrade({ fault });

      await pressButton("Restore purchases");

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(getHeading("Emberbell Pro")).toBeOnTheScreen();
    },
  );
});
