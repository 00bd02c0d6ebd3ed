import type notifee from "@notifee/react-native";

/** The Notifee methods that the adapter calls. */
export type NotifeeClient = Pick<
  typeof notifee,
  | "cancelDisplayedNotifications"
  | "cancelTriggerNotification"
  | "createChannel"
  | "createTriggerNotification"
  | "displayNotification"
  | "getDisplayedNotifications"
  | "getNotificationSettings"
  | "getTriggerNotificationIds"
  | "isChannelBlocked"
  | "onBackgroundEvent"
  | "onForegroundEvent"
  | "requestPermission"
>;
