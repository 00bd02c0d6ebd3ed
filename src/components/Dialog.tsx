import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppTheme } from "../theme/appTheme";
import { radius, spacing } from "../theme/metrics";
import { AppText } from "./AppText";
import { ButtonRow } from "./ButtonRow";
import { FadeView } from "./FadeView";
import { Overlay } from "./Overlay";

interface DialogProps {
  title: string;
  message: string;
  onDismiss: () => void;
  /** The actions, as compact PillButtons. */
  children: ReactNode;
}

export function Dialog({
  title,
  message,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const marginVertical = Math.max(insets.top, insets.bottom) + spacing.base;
  return (
    <Overlay title={title} onDismiss={onDismiss}>
      <FadeView
        style={[
          styles.dialog,
          { marginVertical, backgroundColor: palette.surface },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="headlineSmall">
            {title}
          </AppText>
          <AppText variant="bodyLarge" tone="muted">
            {message}
          </AppText>
        </ScrollView>
        <ButtonRow>{children}</ButtonRow>
      </FadeView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    alignSelf: "center",
    width: "90%",
    maxWidth: 328,
    borderRadius: radius.card,
    gap: spacing.base,
    padding: spacing.lg,
  },
  content: { gap: spacing.base },
});
