import { readFileSync } from "node:fs";

import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import { SimulatedDevice } from "../../../dev/simulation/SimulatedDevice";
import type { PlatformName } from "../../../src/core/services/AppServices";
import {
  type AppRecords,
  changeSettings,
} from "../../../src/models/AppRecords";
import type { Settings } from "../../../src/models/Settings";
import { createLocalFormatter } from "../../core/cues/support/fixtures";

// The adapter imports only Notifee's enums from the package.
jest.mock("@notifee/react-native", () =>
  require("@notifee/react-native/jest-mock"),
);
jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });

export const PLATFORM_NAMES = ["android", "ios"] as const;

export interface DeviceOptions {
  startMs?: number;
  timeZone?: string;
  settings?: Partial<Settings>;
  records?: Partial<AppRecords>;
  subscriptionEndMs?: number;
}

/** Parses a time on Monday 2027-01-11 in Europe/London, the default time zone. */
export function parseTime(timeOfDay: string) {
  return Date.parse(`2027-01-11T${timeOfDay}Z`);
}

let createdDevices: SimulatedDevice[] = [];

afterEach(() => {
  const reports = createdDevices.flatMap(
    ({ fakes }) => fakes.errorLog.getState().reports,
  );
  createdDevices = [];
  expect(reports).toEqual([]);
});

/** Returns a device whose user finished onboarding at `startMs` and then closed the app. */
export async function setUpDevice(
  platformName: PlatformName,
  {
    startMs = parseTime("13:58"),
    timeZone = "Europe/London",
    settings,
    records,
    subscriptionEndMs,
  }: DeviceOptions = {},
) {
  const fakes = createFakeServices({
    platformName,
    clock: { timeZone },
    billing: {
      subscription: subscriptionEndMs
        ? { expiresAtMs: subscriptionEndMs }
        : null,
    },
    readVoiceSegment: async (segmentPath) =>
      new Uint8Array(readFileSync(`assets/audio/voices/${segmentPath}`)),
  });
  fakes.clock.setNowMs(startMs);
  const device = new SimulatedDevice(fakes);
  createdDevices.push(device);

  const runtime = await device.openApp();
  await runtime.changeRecords((current) =>
    changeSettings(
      { ...current, ...records },
      { ...settings, onboarded: true },
    ),
  );
  device.killProcess();
  return device;
}

/** Opens the app, changes the settings and closes it. */
export async function changeSettingsInApp(
  device: SimulatedDevice,
  changes: Partial<Settings>,
) {
  const runtime = await device.openApp();
  await runtime.changeRecords((records) => changeSettings(records, changes));
  device.killProcess();
}

export function listCues(device: SimulatedDevice) {
  return device.deliveries.filter(({ id }) => id.startsWith("cue-"));
}

/** The HH:MM at which each cue was delivered, in the device's current time zone. */
export function listCueClockTimes(device: SimulatedDevice) {
  const formatLocalTime = createLocalFormatter(
    device.fakes.clock.getTimeZone(),
  );
  return listCues(device).map(({ timeMs }) =>
    formatLocalTime(timeMs).slice(-5),
  );
}

/** Runs `action` before the app's call with index `callIndex`, counted from now. */
export function interruptAtCall(
  device: SimulatedDevice,
  callIndex: number,
  action: () => void,
) {
  let callCount = 0;
  device.beforeCall = () => {
    if (callCount++ === callIndex) {
      action();
    }
  };
}

/** Returns the method name of each call that the app makes during `action`. */
export async function recordCalls(
  device: SimulatedDevice,
  action: () => Promise<unknown>,
) {
  const methodNames: string[] = [];
  device.beforeCall = (methodName) => methodNames.push(methodName);
  await action();
  device.beforeCall = () => {};
  return methodNames;
}

/** The triggers that will fire, in a form that is comparable between devices. */
export function describeTriggers(device: SimulatedDevice) {
  return device.os
    .listActiveTriggers()
    .map(({ notification, trigger }) => JSON.stringify([notification, trigger]))
    .sort();
}
