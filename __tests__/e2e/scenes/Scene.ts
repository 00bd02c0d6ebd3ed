import type { TFunction } from "i18next";

import { createI18n } from "../../../src/core/i18n/createI18n";
import type { Language } from "../../../src/models/Language";
import type { Preview } from "../support/Preview";
import type { Scenario } from "../support/Scenario";

export interface SceneActions {
  preview: Preview;
  t: TFunction;
  /** Presses the last visible control whose accessible name starts with `name`. */
  press(name: string): Promise<void>;
  /** Waits for `text` and scrolls it into view. */
  showText(text: string): Promise<void>;
}

/** One screen in one state, reachable in every language. */
export interface Scene {
  name: string;
  scenario?: Scenario;
  navigate(actions: SceneActions): Promise<void>;
}

export async function openScene(
  preview: Preview,
  scene: Scene,
  language: Language,
  overrides: Scenario = {},
): Promise<void> {
  const { scenario = {} } = scene;
  await preview.open({
    ...scenario,
    ...overrides,
    clock: { ...scenario.clock, ...overrides.clock, languageCodes: [language] },
    settings: { ...scenario.settings, ...overrides.settings },
  });
  const visible = { visible: true };
  await scene.navigate({
    preview,
    t: createI18n(language).t,
    press: (name) =>
      preview.phone
        .locator(`[aria-label^="${name}"]:not([role="dialog"])`)
        .filter(visible)
        .last()
        .click(),
    showText: (text) =>
      preview.phone
        .getByText(text)
        .filter(visible)
        .first()
        .scrollIntoViewIfNeeded(),
  });
}
