import { triggerPattern } from "react-native-haptic-feedback";

import type { Haptics } from "../core/services/Haptics";
import { PULSE_DURATION_MS, PULSE_GAP_MS } from "./cueVibration";

const PULSE_START_TIMES_MS = [0, PULSE_DURATION_MS + PULSE_GAP_MS];

export const haptics: Haptics = {
  playCuePattern: () =>
    triggerPattern(
      PULSE_START_TIMES_MS.map((time) => ({
        time,
        type: "continuous",
        duration: PULSE_DURATION_MS,
        intensity: 1,
        sharpness: 0.3,
      })),
    ),
};
