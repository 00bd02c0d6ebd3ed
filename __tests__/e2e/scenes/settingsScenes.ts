import type { ParseKeys } from "i18next";

import type { Scenario } from "../support/Scenario";
import type { Scene } from "./Scene";

/** Opens Settings, then presses the controls named by `controlKeys` in order. */
export function createSettingsScene(
  name: string,
  controlKeys: ParseKeys[],
  scenario: Scenario = {},
): Scene {
  return {
    name,
    scenario,
    async navigate({ t, press }) {
      await press(t("settings.title"));
      for (const key of controlKeys) {
        await press(t(key));
      }
    },
  };
}

export const SETTINGS_SCENES: Scene[] = [
  createSettingsScene("settings-free", []),
  createSettingsScene("settings-pro", [], {
    isPro: true,
    platformName: "ios",
    settings: {
      themeId: "midnight",
      clockStyle: "digital",
      countdownNotif: true,
    },
  }),
  createSettingsScene("settings-language", ["settings.language"], {
    settings: { themeId: "sunset" },
  }),
  createSettingsScene("settings-test-cue", ["settings.testCue"]),
  createSettingsScene("settings-reset", ["settings.reset"], {
    settings: { themeId: "sunset" },
  }),
  createSettingsScene("help-android", ["settings.troubleshooting"]),
  createSettingsScene("help-ios", ["settings.troubleshooting"], {
    platformName: "ios",
    settings: { themeId: "sunset" },
  }),
  createSettingsScene("privacy", ["legal.privacy.title"]),
  createSettingsScene("terms", ["legal.terms.title"], {
    settings: { themeId: "sunset" },
  }),
  createSettingsScene("licenses", ["legal.licenses.title"]),
];
