import {
  type IOSForegroundPresentationOptions,
  type Notification,
  RepeatFrequency,
  TriggerType,
} from "@notifee/react-native";

import type { CueSound } from "../../core/services/Notifications";
import {
  COUNTDOWN_ID,
  type DisplayRequest,
  NOTICE_ID,
  type RequestBuilder,
} from "./RequestBuilder";

/** Notifee defaults each omitted option to true, and `alert` alone shows a banner. */
const NO_PRESENTATION: IOSForegroundPresentationOptions = {
  alert: false,
  badge: false,
  banner: false,
  list: false,
  sound: false,
};

export const iosRequestBuilder: RequestBuilder = {
  buildCueRequest: ({ id, title, body, sound, fireAtMs, repeatsDaily }) => ({
    channel: null,
    notification: {
      id,
      title,
      body,
      ios: {
        sound: getSoundFileName(sound),
        threadId: "cues",
        interruptionLevel: "active",
        foregroundPresentationOptions: { ...NO_PRESENTATION, sound: true },
      },
    },
    trigger: {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAtMs,
      repeatFrequency: repeatsDaily
        ? RepeatFrequency.DAILY
        : RepeatFrequency.NONE,
    },
  }),

  buildCountdownRequest: ({ title, body }) =>
    buildPassiveRequest({ id: COUNTDOWN_ID, title, body }),

  buildNoticeRequest: ({ title, body }) =>
    buildPassiveRequest({ id: NOTICE_ID, title, body }),
};

function getSoundFileName(sound: CueSound): string {
  switch (sound.kind) {
    case "chime":
      return `${sound.fileBase}.wav`;
    case "voice":
      return sound.fileName;
    case "haptic":
      // iOS vibrates only for a notification that has a sound.
      return "silence.wav";
  }
}

function buildPassiveRequest(content: Notification): DisplayRequest {
  return {
    channel: null,
    notification: {
      ...content,
      ios: {
        interruptionLevel: "passive",
        foregroundPresentationOptions: { ...NO_PRESENTATION, list: true },
      },
    },
  };
}
