import type { Unsubscribe } from "../services/Unsubscribe";

export interface Observable<Value> {
  getValue(): Value;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export interface MutableObservable<Value> extends Observable<Value> {
  /** Notifies the listeners unless `value` is identical to the current one. */
  setValue(value: Value): void;
}

/** Holds state outside React, so that background handlers and the UI share it. */
export function createObservable<Value>(
  initialValue: Value,
): MutableObservable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<(value: Value) => void>();

  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value !== currentValue) {
        currentValue = value;
        listeners.forEach((listener) => listener(value));
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
