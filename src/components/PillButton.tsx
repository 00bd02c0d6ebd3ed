import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { useAppTheme } from "../theme/appTheme";
import { radius, sizes, spacing } from "../theme/metrics";
import { AppText, useToneColor } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { type ControlProps, Touchable } from "./Touchable";

interface PillButtonProps extends ControlProps {
  variant?: "filled" | "tonal" | "text";
  isCompact?: boolean;
  /** Shows a progress indicator and ignores presses. */
  isBusy?: boolean;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's Button, it wraps a long label instead of truncating it. */
export function PillButton({
  variant = "filled",
  isCompact = false,
  isBusy = false,
  icon,
  style,
  ...controlProps
}: PillButtonProps): ReactElement {
  const { palette } = useAppTheme();
  const tone = variant === "filled" ? "onAccent" : "accent";
  const contentColor = useToneColor(tone);
  const backgroundColor = {
    filled: palette.accent,
    tonal: palette.surfaceVariant,
    text: "transparent",
  }[variant];

  return (
    <Touchable
      {...controlProps}
      isDisabled={isBusy}
      style={[
        styles.button,
        !isCompact && styles.large,
        { backgroundColor },
        style,
      ]}
    >
      {isBusy && (
        <ActivityIndicator aria-hidden size={18} color={contentColor} />
      )}
      {icon && <Icon name={icon} tone={tone} />}
      <AppText
        variant={isCompact ? "titleSmall" : "labelLarge"}
        tone={tone}
        isCentered
      >
        {controlProps.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minWidth: 88,
    maxWidth: "100%",
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  large: { minHeight: sizes.button },
});
