import { useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { restorePurchasesAtom } from "../../../atoms/billingAtoms";
import { PillButton } from "../../../components/PillButton";
import { spacing } from "../../../theme/metrics";

export function UpgradeLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const restorePurchases = useSetAtom(restorePurchasesAtom);
  const linkProps = {
    variant: "text",
    isCompact: true,
    style: styles.link,
  } as const;
  return (
    <View style={styles.links}>
      <PillButton
        {...linkProps}
        label={t("upgrade.restore")}
        onPress={restorePurchases}
      />
      <PillButton
        {...linkProps}
        label={t("legal.terms.title")}
        onPress={() => navigation.navigate("Terms")}
      />
      <PillButton
        {...linkProps}
        label={t("legal.privacy.title")}
        onPress={() => navigation.navigate("Privacy")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    marginVertical: -spacing.sm,
  },
  link: { paddingHorizontal: spacing.sm },
});
