import { screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { RotatingLayer } from "../../../src/components/clock/ClockLayer";

/** The rotation of the analog clock's topmost layer, in seconds of the dial. */
export function readSecondHand() {
  const layer = screen.UNSAFE_getAllByType(RotatingLayer).at(-1)!;
  const [view] = layer.findAll(({ type }) => type === "View");
  const [{ rotate }] = getAnimatedStyle(view).transform;
  return parseFloat(rotate) / 6;
}

/** The durations of all mounted fades and transitions. */
export function listFadeDurationsMs() {
  return screen.UNSAFE_root.findAll(({ props }) => Array.isArray(props.style))
    .flatMap(({ props }) => props.style)
    .map((style) => style?.animationDuration ?? style?.transitionDuration)
    .filter((durationMs) => durationMs !== undefined);
}
