import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { radius } from "../theme/metrics";
import { Icon, type IconName } from "./Icon";
import { IconDisc } from "./IconDisc";
import { type ControlProps, Touchable } from "./Touchable";

interface IconButtonProps extends ControlProps {
  icon: IconName;
  variant?: "plain" | "tonal" | "filled";
}

export function IconButton({
  icon,
  variant = "plain",
  ...controlProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      {...controlProps}
      style={[styles.button, controlProps.isDisabled && styles.disabled]}
    >
      {variant === "plain" ? (
        <Icon name={icon} size={24} tone="default" />
      ) : (
        <IconDisc name={icon} isFilled={variant === "filled"} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.4 },
});
