import { View } from "react-native";

import type {
  GradientProps,
  NativeComponents,
  TimePickerProps,
} from "../../../src/components/NativeComponentsContext";

function Gradient({ style }: GradientProps) {
  return <View style={style} />;
}

/** The system draws the picker's controls, so tests call its callbacks instead. */
export function TimePicker(_props: TimePickerProps) {
  return null;
}

export const NATIVE_COMPONENTS: NativeComponents = { Gradient, TimePicker };
