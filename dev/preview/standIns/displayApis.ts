import {
  Appearance,
  type ColorSchemeName,
  Dimensions,
  type ScaledSize,
} from "react-native";

import type { Store } from "../../fakes/Store";
import { type DisplayState, FRAMES } from "../device/Display";

type DimensionsListener = (sizes: {
  window: ScaledSize;
  screen: ScaledSize;
}) => void;

/** Connects Appearance and Dimensions to the phone frame instead of the browser window. */
export function installDisplayApis(display: Store<DisplayState>): void {
  function getSize(): ScaledSize {
    const { frameSize, fontScale } = display.getState();
    const { width, height } = FRAMES[frameSize];
    return { width, height, fontScale, scale: window.devicePixelRatio };
  }

  const listeners = new Set<DimensionsListener>();
  display.subscribe(() =>
    listeners.forEach((listener) =>
      listener({ window: getSize(), screen: getSize() }),
    ),
  );

  Object.assign(Dimensions, {
    get: getSize,
    addEventListener(_eventName: string, listener: DimensionsListener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    // react-native-web's useWindowDimensions unsubscribes through this method.
    removeEventListener: (_eventName: string, listener: DimensionsListener) =>
      listeners.delete(listener),
  });
  Object.assign(Appearance, {
    setColorScheme: (colorScheme: ColorSchemeName) =>
      display.setState({ isDark: colorScheme === "dark" }),
  });
}
