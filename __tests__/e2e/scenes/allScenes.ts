import { HOME_SCENES } from "./homeScenes";
import { ONBOARDING_SCENES } from "./onboardingScenes";
import { SCHEDULE_SCENES } from "./scheduleScenes";
import { SETTINGS_SCENES } from "./settingsScenes";
import { SOUND_SCENES } from "./soundScenes";
import { UPGRADE_SCENES } from "./upgradeScenes";

/** Every screen and state. The layout tests and the screenshots both use this list. */
export const ALL_SCENES = [
  ...ONBOARDING_SCENES,
  ...HOME_SCENES,
  ...SOUND_SCENES,
  ...SCHEDULE_SCENES,
  ...SETTINGS_SCENES,
  ...UPGRADE_SCENES,
];
