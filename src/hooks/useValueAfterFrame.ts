import { useEffect, useState } from "react";

/**
 * Follows `value` one frame later, so that a press is drawn before the costly render that it causes.
 * That render is not time-sliced like one of useDeferredValue, which takes about twice as long.
 */
export function useValueAfterFrame<Value>(
  value: Value,
  initialValue: Value = value,
): Value {
  const [delayedValue, setDelayedValue] = useState(initialValue);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setDelayedValue(value));
    return () => cancelAnimationFrame(frameId);
  }, [value]);
  return delayedValue;
}
