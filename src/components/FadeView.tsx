import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated from "react-native-reanimated";

import { useAppTheme } from "../theme/appTheme";

const FADE_IN = { from: { opacity: 0 }, to: { opacity: 1 } };

interface FadeViewProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades in when it mounts. Give it a `key` to fade in again when its content changes. */
export function FadeView({ style, children }: FadeViewProps): ReactElement {
  const { fadeDurationMs } = useAppTheme();
  return (
    <Animated.View
      style={[
        style,
        { animationName: FADE_IN, animationDuration: fadeDurationMs },
      ]}
    >
      {children}
    </Animated.View>
  );
}
