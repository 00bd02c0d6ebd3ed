import { useSetAtom } from "jotai";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import { overlayCountAtom } from "../atoms/overlayAtoms";
import { useBackButton } from "../hooks/useBackButton";
import { useAppTheme } from "../theme/appTheme";
import { FadeView } from "./FadeView";

interface OverlayProps {
  title: string;
  /** Called for the backdrop, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** The modal layer of a sheet or dialog. It is open while mounted. */
export function Overlay({
  title,
  onDismiss,
  children,
}: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const setOverlayCount = useSetAtom(overlayCountAtom);
  useBackButton(onDismiss);

  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={styles.layer}
      >
        <FadeView style={StyleSheet.absoluteFill}>
          <Pressable
            role="button"
            aria-label={t("actions.close")}
            onPress={onDismiss}
            style={[
              StyleSheet.absoluteFill,
              { backgroundColor: colors.backdrop },
            ]}
          />
        </FadeView>
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, justifyContent: "center", overflow: "hidden" },
});
