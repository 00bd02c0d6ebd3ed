import { TZDate } from "@date-fns/tz";
import { millisecondsInWeek } from "date-fns/constants";
import { type ReactElement, useState } from "react";

import type { FakeServices } from "../../fakes/createFakeServices";
import type { BillingState } from "../../fakes/FakeBilling";
import { useStore } from "../useStore";
import { CheckboxField, DateTimeForm, Section, SelectField } from "./controls";

type SubscriptionKind = "none" | "trial" | "paid";

export function BillingSection({
  services,
}: {
  services: FakeServices;
}): ReactElement {
  const { billing, clock } = services;
  const {
    subscription,
    isTrialEligible,
    purchaseOutcome,
    pendingProductId,
    delayMs,
  } = useStore(billing);
  const { timeZone } = useStore(clock);
  // While false, only Restore or the next verification finds a subscription.
  const [notifiesApp, setNotifiesApp] = useState(true);

  function setSubscription(value: BillingState["subscription"]): void {
    billing.setState({ subscription: value });
    if (notifiesApp) {
      billing.emitPurchasesChange();
    }
  }

  function selectSubscriptionKind(kind: SubscriptionKind): void {
    const expiresAtMs = clock.getNowMs() + millisecondsInWeek;
    setSubscription(
      kind === "none" ? null : { expiresAtMs, isTrial: kind === "trial" },
    );
  }

  return (
    <Section title="Billing">
      <SelectField
        label="Subscription"
        value={getSubscriptionKind(subscription)}
        options={[
          ["none", "None"],
          ["trial", "Trial"],
          ["paid", "Paid"],
        ]}
        onChange={selectSubscriptionKind}
      />
      {subscription && (
        <DateTimeForm
          label="Subscription expiry"
          initialDate={new TZDate(subscription.expiresAtMs, timeZone)}
          submitLabel="Apply"
          onSubmit={(expiresAtMs) =>
            setSubscription({ ...subscription, expiresAtMs })
          }
        />
      )}
      <CheckboxField
        label="Notify the app of changes"
        value={notifiesApp}
        onChange={setNotifiesApp}
      />
      <CheckboxField
        label="Eligible for the trial"
        value={isTrialEligible}
        onChange={(value) => billing.setState({ isTrialEligible: value })}
      />
      <SelectField
        label="Purchase outcome"
        value={purchaseOutcome}
        options={[
          ["purchased", "Purchased"],
          ["pending", "Pending"],
          ["cancelled", "Cancelled"],
          ["failed", "Failed"],
        ]}
        onChange={(value) => billing.setState({ purchaseOutcome: value })}
      />
      <SelectField
        label="Store delay"
        value={delayMs}
        options={[
          [0, "None"],
          [2000, "2 seconds"],
          [8000, "8 seconds"],
        ]}
        onChange={(value) => billing.setState({ delayMs: value })}
      />
      <button
        disabled={pendingProductId === null}
        onClick={billing.approvePendingPurchase}
      >
        Approve pending purchase
      </button>
    </Section>
  );
}

function getSubscriptionKind(
  subscription: BillingState["subscription"],
): SubscriptionKind {
  if (subscription === null) {
    return "none";
  }
  return subscription.isTrial ? "trial" : "paid";
}
