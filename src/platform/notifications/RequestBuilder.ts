import type {
  AndroidChannel,
  Notification,
  TimestampTrigger,
} from "@notifee/react-native";

import type {
  Countdown,
  CueTrigger,
  Notifications,
} from "../../core/services/Notifications";

export const COUNTDOWN_ID = "countdown";
export const NOTICE_ID = "notice";

type Notice = Parameters<Notifications["showNotice"]>[0];

export interface DisplayRequest {
  notification: Notification;
  /** The channel that must exist first; `null` on iOS. */
  channel: AndroidChannel | null;
}

interface TriggerRequest extends DisplayRequest {
  trigger: TimestampTrigger;
}

/** Converts the app's notifications into one platform's Notifee arguments. */
export interface RequestBuilder {
  buildCueRequest(cue: CueTrigger): TriggerRequest;
  buildCountdownRequest(countdown: Countdown, nowMs: number): DisplayRequest;
  buildNoticeRequest(notice: Notice): DisplayRequest;
}
