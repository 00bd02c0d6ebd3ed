import type { NotifeeClient } from "../../src/platform/notifications/NotifeeClient";

type TriggerArguments = Parameters<NotifeeClient["createTriggerNotification"]>;

export type Notification = TriggerArguments[0];
export type TimestampTrigger = Extract<
  TriggerArguments[1],
  { timestamp: number }
>;
export type Channel = Parameters<NotifeeClient["createChannel"]>[0];
export type EventHandler = Parameters<NotifeeClient["onBackgroundEvent"]>[0];
export type NotificationSettings = Awaited<
  ReturnType<NotifeeClient["getNotificationSettings"]>
>;

// The values of Notifee's enums, as its native code receives them.
export const EVENT_DELIVERED = 3;
export const EVENT_TRIGGER_CREATED = 7;
export const ALARM_SET_EXACT = 2;
export const IMPORTANCE_DEFAULT = 3;
export const REPEAT_DAILY = 1;
