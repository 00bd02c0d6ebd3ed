import { useEffect } from "react";
import {
  clamp,
  type DerivedValue,
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const REFILL_DURATION_MS = 900;

/** Smaller changes are invisible, and each change redraws the arc. */
const STEP_COUNT = 2000;

export interface ArcRange {
  startMs: number;
  endMs: number;
}

/** The part of `range` that is left at `timeMs`, from 1 to 0. It eases to its new value when the range changes. */
export function useRemainingFraction(
  timeMs: DerivedValue<number>,
  range: ArcRange | null,
  isRunning: boolean,
): DerivedValue<number> {
  const { startMs = 0, endMs = 0 } = range ?? {};
  const transition = useSharedValue({ startMs, endMs, initialFraction: 0 });
  const progress = useSharedValue(isRunning ? 0 : 1);

  const fraction = useDerivedValue(() => {
    const current = transition.value;
    const durationMs = current.endMs - current.startMs;
    const target =
      durationMs > 0
        ? clamp((current.endMs - timeMs.value) / durationMs, 0, 1)
        : 0;
    const blended =
      current.initialFraction +
      (target - current.initialFraction) * progress.value;
    return Math.round(blended * STEP_COUNT) / STEP_COUNT;
  });

  useEffect(() => {
    transition.value = { startMs, endMs, initialFraction: fraction.value };
    progress.value = 0;
    progress.value = isRunning
      ? withTiming(1, {
          duration: REFILL_DURATION_MS,
          easing: Easing.inOut(Easing.cubic),
        })
      : 1;
  }, [endMs, fraction, isRunning, progress, startMs, transition]);

  return fraction;
}
