import type { ReactElement } from "react";

import type { FakeServices } from "../../fakes/createFakeServices";
import { useClockTime } from "../useClockTime";
import { useStore } from "../useStore";

export function NotificationShade({
  services,
}: {
  services: FakeServices;
}): ReactElement {
  const { countdown, notice, deliveries } = useStore(services.notifications);
  const nowMs = useClockTime(services.clock).getTime();
  const isAndroid = services.platformName === "android";
  const lastCue = deliveries.filter((delivery) => delivery.isDisplayed).at(-1);
  const isCountdownExpired =
    isAndroid && nowMs >= (countdown?.expiresAtMs ?? Infinity);

  return (
    <>
      {countdown && !isCountdownExpired && (
        <Notification
          label="Countdown notification"
          text={countdown}
          detail={
            isAndroid && countdown.countsToMs !== null
              ? formatDuration(countdown.countsToMs - nowMs)
              : ""
          }
        />
      )}
      {notice && <Notification label="Notice notification" text={notice} />}
      {lastCue && (
        <Notification label="Cue notification" text={lastCue.trigger} />
      )}
    </>
  );
}

interface NotificationProps {
  label: string;
  text: { title: string; body: string };
  detail?: string;
}

function Notification({
  label,
  text,
  detail,
}: NotificationProps): ReactElement {
  return (
    <article className="notification" aria-label={label}>
      <small>
        {label} <span>{detail}</span>
      </small>
      <strong>{text.title}</strong>
      {text.body}
    </article>
  );
}

function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(durationMs / 1000));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}
