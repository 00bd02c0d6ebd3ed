import { changeSettings } from "../../src/models/AppRecords";
import {
  createQuietRules,
  DAY_MS,
  HOUR_MS,
  NIGHTLY_QUIET_RULES,
} from "../core/cues/support/fixtures";
import {
  parseTime,
  PLATFORM_NAMES,
  recordCalls,
  setUpDevice,
} from "./support/device";

const TIMEOUT_MS = 60_000;

function countTriggerOperations(methodNames: string[]) {
  return methodNames.filter((name) =>
    ["createTriggerNotification", "cancelTriggerNotification"].includes(name),
  ).length;
}

describe.each([
  ["no", createQuietRules({})],
  ["nightly", NIGHTLY_QUIET_RULES],
])("on Android with %s quiet hours", (_, quietRules) => {
  it.each([15, 45, 60, 175])(
    "makes at most 3 trigger operations after each cue at %i minutes",
    async (intervalMin) => {
      const device = await setUpDevice("android", {
        settings: { intervalMin, countdownNotif: true },
        records: { quietRules },
      });
      const operationCounts: number[] = [];

      while (device.fakes.clock.getNowMs() < parseTime("13:58") + DAY_MS) {
        const methodNames = await recordCalls(device, () =>
          device.advanceTo(device.os.getNextCheckMs()),
        );
        operationCounts.push(countTriggerOperations(methodNames));
        device.killProcess();
      }

      expect(Math.max(...operationCounts)).toBeGreaterThan(0);
      expect(Math.max(...operationCounts)).toBeLessThanOrEqual(3);
    },
    TIMEOUT_MS,
  );
});

it("sets one alarm per cue on Android, also with the countdown on", async () => {
  const device = await setUpDevice("android", {
    settings: { countdownNotif: true },
  });

  const alarmTimes = device.os
    .listActiveTriggers()
    .map(({ trigger }) => trigger.timestamp);

  expect(alarmTimes).toEqual(
    Array.from(
      { length: 48 },
      (_, hour) => parseTime("14:00") + hour * HOUR_MS,
    ),
  );
});

it.each(PLATFORM_NAMES)(
  "touches no trigger for a theme or clock style change on %s",
  async (platformName) => {
    const device = await setUpDevice(platformName);
    const runtime = await device.openApp();

    const methodNames = await recordCalls(device, () =>
      runtime.changeRecords((records) =>
        changeSettings(records, { themeId: "sunset", clockStyle: "digital" }),
      ),
    );

    expect(countTriggerOperations(methodNames)).toBe(0);
  },
);
