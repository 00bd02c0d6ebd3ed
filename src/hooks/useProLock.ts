import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";

import { isProAtom } from "../atoms/recordAtoms";
import { isLocked } from "../core/entitlement/isLocked";
import type { Tier } from "../models/Tier";

interface ProLock {
  isLocked: boolean;
  openUpgrade: () => void;
}

export function useProLock(item: { tier: Tier }): ProLock {
  const navigation = useNavigation();
  const isPro = useAtomValue(isProAtom);
  return {
    isLocked: isLocked(item, isPro),
    openUpgrade: () => navigation.navigate("Upgrade"),
  };
}
