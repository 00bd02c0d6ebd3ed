import type { Scene } from "./Scene";

export const SOUND_SCENES: Scene[] = [
  {
    name: "sound-chimes",
    scenario: { audioPlayer: { fault: "hang" } },
    async navigate({ t, press }) {
      await press(`${t("sound.title")},`);
      await press(t("sound.preview", { name: t("sounds.marimba.name") }));
    },
  },
  {
    name: "sound-voices",
    scenario: {
      isPro: true,
      settings: { themeId: "midnight", cueType: "voice", voiceId: "willow" },
    },
    navigate: ({ t, press }) => press(`${t("sound.title")},`),
  },
  {
    name: "sound-vibration",
    async navigate({ t, press }) {
      await press(`${t("sound.title")},`);
      await press(t("sound.tabs.haptic"));
    },
  },
];
