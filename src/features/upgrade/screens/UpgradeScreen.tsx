import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isProAtom } from "../../../atoms/recordAtoms";
import { DeferredContent } from "../../../components/DeferredContent";
import { Heading } from "../../../components/Heading";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { spacing } from "../../../theme/metrics";
import { BenefitList } from "../components/BenefitList";
import { OfferPanel } from "../components/OfferPanel";
import { SubscribedPanel } from "../components/SubscribedPanel";
import { UpgradeLinks } from "../components/UpgradeLinks";
import { useCloseOnUnlock } from "../hooks/useCloseOnUnlock";

export function UpgradeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useAtomValue(isProAtom);
  useCloseOnUnlock();

  return (
    <Screen
      hasTallGradient
      header={
        <View style={styles.header}>
          <IconButton
            icon="close"
            label={t("actions.close")}
            onPress={navigation.goBack}
          />
        </View>
      }
    >
      <DeferredContent>
        <View style={styles.introduction}>
          <Heading
            title={t("upgrade.title")}
            subtitle={t("upgrade.subtitle")}
          />
          <BenefitList />
        </View>
        <View style={styles.panel}>
          {isPro ? <SubscribedPanel /> : <OfferPanel />}
        </View>
        <UpgradeLinks />
      </DeferredContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", paddingHorizontal: spacing.sm },
  introduction: { gap: spacing.xs, marginTop: -spacing.sm },
  panel: { flexGrow: 1, justifyContent: "center", gap: spacing.md },
});
