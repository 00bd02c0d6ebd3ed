import { useEffect } from "react";
import { BackHandler } from "react-native";

/** Handles Android's back button with `onPress`, unless that is `null`. */
export function useBackButton(onPress: (() => void) | null): void {
  useEffect(() => {
    if (onPress === null) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onPress]);
}
