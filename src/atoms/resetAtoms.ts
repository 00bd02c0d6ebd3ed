import { atom } from "jotai";

import { runActionAtom } from "./messageAtoms";
import { runtimeAtom } from "./runtimeAtoms";

export const resetEverythingAtom = atom(null, (get, set): void => {
  const { scheduler, subscription } = get(runtimeAtom);
  void set(runActionAtom, "errors.reset", async () => {
    await scheduler.resetEverything();
    await subscription.verifyEntitlement();
  });
});
