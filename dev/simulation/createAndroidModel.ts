import {
  ALARM_SET_EXACT,
  type Channel,
  IMPORTANCE_DEFAULT,
} from "./notifeeTypes";
import type { OsDependencies, OsModel, TriggerRequest } from "./OsModel";
import { resolveVoiceClip } from "./resolveVoiceClip";

/** The lowest limit among manufacturers. */
const MAX_DISPLAYED_COUNT = 25;

export function createAndroidModel(dependencies: OsDependencies): OsModel {
  const { clock, state } = dependencies;
  const channels = new Map<string, Channel>();
  // Notifee's database survives a reboot; AlarmManager's alarms do not.
  const databaseIds = new Set<string>();
  const alarms = new Map<string, TriggerRequest>();

  function getFireMs({ trigger }: TriggerRequest): number {
    return trigger.timestamp + state.alarmDelayMs;
  }

  function removeTrigger(id: string): void {
    databaseIds.delete(id);
    alarms.delete(id);
  }

  function resolveSound({ sound }: Channel): string | null {
    if (sound === undefined) {
      return null;
    }
    return sound.startsWith("content://")
      ? resolveVoiceClip(dependencies)
      : `${sound}.wav`;
  }

  return {
    createChannel(channel) {
      // Only the name of an existing channel can change.
      const existingChannel = channels.get(channel.id) ?? channel;
      channels.set(channel.id, { ...existingChannel, name: channel.name });
    },

    addTrigger(request) {
      const { alarmManager } = request.trigger;
      if (typeof alarmManager !== "object" || alarmManager.type === undefined) {
        throw new Error("The Android model requires alarmManager.type");
      }
      databaseIds.add(request.id);
      // Notifee sets no exact alarm without the permission, and still resolves.
      if (alarmManager.type < ALARM_SET_EXACT || state.canScheduleExactly) {
        alarms.set(request.id, request);
      }
    },

    removeTrigger,
    listTriggerIds: () => [...databaseIds],
    listActiveTriggers: () => [...alarms.values()],
    getNextCheckMs: () => Math.min(...[...alarms.values()].map(getFireMs)),

    takeDueTriggers() {
      const nowMs = clock.getNowMs();
      const dueAlarms = [...alarms.values()].filter(
        (alarm) => getFireMs(alarm) <= nowMs,
      );
      dueAlarms.forEach(({ id }) => removeTrigger(id));
      return dueAlarms;
    },

    postNotification(id, notification) {
      const channel = channels.get(notification.android?.channelId ?? "");
      const exceedsLimit =
        state.displayed.size >= MAX_DISPLAYED_COUNT && !state.displayed.has(id);
      if (!state.isPermitted || channel === undefined || exceedsLimit) {
        return null;
      }
      state.displayed.set(id, { notification, postedAtMs: clock.getNowMs() });
      const importance = channel.importance ?? IMPORTANCE_DEFAULT;
      return {
        sound: importance >= IMPORTANCE_DEFAULT ? resolveSound(channel) : null,
        hasBanner: importance > IMPORTANCE_DEFAULT,
      };
    },

    removeExpiredNotifications() {
      state.displayed.forEach(({ notification, postedAtMs }, id) => {
        const timeoutMs = notification.android?.timeoutAfter ?? Infinity;
        if (postedAtMs + timeoutMs <= clock.getNowMs()) {
          state.displayed.delete(id);
        }
      });
    },

    cancelAlarms() {
      alarms.clear();
      state.displayed.clear();
    },
  };
}
