import type {
  CueTrigger,
  NotificationAccess,
  Notifications,
} from "../../src/core/services/Notifications";
import { simulateCall } from "./Fault";
import {
  DEFAULT_NOTIFICATIONS_STATE,
  type NotificationsState,
  type PendingTrigger,
} from "./NotificationsState";
import { listPendingTriggers, sortByDueTime } from "./pendingTriggers";
import { resolvePrompt } from "./Permission";
import { createStore, type Store } from "./Store";
import {
  createTriggerDelivery,
  type DeliveryDependencies,
  type TriggerDelivery,
} from "./TriggerDelivery";

export type FakeNotifications = Notifications &
  TriggerDelivery &
  Store<NotificationsState>;

const IOS_PENDING_LIMIT = 64;

export function createFakeNotifications(
  dependencies: DeliveryDependencies,
  initial?: Partial<NotificationsState>,
): FakeNotifications {
  const { platformName, clock } = dependencies;
  const isIos = platformName === "ios";
  const store = createStore(DEFAULT_NOTIFICATIONS_STATE, initial);

  function getAccess(): NotificationAccess {
    const state = store.getState();
    return {
      isPermitted: state.permission === "granted",
      isChannelBlocked: !isIos && state.isChannelBlocked,
      canScheduleExactly: isIos || state.canScheduleExactly,
    };
  }

  function listTriggersExcept(id: string): PendingTrigger[] {
    return store.getState().triggers.filter((trigger) => trigger.id !== id);
  }

  async function createTrigger(trigger: CueTrigger): Promise<void> {
    const { createFault, createDelayMs } = store.getState();
    await simulateCall(
      "notifications.createTrigger",
      createFault,
      createDelayMs,
    );
    const nowMs = clock.getNowMs();
    if (trigger.fireAtMs <= nowMs) {
      throw new Error(
        `fireAtMs ${trigger.fireAtMs} is not after the current time ${nowMs}`,
      );
    }
    // Notifee resolves without scheduling when exact alarms are denied.
    if (trigger.isExact && !getAccess().canScheduleExactly) {
      return;
    }
    const triggers = sortByDueTime([
      ...listTriggersExcept(trigger.id),
      ...listPendingTriggers([trigger], nowMs, clock.getTimeZone()),
    ]);
    store.setState({
      triggers: isIos ? triggers.slice(0, IOS_PENDING_LIMIT) : triggers,
    });
  }

  return {
    ...store,
    ...createTriggerDelivery(dependencies, store, getAccess),
    getAccess: async () => getAccess(),
    requestPermission: async () =>
      store.setState({ permission: resolvePrompt(store.getState()) }),
    listTriggerIds: async () => store.getState().triggers.map(({ id }) => id),
    createTrigger,
    cancelTrigger: async (id) =>
      store.setState({ triggers: listTriggersExcept(id) }),
    setVoiceClipPrefix: async (voiceClipPrefix) =>
      store.setState({ voiceClipPrefix }),
    clearDeliveredCues: async (beforeMs) =>
      store.setState({
        deliveries: store
          .getState()
          .deliveries.map((delivery) =>
            delivery.trigger.dueAtMs < beforeMs
              ? { ...delivery, isDisplayed: false }
              : delivery,
          ),
      }),
    showCountdown: async (countdown) => store.setState({ countdown }),
    hideCountdown: async () => store.setState({ countdown: null }),
    showNotice: async (notice) => store.setState({ notice }),
  };
}
