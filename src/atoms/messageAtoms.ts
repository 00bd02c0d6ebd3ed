import type { ParseKeys } from "i18next";
import { atom } from "jotai";

import { servicesAtom } from "./runtimeAtoms";

/** The snackbar's text. An object, so that repeating a message shows it again. */
export const messageAtom = atom<{ key: ParseKeys } | null>(null);

export const showMessageAtom = atom(null, (_get, set, key: ParseKeys): void =>
  set(messageAtom, { key }),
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
