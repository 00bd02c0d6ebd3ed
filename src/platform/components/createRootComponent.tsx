import type { ComponentType } from "react";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { App } from "../../app/App";
import type { NativeComponents } from "../../components/NativeComponentsContext";
import type { AppRuntime } from "../../core/AppRuntime";
import { Gradient } from "./Gradient";
import { TimePicker } from "./TimePicker";

const NATIVE_COMPONENTS: NativeComponents = { Gradient, TimePicker };

export function createRootComponent(runtime: AppRuntime): ComponentType {
  return function Root() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App runtime={runtime} nativeComponents={NATIVE_COMPONENTS} />
      </SafeAreaProvider>
    );
  };
}
