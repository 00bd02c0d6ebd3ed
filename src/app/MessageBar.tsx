import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { messageAtom } from "../atoms/messageAtoms";
import { useVoiceOverAnnouncement } from "../hooks/useVoiceOverAnnouncement";
import { radius, spacing } from "../theme/metrics";

const MESSAGE_DURATION_MS = 6_000;

interface MessageProps {
  text: string;
  onDismiss: () => void;
}

function Message({ text, onDismiss }: MessageProps): ReactElement {
  useVoiceOverAnnouncement(text);
  return (
    <Snackbar
      visible
      elevation={0}
      duration={MESSAGE_DURATION_MS}
      onDismiss={onDismiss}
      style={styles.snackbar}
    >
      {text}
    </Snackbar>
  );
}

/** Shows the result of the user's last action for a few seconds. */
export function MessageBar(): ReactElement | null {
  const { t } = useTranslation();
  const [message, setMessage] = useAtom(messageAtom);
  return message === null ? null : (
    <Message
      key={message.id}
      text={t(message.key)}
      onDismiss={() => setMessage(null)}
    />
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: spacing.screen, borderRadius: radius.field },
});
