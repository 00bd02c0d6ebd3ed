import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { runtimeAtom } from "../../../atoms/runtimeAtoms";
import { LoadingRow } from "../../../components/LoadingRow";
import { NoticeCard } from "../../../components/NoticeCard";
import { PillButton } from "../../../components/PillButton";
import { useRequest } from "../../../hooks/useRequest";
import { OfferPicker } from "./OfferPicker";

export function OfferPanel(): ReactElement {
  const { t } = useTranslation();
  const { subscription } = useAtomValue(runtimeAtom);
  const [request, retry] = useRequest(
    "billing.getOffers",
    subscription.getOffers,
  );

  switch (request.status) {
    case "loading":
      return <LoadingRow text={t("upgrade.loading")} />;
    case "failed":
      return (
        <NoticeCard
          icon="cloud-off-outline"
          title={t("upgrade.unreachableTitle")}
          description={t("upgrade.unreachableMessage")}
        >
          <PillButton label={t("actions.retry")} onPress={retry} />
        </NoticeCard>
      );
    case "loaded":
      return <OfferPicker offers={request.value} />;
  }
}
