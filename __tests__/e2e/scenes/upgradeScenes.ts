import type { FakeStates } from "../../../dev/fakes/createFakeServices";
import type { Scene } from "./Scene";
import { createSettingsScene } from "./settingsScenes";

/** Loads the offers, changes the fake store to `billing`, then starts a purchase. */
function createPurchaseScene(
  name: string,
  billing: NonNullable<FakeStates["billing"]>,
): Scene {
  return {
    name,
    async navigate({ t, press, showText, preview }) {
      const purchaseLabel = t("upgrade.startTrial", { dayCount: 7 });
      await press(t("settings.title"));
      await press(t("settings.seePro"));
      await showText(purchaseLabel);
      await preview.setState("billing", billing);
      await press(purchaseLabel);
    },
  };
}

export const UPGRADE_SCENES: Scene[] = [
  createSettingsScene("upgrade-trial", ["settings.seePro"], {
    settings: { themeId: "sunset" },
  }),
  createSettingsScene("upgrade-no-trial", ["settings.seePro"], {
    platformName: "ios",
    billing: { isTrialEligible: false },
  }),
  createSettingsScene("upgrade-loading", ["settings.seePro"], {
    billing: { fault: "hang" },
  }),
  createSettingsScene("upgrade-unreachable", ["settings.seePro"], {
    billing: { fault: "reject" },
  }),
  createSettingsScene("upgrade-nothing-to-restore", [
    "settings.seePro",
    "upgrade.restore",
  ]),
  createSettingsScene("upgrade-subscribed", ["settings.proActive"], {
    isPro: true,
  }),
  createPurchaseScene("upgrade-purchasing", { fault: "hang" }),
  createPurchaseScene("upgrade-pending", { purchaseOutcome: "pending" }),
  createPurchaseScene("upgrade-cancelled", { purchaseOutcome: "cancelled" }),
  createPurchaseScene("upgrade-failed", { purchaseOutcome: "failed" }),
  createPurchaseScene("upgrade-purchased", { purchaseOutcome: "purchased" }),
];
