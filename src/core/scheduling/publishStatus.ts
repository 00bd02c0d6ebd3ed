import { millisecondsInMinute } from "date-fns/constants";

import { runOptionalStep } from "../services/runOptionalStep";
import { withTimeout } from "../services/withTimeout";
import { buildWidgetSnapshot } from "../widget/buildWidgetSnapshot";
import { buildCountdown } from "./buildCountdown";
import type { Schedule } from "./createSchedule";
import { getBlockingProblem } from "./deliveryStatus";
import type { SchedulingContext } from "./SchedulingContext";

/** Removing a cue's notification sooner can cut off its sound. */
const DELIVERED_CUE_LIFETIME_MS = millisecondsInMinute;

/** Updates what the user sees outside the app: the notification list and the widget. */
export async function publishStatus(
  { services, deliveryStatus }: SchedulingContext,
  schedule: Schedule,
): Promise<void> {
  const { errorLog, notifications, widget } = services;
  const isDelivering =
    schedule.isEnabled &&
    getBlockingProblem(deliveryStatus.getValue()) === null;

  await runOptionalStep(errorLog, "updateCountdown", () =>
    isDelivering && schedule.records.settings.countdownNotif
      ? notifications.showCountdown(buildCountdown(schedule))
      : notifications.hideCountdown(),
  );
  await runOptionalStep(errorLog, "clearDeliveredCues", () =>
    notifications.clearDeliveredCues(
      schedule.nowMs - DELIVERED_CUE_LIFETIME_MS,
    ),
  );
  await runOptionalStep(errorLog, "writeWidgetSnapshot", () =>
    withTimeout(
      "widget",
      widget.writeSnapshot(buildWidgetSnapshot(schedule, isDelivering)),
    ),
  );
}
