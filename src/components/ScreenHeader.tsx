import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/metrics";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

export function ScreenHeader({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-left"
        label={t("actions.back")}
        onPress={navigation.goBack}
      />
      <AppText role="heading" variant="headlineMedium">
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", padding: spacing.sm },
});
