import { millisecondsInDay } from "date-fns/constants";

import type { PauseState } from "../../models/Pause";
import type { QuietPeriod } from "../../models/QuietRule";
import type { CueStatus } from "../cues/getCueStatus";
import { parseTimeOfDay } from "../time/timeOfDay";
import type { Formatter } from "./createFormatter";

export interface StatusText {
  headline: string;
  /** `null` when the headline names the next cue. */
  detail: string | null;
}

/** A time of day alone is ambiguous from 24 hours ahead. */
export function requiresWeekday(cueMs: number, nowMs: number): boolean {
  return cueMs - nowMs >= millisecondsInDay;
}

export function formatNextCue(
  { t, formatTime, formatWeekday }: Formatter,
  cueMs: number,
  nowMs: number,
): string {
  const time = formatTime(cueMs);
  return requiresWeekday(cueMs, nowMs)
    ? t("status.nextCueOnWeekday", { time, weekday: formatWeekday(cueMs) })
    : t("status.nextCueAt", { time });
}

/** The text that Home and the countdown notification share. */
export function getStatusText(
  formatter: Formatter,
  { state, nextCueMs }: CueStatus,
  pauseState: PauseState,
  nowMs: number,
): StatusText {
  const { t } = formatter;
  const nextCueText =
    nextCueMs === null
      ? t("status.noCues")
      : formatNextCue(formatter, nextCueMs, nowMs);

  if (state !== "paused") {
    return {
      headline: nextCueText,
      detail: nextCueMs === null ? t("status.noCuesDetail") : null,
    };
  }
  if (pauseState.until === null) {
    return { headline: t("status.paused"), detail: t("status.pausedDetail") };
  }
  const time = formatter.formatTime(Date.parse(pauseState.until));
  return { headline: t("status.pausedUntil", { time }), detail: nextCueText };
}

export function getPeriodText(
  { formatMinuteOfDay }: Formatter,
  { start, end }: QuietPeriod,
): Record<"start" | "end", string> {
  return {
    start: formatMinuteOfDay(parseTimeOfDay(start)),
    end: formatMinuteOfDay(parseTimeOfDay(end)),
  };
}
