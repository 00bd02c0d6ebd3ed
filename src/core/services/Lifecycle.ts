import type { Unsubscribe } from "./Unsubscribe";

export const SYSTEM_EVENTS = [
  "boot",
  "appUpdated",
  "timeChanged",
  "timeZoneChanged",
  "localeChanged",
  "alarmPermissionChanged",
  "backgroundRefresh",
  "widgetButton",
] as const;

export type SystemEvent = (typeof SYSTEM_EVENTS)[number];

export interface Lifecycle {
  isInForeground(): boolean;
  onForegroundChange(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Reports a tap on the widget's body while the app is already running. */
  onHomeRequest(listener: () => void): Unsubscribe;
  /**
   * Sets the process's only handler. The OS task stays alive until the returned
   * promise settles; on iOS a rejection reports the task as failed.
   */
  setSystemEventHandler(handler: (event: SystemEvent) => Promise<void>): void;
  /** Requests one "backgroundRefresh" at or after `earliestMs`, replacing the previous request. */
  requestBackgroundRefresh(earliestMs: number): Promise<void>;
}
