import type { Haptics } from "../../src/core/services/Haptics";
import { createStore, type Store } from "./Store";

interface HapticsState {
  playCount: number;
}

export type FakeHaptics = Haptics & Store<HapticsState>;

export function createFakeHaptics(): FakeHaptics {
  const store = createStore<HapticsState>({ playCount: 0 });
  return {
    ...store,
    playCuePattern: () =>
      store.setState({ playCount: store.getState().playCount + 1 }),
  };
}
