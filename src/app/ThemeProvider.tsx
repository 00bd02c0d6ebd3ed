import { useAtomValue } from "jotai";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { Appearance, StatusBar, useWindowDimensions } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";

import { themeIdAtom } from "../atoms/recordAtoms";
import { servicesAtom } from "../atoms/runtimeAtoms";
import { useValueAfterFrame } from "../hooks/useValueAfterFrame";
import { THEMES } from "../models/Theme";
import { createAppTheme } from "../theme/appTheme";

const LARGE_FONT_SCALE = 1.25;

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { platformName } = useAtomValue(servicesAtom);
  // A theme re-renders every screen, so the pressed swatch is drawn first.
  const themeId = useValueAfterFrame(useAtomValue(themeIdAtom));
  const isTextLarge = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => createAppTheme(THEMES[themeId], { isTextLarge, isMotionReduced }),
    [isMotionReduced, isTextLarge, themeId],
  );

  // System dialogs and the iOS status bar then follow the app's theme instead of the phone's.
  useEffect(
    () => Appearance.setColorScheme(theme.dark ? "dark" : "light"),
    [theme.dark],
  );

  return (
    <PaperProvider theme={theme}>
      {platformName === "android" && (
        <StatusBar barStyle={theme.dark ? "light-content" : "dark-content"} />
      )}
      {children}
    </PaperProvider>
  );
}
