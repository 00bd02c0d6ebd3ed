import type { Lifecycle, SystemEvent } from "../../src/core/services/Lifecycle";
import { createStore, type Store } from "./Store";

export interface LifecycleState {
  isInForeground: boolean;
  /** `earliestMs` of the last background refresh request. */
  backgroundRefreshAtMs: number | null;
}

export interface FakeLifecycle extends Lifecycle, Store<LifecycleState> {
  /** Settles when the app's handler does. */
  emitSystemEvent(event: SystemEvent): Promise<void>;
  emitHomeRequest(): void;
}

export function createFakeLifecycle(
  initial?: Partial<LifecycleState>,
): FakeLifecycle {
  const store = createStore<LifecycleState>(
    { isInForeground: true, backgroundRefreshAtMs: null },
    initial,
  );
  const homeRequestListeners = new Set<() => void>();
  let systemEventHandler: ((event: SystemEvent) => Promise<void>) | undefined;

  return {
    ...store,
    isInForeground: () => store.getState().isInForeground,
    onForegroundChange: (listener) =>
      store.subscribe((state, previous) => {
        if (state.isInForeground !== previous.isInForeground) {
          listener(state.isInForeground);
        }
      }),
    onHomeRequest(listener) {
      homeRequestListeners.add(listener);
      return () => homeRequestListeners.delete(listener);
    },
    setSystemEventHandler(handler) {
      systemEventHandler = handler;
    },
    requestBackgroundRefresh: async (earliestMs) =>
      store.setState({ backgroundRefreshAtMs: earliestMs }),
    emitSystemEvent: async (event) => systemEventHandler?.(event),
    emitHomeRequest: () =>
      homeRequestListeners.forEach((listener) => listener()),
  };
}
