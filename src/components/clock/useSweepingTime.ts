import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import {
  cancelAnimation,
  type DerivedValue,
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { deviceStateAtom } from "../../atoms/deviceAtoms";
import { servicesAtom } from "../../atoms/runtimeAtoms";
import { useAppTheme } from "../../theme/appTheme";

/** The epoch time on the UI thread, advancing through the minute that starts at `minuteStartMs`. */
export function useSweepingTime(
  minuteStartMs: number,
  isRunning: boolean,
): DerivedValue<number> {
  const { clock } = useAtomValue(servicesAtom);
  const deviceState = useAtomValue(deviceStateAtom);
  const { isMotionReduced } = useAppTheme();
  const timeMs = useSharedValue(clock.getNowMs());

  useEffect(() => {
    const nowMs = clock.getNowMs();
    timeMs.value = nowMs;
    if (isRunning) {
      const duration = millisecondsInMinute - (nowMs % millisecondsInMinute);
      // Reduced motion must not skip to the end; it steps by seconds below.
      timeMs.value = withTiming(nowMs + duration, {
        duration,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      });
    }
    return () => cancelAnimation(timeMs);
    // minuteStartMs and deviceState restart the animation each minute and when the clock is set.
  }, [clock, deviceState, isRunning, minuteStartMs, timeMs]);

  return useDerivedValue(() =>
    isMotionReduced
      ? timeMs.value - (timeMs.value % millisecondsInSecond)
      : timeMs.value,
  );
}
