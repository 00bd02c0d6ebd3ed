import type { AudioSource } from "./AudioPlayer";

export type CueSound = AudioSource | { kind: "haptic" };

/** Selects the Android notification channel. All voices share one. */
export type CueChannel =
  { kind: "chime"; fileBase: string } | { kind: "voice" } | { kind: "haptic" };

interface NotificationText {
  title: string;
  /** May be empty. */
  body: string;
  /** The name shown in Android's notification settings. */
  channelName: string;
}

export interface CueTrigger extends NotificationText {
  /** Starts with CUE_ID_PREFIX. Creating a trigger with an existing id replaces it. */
  id: string;
  fireAtMs: number;
  /** iOS only. */
  repeatsDaily: boolean;
  /** Android only: whether to request an exact alarm. */
  isExact: boolean;
  sound: CueSound;
}

export interface Countdown extends NotificationText {
  /** Android shows a live count to this time; `null` shows none. */
  countsToMs: number | null;
  /** Android removes the notification at this time, when its text would be outdated. */
  expiresAtMs: number | null;
}

export interface NotificationAccess {
  isPermitted: boolean;
  /** Always false on iOS. */
  isChannelBlocked: boolean;
  /** Always true on iOS. */
  canScheduleExactly: boolean;
}

export const CUE_ID_PREFIX = "cue-";

export interface Notifications {
  getAccess(channel: CueChannel): Promise<NotificationAccess>;
  /** Resolves when the user has answered, or at once if the OS shows no prompt. */
  requestPermission(): Promise<void>;
  listTriggerIds(): Promise<string[]>;
  /** Rejects if `trigger.fireAtMs` is not in the future. */
  createTrigger(trigger: CueTrigger): Promise<void>;
  cancelTrigger(id: string): Promise<void>;
  /** Android's voice channel plays `<prefix><HHMM>.wav` for the current time. No effect on iOS. */
  setVoiceClipPrefix(prefix: string): Promise<void>;
  /** Removes displayed cues that were delivered before `beforeMs`. Pending triggers stay. */
  clearDeliveredCues(beforeMs: number): Promise<void>;
  /** Silent. Replaces the previous countdown. */
  showCountdown(countdown: Countdown): Promise<void>;
  hideCountdown(): Promise<void>;
  /** Silent. Replaces the previous notice. */
  showNotice(notice: NotificationText): Promise<void>;
  /** Sets the process's only handler. iOS calls it only while the app is in the foreground. */
  setCueDeliveredHandler(handler: () => Promise<void>): void;
}
