import type { ReactElement } from "react";
import { View } from "react-native";

import type { GradientProps } from "../../../src/components/NativeComponentsContext";

export function Gradient({
  topColor,
  bottomColor,
  style,
}: GradientProps): ReactElement {
  const fillStyle = {
    flex: 1,
    background: `linear-gradient(${topColor}, ${bottomColor})`,
    borderRadius: "inherit",
  };
  return (
    <View style={style}>
      <div style={fillStyle} />
    </View>
  );
}
