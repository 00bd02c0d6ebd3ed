import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { useAppTheme } from "../theme/appTheme";
import { Icon, type IconName } from "./Icon";

interface HaloIconProps {
  name: IconName;
  size: number;
}

/** An illustration: an icon in concentric discs. */
export function HaloIcon({ name, size }: HaloIconProps): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View aria-hidden style={[styles.halo, { width: size, height: size }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle cx={50} cy={50} r={48} fill={palette.arcEnd} opacity={0.07} />
          <Circle cx={50} cy={50} r={34} fill={palette.arcEnd} opacity={0.1} />
          <Circle cx={50} cy={50} r={21} fill={palette.surface} />
        </Svg>
      </View>
      <Icon name={name} size={size * 0.23} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignItems: "center", justifyContent: "center", alignSelf: "center" },
});
