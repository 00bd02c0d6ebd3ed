import {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
} from "@notifee/react-native";

import type { AppServices } from "../../core/services/AppServices";
import {
  CUE_ID_PREFIX,
  type Notifications,
} from "../../core/services/Notifications";
import type { Spec as SystemBridge } from "../specs/NativeSystemBridge";
import { getCueChannelId } from "./androidChannels";
import { androidRequestBuilder } from "./androidRequestBuilder";
import { createChannelRegistry } from "./createChannelRegistry";
import { iosRequestBuilder } from "./iosRequestBuilder";
import type { NotifeeClient } from "./NotifeeClient";
import { COUNTDOWN_ID, type DisplayRequest } from "./RequestBuilder";

interface Dependencies extends Pick<
  AppServices,
  "platformName" | "clock" | "errorLog"
> {
  notifee: NotifeeClient;
  systemBridge: Pick<SystemBridge, "setVoiceClipPrefix">;
}

export function createNotifications({
  platformName,
  clock,
  errorLog,
  notifee,
  systemBridge,
}: Dependencies): Notifications {
  const builder =
    platformName === "android" ? androidRequestBuilder : iosRequestBuilder;
  const channelRegistry = createChannelRegistry(notifee);

  async function prepareChannel({ channel }: DisplayRequest): Promise<void> {
    if (channel !== null) {
      await channelRegistry.ensureChannel(channel);
    }
  }

  async function displayRequest(request: DisplayRequest): Promise<void> {
    await prepareChannel(request);
    await notifee.displayNotification(request.notification);
  }

  return {
    async getAccess(channel) {
      const [settings, isChannelBlocked] = await Promise.all([
        notifee.getNotificationSettings(),
        notifee.isChannelBlocked(getCueChannelId(channel)),
      ]);
      return {
        // PROVISIONAL delivers without sound, so it does not count.
        isPermitted:
          settings.authorizationStatus === AuthorizationStatus.AUTHORIZED,
        isChannelBlocked,
        canScheduleExactly:
          settings.android.alarm !== AndroidNotificationSetting.DISABLED,
      };
    },

    async requestPermission() {
      await notifee.requestPermission({ badge: false, carPlay: false });
    },

    listTriggerIds: () => notifee.getTriggerNotificationIds(),

    async createTrigger(cue) {
      const request = builder.buildCueRequest(cue);
      await prepareChannel(request);
      await notifee.createTriggerNotification(
        request.notification,
        request.trigger,
      );
    },

    // cancelNotification would also remove the displayed cue and cut its sound.
    cancelTrigger: (id) => notifee.cancelTriggerNotification(id),

    setVoiceClipPrefix: (prefix) => systemBridge.setVoiceClipPrefix(prefix),

    async clearDeliveredCues(beforeMs) {
      const displayed = await notifee.getDisplayedNotifications();
      // `date` is in epoch milliseconds: a string on Android, a number on iOS.
      const ids = displayed
        .filter(({ date }) => Number(date) < beforeMs)
        .map(({ id }) => id)
        .filter(isCueId);
      // cancelAllNotifications(ids) would also cancel repeating triggers with these ids.
      await notifee.cancelDisplayedNotifications(ids);
    },

    showCountdown: (countdown) =>
      displayRequest(
        builder.buildCountdownRequest(countdown, clock.getNowMs()),
      ),

    hideCountdown: () => notifee.cancelDisplayedNotifications([COUNTDOWN_ID]),

    showNotice: (notice) => displayRequest(builder.buildNoticeRequest(notice)),

    setCueDeliveredHandler(handler) {
      /** Never rejects: React Native does not finish a rejected headless task. */
      async function handleEvent({ type, detail }: Event): Promise<void> {
        // The countdown also emits DELIVERED; handling that would loop.
        if (type === EventType.DELIVERED && isCueId(detail.notification?.id)) {
          await handler().catch((error) =>
            errorLog.report("notifications.handleCueDelivered", error),
          );
        }
      }
      notifee.onBackgroundEvent(handleEvent);
      notifee.onForegroundEvent(handleEvent);
    },
  };
}

function isCueId(id: string | undefined): id is string {
  return id !== undefined && id.startsWith(CUE_ID_PREFIX);
}
