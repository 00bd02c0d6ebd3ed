import { type ReactElement, useState } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";

import type { Palette } from "../models/Theme";
import { useAppTheme } from "../theme/appTheme";
import { FadeView } from "./FadeView";
import { useNativeComponents } from "./NativeComponentsContext";

interface LayerProps {
  palette: Palette;
  gradientHeight: DimensionValue;
}

function BackgroundLayer({
  palette,
  gradientHeight,
}: LayerProps): ReactElement {
  const { Gradient } = useNativeComponents();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.bg }]}>
      <Gradient
        topColor={palette.gradientStart}
        bottomColor={palette.bg}
        style={[styles.gradient, { height: gradientHeight }]}
      />
    </View>
  );
}

/** The theme's gradient. A new theme fades in over the previous one. */
export function ScreenBackground({
  gradientHeight,
}: Pick<LayerProps, "gradientHeight">): ReactElement {
  const theme = useAppTheme();
  const [themes, setThemes] = useState({ previous: theme, current: theme });
  if (theme.id !== themes.current.id) {
    setThemes({ previous: themes.current, current: theme });
  }
  const { previous, current } = themes;

  return (
    <>
      <BackgroundLayer
        palette={previous.palette}
        gradientHeight={gradientHeight}
      />
      {current !== previous && (
        <FadeView key={current.id} style={StyleSheet.absoluteFill}>
          <BackgroundLayer
            palette={current.palette}
            gradientHeight={gradientHeight}
          />
        </FadeView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gradient: { position: "absolute", top: 0, left: 0, right: 0 },
});
