import type { NotificationAccess } from "../services/Notifications";

export interface DeliveryStatus extends NotificationAccess {
  hasSchedulingFailed: boolean;
}

export type DeliveryProblem =
  | "notificationsDenied"
  | "channelBlocked"
  | "exactAlarmsDenied"
  | "schedulingFailed";

/** Assumed until the first rebuild has asked the OS. */
export const INITIAL_DELIVERY_STATUS: DeliveryStatus = {
  isPermitted: true,
  isChannelBlocked: false,
  canScheduleExactly: true,
  hasSchedulingFailed: false,
};

/** The most serious problem, or `null`. */
export function getDeliveryProblem(
  status: DeliveryStatus,
): DeliveryProblem | null {
  if (!status.isPermitted) {
    return "notificationsDenied";
  }
  if (status.isChannelBlocked) {
    return "channelBlocked";
  }
  if (!status.canScheduleExactly) {
    return "exactAlarmsDenied";
  }
  return status.hasSchedulingFailed ? "schedulingFailed" : null;
}

/** The problem that stops cues entirely, or `null`. Inexact alarms only delay them. */
export function getBlockingProblem(
  status: DeliveryStatus,
): Exclude<DeliveryProblem, "exactAlarmsDenied"> | null {
  const problem = getDeliveryProblem(status);
  if (problem === "exactAlarmsDenied") {
    return status.hasSchedulingFailed ? "schedulingFailed" : null;
  }
  return problem;
}
