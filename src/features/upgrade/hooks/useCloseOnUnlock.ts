import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";

import { isProAtom } from "../../../atoms/recordAtoms";

/** Returns to the previous screen once Pro unlocks. A user who opened the screen with Pro stays. */
export function useCloseOnUnlock(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isPro = useAtomValue(isProAtom);
  const [wasProOnOpen] = useState(isPro);

  useEffect(() => {
    if (isPro && !wasProOnOpen && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, isPro, navigation, wasProOnOpen]);
}
