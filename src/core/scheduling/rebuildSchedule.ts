import { runOptionalStep } from "../services/runOptionalStep";
import { createSchedule } from "./createSchedule";
import { getCueChannel } from "./cueChannel";
import type { DeliveryStatus } from "./deliveryStatus";
import { publishStatus } from "./publishStatus";
import { refreshRecords } from "./refreshRecords";
import type { SchedulingContext } from "./SchedulingContext";
import { updateTriggers } from "./updateTriggers";

/**
 * Makes the OS's triggers, the countdown and the widget match the records.
 * Resolves to whether the triggers match. Calls must not overlap.
 */
export async function rebuildSchedule(
  context: SchedulingContext,
  shouldRecreateAll: boolean,
): Promise<boolean> {
  const { services, recordStore, deliveryStatus } = context;

  function changeDeliveryStatus(changes: Partial<DeliveryStatus>): void {
    deliveryStatus.setValue({ ...deliveryStatus.getValue(), ...changes });
  }

  // Unreadable records are not empty records, so the pending triggers stay.
  if (!(await recordStore.loadRecords())) {
    return false;
  }
  await refreshRecords(context);

  try {
    const channel = getCueChannel(recordStore.getRecords().settings);
    changeDeliveryStatus(await services.notifications.getAccess(channel));
    await updateTriggers(context, createSchedule(context), shouldRecreateAll);
    changeDeliveryStatus({ hasSchedulingFailed: false });
  } catch (error) {
    services.errorLog.report("updateTriggers", error);
    changeDeliveryStatus({ hasSchedulingFailed: true });
  }

  // A new schedule, because a cue may have come due while the triggers were updated.
  await runOptionalStep(services.errorLog, "publishStatus", () =>
    publishStatus(context, createSchedule(context)),
  );
  return !deliveryStatus.getValue().hasSchedulingFailed;
}
