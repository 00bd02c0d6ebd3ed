import { millisecondsInMinute } from "date-fns/constants";
import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";

import { deviceStateAtom } from "../atoms/deviceAtoms";
import { servicesAtom } from "../atoms/runtimeAtoms";
import { useIsScreenActive } from "./useIsScreenActive";

function roundDown(timeMs: number, stepMs: number): number {
  return timeMs - (timeMs % stepMs);
}

/** The current time, rounded down to `stepMs`. Re-renders once per step while the screen is active. */
export function useNowMs(stepMs: number = millisecondsInMinute): number {
  const { clock } = useAtomValue(servicesAtom);
  const deviceState = useAtomValue(deviceStateAtom);
  const isActive = useIsScreenActive();
  const [nowMs, setNowMs] = useState(() => roundDown(clock.getNowMs(), stepMs));

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout>;
    function updateTime(): void {
      const currentMs = clock.getNowMs();
      setNowMs(roundDown(currentMs, stepMs));
      timer = setTimeout(updateTime, stepMs - (currentMs % stepMs));
    }
    updateTime();
    return () => clearTimeout(timer);
    // deviceState changes when the clock is set, which invalidates the timer.
  }, [clock, deviceState, isActive, stepMs]);

  return nowMs;
}
