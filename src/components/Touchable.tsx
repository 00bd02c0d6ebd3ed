import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { useAppTheme } from "../theme/appTheme";
import { sizes } from "../theme/metrics";
import { withOpacity } from "../theme/withOpacity";

export interface ControlProps {
  /** The screen reader name. */
  label: string;
  role?: "button" | "checkbox" | "link" | "radio" | "switch" | "tab";
  /** The state of a checkbox, radio, switch or tab. */
  isSelected?: boolean;
  isDisabled?: boolean;
  isExpanded?: boolean;
  onPress: () => void;
}

interface TouchableProps extends ControlProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it has a name, a role, press feedback and the minimum touch size. */
export function Touchable({
  label,
  role = "button",
  isSelected,
  isDisabled = false,
  isExpanded,
  onPress,
  style,
  children,
}: TouchableProps): ReactElement {
  const feedbackColor = withOpacity(useAppTheme().palette.arcEnd, 0.2);
  return (
    <TouchableRipple
      borderless
      rippleColor={feedbackColor}
      underlayColor={feedbackColor}
      role={role}
      aria-label={label}
      aria-selected={role === "tab" ? isSelected : undefined}
      aria-checked={role === "tab" ? undefined : isSelected}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.touchable, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

/** Joins the parts of a screen reader name, skipping the absent ones. */
export function joinLabel(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(", ");
}

const styles = StyleSheet.create({
  touchable: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
