import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text, type TextProps } from "react-native-paper";

import { useAppTheme } from "../theme/appTheme";

const COLOR_ROLES = {
  default: "onSurface",
  muted: "onSurfaceVariant",
  accent: "primary",
  onAccent: "onPrimary",
  error: "error",
} as const;

export type Tone = keyof typeof COLOR_ROLES;

export function useToneColor(tone: Tone): string {
  return useAppTheme().colors[COLOR_ROLES[tone]];
}

/** React Native's Text ignores `aria-live`; it takes `accessibilityLiveRegion`. */
interface AppTextProps extends Omit<TextProps<never>, "theme" | "aria-live"> {
  tone?: Tone;
  isCentered?: boolean;
}

export function AppText({
  tone = "default",
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const color = useToneColor(tone);
  return (
    <Text
      variant="bodyMedium"
      {...textProps}
      style={[styles.text, { color }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: "center" },
});
