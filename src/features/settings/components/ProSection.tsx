import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";

import {
  isWaitingForStoreAtom,
  restorePurchasesAtom,
} from "../../../atoms/billingAtoms";
import { openSystemSettingsAtom } from "../../../atoms/deliveryAtoms";
import { isProAtom } from "../../../atoms/recordAtoms";
import { ListCard } from "../../../components/Card";
import { LinkRow } from "../../../components/LinkRow";
import { PressableRow } from "../../../components/Row";
import { Section } from "../../../components/Section";

export function ProSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useAtomValue(isProAtom);
  const isWaitingForStore = useAtomValue(isWaitingForStoreAtom);
  const restorePurchases = useSetAtom(restorePurchasesAtom);
  const openSystemSettings = useSetAtom(openSystemSettingsAtom);

  return (
    <Section title={t("upgrade.title")}>
      <ListCard>
        <LinkRow
          icon="star-four-points-outline"
          title={t(isPro ? "settings.proActive" : "settings.seePro")}
          onPress={() => navigation.navigate("Upgrade")}
        />
        {isPro && (
          <LinkRow
            isExternal
            icon="credit-card-outline"
            title={t("settings.manageSubscription")}
            onPress={() =>
              openSystemSettings((settings) => settings.openSubscriptions())
            }
          />
        )}
        <PressableRow
          icon="restore"
          title={t("upgrade.restore")}
          description={isWaitingForStore ? t("upgrade.waiting") : undefined}
          trailing={
            isWaitingForStore && <ActivityIndicator aria-hidden size={20} />
          }
          onPress={restorePurchases}
        />
      </ListCard>
    </Section>
  );
}
