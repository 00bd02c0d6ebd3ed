import { getCueStatus } from "../cues/getCueStatus";
import { getStatusText } from "../i18n/cueText";
import type { Countdown } from "../services/Notifications";
import type { Schedule } from "./createSchedule";

export function buildCountdown({
  rules,
  nowMs,
  formatter,
}: Schedule): Countdown {
  const status = getCueStatus(rules, nowMs);
  const { headline, detail } = getStatusText(
    formatter,
    status,
    rules.pauseState,
    nowMs,
  );
  const pauseEnd = status.state === "paused" ? rules.pauseState.until : null;
  return {
    title: headline,
    body: detail ?? "",
    channelName: formatter.t("notifications.channels.countdown"),
    countsToMs: status.nextCueMs,
    expiresAtMs: pauseEnd === null ? status.nextCueMs : Date.parse(pauseEnd),
  };
}
