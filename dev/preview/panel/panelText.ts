import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";

import type { Delivery } from "../../fakes/NotificationsState";

export function formatDayAndTime(timeMs: number, timeZone: string): string {
  return format(timeMs, "EEE d HH:mm", { in: tz(timeZone) });
}

export function describeSound(sound: Delivery["sound"]): string {
  switch (sound.kind) {
    case "chime":
      return sound.fileBase;
    case "voice":
      return sound.fileName;
    case "haptic":
      return "vibration";
    case "systemDefault":
      return "system default sound";
  }
}
