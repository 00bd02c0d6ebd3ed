import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  type Theme,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ReactElement, useEffect, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { overlayCountAtom } from "../atoms/overlayAtoms";
import { servicesAtom } from "../atoms/runtimeAtoms";
import { type AppTheme, useAppTheme } from "../theme/appTheme";
import { RootNavigator } from "./RootNavigator";

function createNavigationTheme({ dark, colors }: AppTheme): Theme {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.primary,
    },
  };
}

/** Covers the launch screen, and hides the screens from screen readers while a sheet or dialog is open. */
function ScreenStackContainer({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  const { palette } = useAppTheme();
  const isCovered = useAtomValue(overlayCountAtom) > 0;
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      style={[styles.fill, { backgroundColor: palette.bg }]}
    >
      {children}
    </View>
  );
}

export function AppNavigation(): ReactElement {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  const { lifecycle } = useAtomValue(servicesAtom);

  useEffect(
    () =>
      lifecycle.onHomeRequest(() => {
        if (navigationRef.canGoBack()) {
          navigationRef.dispatch(StackActions.popToTop());
        }
      }),
    [lifecycle, navigationRef],
  );

  return (
    <ScreenStackContainer>
      <NavigationContainer ref={navigationRef} theme={navigationTheme}>
        <RootNavigator />
      </NavigationContainer>
    </ScreenStackContainer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
