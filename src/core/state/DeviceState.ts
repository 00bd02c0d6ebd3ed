import type { TimeFormat } from "../i18n/createFormatter";
import type { AppServices } from "../services/AppServices";

export interface DeviceState extends TimeFormat {
  isInForeground: boolean;
}

export function readDeviceState({
  clock,
  lifecycle,
}: AppServices): DeviceState {
  return {
    timeZone: clock.getTimeZone(),
    uses24HourClock: clock.uses24HourClock(),
    isInForeground: lifecycle.isInForeground(),
  };
}
