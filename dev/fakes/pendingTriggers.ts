import { TZDate } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";

import type { CueTrigger } from "../../src/core/services/Notifications";
import type { PendingTrigger } from "./NotificationsState";

/**
 * Returns the triggers that occur after `afterMs`, each with its next due time.
 * As on iOS, a daily trigger matches its time of day and ignores its date.
 */
export function listPendingTriggers(
  triggers: CueTrigger[],
  afterMs: number,
  timeZone: string,
): PendingTrigger[] {
  return triggers
    .map((trigger) => ({
      ...trigger,
      dueAtMs: trigger.repeatsDaily
        ? getNextDailyMs(trigger.fireAtMs, afterMs, timeZone)
        : trigger.fireAtMs,
    }))
    .filter((trigger) => trigger.dueAtMs > afterMs);
}

export function sortByDueTime(triggers: PendingTrigger[]): PendingTrigger[] {
  return [...triggers].sort((first, second) => first.dueAtMs - second.dueAtMs);
}

function getNextDailyMs(
  fireAtMs: number,
  afterMs: number,
  timeZone: string,
): number {
  const fireAt = new TZDate(fireAtMs, timeZone);
  const setTimeOfDay = (date: TZDate): number =>
    date.setHours(
      fireAt.getHours(),
      fireAt.getMinutes(),
      fireAt.getSeconds(),
      0,
    );
  const todayMs = setTimeOfDay(new TZDate(afterMs, timeZone));
  return todayMs > afterMs
    ? todayMs
    : setTimeOfDay(addDays(new TZDate(afterMs, timeZone), 1));
}
