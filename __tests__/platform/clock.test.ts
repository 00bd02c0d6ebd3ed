import { clock } from "../../src/platform/clock";

const mockDevice = {
  timeZone: "Europe/London",
  locales: [{ languageCode: "en" }],
  uses24HourClock: false,
};

jest.mock("react-native-localize", () => ({
  getTimeZone: () => mockDevice.timeZone,
  getLocales: () => mockDevice.locales,
  uses24HourClock: () => mockDevice.uses24HourClock,
}));

function readSettings() {
  return [
    clock.getTimeZone(),
    clock.getLanguageCodes(),
    clock.uses24HourClock(),
  ];
}

it("reads the device's settings on every call", () => {
  expect(readSettings()).toEqual(["Europe/London", ["en"], false]);

  Object.assign(mockDevice, {
    timeZone: "Asia/Kolkata",
    locales: [{ languageCode: "de" }, { languageCode: "fr" }],
    uses24HourClock: true,
  });

  expect(readSettings()).toEqual(["Asia/Kolkata", ["de", "fr"], true]);
});
