import type { i18n as I18n } from "i18next";
import { BackHandler } from "react-native";

import type { FakeLifecycle } from "../../fakes/FakeLifecycle";

type BackListener = () => boolean | null | undefined;

let listenersNewestFirst: BackListener[] = [];

/** Replaces react-native-web's BackHandler, which only logs an error. */
export function installBackHandler(lifecycle: FakeLifecycle, i18n: I18n): void {
  listenersNewestFirst = [() => clickHeaderButton(i18n)];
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

/**
 * React Navigation's web build does not listen to BackHandler, so this leaves the
 * screen through its own Back or Close button. Returns whether there is one.
 */
function clickHeaderButton(i18n: I18n): boolean {
  const labels: (string | null)[] = [
    i18n.t("actions.back"),
    i18n.t("actions.close"),
  ];
  const button = [
    ...document.querySelectorAll<HTMLElement>(".app-window [aria-label]"),
  ].find(
    (element) =>
      labels.includes(element.ariaLabel) && element.checkVisibility(),
  );
  button?.click();
  return button !== undefined;
}
