import { changeSettings } from "../../src/models/AppRecords";
import { createPause } from "../core/cues/support/fixtures";
import {
  changeSettingsInApp,
  listCueClockTimes,
  listCues,
  parseTime,
  PLATFORM_NAMES,
  setUpDevice,
} from "./support/device";

describe.each(PLATFORM_NAMES)("%s", (platformName) => {
  it("sounds a cue once, without a banner, while the app is open", async () => {
    const device = await setUpDevice(platformName);
    await device.openApp();

    await device.advanceTo(parseTime("14:05"));

    expect(device.deliveries).toMatchObject([
      { sound: "chime_soft_bell.wav", hasBanner: false },
    ]);
  });

  it("announces each cue's time in the current language", async () => {
    const device = await setUpDevice(platformName, {
      settings: { cueType: "voice" },
    });
    await device.advanceTo(parseTime("14:30"));

    await changeSettingsInApp(device, { language: "de" });
    await device.advanceTo(parseTime("15:00"));

    expect(listCues(device).map(({ sound }) => sound)).toEqual([
      expect.stringMatching(/_en_.*_1400\.wav$/),
      expect.stringMatching(/_de_.*_1500\.wav$/),
    ]);
  });

  it("announces the current minute in a test cue that outlasts a rebuild", async () => {
    const device = await setUpDevice(platformName, {
      settings: { cueType: "voice" },
    });
    const { scheduler } = await device.openApp();

    await scheduler.sendTestCue();
    await scheduler.requestRebuild("userAction");
    await device.advanceTo(parseTime("13:59"));

    expect(listCues(device)).toMatchObject([
      { id: "cue-test", sound: expect.stringMatching(/_1358\.wav$/) },
    ]);
  });

  it("resumes by itself at the end of a timed pause", async () => {
    const device = await setUpDevice(platformName, {
      records: { pauseState: createPause(parseTime("16:00")) },
    });

    await device.advanceTo(parseTime("17:00"));

    expect(listCueClockTimes(device)).toEqual(["16:00", "17:00"]);
  });

  it("keeps the later cues if a cue time passes during a rebuild", async () => {
    const device = await setUpDevice(platformName, {
      startMs: parseTime("13:29:59"),
    });
    const runtime = await device.openApp();
    device.beforeCall = (methodName) => {
      if (methodName === "getTriggerNotificationIds") {
        device.fakes.clock.setNowMs(parseTime("13:30:01"));
        device.beforeCall = () => {};
      }
    };

    await runtime.changeRecords((records) =>
      changeSettings(records, { intervalMin: 30 }),
    );
    device.killProcess();
    await device.advanceTo(Date.parse("2027-01-12T13:30Z"));

    expect(listCues(device)).toHaveLength(48);
  });

  it("posts the countdown without sound or banner", async () => {
    const device = await setUpDevice(platformName, {
      settings: { countdownNotif: true },
    });

    await device.emitSystemEvent("backgroundRefresh");

    expect(device.deliveries).toMatchObject([
      { id: "countdown", sound: null, hasBanner: false },
      { id: "countdown", sound: null, hasBanner: false },
    ]);
  });
});

describe("Android's countdown", () => {
  const options = { settings: { countdownNotif: true } };

  it("counts to the following cue after each delivery", async () => {
    const device = await setUpDevice("android", options);

    await device.advanceTo(parseTime("16:30"));

    const countdown = device.state.displayed.get("countdown")?.notification;
    expect(countdown?.android?.timestamp).toBe(parseTime("17:00"));
  });

  it("disappears instead of going negative when a cue is late", async () => {
    const device = await setUpDevice("android", options);
    device.state.alarmDelayMs = 90_000;

    await device.advanceTo(parseTime("14:00:01"));

    expect(device.state.displayed.has("countdown")).toBe(false);
  });
});

it("delivers a late Android cue although a rebuild runs after its time", async () => {
  const device = await setUpDevice("android");
  device.state.alarmDelayMs = 90_000;
  await device.advanceTo(parseTime("14:01"));

  await device.openApp();
  await device.advanceTo(parseTime("14:05"));

  expect(listCues(device)).toMatchObject([{ title: "14:00" }]);
});
