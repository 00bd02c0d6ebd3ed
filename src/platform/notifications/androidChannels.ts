import { type AndroidChannel, AndroidImportance } from "@notifee/react-native";

import type { CueChannel } from "../../core/services/Notifications";
import { PULSE_DURATION_MS, PULSE_GAP_MS } from "../cueVibration";

/** Served by the app's ContentProvider, which selects the clip for the current time. */
const VOICE_SOUND_URI = "content://app.emberbell.voice/current";

/** Notifee rejects 0 as the delay before the first pulse. */
const VIBRATION_DELAY_MS = 1;

/** Notifee enables all three by default. */
const NO_EFFECTS = { badge: false, lights: false, vibration: false };

/** A channel's sound and vibration are immutable, so changing either requires a new id. */
export function getCueChannelId(channel: CueChannel): string {
  return channel.kind === "chime" ? channel.fileBase : channel.kind;
}

export function buildCueChannel(
  channel: CueChannel,
  name: string,
): AndroidChannel {
  return {
    id: getCueChannelId(channel),
    name,
    // DEFAULT plays the sound without a heads-up banner.
    importance: AndroidImportance.DEFAULT,
    ...NO_EFFECTS,
    ...getCueEffect(channel),
  };
}

export function buildSilentChannel(id: string, name: string): AndroidChannel {
  return { id, name, importance: AndroidImportance.LOW, ...NO_EFFECTS };
}

function getCueEffect(channel: CueChannel): Partial<AndroidChannel> {
  switch (channel.kind) {
    case "chime":
      return { sound: channel.fileBase };
    case "voice":
      return { sound: VOICE_SOUND_URI };
    case "haptic":
      return {
        vibration: true,
        vibrationPattern: [
          VIBRATION_DELAY_MS,
          PULSE_DURATION_MS,
          PULSE_GAP_MS,
          PULSE_DURATION_MS,
        ],
      };
  }
}
