import { tzOffset } from "@date-fns/tz";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import { CHIME_IDS, getChime } from "../../src/models/Sound";
import { REPEAT_DAILY } from "./notifeeTypes";
import type { OsDependencies, OsModel, TriggerRequest } from "./OsModel";

/** A request matches wall-clock components and has no time zone. */
interface PendingRequest extends TriggerRequest {
  localTimeMs: number;
  /** The time zone and local time of the last delivery. */
  lastMatch?: string;
}

const MAX_PENDING_COUNT = 64;

/** UTC offsets change only on quarter hours. */
const OFFSET_STEP_MS = 15 * millisecondsInMinute;

const BUNDLED_SOUNDS = [
  "silence.wav",
  ...CHIME_IDS.map((id) => `${getChime(id).fileBase}.wav`),
];

/**
 * Assumes, without a phone to confirm it, that a time which daylight saving
 * repeats matches once, and that a time which passes while powered off is dropped.
 */
export function createIosModel({
  audioFiles,
  clock,
  lifecycle,
  state,
}: OsDependencies): OsModel {
  const requests = new Map<string, PendingRequest>();

  function toLocalTimeMs(timeMs: number): number {
    const offsetMin = tzOffset(clock.getTimeZone(), new Date(timeMs));
    return timeMs + offsetMin * millisecondsInMinute;
  }

  function resolveSound(fileName: string | undefined): string | null {
    if (fileName === undefined) {
      return null;
    }
    const exists =
      BUNDLED_SOUNDS.includes(fileName) ||
      fileName in audioFiles.getState().clips;
    return exists ? fileName : "default";
  }

  return {
    createChannel() {},

    addTrigger(request) {
      if (requests.has(request.id) || requests.size < MAX_PENDING_COUNT) {
        const localTimeMs = toLocalTimeMs(request.trigger.timestamp);
        requests.set(request.id, { ...request, localTimeMs });
      }
    },

    removeTrigger: (id) => requests.delete(id),
    listTriggerIds: () => [...requests.keys()],
    listActiveTriggers: () => [...requests.values()],

    getNextCheckMs() {
      const nowMs = clock.getNowMs();
      const localNowMs = toLocalTimeMs(nowMs);
      const delaysMs = [...requests.values()]
        .map((request) => getDelayMs(request, localNowMs))
        .filter((delayMs) => delayMs > 0);
      const stepDelayMs = OFFSET_STEP_MS - (nowMs % OFFSET_STEP_MS);
      return nowMs + Math.min(stepDelayMs, ...delaysMs);
    },

    takeDueTriggers() {
      const localNowMs = toLocalTimeMs(clock.getNowMs());
      const match = `${clock.getTimeZone()} ${localNowMs}`;
      const dueRequests: PendingRequest[] = [];
      for (const request of requests.values()) {
        const delayMs = getDelayMs(request, localNowMs);
        if (delayMs === 0 && request.lastMatch !== match) {
          request.lastMatch = match;
          dueRequests.push(request);
        }
        if (delayMs <= 0 && !repeatsDaily(request)) {
          requests.delete(request.id);
        }
      }
      return dueRequests;
    },

    postNotification(id, notification) {
      if (!state.isPermitted) {
        return null;
      }
      const { ios = {} } = notification;
      // The options apply only in the foreground, and Notifee defaults each to true.
      const {
        alert = true,
        banner = true,
        list = true,
        sound = true,
      } = lifecycle.isInForeground()
        ? (ios.foregroundPresentationOptions ?? {})
        : {};
      if (list) {
        state.displayed.set(id, { notification, postedAtMs: clock.getNowMs() });
      }
      return {
        sound: sound ? resolveSound(ios.sound) : null,
        hasBanner:
          ios.interruptionLevel !== "passive" && (banner || (alert && !list)),
      };
    },

    // iOS has no notification timeout, and its requests survive a shutdown.
    removeExpiredNotifications() {},
    cancelAlarms() {},
  };
}

function repeatsDaily({ trigger }: TriggerRequest): boolean {
  return trigger.repeatFrequency === REPEAT_DAILY;
}

/** A daily request ignores its start date. */
function getDelayMs(request: PendingRequest, localNowMs: number): number {
  const delayMs = request.localTimeMs - localNowMs;
  return repeatsDaily(request)
    ? ((delayMs % millisecondsInDay) + millisecondsInDay) % millisecondsInDay
    : delayMs;
}
