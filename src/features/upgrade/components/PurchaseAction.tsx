import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  isPurchasePendingAtom,
  isWaitingForStoreAtom,
  purchaseOfferAtom,
} from "../../../atoms/billingAtoms";
import { servicesAtom } from "../../../atoms/runtimeAtoms";
import { AlertText } from "../../../components/AlertText";
import { AppText } from "../../../components/AppText";
import { PillButton } from "../../../components/PillButton";
import type { Offer } from "../../../core/services/Billing";

/** The purchase button and the terms that the app stores require beside it. */
export function PurchaseAction({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const { platformName } = useAtomValue(servicesAtom);
  const isWaitingForStore = useAtomValue(isWaitingForStoreAtom);
  const isPurchasePending = useAtomValue(isPurchasePendingAtom);
  const purchaseOffer = useSetAtom(purchaseOfferAtom);

  const dayCount = offer.trialDayCount;
  const price = t(`upgrade.price.${offer.period}`, { price: offer.priceText });
  const label =
    dayCount === null
      ? t("upgrade.subscribe")
      : t("upgrade.startTrial", { dayCount });
  const terms =
    dayCount === null
      ? t("upgrade.terms", { price })
      : t("upgrade.trialTerms", { dayCount, price });

  return (
    <>
      {isPurchasePending && (
        <AlertText tone="accent" isCentered>
          {t("upgrade.outcomes.pending")}
        </AlertText>
      )}
      <PillButton
        label={isWaitingForStore ? t("upgrade.waiting") : label}
        isBusy={isWaitingForStore}
        onPress={() => purchaseOffer(offer.productId)}
      />
      <AppText variant="bodySmall" tone="muted" isCentered>
        {`${terms}\n${t(`upgrade.renewal.${platformName}`)}`}
      </AppText>
    </>
  );
}
