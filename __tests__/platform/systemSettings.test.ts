import notifee from "@notifee/react-native";
import { Linking, Platform } from "react-native";
import { openSettings } from "react-native-permissions";

import { systemSettings } from "../../src/platform/systemSettings";

jest.mock("@notifee/react-native", () =>
  require("@notifee/react-native/jest-mock"),
);
jest.mock("react-native-permissions", () =>
  require("react-native-permissions/mock"),
);

it("opens the app's notification settings", async () => {
  await systemSettings.openNotificationSettings();

  expect(openSettings).toHaveBeenCalledWith("notifications");
});

it("opens the settings of the chime's channel", async () => {
  await systemSettings.openChannelSettings({
    kind: "chime",
    fileBase: "chime_harp",
  });

  expect(notifee.openNotificationSettings).toHaveBeenCalledWith("chime_harp");
});

it.each([
  ["ios", "https://apps.apple.com/account/subscriptions"],
  [
    "android",
    "https://play.google.com/store/account/subscriptions?package=app.emberbell",
  ],
] as const)("opens the subscriptions page on %s", async (platformName, url) => {
  jest.replaceProperty(Platform, "OS", platformName);

  await systemSettings.openSubscriptions();

  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});
