import { getDeliveryProblem } from "../../src/core/scheduling/deliveryStatus";
import { DAY_MS, NIGHTLY_QUIET_RULES } from "../core/cues/support/fixtures";
import {
  changeSettingsInApp,
  describeTriggers,
  listCueClockTimes,
  listCues,
  parseTime,
  PLATFORM_NAMES,
  setUpDevice,
} from "./support/device";

describe("invertase/notifee#961: exact alarms denied", () => {
  async function setUpWithoutExactAlarms() {
    const device = await setUpDevice("android");
    // Revoking the permission kills the process and cancels its alarms.
    device.state.canScheduleExactly = false;
    device.os.cancelAlarms();
    return { device, runtime: await device.openApp() };
  }

  it("still delivers cues", async () => {
    const { device } = await setUpWithoutExactAlarms();
    device.killProcess();

    await device.advanceTo(parseTime("15:30"));

    expect(listCueClockTimes(device)).toEqual(["14:00", "15:00"]);
  });

  it("returns to exact alarms when the permission is granted", async () => {
    const { device } = await setUpWithoutExactAlarms();
    device.killProcess();
    device.state.canScheduleExactly = true;

    await device.emitSystemEvent("alarmPermissionChanged");

    expect(describeTriggers(device)).toEqual(
      describeTriggers(await setUpDevice("android")),
    );
  });

  it("reports the problem for Home's banner", async () => {
    const { runtime } = await setUpWithoutExactAlarms();

    expect(getDeliveryProblem(runtime.deliveryStatus.getValue())).toBe(
      "exactAlarmsDenied",
    );
  });
});

describe("binwiederhier/ntfy#1558: the shade is never cleared", () => {
  it("sounds the 52nd cue, with at most one displayed", async () => {
    const device = await setUpDevice("android", {
      startMs: parseTime("08:01"),
      settings: { intervalMin: 15 },
    });
    let maxDisplayedCount = 0;
    device.beforeCall = () => {
      const { size } = device.state.displayed;
      maxDisplayedCount = Math.max(maxDisplayedCount, size);
    };

    await device.advanceTo(parseTime("21:00"));

    expect(listCues(device)[51]).toMatchObject({
      timeMs: parseTime("21:00"),
      sound: "chime_soft_bell.wav",
    });
    expect(maxDisplayedCount).toBe(1);
  });
});

describe("transistorsoft/react-native-background-fetch#278: seven days without a refresh on iOS", () => {
  async function runWeek(intervalMin: number) {
    const device = await setUpDevice("ios", { settings: { intervalMin } });
    await device.advanceTo(parseTime("13:58") + 7 * DAY_MS);
    return listCues(device);
  }

  it("continues hourly cues", async () => {
    expect(await runWeek(60)).toHaveLength(7 * 24);
  });

  it("asks to open the app in the last of the five-minute cues", async () => {
    expect((await runWeek(5)).at(-1)?.body).toBe(
      "Open Emberbell to keep your cues going",
    );
  });
});

describe("ltrademark/HRLY#10: the 14:00 voice cue is delivered at 14:03:30", () => {
  it.each([
    [60, /^chime_soft_bell\.wav$/],
    [5, /_1405\.wav$/],
  ])("does not say 14:00 at %i minutes", async (intervalMin, expectedSound) => {
    const device = await setUpDevice("android", {
      settings: { intervalMin, cueType: "voice" },
    });
    device.state.alarmDelayMs = 210_000;

    await device.advanceTo(parseTime("14:03:30"));

    expect(listCues(device)).toMatchObject([
      { sound: expect.stringMatching(expectedSound) },
    ]);
  });

  it("begins each clip with 100 ms of silence", async () => {
    const device = await setUpDevice("android", {
      settings: { cueType: "voice" },
    });

    const [clip] = Object.values(device.fakes.audioFiles.getState().clips);
    const wav = Buffer.from(clip);
    const bytesPerSecond = wav.readUInt32LE(28);
    const samples = wav.subarray(wav.indexOf("data") + 8);

    expect(samples.findIndex((byte) => byte !== 0)).toBeGreaterThan(
      bytesPerSecond / 10,
    );
  });
});

it("dueapp/Due-macOS#269: a vibration-only request on iOS names the silent file", async () => {
  const device = await setUpDevice("ios", {
    settings: { cueType: "haptic" },
    subscriptionEndMs: parseTime("13:58") + 30 * DAY_MS,
  });

  await device.advanceTo(parseTime("14:00"));

  expect(listCues(device)).toMatchObject([{ sound: "silence.wav" }]);
});

describe.each(PLATFORM_NAMES)("%s", (platformName) => {
  it("invertase/notifee#422: replays no cue that was missed while powered off", async () => {
    const device = await setUpDevice(platformName, {
      startMs: parseTime("12:50"),
      settings: { intervalMin: 15 },
    });

    await device.powerOffUntil(parseTime("14:05"));
    await device.advanceTo(parseTime("14:20"));

    expect(listCueClockTimes(device)).toEqual(["14:15"]);
  });

  it("invertase/notifee#328: the next cue uses a changed chime", async () => {
    const device = await setUpDevice(platformName);
    await device.advanceTo(parseTime("14:30"));

    await changeSettingsInApp(device, { chimeId: "marimba" });
    await device.advanceTo(parseTime("15:00"));

    expect(listCues(device).map(({ sound }) => sound)).toEqual([
      "chime_soft_bell.wav",
      "chime_marimba.wav",
    ]);
  });

  it("zo0r/react-native-push-notification#2283: follows Kolkata's hours with the app closed", async () => {
    const device = await setUpDevice(platformName, {
      records: { quietRules: NIGHTLY_QUIET_RULES },
    });

    await device.changeTimeZone("Asia/Kolkata");
    await device.advanceTo(Date.parse("2027-01-12T08:10+05:30"));

    expect(listCueClockTimes(device)).toEqual([
      "20:00",
      "21:00",
      "07:00",
      "08:00",
    ]);
  });

  it("ltrademark/HRLY#9: shows 22:00 in English on a 24-hour phone", async () => {
    const device = await setUpDevice(platformName, {
      startMs: parseTime("21:30"),
      settings: { language: "en", countdownNotif: true },
    });
    const widgetEntry = device.fakes.widget.getCurrentEntry();
    const countdown = device.state.displayed.get("countdown")?.notification;

    await device.advanceTo(parseTime("22:00"));

    expect(widgetEntry).toMatchObject({ timeText: "22:00", dayPeriodText: "" });
    expect(countdown?.title).toBe("Next cue at 22:00");
    expect(listCues(device)).toMatchObject([{ title: "22:00" }]);
  });
});
