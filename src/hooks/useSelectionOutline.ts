import type { ViewStyle } from "react-native";

import { useAppTheme } from "../theme/appTheme";
import { sizes } from "../theme/metrics";

/** An accent outline when selected, and a transparent one of the same width otherwise. */
export function useSelectionOutline(isSelected: boolean): ViewStyle {
  const { palette } = useAppTheme();
  return {
    borderWidth: sizes.outline,
    borderColor: isSelected ? palette.accent : "transparent",
  };
}
