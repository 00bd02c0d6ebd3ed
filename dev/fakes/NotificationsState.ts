import type {
  Countdown,
  CueSound,
  CueTrigger,
  Notifications,
} from "../../src/core/services/Notifications";
import type { Fault } from "./Fault";
import type { Permission, PromptAnswer } from "./Permission";

export interface PendingTrigger extends CueTrigger {
  /** The next delivery time. It differs from `fireAtMs` only for a repeating trigger. */
  dueAtMs: number;
}

export interface Delivery {
  trigger: PendingTrigger;
  /** What the OS played, after resolving the voice clip. */
  sound: CueSound | { kind: "systemDefault" };
  /** False after `clearDeliveredCues` removed the notification. */
  isDisplayed: boolean;
}

export interface NotificationsState {
  permission: Permission;
  promptAnswer: PromptAnswer;
  /** Android only; applies to every cue channel. */
  isChannelBlocked: boolean;
  /** Android only. */
  canScheduleExactly: boolean;
  /** Ascending by `dueAtMs`. */
  triggers: PendingTrigger[];
  /** Oldest first. */
  deliveries: Delivery[];
  voiceClipPrefix: string;
  countdown: Countdown | null;
  notice: Parameters<Notifications["showNotice"]>[0] | null;
  /** Applies to `createTrigger`. */
  createFault: Fault;
  createDelayMs: number;
}

export const DEFAULT_NOTIFICATIONS_STATE: NotificationsState = {
  permission: "granted",
  promptAnswer: "granted",
  isChannelBlocked: false,
  canScheduleExactly: true,
  triggers: [],
  deliveries: [],
  voiceClipPrefix: "",
  countdown: null,
  notice: null,
  createFault: "none",
  createDelayMs: 0,
};
