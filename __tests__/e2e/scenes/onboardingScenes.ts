import type { Scene } from "./Scene";

const scenario = { isFirstLaunch: true };

export const ONBOARDING_SCENES: Scene[] = [
  {
    name: "onboarding-rhythm",
    scenario,
    navigate: ({ t, showText }) => showText(t("onboarding.rhythm.title")),
  },
  {
    name: "onboarding-custom-interval",
    scenario,
    navigate: ({ t, press }) => press(t("interval.custom")),
  },
  {
    name: "onboarding-cue",
    scenario,
    navigate: ({ t, press }) => press(t("actions.continue")),
  },
  {
    name: "onboarding-permission",
    scenario,
    async navigate({ t, press }) {
      await press(t("actions.continue"));
      await press(t("actions.continue"));
    },
  },
];
