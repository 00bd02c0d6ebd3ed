import { BackHandler } from "react-native";

import type { FakeLifecycle } from "../../fakes/FakeLifecycle";

type BackListener = () => boolean | null | undefined;

let listenersNewestFirst: BackListener[] = [];

/** Replaces react-native-web's BackHandler, which only logs an error. */
export function installBackHandler(lifecycle: FakeLifecycle): void {
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: BackListener) {
      listenersNewestFirst = [listener, ...listenersNewestFirst];
      return {
        remove() {
          listenersNewestFirst = listenersNewestFirst.filter(
            (other) => other !== listener,
          );
        },
      };
    },
    exitApp: () => lifecycle.setState({ isInForeground: false }),
  });
}

/** As on Android, the app moves to the background if no listener handles the press. */
export function pressBackButton(): void {
  if (!listenersNewestFirst.some((listener) => listener())) {
    BackHandler.exitApp();
  }
}
