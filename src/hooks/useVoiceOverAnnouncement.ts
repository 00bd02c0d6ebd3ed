import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { servicesAtom } from "../atoms/runtimeAtoms";

/** Announces `text` on iOS, which has no live regions, on mount and when it changes. */
export function useVoiceOverAnnouncement(text: string): void {
  const { platformName } = useAtomValue(servicesAtom);
  useEffect(() => {
    if (platformName === "ios") {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [platformName, text]);
}
