import type { Locator } from "@playwright/test";

import { ALL_SCENES } from "../../__tests__/e2e/scenes/allScenes";
import { openScene } from "../../__tests__/e2e/scenes/Scene";
import { test } from "../../__tests__/e2e/support/fixtures";
import type { Scenario } from "../../__tests__/e2e/support/Scenario";
import type { Language } from "../../src/models/Language";

/** Longer than the longest transition, the arc's refill. */
const ANIMATION_TIMEOUT_MS = 1_100;
const MAX_PAGE_COUNT = 4;

const VARIANTS: Record<string, { language: Language; overrides: Scenario }> = {
  default: { language: "en", overrides: {} },
  light: { language: "en", overrides: { settings: { themeId: "dawn" } } },
  dark: { language: "en", overrides: { settings: { themeId: "sunset" } } },
  small: {
    language: "fr",
    overrides: { frameSize: "320x568", clock: { uses24HourClock: false } },
  },
  large: {
    language: "es",
    overrides: { frameSize: "430x932", clock: { uses24HourClock: false } },
  },
  "large-text": {
    language: "de",
    overrides: { frameSize: "320x568", fontScale: 2 },
  },
};

/** Scrolls the frontmost scrollable view down by one page. Resolves to whether it moved. */
function scrollToNextPage(phone: Locator): Promise<boolean> {
  return phone.evaluate((screen) => {
    const layer = screen.querySelector("[role=dialog]") ?? screen;
    const view = [...layer.querySelectorAll("div")].find(
      (element) =>
        getComputedStyle(element).overflowY === "auto" &&
        element.scrollTop + element.clientHeight < element.scrollHeight - 1,
    );
    view?.scrollBy(0, view.clientHeight * 0.9);
    return view !== undefined;
  });
}

for (const [variantName, { language, overrides }] of Object.entries(VARIANTS)) {
  for (const scene of ALL_SCENES) {
    test(`${variantName}/${scene.name}`, async ({ preview, page }) => {
      await openScene(preview, scene, language, overrides);
      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);

      let pageNumber = 0;
      do {
        pageNumber += 1;
        await preview.phone.screenshot({
          path: `screenshots/${variantName}/${scene.name}-${pageNumber}.png`,
        });
      } while (
        pageNumber < MAX_PAGE_COUNT &&
        (await scrollToNextPage(preview.phone))
      );
    });
  }
}
