import { atom } from "jotai";

import { runActionAtom } from "./messageAtoms";
import { runtimeAtom } from "./runtimeAtoms";

export const resetEverythingAtom = atom(null, (get, set): void => {
  const { scheduler, subscription } = get(runtimeAtom);
  void set(runActionAtom, "errors.reset", async () => {
    // A reset that fails midway may already have cleared the entitlement.
    await scheduler.resetEverything().finally(subscription.verifyEntitlement);
  });
});
