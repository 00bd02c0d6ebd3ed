import type { AppServices } from "../services/AppServices";
import type { CueTrigger } from "../services/Notifications";
import { getNextOccurrenceMs, getWallClock } from "../time/wallClock";

/**
 * Creates `trigger`, whose time may pass during the rebuild. Resolves to the
 * trigger as created, or to `null` for a one-shot trigger that is in the past.
 */
export async function submitTrigger(
  services: AppServices,
  trigger: CueTrigger,
): Promise<CueTrigger | null> {
  const { clock, notifications } = services;
  try {
    await notifications.createTrigger(trigger);
    return trigger;
  } catch (error) {
    if (trigger.fireAtMs > clock.getNowMs()) {
      throw error;
    }
  }
  if (!trigger.repeatsDaily) {
    return null;
  }
  const timeZone = clock.getTimeZone();
  const { minuteOfDay } = getWallClock(trigger.fireAtMs, timeZone);
  return submitTrigger(services, {
    ...trigger,
    fireAtMs: getNextOccurrenceMs(minuteOfDay, clock.getNowMs(), timeZone),
  });
}
