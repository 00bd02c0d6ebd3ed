import type { SimulatedDevice } from "../../dev/simulation/SimulatedDevice";
import { resumeCues } from "../../src/core/pause/changePause";
import {
  describeTriggers,
  interruptAtCall,
  listCueClockTimes,
  listCues,
  parseTime,
  PLATFORM_NAMES,
  recordCalls,
  setUpDevice,
} from "./support/device";

const TIMEOUT_MS = 60_000;

function pressButtonAgain(device: SimulatedDevice) {
  const { clock } = device.fakes;
  clock.setNowMs(clock.getNowMs() + 300);
  return device.pressWidgetButton();
}

describe.each(PLATFORM_NAMES)("with the app closed on %s", (platformName) => {
  it("stops all cues after Pause", async () => {
    const device = await setUpDevice(platformName);

    await device.pressWidgetButton();
    device.killProcess();
    await device.advanceTo(parseTime("20:00"));

    expect(listCues(device)).toEqual([]);
  });

  it.each(["new", "running"])(
    "restores every cue if Resume follows at any step of Pause's rebuild in a %s process",
    async (processState) => {
      async function setUpProcess() {
        const device = await setUpDevice(platformName, {
          settings: { intervalMin: 180 },
        });
        if (processState === "running") {
          await device.emitSystemEvent("backgroundRefresh");
        }
        return device;
      }
      const trialDevice = await setUpProcess();
      const expectedTriggers = describeTriggers(trialDevice);
      const methodNames = await recordCalls(trialDevice, () =>
        trialDevice.pressWidgetButton(),
      );

      for (const callIndex of methodNames.keys()) {
        const device = await setUpProcess();
        const resume = new Promise<void>((resolve) =>
          interruptAtCall(device, callIndex, resolve),
        ).then(() => pressButtonAgain(device));

        await Promise.all([device.pressWidgetButton(), resume]);

        expect([callIndex, describeTriggers(device)]).toEqual([
          callIndex,
          expectedTriggers,
        ]);
      }
    },
    TIMEOUT_MS,
  );

  it("applies a pause whose process was killed at the next rebuild", async () => {
    const device = await setUpDevice(platformName);
    interruptAtCall(device, 0, () => device.killProcess());
    await device.pressWidgetButton();

    await device.emitSystemEvent("backgroundRefresh");

    expect(describeTriggers(device)).toEqual([]);
  });

  it("does not apply a pause again after Resume in the app", async () => {
    const device = await setUpDevice(platformName);
    await device.pressWidgetButton();
    await device.advanceTo(parseTime("14:30"));
    const runtime = await device.openApp();
    await runtime.changeRecords((records) =>
      resumeCues(records, parseTime("14:30")),
    );
    device.killProcess();

    await device.emitSystemEvent("backgroundRefresh");
    await device.advanceTo(parseTime("16:00"));

    expect(listCueClockTimes(device)).toEqual(["15:00", "16:00"]);
  });
});
