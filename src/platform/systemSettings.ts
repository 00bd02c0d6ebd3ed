import notifee from "@notifee/react-native";
import { Linking, Platform } from "react-native";
import { openSettings } from "react-native-permissions";

import type { SystemSettings } from "../core/services/SystemSettings";
import { getCueChannelId } from "./notifications/androidChannels";

const APP_STORE_SUBSCRIPTIONS_URL =
  "https://apps.apple.com/account/subscriptions";
const PLAY_SUBSCRIPTIONS_URL =
  "https://play.google.com/store/account/subscriptions?package=app.emberbell";

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  // notifee.openNotificationSettings has no effect on iOS.
  openNotificationSettings: () => openSettings("notifications"),
  openChannelSettings: (channel) =>
    notifee.openNotificationSettings(getCueChannelId(channel)),
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  openSubscriptions: () =>
    Linking.openURL(
      Platform.OS === "ios"
        ? APP_STORE_SUBSCRIPTIONS_URL
        : PLAY_SUBSCRIPTIONS_URL,
    ),
};
