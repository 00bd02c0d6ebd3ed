import { getCueStatus } from "../../src/core/cues/getCueStatus";
import { getCueRules } from "../../src/core/scheduling/getCueRules";
import {
  listCueClockTimes,
  listCues,
  parseTime,
  PLATFORM_NAMES,
  setUpDevice,
} from "./support/device";

describe.each(PLATFORM_NAMES)("%s", (platformName) => {
  it("acceptance check 6: widget pause", async () => {
    const device = await setUpDevice(platformName);
    const { clock } = device.fakes;
    const { recordStore } = await device.openApp();
    const getHomeState = () =>
      getCueStatus(
        getCueRules(recordStore.getRecords(), clock.getTimeZone()),
        clock.getNowMs(),
      ).state;

    await device.pressWidgetButton();
    expect(getHomeState()).toBe("paused");
    await device.advanceTo(parseTime("16:30"));
    expect(listCues(device)).toEqual([]);

    await device.pressWidgetButton();
    expect(getHomeState()).toBe("active");
    await device.advanceTo(parseTime("18:30"));
    expect(listCueClockTimes(device)).toEqual(["17:00", "18:00"]);
  });

  it("acceptance check 11: closed app", async () => {
    const device = await setUpDevice(platformName, {
      startMs: parseTime("13:58"),
    });

    await device.advanceTo(parseTime("14:01"));

    expect(listCues(device)).toMatchObject([
      { timeMs: parseTime("14:00"), sound: "chime_soft_bell.wav" },
    ]);
  });
});
