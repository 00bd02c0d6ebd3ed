import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../theme/appTheme";
import { sizes } from "../theme/metrics";
import { Icon, type IconName } from "./Icon";

interface IconDiscProps {
  name: IconName;
  isFilled?: boolean;
}

export function IconDisc({
  name,
  isFilled = false,
}: IconDiscProps): ReactElement {
  const { palette } = useAppTheme();
  const backgroundColor = isFilled ? palette.accent : palette.surfaceVariant;
  return (
    <View style={[styles.disc, { backgroundColor }]}>
      <Icon name={name} tone={isFilled ? "onAccent" : "accent"} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.iconDisc,
    height: sizes.iconDisc,
    borderRadius: sizes.iconDisc / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
