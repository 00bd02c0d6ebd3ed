import type { WidgetEntry } from "../../models/WidgetSnapshot";
import type { CueState } from "../cues/getCueStatus";
import type { Formatter } from "../i18n/createFormatter";
import { formatNextCue, requiresWeekday } from "../i18n/cueText";

interface MessageContent {
  startMs: number;
  stateLabel: string;
  caption: string;
}

interface StatusContent {
  startMs: number;
  state: CueState;
  nextCueMs: number | null;
  /** The pending triggers end within a day of `startMs`. */
  asksToOpenApp: boolean;
}

export function createMessageEntry({
  startMs,
  stateLabel,
  caption,
}: MessageContent): WidgetEntry {
  return {
    startMs,
    stateLabel,
    caption,
    timeText: "",
    dayPeriodText: "",
    accessibilityLabel: `${stateLabel}. ${caption}`,
    button: null,
  };
}

export function createButton(
  { t }: Formatter,
  action: "pause" | "resume",
): WidgetEntry["button"] {
  return { action, label: t(`actions.${action}`) };
}

export function createStatusEntry(
  formatter: Formatter,
  { startMs, state, nextCueMs, asksToOpenApp }: StatusContent,
): WidgetEntry {
  const { t } = formatter;
  const stateLabel = t(`states.${state}`);
  const button = createButton(
    formatter,
    state === "paused" ? "resume" : "pause",
  );

  if (nextCueMs === null) {
    const caption = t(
      state === "paused" ? "widget.untilResumed" : "status.noCues",
    );
    return { ...createMessageEntry({ startMs, stateLabel, caption }), button };
  }

  const nextCueCaption = requiresWeekday(nextCueMs, startMs)
    ? formatter.formatWeekday(nextCueMs)
    : t("widget.nextCue");
  const description = `${stateLabel}. ${formatNextCue(formatter, nextCueMs, startMs)}`;
  return {
    startMs,
    stateLabel,
    caption: asksToOpenApp ? t("widget.openSoon") : nextCueCaption,
    ...formatter.getTimeParts(formatter.readWallClock(nextCueMs).minuteOfDay),
    accessibilityLabel: asksToOpenApp
      ? `${description}. ${t("notifications.keepGoing")}`
      : description,
    button,
  };
}
