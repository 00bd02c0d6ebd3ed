import type { CueChannel } from "./Notifications";

export interface SystemSettings {
  /** The app's page: permissions, battery use and Android's "Pause app activity if unused". */
  openAppSettings(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  /** Android only. */
  openChannelSettings(channel: CueChannel): Promise<void>;
  /** Android only. */
  openAlarmSettings(): Promise<void>;
  /** The app store's subscription management page. */
  openSubscriptions(): Promise<void>;
}
