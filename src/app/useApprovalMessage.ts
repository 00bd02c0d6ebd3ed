import { useAtom, useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";

import { isPurchasePendingAtom } from "../atoms/billingAtoms";
import { showMessageAtom } from "../atoms/messageAtoms";
import { isProAtom } from "../atoms/recordAtoms";

/** Tells the user when a pending purchase goes through, on whichever screen is open. */
export function useApprovalMessage(): void {
  const [isPurchasePending, setIsPurchasePending] = useAtom(
    isPurchasePendingAtom,
  );
  const isPro = useAtomValue(isProAtom);
  const showMessage = useSetAtom(showMessageAtom);

  useEffect(() => {
    if (isPurchasePending && isPro) {
      setIsPurchasePending(false);
      showMessage("upgrade.outcomes.purchased");
    }
  }, [isPro, isPurchasePending, setIsPurchasePending, showMessage]);
}
