import type { AppRecords } from "../../models/AppRecords";
import type { WidgetPauseChange } from "../../models/WidgetSnapshot";
import { pauseCues, resumeCues } from "./changePause";

/** Applies `change` once, unless the app changed the pause state later. */
export function applyWidgetPauseChange(
  records: AppRecords,
  change: WidgetPauseChange | null,
  nowMs: number,
): AppRecords {
  const { changedAtMs, widgetChangedAtMs } = records.pauseRevision;
  if (change === null || change.changedAtMs === widgetChangedAtMs) {
    return records;
  }

  const processedRecords = {
    ...records,
    pauseRevision: { changedAtMs, widgetChangedAtMs: change.changedAtMs },
  };
  // A changedAtMs in the future means that the clock was set back since.
  const isSuperseded = change.changedAtMs < changedAtMs && changedAtMs <= nowMs;
  if (isSuperseded) {
    return processedRecords;
  }
  return change.paused
    ? pauseCues(processedRecords, change.changedAtMs, null)
    : resumeCues(processedRecords, change.changedAtMs);
}
