import { useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { openSystemSettingsAtom } from "../../../atoms/deliveryAtoms";
import { NoticeCard } from "../../../components/NoticeCard";
import { PillButton } from "../../../components/PillButton";

export function SubscribedPanel(): ReactElement {
  const { t } = useTranslation();
  const openSystemSettings = useSetAtom(openSystemSettingsAtom);
  return (
    <NoticeCard
      icon="check"
      title={t("upgrade.subscribedTitle")}
      description={t("upgrade.subscribedMessage")}
    >
      <PillButton
        variant="tonal"
        isCompact
        label={t("settings.manageSubscription")}
        onPress={() =>
          openSystemSettings((settings) => settings.openSubscriptions())
        }
      />
    </NoticeCard>
  );
}
