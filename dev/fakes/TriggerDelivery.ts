import { millisecondsInHour } from "date-fns/constants";

import type { ErrorLog } from "../../src/core/services/ErrorLog";
import type { Lifecycle } from "../../src/core/services/Lifecycle";
import type {
  NotificationAccess,
  Notifications,
} from "../../src/core/services/Notifications";
import type { Unsubscribe } from "../../src/core/services/Unsubscribe";
import type { AudioOutput } from "./AudioOutput";
import { getAudioData } from "./FakeAudioPlayer";
import type { FakeClock } from "./FakeClock";
import type { NotificationsState, PendingTrigger } from "./NotificationsState";
import { listPendingTriggers, sortByDueTime } from "./pendingTriggers";
import { resolveCueSound, type SoundDependencies } from "./resolveCueSound";
import type { Store } from "./Store";

export interface DeliveryDependencies extends SoundDependencies {
  clock: FakeClock;
  errorLog: ErrorLog;
  lifecycle: Lifecycle;
  playAudio: AudioOutput;
}

export interface TriggerDelivery extends Pick<
  Notifications,
  "setCueDeliveredHandler"
> {
  /** Delivers each due trigger and awaits the app's handler. */
  deliverDueTriggers(): Promise<void>;
  /** Sets the clock to the earliest trigger's due time and delivers it. */
  advanceToNextTrigger(): Promise<void>;
  /** Discards the occurrences up to `untilMs`, as a powered-off phone does. */
  skipTriggersUntil(untilMs: number): void;
  /** Delivers triggers as they come due, until the returned function is called. */
  startDeliveryTimer(): Unsubscribe;
}

/** Keeps the delay below the 32-bit limit of `setTimeout`. */
const MAX_TIMER_DELAY_MS = millisecondsInHour;

export function createTriggerDelivery(
  dependencies: DeliveryDependencies,
  store: Store<NotificationsState>,
  getAccess: () => NotificationAccess,
): TriggerDelivery {
  const { platformName, audioFiles, clock, errorLog, lifecycle, playAudio } =
    dependencies;
  let cueDeliveredHandler: (() => Promise<void>) | undefined;

  function skipTriggersUntil(untilMs: number): void {
    const { triggers } = store.getState();
    store.setState({
      triggers: sortByDueTime(
        listPendingTriggers(triggers, untilMs, clock.getTimeZone()),
      ),
    });
  }

  function displayCue(trigger: PendingTrigger): void {
    const { deliveries, voiceClipPrefix } = store.getState();
    const sound = resolveCueSound(dependencies, trigger.sound, voiceClipPrefix);
    store.setState({
      deliveries: [...deliveries, { trigger, sound, isDisplayed: true }],
    });
    if (sound.kind === "chime" || sound.kind === "voice") {
      playAudio(getAudioData(audioFiles, sound)).catch((error) =>
        errorLog.report("fakeNotifications.playAudio", error),
      );
    }
  }

  async function deliverDueTriggers(): Promise<void> {
    const nowMs = clock.getNowMs();
    const dueTriggers = store
      .getState()
      .triggers.filter((trigger) => trigger.dueAtMs <= nowMs);
    skipTriggersUntil(nowMs);
    for (const trigger of dueTriggers) {
      const { isPermitted, isChannelBlocked } = getAccess();
      if (isPermitted && !isChannelBlocked) {
        displayCue(trigger);
      }
      if (platformName === "android" || lifecycle.isInForeground()) {
        await cueDeliveredHandler?.();
      }
    }
  }

  function startDeliveryTimer(): Unsubscribe {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function restartTimer(): void {
      clearTimeout(timer);
      const [nextTrigger] = store.getState().triggers;
      if (nextTrigger !== undefined) {
        const delayMs = nextTrigger.dueAtMs - clock.getNowMs();
        timer = setTimeout(
          deliverDueTriggers,
          Math.max(0, Math.min(delayMs, MAX_TIMER_DELAY_MS)),
        );
      }
    }
    const subscriptions = [
      store.subscribe(restartTimer),
      clock.subscribe(restartTimer),
    ];
    restartTimer();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clearTimeout(timer);
    };
  }

  return {
    setCueDeliveredHandler(handler) {
      cueDeliveredHandler = handler;
    },
    deliverDueTriggers,
    async advanceToNextTrigger() {
      const [nextTrigger] = store.getState().triggers;
      if (nextTrigger === undefined) {
        throw new Error("advanceToNextTrigger requires a pending trigger");
      }
      clock.setNowMs(nextTrigger.dueAtMs);
      await deliverDueTriggers();
    },
    skipTriggersUntil,
    startDeliveryTimer,
  };
}
