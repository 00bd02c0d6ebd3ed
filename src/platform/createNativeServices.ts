import notifee from "@notifee/react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import type { AppServices } from "../core/services/AppServices";
import { createAudioFiles } from "./audio/createAudioFiles";
import { createAudioPlayer } from "./audio/createAudioPlayer";
import { createBilling } from "./billing/createBilling";
import { calendar } from "./calendar/calendar";
import { clock } from "./clock";
import { createLifecycle } from "./createLifecycle";
import { createWidget } from "./createWidget";
import { errorLog } from "./errorLog";
import { haptics } from "./haptics";
import { createNotifications } from "./notifications/createNotifications";
import storeBilling from "./specs/NativeStoreBilling";
import systemBridge from "./specs/NativeSystemBridge";
import widgetBridge from "./specs/NativeWidgetBridge";
import { systemSettings } from "./systemSettings";

export function createNativeServices(): AppServices {
  const platformName = Platform.OS === "ios" ? "ios" : "android";
  return {
    platformName,
    audioFiles: createAudioFiles(systemBridge),
    audioPlayer: createAudioPlayer(systemBridge),
    billing: createBilling(storeBilling, clock),
    calendar,
    clock,
    errorLog,
    haptics,
    lifecycle: createLifecycle(systemBridge, errorLog),
    notifications: createNotifications({
      platformName,
      notifee,
      systemBridge,
      clock,
      errorLog,
    }),
    storage: AsyncStorage,
    systemSettings,
    widget: createWidget(widgetBridge),
  };
}
