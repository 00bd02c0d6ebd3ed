import type { MD3Theme } from "react-native-paper";

import type { Theme } from "../models/Theme";
import { withOpacity } from "./withOpacity";

/** Assigns every Material 3 color role, so that none keeps Paper's default. */
export function createColors({ palette, isDark }: Theme): MD3Theme["colors"] {
  const { bg, surface, surfaceVariant, accent, onAccent, text, textMuted } =
    palette;
  const error = isDark ? "#FFB4AB" : "#A8231B";
  return {
    primary: accent,
    onPrimary: onAccent,
    primaryContainer: surfaceVariant,
    onPrimaryContainer: accent,
    secondary: accent,
    onSecondary: onAccent,
    secondaryContainer: surfaceVariant,
    onSecondaryContainer: accent,
    tertiary: accent,
    onTertiary: onAccent,
    tertiaryContainer: surfaceVariant,
    onTertiaryContainer: accent,
    error,
    onError: bg,
    errorContainer: surfaceVariant,
    onErrorContainer: error,
    background: bg,
    onBackground: text,
    surface,
    onSurface: text,
    surfaceVariant,
    onSurfaceVariant: textMuted,
    surfaceDisabled: withOpacity(text, 0.12),
    onSurfaceDisabled: withOpacity(text, 0.38),
    outline: textMuted,
    outlineVariant: withOpacity(text, 0.1),
    inverseSurface: text,
    inverseOnSurface: bg,
    inversePrimary: surfaceVariant,
    shadow: "#000000",
    scrim: "#000000",
    backdrop: isDark ? withOpacity("#000000", 0.65) : withOpacity(text, 0.5),
    elevation: {
      level0: "transparent",
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}
