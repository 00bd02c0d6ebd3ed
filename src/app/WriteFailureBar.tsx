import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { runtimeAtom } from "../atoms/runtimeAtoms";
import { AlertText } from "../components/AlertText";
import { PillButton } from "../components/PillButton";
import { useAppTheme } from "../theme/appTheme";
import { spacing } from "../theme/metrics";

/** Stays below the screens, covering none of their controls, until a write succeeds. */
export function WriteFailureBar(): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { recordStore } = useAtomValue(runtimeAtom);
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: palette.surface,
          paddingBottom: insets.bottom + spacing.md,
        },
      ]}
    >
      <AlertText tone="error" style={styles.message}>
        {t("errors.write")}
      </AlertText>
      <PillButton
        variant="tonal"
        isCompact
        label={t("actions.retry")}
        onPress={recordStore.saveRecords}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
  },
  message: { flexGrow: 1, flexBasis: 180 },
});
