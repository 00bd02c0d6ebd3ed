import type { Palette } from "./Theme";

/** Ready-made content for one period of the widget's timeline. */
export interface WidgetEntry {
  /** The entry is current from this epoch time until the next entry's `startMs`. */
  startMs: number;
  /** Accent-colored first line, such as "Active". */
  stateLabel: string;
  /** Muted line above the time, such as "Next cue". Wraps to three lines when `timeText` is empty. */
  caption: string;
  /** Large text, such as "15:00" or "3:00". Empty when there is no next cue. */
  timeText: string;
  /** Small text after `timeText`, such as "PM". Empty on a 24-hour clock. */
  dayPeriodText: string;
  /** Screen reader text for everything except the button. */
  accessibilityLabel: string;
  button: { action: "pause" | "resume"; label: string } | null;
}

/** The JSON document that the native widgets draw. */
export interface WidgetSnapshot {
  version: 1;
  colors: Pick<
    Palette,
    "gradientStart" | "bg" | "text" | "textMuted" | "accent" | "onAccent"
  >;
  /** Ascending by `startMs` and never empty. The first entry also covers all earlier times. */
  entries: WidgetEntry[];
  /** `changedAtMs` of the last WidgetPauseChange that `entries` reflects. */
  processedChangeAtMs: number;
  /** Replaces `entries` while the stored change has `paused: true` and its `changedAtMs` differs from `processedChangeAtMs`. */
  pausedEntry: WidgetEntry;
}

/** The last press of the widget's button, which native code stores. */
export interface WidgetPauseChange {
  paused: boolean;
  changedAtMs: number;
}
