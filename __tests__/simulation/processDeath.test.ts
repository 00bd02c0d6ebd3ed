import type { SimulatedDevice } from "../../dev/simulation/SimulatedDevice";
import type { PlatformName } from "../../src/core/services/AppServices";
import { changeSettings } from "../../src/models/AppRecords";
import type { Settings } from "../../src/models/Settings";
import {
  describeTriggers,
  interruptAtCall,
  parseTime,
  recordCalls,
  setUpDevice,
} from "./support/device";

interface Scenario {
  name: string;
  platformName: PlatformName;
  /** Resolves to the operation that starts the interrupted rebuild. */
  prepare(device: SimulatedDevice): Promise<() => Promise<void>>;
  startNextRebuild(device: SimulatedDevice): Promise<void>;
}

// Few triggers keep the number of steps low. The intervals share only some cue times.
const INITIAL_SETTINGS = { intervalMin: 180 };
const CHANGES = { intervalMin: 120, chimeId: "marimba" } as const;

const TIMEOUT_MS = 60_000;

async function prepareSettingsChange(device: SimulatedDevice) {
  const runtime = await device.openApp();
  return () =>
    runtime.changeRecords((records) => changeSettings(records, CHANGES));
}

function refreshInBackground(device: SimulatedDevice) {
  return device.emitSystemEvent("backgroundRefresh");
}

/** 18:00 is a cue time at both intervals. */
function deliverNextCue(device: SimulatedDevice) {
  return device.advanceTo(parseTime("18:00"));
}

const SCENARIOS: Scenario[] = [
  {
    name: "a settings change, repaired after the next cue",
    platformName: "android",
    prepare: prepareSettingsChange,
    startNextRebuild: deliverNextCue,
  },
  {
    name: "a settings change, repaired by a background refresh",
    platformName: "ios",
    prepare: prepareSettingsChange,
    startNextRebuild: refreshInBackground,
  },
  {
    name: "a boot, repaired after the next cue or, without one, by a refresh",
    platformName: "android",
    prepare: async (device) => () => device.powerOffUntil(parseTime("17:30")),
    startNextRebuild: (device) =>
      device.os.listActiveTriggers().length > 0
        ? deliverNextCue(device)
        : refreshInBackground(device),
  },
  {
    name: "a delivered cue, repaired after the next cue",
    platformName: "android",
    prepare: async (device) => () => deliverNextCue(device),
    startNextRebuild: (device) => device.advanceTo(parseTime("21:00")),
  },
];

async function startScenario({ platformName, prepare }: Scenario) {
  const device = await setUpDevice(platformName, {
    startMs: parseTime("17:10"),
    settings: INITIAL_SETTINGS,
  });
  return { device, startRebuild: await prepare(device) };
}

/** The triggers of a fresh installation with the stored settings of `device`. */
async function describeFreshTriggers({ fakes }: SimulatedDevice) {
  const { entries } = fakes.storage.getState();
  const settings: Settings = JSON.parse(entries["emberbell.settings"]).data;
  return describeTriggers(
    await setUpDevice(fakes.platformName, {
      startMs: fakes.clock.getNowMs(),
      settings,
    }),
  );
}

it.each(SCENARIOS)(
  "survives a kill before any step of the rebuild on $platformName: $name",
  async (scenario) => {
    const trial = await startScenario(scenario);
    const methodNames = await recordCalls(trial.device, trial.startRebuild);
    expect(methodNames).toContain("createTriggerNotification");

    for (const [callIndex, methodName] of methodNames.entries()) {
      const { device, startRebuild } = await startScenario(scenario);
      interruptAtCall(device, callIndex, () => device.killProcess());
      await startRebuild();

      await scenario.startNextRebuild(device);

      const step = `${callIndex}: ${methodName}`;
      expect([step, describeTriggers(device)]).toEqual([
        step,
        await describeFreshTriggers(device),
      ]);
    }
  },
  TIMEOUT_MS,
);

it("restores the alarms at the first launch after a force stop on Android", async () => {
  const device = await setUpDevice("android");
  const expectedTriggers = describeTriggers(device);
  device.os.cancelAlarms();

  await device.openApp();

  expect(describeTriggers(device)).toEqual(expectedTriggers);
});
