import type { ReactElement } from "react";
import LinearGradient from "react-native-linear-gradient";

import type { GradientProps } from "../../components/NativeComponentsContext";

export function Gradient({
  topColor,
  bottomColor,
  style,
}: GradientProps): ReactElement {
  return <LinearGradient colors={[topColor, bottomColor]} style={style} />;
}
