import { millisecondsInDay, millisecondsInWeek } from "date-fns/constants";

import { THEMES } from "../../models/Theme";
import type { WidgetEntry, WidgetSnapshot } from "../../models/WidgetSnapshot";
import { listStatusChanges } from "../cues/listStatusChanges";
import type { Schedule } from "../scheduling/createSchedule";
import {
  createButton,
  createMessageEntry,
  createStatusEntry,
} from "./widgetEntries";

const MAX_TIMELINE_MS = millisecondsInWeek;

/** The timeline ends with the triggers, or after a week if they last longer. */
function getTimelineEndMs({ plan, planEndMs, nowMs }: Schedule): number {
  const repeats = plan.some(({ repeatsDaily }) => repeatsDaily);
  const triggersEndMs = repeats ? planEndMs : plan.at(-1)?.fireAtMs;
  return Math.min(triggersEndMs ?? Infinity, nowMs + MAX_TIMELINE_MS);
}

function buildTimeline(schedule: Schedule): WidgetEntry[] {
  const { rules, nowMs, formatter, plan, planEndMs } = schedule;
  const { t } = formatter;
  const endMs = getTimelineEndMs(schedule);
  const entries = listStatusChanges(rules, {
    fromMs: nowMs,
    toMs: endMs - 1,
  }).map((change) =>
    createStatusEntry(formatter, {
      ...change,
      asksToOpenApp:
        planEndMs !== null && planEndMs - change.startMs <= millisecondsInDay,
    }),
  );
  // With no trigger pending, the last entry holds until the next rebuild.
  if (plan.length === 0) {
    return entries;
  }
  const finalEntry = createMessageEntry({
    startMs: endMs,
    stateLabel: t("appName"),
    caption: t(
      endMs === planEndMs ? "notifications.keepGoing" : "widget.openToRefresh",
    ),
  });
  return [
    ...entries,
    { ...finalEntry, button: createButton(formatter, "pause") },
  ];
}

function buildEntries(
  schedule: Schedule,
  isDelivering: boolean,
): WidgetEntry[] {
  const {
    records,
    nowMs: startMs,
    formatter: { t },
  } = schedule;
  if (!records.settings.onboarded) {
    return [
      createMessageEntry({
        startMs,
        stateLabel: t("appName"),
        caption: t("widget.openToBegin"),
      }),
    ];
  }
  if (!isDelivering) {
    return [
      createMessageEntry({
        startMs,
        stateLabel: t("status.cuesOff"),
        caption: t("widget.openToFix"),
      }),
    ];
  }
  return buildTimeline(schedule);
}

export function buildWidgetSnapshot(
  schedule: Schedule,
  isDelivering: boolean,
): WidgetSnapshot {
  const { records, nowMs, formatter } = schedule;
  const { gradientStart, bg, text, textMuted, accent, onAccent } =
    THEMES[records.settings.themeId].palette;
  return {
    version: 1,
    colors: { gradientStart, bg, text, textMuted, accent, onAccent },
    entries: buildEntries(schedule, isDelivering),
    processedChangeAtMs: records.pauseRevision.widgetChangedAtMs,
    pausedEntry: createStatusEntry(formatter, {
      startMs: nowMs,
      state: "paused",
      nextCueMs: null,
      asksToOpenApp: false,
    }),
  };
}
