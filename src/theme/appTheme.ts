import { DefaultTheme, type MD3Theme, useTheme } from "react-native-paper";

import type { Palette, Theme, ThemeId } from "../models/Theme";
import { createColors } from "./createColors";
import { FADE_DURATION_MS } from "./metrics";
import { createFonts } from "./typography";

interface AccessibilityPreferences {
  /** Layouts then stack their columns and omit decorative icons. */
  isTextLarge: boolean;
  isMotionReduced: boolean;
}

export interface AppTheme extends MD3Theme, AccessibilityPreferences {
  id: ThemeId;
  palette: Palette;
  fadeDurationMs: number;
}

export function createAppTheme(
  theme: Theme,
  preferences: AccessibilityPreferences,
): AppTheme {
  const animationScale = preferences.isMotionReduced ? 0 : 1;
  return {
    ...DefaultTheme,
    ...preferences,
    id: theme.id,
    dark: theme.isDark,
    palette: theme.palette,
    colors: createColors(theme),
    fonts: createFonts(preferences.isTextLarge),
    animation: { scale: animationScale },
    fadeDurationMs: FADE_DURATION_MS * animationScale,
  };
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
