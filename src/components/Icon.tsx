import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons/static";
import type { ReactElement } from "react";

import { type Tone, useToneColor } from "./AppText";

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({
  name,
  size = 22,
  tone = "accent",
  color,
}: IconProps): ReactElement {
  const toneColor = useToneColor(tone);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? toneColor}
    />
  );
}
