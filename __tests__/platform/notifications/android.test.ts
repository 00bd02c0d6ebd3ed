import { CUE, loadNotifications, NOW_MS } from "./loadNotifications";

const { AlarmType, AndroidImportance, AndroidStyle, TriggerType } =
  jest.requireActual("@notifee/react-native/jest-mock");

const APPEARANCE = {
  smallIcon: "ic_notification",
  color: "#D9640B",
  pressAction: { id: "default" },
};
const NO_EFFECTS = { badge: false, lights: false, vibration: false };
const TEXT = { title: "Title", body: "Body", channelName: "Channel" };

const CANCEL_DISPLAYED = 1;
const CANCEL_TRIGGER = 2;

let { notifications, notifee, nativeModule } = loadNotifications("android");

beforeEach(() => {
  ({ notifications, notifee, nativeModule } = loadNotifications("android"));
});

describe("createTrigger", () => {
  it("requests an exact alarm and a notification that times out", async () => {
    await notifications.createTrigger(CUE);

    expect(notifee.createTriggerNotification.mock.calls).toEqual([
      [
        {
          id: "cue-1400",
          title: "14:00",
          body: "Next cue at 15:00",
          android: {
            ...APPEARANCE,
            channelId: "chime_soft_bell",
            timeoutAfter: 60_000,
          },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: CUE.fireAtMs,
          alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
        },
      ],
    ]);
  });

  it("requests an inexact alarm if isExact is false", async () => {
    await notifications.createTrigger({ ...CUE, isExact: false });

    expect(
      nativeModule.createTriggerNotification.mock.calls[0][1].alarmManager,
    ).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
  });

  it("rejects a time that is not in the future", async () => {
    await expect(
      notifications.createTrigger({ ...CUE, fireAtMs: NOW_MS }),
    ).rejects.toThrow("must be in the future");
  });
});

describe("cue channels", () => {
  it.each([
    [CUE.sound, { id: "chime_soft_bell", sound: "chime_soft_bell" }],
    [
      { kind: "voice", fileName: "amber_en_1400.wav" } as const,
      { id: "voice", sound: "content://app.emberbell.voice/current" },
    ],
    [
      { kind: "haptic" } as const,
      { id: "haptic", vibration: true, vibrationPattern: [1, 150, 100, 150] },
    ],
  ])("passes the channel for %j to native code", async (sound, expected) => {
    await notifications.createTrigger({ ...CUE, sound });

    expect(nativeModule.createChannel).toHaveBeenCalledWith({
      name: "Soft bell",
      importance: AndroidImportance.DEFAULT,
      bypassDnd: false,
      visibility: 0,
      ...NO_EFFECTS,
      ...expected,
    });
  });

  it("creates a channel once for concurrent triggers", async () => {
    await Promise.all(
      ["cue-1", "cue-2", "cue-3"].map((id) =>
        notifications.createTrigger({ ...CUE, id }),
      ),
    );

    expect(nativeModule.createChannel).toHaveBeenCalledTimes(1);
  });

  it("renames a channel at each language change", async () => {
    const channelNames = ["Soft bell", "Sanfte Glocke", "Soft bell"];
    for (const channelName of channelNames) {
      await notifications.createTrigger({ ...CUE, channelName });
    }

    expect(
      nativeModule.createChannel.mock.calls.map(([channel]) => channel.name),
    ).toEqual(channelNames);
  });

  it("retries a channel whose creation failed", async () => {
    nativeModule.createChannel.mockRejectedValueOnce(new Error("binder"));

    await expect(notifications.createTrigger(CUE)).rejects.toThrow("binder");
    await notifications.createTrigger(CUE);

    expect(nativeModule.createChannel).toHaveBeenCalledTimes(2);
  });
});

describe("showCountdown", () => {
  const ONGOING = {
    ...APPEARANCE,
    channelId: "countdown",
    ongoing: true,
    autoCancel: false,
    onlyAlertOnce: true,
  };
  const STATIC_COUNTDOWN = { ...TEXT, countsToMs: null, expiresAtMs: null };

  it("counts down to countsToMs and times out at expiresAtMs", async () => {
    await notifications.showCountdown({
      ...TEXT,
      countsToMs: NOW_MS + 120_000,
      expiresAtMs: NOW_MS + 90_000,
    });

    expect(notifee.displayNotification).toHaveBeenCalledWith({
      id: "countdown",
      title: "Title",
      body: "Body",
      android: {
        ...ONGOING,
        showChronometer: true,
        chronometerDirection: "down",
        timestamp: NOW_MS + 120_000,
        timeoutAfter: 90_000,
      },
    });
  });

  it("has no chronometer and no timeout without times", async () => {
    await notifications.showCountdown(STATIC_COUNTDOWN);

    expect(notifee.displayNotification.mock.calls[0][0].android).toEqual(
      ONGOING,
    );
  });

  it("times out at once if expiresAtMs has passed", async () => {
    await notifications.showCountdown({
      ...STATIC_COUNTDOWN,
      expiresAtMs: NOW_MS - 5,
    });

    expect(
      nativeModule.displayNotification.mock.calls[0][0].android.timeoutAfter,
    ).toBe(1);
  });

  it("uses a channel without sound or vibration", async () => {
    await notifications.showCountdown(STATIC_COUNTDOWN);

    expect(notifee.createChannel).toHaveBeenCalledWith({
      id: "countdown",
      name: "Channel",
      importance: AndroidImportance.LOW,
      ...NO_EFFECTS,
    });
  });
});

describe("showNotice", () => {
  it("displays the expandable text on its own channel", async () => {
    await notifications.showNotice(TEXT);

    expect(notifee.displayNotification).toHaveBeenCalledWith({
      id: "notice",
      title: "Title",
      body: "Body",
      android: {
        ...APPEARANCE,
        channelId: "notice",
        style: { type: AndroidStyle.BIGTEXT, text: "Body" },
      },
    });
  });

  it("accepts an empty body", async () => {
    await notifications.showNotice({ ...TEXT, body: "" });

    expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
  });
});

describe("cancellation", () => {
  it("cancels a trigger without its displayed notification", async () => {
    await notifications.cancelTrigger("cue-1400");

    expect(nativeModule.cancelAllNotificationsWithIds.mock.calls).toEqual([
      [["cue-1400"], CANCEL_TRIGGER, null],
    ]);
  });

  it("compares the delivery date that Android returns as a string", async () => {
    nativeModule.getDisplayedNotifications.mockResolvedValue([
      { id: "cue-1300", date: String(NOW_MS - 1) },
      { id: "cue-1400", date: String(NOW_MS) },
    ]);

    await notifications.clearDeliveredCues(NOW_MS);

    expect(nativeModule.cancelAllNotificationsWithIds.mock.calls).toEqual([
      [["cue-1300"], CANCEL_DISPLAYED, undefined],
    ]);
  });
});

describe("getAccess", () => {
  it("reports denied exact alarms", async () => {
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: 1,
      android: { alarm: 0 },
    });

    expect(await notifications.getAccess({ kind: "voice" })).toEqual({
      isPermitted: true,
      isChannelBlocked: false,
      canScheduleExactly: false,
    });
  });

  it("reports whether the given channel is blocked", async () => {
    nativeModule.isChannelBlocked.mockImplementation(
      async (channelId) => channelId === "voice",
    );

    const access = await notifications.getAccess({ kind: "voice" });

    expect(access.isChannelBlocked).toBe(true);
  });
});
