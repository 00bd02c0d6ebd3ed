import { relative } from "node:path";

import { AppRegistry, NativeModules, Platform } from "react-native";

import { createNativeModule, NOW_MS } from "./notifications/loadNotifications";

jest.mock("@dr.pogodin/react-native-fs", () => ({ readdir: async () => [] }));
jest.mock("react-native-localize", () => require("react-native-localize/mock"));
jest.mock("@react-native-async-storage/async-storage", () => ({
  getMany: async () => ({
    "emberbell.settings": '{"version":1,"data":{"onboarded":true}}',
  }),
  setMany: async () => {},
}));

const UI_MODULE_PATTERN = new RegExp(
  [
    "^src/(app/App|platform/components|navigation|features|components|hooks|atoms|theme)",
    "^node_modules/(@gorhom|@react-navigation|@react-native-vector-icons|jotai|react-i18next)/",
    "^node_modules/react-native-(gesture-handler|linear-gradient|modal-datetime-picker|paper|reanimated|safe-area-context|screens|svg|worklets)/",
  ].join("|"),
);

// Jest's setup files evaluate these before the entry point runs.
const SETUP_MODULE_PATHS = new Set(Object.keys(require.cache));

const notifeeModule = createNativeModule();
const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask");

function listEvaluatedUiModules() {
  return Object.keys(require.cache)
    .filter((path) => !SETUP_MODULE_PATHS.has(path))
    .map((path) => relative(process.cwd(), path))
    .filter((path) => UI_MODULE_PATTERN.test(path));
}

beforeAll(async () => {
  jest.spyOn(console, "debug").mockImplementation();
  jest.spyOn(Date, "now").mockReturnValue(NOW_MS);
  jest.replaceProperty(Platform, "OS", "android");
  const eventEmitter = { addListener: jest.fn(), removeListeners: jest.fn() };
  Object.assign(NativeModules, {
    NotifeeApiModule: notifeeModule,
    RNHapticFeedback: {},
    RNPermissions: {},
    RNSound: eventEmitter,
    StoreBilling: {
      getPurchases: async () => [],
      onPurchasesChange: jest.fn(),
    },
    SystemBridge: {
      onSystemEvent: jest.fn(),
      prepareClipDirectory: async () => "/clips",
      requestBackgroundRefresh: async () => {},
      startSystemEvents: jest.fn(),
    },
    WidgetBridge: {
      readPauseChange: async () => null,
      writeSnapshot: async () => {},
    },
  });

  require("../../index");
  const [, createTask] = registerHeadlessTask.mock.calls.find(
    ([taskName]) => taskName === "SystemEvent",
  )!;
  await createTask()({ name: "boot" });
}, 60_000);

describe("a background launch", () => {
  it("schedules the cues through the native modules", () => {
    expect(notifeeModule.createTriggerNotification).toHaveBeenCalledTimes(48);
  });

  it("evaluates no UI module until the root component is requested", () => {
    expect(listEvaluatedUiModules()).toEqual([]);

    jest.doMock("../../src/app/App", () => ({ App: () => null }));
    const [appName, provideComponent] = registerComponent.mock.calls[0];
    provideComponent();

    expect(appName).toBe("Emberbell");
    expect(listEvaluatedUiModules()).toContainEqual(
      expect.stringContaining("createRootComponent"),
    );
  });
});
