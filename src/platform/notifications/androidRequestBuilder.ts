import {
  AlarmType,
  type AndroidChannel,
  AndroidStyle,
  type Notification,
  type NotificationAndroid,
  TriggerType,
} from "@notifee/react-native";

import { buildCueChannel, buildSilentChannel } from "./androidChannels";
import {
  COUNTDOWN_ID,
  type DisplayRequest,
  NOTICE_ID,
  type RequestBuilder,
} from "./RequestBuilder";

/** Android drops an app's notifications once 25 to 50 are displayed. An earlier removal can cut the sound. */
const CUE_TIMEOUT_MS = 60_000;

/** Notifee rejects a `timeoutAfter` of 0 or less. */
const MIN_TIMEOUT_MS = 1;

export const androidRequestBuilder: RequestBuilder = {
  buildCueRequest: (cue) => ({
    ...buildRequest(cue, buildCueChannel(cue.sound, cue.channelName), {
      timeoutAfter: CUE_TIMEOUT_MS,
    }),
    trigger: {
      type: TriggerType.TIMESTAMP,
      timestamp: cue.fireAtMs,
      alarmManager: {
        type: cue.isExact
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    },
  }),

  buildCountdownRequest: (
    { title, body, channelName, countsToMs, expiresAtMs },
    nowMs,
  ) =>
    buildRequest(
      { id: COUNTDOWN_ID, title, body },
      buildSilentChannel(COUNTDOWN_ID, channelName),
      {
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        ...(countsToMs !== null && {
          showChronometer: true,
          chronometerDirection: "down",
          timestamp: countsToMs,
        }),
        ...(expiresAtMs !== null && {
          timeoutAfter: Math.max(expiresAtMs - nowMs, MIN_TIMEOUT_MS),
        }),
      },
    ),

  buildNoticeRequest: ({ title, body, channelName }) =>
    buildRequest(
      { id: NOTICE_ID, title, body },
      buildSilentChannel(NOTICE_ID, channelName),
      // BIGTEXT expands a body that exceeds one line. Notifee rejects an empty `text`.
      body === "" ? {} : { style: { type: AndroidStyle.BIGTEXT, text: body } },
    ),
};

function buildRequest(
  { id, title, body }: Notification,
  channel: AndroidChannel,
  options: NotificationAndroid,
): DisplayRequest {
  return {
    channel,
    notification: {
      id,
      title,
      body,
      android: {
        channelId: channel.id,
        smallIcon: "ic_notification",
        color: "#D9640B",
        // A tap opens the app only with a pressAction.
        pressAction: { id: "default" },
        ...options,
      },
    },
  };
}
