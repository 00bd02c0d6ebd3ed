import type { PlatformName } from "../../../src/core/services/AppServices";
import type {
  CueTrigger,
  Notifications,
} from "../../../src/core/services/Notifications";

export const NOW_MS = Date.parse("2027-01-11T13:58:00Z");

export const CUE: CueTrigger = {
  id: "cue-1400",
  title: "14:00",
  body: "Next cue at 15:00",
  channelName: "Soft bell",
  fireAtMs: NOW_MS + 120_000,
  repeatsDaily: false,
  isExact: true,
  sound: { kind: "chime", fileBase: "chime_soft_bell" },
};

export function createNativeModule() {
  const resolveTo = (value?: unknown) => jest.fn().mockResolvedValue(value);
  return {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotificationsWithIds: resolveTo(),
    cancelDisplayedNotificationsWithIds: resolveTo(),
    cancelTriggerNotification: resolveTo(),
    createChannel: resolveTo(),
    createTriggerNotification: resolveTo(),
    displayNotification: resolveTo(),
    getDisplayedNotifications: resolveTo([]),
    getNotificationSettings: resolveTo({
      authorizationStatus: 1,
      android: { alarm: 1 },
    }),
    getTriggerNotificationIds: resolveTo([]),
    isChannelBlocked: resolveTo(false),
    requestPermission: resolveTo({}),
  };
}

/** Loads the adapter over Notifee's real JavaScript, including its validators. Only the native module is mocked. */
export function loadNotifications(platformName: PlatformName) {
  jest.resetModules();
  jest.spyOn(Date, "now").mockReturnValue(NOW_MS);
  // In development Notifee logs that the other platform's options are absent.
  jest.spyOn(console, "debug").mockImplementation();

  const reactNative = require("react-native");
  const nativeModule = createNativeModule();
  reactNative.Platform.OS = platformName;
  reactNative.NativeModules.NotifeeApiModule = nativeModule;
  const registerHeadlessTask = jest.spyOn(
    reactNative.AppRegistry,
    "registerHeadlessTask",
  );

  const notifee = require("@notifee/react-native").default;
  jest.spyOn(notifee, "createTriggerNotification");
  jest.spyOn(notifee, "displayNotification");
  jest.spyOn(notifee, "createChannel");

  const errorLog = { report: jest.fn() };
  const systemBridge = { setVoiceClipPrefix: jest.fn() };
  const notifications: Notifications =
    require("../../../src/platform/notifications/createNotifications").createNotifications(
      {
        platformName,
        notifee,
        systemBridge,
        errorLog,
        clock: { getNowMs: Date.now },
      },
    );

  const eventName = "app.notifee.notification-event";
  return {
    notifications,
    notifee,
    nativeModule,
    systemBridge,
    errorLog,
    emitForegroundEvent: (event: object) =>
      reactNative.DeviceEventEmitter.emit(eventName, event),
    runHeadlessTask: (event: object) =>
      (registerHeadlessTask.mock.calls as [string, Function][]).find(
        ([name]) => name === eventName,
      )![1]()(event),
  };
}
