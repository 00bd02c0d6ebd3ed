import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { spacing } from "../theme/metrics";
import { AppText } from "./AppText";

export function LoadingRow({ text }: { text: string }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={text} style={styles.row}>
      <ActivityIndicator aria-hidden size={20} />
      <AppText tone="muted">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.lg,
  },
});
