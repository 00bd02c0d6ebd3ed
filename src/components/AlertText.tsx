import type { ComponentProps, ReactElement } from "react";

import { useVoiceOverAnnouncement } from "../hooks/useVoiceOverAnnouncement";
import { AppText } from "./AppText";

interface AlertTextProps extends ComponentProps<typeof AppText> {
  children: string;
}

/** A message that screen readers announce when it appears. */
export function AlertText(props: AlertTextProps): ReactElement {
  useVoiceOverAnnouncement(props.children);
  return (
    <AppText
      role="alert"
      accessibilityLiveRegion="assertive"
      variant="labelMedium"
      {...props}
    />
  );
}
