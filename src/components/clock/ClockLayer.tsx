import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from "react-native-reanimated";
import Svg from "react-native-svg";

import { CANVAS_SIZE } from "./geometry";

/** An SVG canvas that fills the clock. */
export function ClockLayer({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}
      >
        {children}
      </Svg>
    </View>
  );
}

interface RotatingLayerProps {
  /** Clockwise rotation; 1 is a full turn. */
  turns: DerivedValue<number>;
  children: ReactNode;
}

/** Rotates a view instead of the SVG's content, so that a frame redraws nothing. */
export function RotatingLayer({
  turns,
  children,
}: RotatingLayerProps): ReactElement {
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${turns.value * 360}deg` }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotation]}>
      <ClockLayer>{children}</ClockLayer>
    </Animated.View>
  );
}
