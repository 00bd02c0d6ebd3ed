import { type Atom, atom, useAtomValue } from "jotai";
import { useMemo } from "react";

/** Whether `valueAtom` holds `value`. In a list, a change re-renders only the two items that it affects. */
export function useAtomEquals<Value>(
  valueAtom: Atom<Value>,
  value: Value,
): boolean {
  const isEqualAtom = useMemo(
    () => atom((get) => get(valueAtom) === value),
    [value, valueAtom],
  );
  return useAtomValue(isEqualAtom);
}
