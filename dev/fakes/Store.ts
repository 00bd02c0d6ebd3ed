import type { Unsubscribe } from "../../src/core/services/Unsubscribe";

/** The observable state of a fake. */
export interface Store<State> {
  getState(): State;
  /** Merges `changes` into the state and notifies the subscribers. */
  setState(changes: Partial<State>): void;
  subscribe(listener: (state: State, previous: State) => void): Unsubscribe;
}

export function createStore<State>(
  defaults: State,
  overrides: Partial<State> = {},
): Store<State> {
  let state = { ...defaults, ...overrides };
  const listeners = new Set<(state: State, previous: State) => void>();
  return {
    getState: () => state,
    setState(changes) {
      const previous = state;
      const next = { ...state, ...changes };
      state = next;
      listeners.forEach((listener) => listener(next, previous));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
