import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/metrics";
import { AppText } from "./AppText";

interface HeadingProps {
  title: string;
  subtitle: string;
}

/** The centered title of a screen that has no header. */
export function Heading({ title, subtitle }: HeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="headlineLarge" isCentered>
        {title}
      </AppText>
      <AppText variant="bodyLarge" tone="muted" isCentered>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginBottom: spacing.md },
});
