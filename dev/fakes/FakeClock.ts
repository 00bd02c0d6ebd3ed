import type { Clock } from "../../src/core/services/Clock";
import { createStore, type Store } from "./Store";

export interface ClockState {
  /** Added to `Date.now()`, so the clock also follows fake timers. */
  offsetMs: number;
  timeZone: string;
  languageCodes: string[];
  uses24HourClock: boolean;
}

export interface FakeClock extends Clock, Store<ClockState> {
  setNowMs(nowMs: number): void;
}

export function createFakeClock(initial?: Partial<ClockState>): FakeClock {
  const store = createStore<ClockState>(
    {
      offsetMs: 0,
      timeZone: "UTC",
      languageCodes: ["en"],
      uses24HourClock: true,
    },
    initial,
  );
  return {
    ...store,
    getNowMs: () => Date.now() + store.getState().offsetMs,
    getTimeZone: () => store.getState().timeZone,
    getLanguageCodes: () => store.getState().languageCodes,
    uses24HourClock: () => store.getState().uses24HourClock,
    setNowMs: (nowMs) => store.setState({ offsetMs: nowMs - Date.now() }),
  };
}
