import { useIsFocused } from "@react-navigation/native";
import { useAtomValue } from "jotai";

import { isInForegroundAtom } from "../atoms/deviceAtoms";

/** Whether the user can see the calling screen. Timers and animations run only then. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useAtomValue(isInForegroundAtom);
  return isFocused && isInForeground;
}
