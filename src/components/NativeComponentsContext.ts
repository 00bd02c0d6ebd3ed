import { type ComponentType, createContext, useContext } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { Language } from "../models/Language";

/** A childless vertical gradient. */
export interface GradientProps {
  topColor: string;
  bottomColor: string;
  style: StyleProp<ViewStyle>;
}

/** A modal time picker that is open while mounted. */
export interface TimePickerProps {
  /** Minutes since midnight, 0 to 1439. */
  minuteOfDay: number;
  uses24HourClock: boolean;
  language: Language;
  isDark: boolean;
  accentColor: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (minuteOfDay: number) => void;
  onCancel: () => void;
}

/** The components whose libraries are native-only. The entry point supplies them. */
export interface NativeComponents {
  Gradient: ComponentType<GradientProps>;
  TimePicker: ComponentType<TimePickerProps>;
}

export const NativeComponentsContext = createContext<NativeComponents | null>(
  null,
);

export function useNativeComponents(): NativeComponents {
  const nativeComponents = useContext(NativeComponentsContext);
  if (nativeComponents === null) {
    throw new Error(
      "useNativeComponents requires a NativeComponentsContext provider",
    );
  }
  return nativeComponents;
}
