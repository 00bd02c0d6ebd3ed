import type { NotifeeClient } from "../../src/platform/notifications/NotifeeClient";
import {
  EVENT_DELIVERED,
  EVENT_TRIGGER_CREATED,
  type EventHandler,
  type Notification,
  type NotificationSettings,
} from "./notifeeTypes";
import type { OsDependencies, OsModel } from "./OsModel";

interface NotifeeModel {
  client: NotifeeClient;
  /** Resolves when the background handler does. */
  emitEvent(type: number, notification: Notification): Promise<void>;
}

/** The Notifee instance of one process. */
export function createNotifeeModel(
  os: OsModel,
  { clock, lifecycle, state }: OsDependencies,
  postNotification: (id: string, notification: Notification) => void,
): NotifeeModel {
  let backgroundHandler: EventHandler | undefined;
  let foregroundHandler: ((...args: Parameters<EventHandler>) => void) | null;

  async function emitEvent(
    type: number,
    notification: Notification,
  ): Promise<void> {
    const event = { type, detail: { notification } };
    if (lifecycle.isInForeground()) {
      foregroundHandler?.(event);
    } else {
      await backgroundHandler?.(event);
    }
  }

  async function getNotificationSettings(): Promise<NotificationSettings> {
    return {
      authorizationStatus: Number(state.isPermitted),
      android: { alarm: Number(state.canScheduleExactly) },
    } as NotificationSettings;
  }

  const client: NotifeeClient = {
    getNotificationSettings,
    requestPermission: getNotificationSettings,
    isChannelBlocked: async () => false,
    async createChannel(channel) {
      os.createChannel(channel);
      return channel.id;
    },

    async createTriggerNotification(notification, trigger) {
      if (!("timestamp" in trigger) || trigger.timestamp <= clock.getNowMs()) {
        throw new Error("'trigger.timestamp' date must be in the future.");
      }
      const id = getId(notification);
      os.addTrigger({ id, notification, trigger });
      void emitEvent(EVENT_TRIGGER_CREATED, notification);
      return id;
    },
    cancelTriggerNotification: async (id) => os.removeTrigger(id),
    getTriggerNotificationIds: async () => os.listTriggerIds(),

    async displayNotification(notification) {
      const id = getId(notification);
      postNotification(id, notification);
      void emitEvent(EVENT_DELIVERED, notification);
      return id;
    },
    getDisplayedNotifications: async () =>
      [...state.displayed].map(([id, { notification, postedAtMs }]) => ({
        id,
        notification,
        date: String(postedAtMs),
        trigger: { type: 0, timestamp: postedAtMs },
      })),
    async cancelDisplayedNotifications(ids = [...state.displayed.keys()]) {
      ids.forEach((id) => state.displayed.delete(id));
    },

    onBackgroundEvent(handler) {
      backgroundHandler = handler;
    },
    onForegroundEvent(handler) {
      foregroundHandler = handler;
      return () => {
        foregroundHandler = null;
      };
    },
  };

  return { client, emitEvent };
}

function getId({ id }: Notification): string {
  if (id === undefined) {
    throw new Error("The Notifee model requires notification.id");
  }
  return id;
}
