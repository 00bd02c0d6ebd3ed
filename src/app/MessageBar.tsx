import { useAtom, useAtomValue } from "jotai";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { messageAtom } from "../atoms/messageAtoms";
import { servicesAtom } from "../atoms/runtimeAtoms";
import { radius, spacing } from "../theme/metrics";

const MESSAGE_DURATION_MS = 6_000;

/** Shows the result of the user's last action for a few seconds. */
export function MessageBar(): ReactElement | null {
  const { t } = useTranslation();
  const { platformName } = useAtomValue(servicesAtom);
  const [message, setMessage] = useAtom(messageAtom);

  useEffect(() => {
    // The snackbar is a live region, which only Android supports.
    if (message !== null && platformName === "ios") {
      AccessibilityInfo.announceForAccessibility(t(message.key));
    }
  }, [message, platformName, t]);

  if (message === null) {
    return null;
  }
  return (
    <Snackbar
      key={message.key}
      visible
      elevation={0}
      duration={MESSAGE_DURATION_MS}
      onDismiss={() => setMessage(null)}
      style={styles.snackbar}
    >
      {t(message.key)}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: spacing.screen, borderRadius: radius.field },
});
