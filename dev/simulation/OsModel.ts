import type { FakeServices } from "../fakes/createFakeServices";
import type { Channel, Notification, TimestampTrigger } from "./notifeeTypes";

export interface OsState {
  isPermitted: boolean;
  /** Android only. */
  canScheduleExactly: boolean;
  /** Android only: how late each alarm fires. */
  alarmDelayMs: number;
  voiceClipPrefix: string;
  /** The notification shade, by notification id. */
  displayed: Map<string, { notification: Notification; postedAtMs: number }>;
}

export interface OsDependencies extends Pick<
  FakeServices,
  "audioFiles" | "clock" | "lifecycle"
> {
  state: OsState;
}

export interface TriggerRequest {
  id: string;
  notification: Notification;
  trigger: TimestampTrigger;
}

/** What the user perceives when a notification is posted. */
export interface Alert {
  /** The audio file name, "default" for the system's sound, or `null`. */
  sound: string | null;
  hasBanner: boolean;
}

/** The behavior of one OS beneath Notifee. It outlives the app's process. */
export interface OsModel {
  createChannel(channel: Channel): void;
  addTrigger(request: TriggerRequest): void;
  removeTrigger(id: string): void;
  /** What Notifee reports, which on Android includes triggers without an alarm. */
  listTriggerIds(): string[];
  /** The triggers that will fire. */
  listActiveTriggers(): TriggerRequest[];
  /** No trigger fires between now and this time. */
  getNextCheckMs(): number;
  /** Returns the triggers that fire now, and removes those that do not repeat. */
  takeDueTriggers(): TriggerRequest[];
  /** Returns `null` if the OS drops the notification. */
  postNotification(id: string, notification: Notification): Alert | null;
  removeExpiredNotifications(): void;
  /** Applies a shutdown or a force stop. */
  cancelAlarms(): void;
}
