import type { AudioFiles } from "./AudioFiles";
import type { AudioPlayer } from "./AudioPlayer";
import type { Billing } from "./Billing";
import type { Calendar } from "./Calendar";
import type { Clock } from "./Clock";
import type { ErrorLog } from "./ErrorLog";
import type { Haptics } from "./Haptics";
import type { KeyValueStorage } from "./KeyValueStorage";
import type { Lifecycle } from "./Lifecycle";
import type { Notifications } from "./Notifications";
import type { SystemSettings } from "./SystemSettings";
import type { Widget } from "./Widget";

export type PlatformName = "android" | "ios";

/** Everything that the app needs from the device. The entry point supplies it. */
export interface AppServices {
  platformName: PlatformName;
  audioFiles: AudioFiles;
  audioPlayer: AudioPlayer;
  billing: Billing;
  calendar: Calendar;
  clock: Clock;
  errorLog: ErrorLog;
  haptics: Haptics;
  lifecycle: Lifecycle;
  notifications: Notifications;
  storage: KeyValueStorage;
  systemSettings: SystemSettings;
  widget: Widget;
}
