import { TZDate } from "@date-fns/tz";
import { useEffect, useReducer } from "react";

import type { FakeClock } from "../fakes/FakeClock";
import { useStore } from "./useStore";

/** Returns the time in the clock's zone, and re-renders each second. */
export function useClockTime(clock: FakeClock): TZDate {
  const { timeZone } = useStore(clock);
  const [, rerender] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, 1000);
    return () => clearInterval(timer);
  }, []);
  return new TZDate(clock.getNowMs(), timeZone);
}
