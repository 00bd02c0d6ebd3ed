import { Provider as StoreProvider } from "jotai";
import { type ReactElement, useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { createAppStore } from "../atoms/runtimeAtoms";
import {
  type NativeComponents,
  NativeComponentsContext,
} from "../components/NativeComponentsContext";
import type { AppRuntime } from "../core/AppRuntime";
import { AppContent } from "./AppContent";

interface AppProps {
  runtime: AppRuntime;
  nativeComponents: NativeComponents;
}

/** The root component. The entry point supplies the safe-area contexts around it. */
export function App({ runtime, nativeComponents }: AppProps): ReactElement {
  const store = useMemo(() => createAppStore(runtime), [runtime]);
  return (
    <GestureHandlerRootView>
      <StoreProvider store={store}>
        <I18nextProvider i18n={runtime.i18n}>
          <NativeComponentsContext value={nativeComponents}>
            <AppContent />
          </NativeComponentsContext>
        </I18nextProvider>
      </StoreProvider>
    </GestureHandlerRootView>
  );
}
