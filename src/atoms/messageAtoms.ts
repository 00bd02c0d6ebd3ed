import type { ParseKeys } from "i18next";
import { atom } from "jotai";

import { servicesAtom } from "./runtimeAtoms";

/** The snackbar's text. `id` differs from that of the message it replaces, so that a repeat shows again. */
export const messageAtom = atom<{ id: number; key: ParseKeys } | null>(null);

export const showMessageAtom = atom(null, (get, set, key: ParseKeys): void =>
  set(messageAtom, { id: (get(messageAtom)?.id ?? 0) + 1, key }),
);

/** Runs `action`. If it fails, logs the error and shows the message `errorKey`. */
export const runActionAtom = atom(
  null,
  async (
    get,
    set,
    errorKey: ParseKeys,
    action: () => Promise<void>,
  ): Promise<void> => {
    try {
      await action();
    } catch (error) {
      get(servicesAtom).errorLog.report(errorKey, error);
      set(showMessageAtom, errorKey);
    }
  },
);
