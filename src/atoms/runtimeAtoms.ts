import { type Atom, atom, createStore } from "jotai";

import type { AppRuntime } from "../core/AppRuntime";
import type { Observable } from "../core/state/createObservable";

const providedRuntimeAtom = atom<AppRuntime | null>(null);

export function createAppStore(
  runtime: AppRuntime,
): ReturnType<typeof createStore> {
  const store = createStore();
  store.set(providedRuntimeAtom, runtime);
  return store;
}

export const runtimeAtom = atom((get) => {
  const runtime = get(providedRuntimeAtom);
  if (runtime === null) {
    throw new Error("runtimeAtom requires a store from createAppStore");
  }
  return runtime;
});

export const servicesAtom = atom((get) => get(runtimeAtom).services);

/** A read-only atom that follows one of the runtime's observables. */
export function createMirrorAtom<Value>(
  selectObservable: (runtime: AppRuntime) => Observable<Value>,
): Atom<Value> {
  const subscriptionAtom = atom((get) => {
    const observable = selectObservable(get(runtimeAtom));
    const valueAtom = atom(observable.getValue());
    valueAtom.onMount = (setValue) => {
      setValue(observable.getValue());
      return observable.subscribe(setValue);
    };
    return valueAtom;
  });
  return atom((get) => get(get(subscriptionAtom)));
}
