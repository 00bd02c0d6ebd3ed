import { CUE, loadNotifications, NOW_MS } from "./loadNotifications";

const { AuthorizationStatus, RepeatFrequency, TriggerType } =
  jest.requireActual("@notifee/react-native/jest-mock");

const NO_PRESENTATION = {
  alert: false,
  badge: false,
  banner: false,
  list: false,
  sound: false,
};
const TEXT = { title: "Title", body: "Body", channelName: "Channel" };

let { notifications, nativeModule } = loadNotifications("ios");

beforeEach(() => {
  ({ notifications, nativeModule } = loadNotifications("ios"));
});

describe("createTrigger", () => {
  it("requests a one-shot cue with sound and no foreground banner", async () => {
    await notifications.createTrigger(CUE);

    expect(nativeModule.createTriggerNotification.mock.calls).toEqual([
      [
        {
          id: "cue-1400",
          title: "14:00",
          body: "Next cue at 15:00",
          data: {},
          ios: {
            sound: "chime_soft_bell.wav",
            threadId: "cues",
            interruptionLevel: "active",
            foregroundPresentationOptions: { ...NO_PRESENTATION, sound: true },
          },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: CUE.fireAtMs,
          repeatFrequency: RepeatFrequency.NONE,
        },
      ],
    ]);
  });

  it("requests a daily repeat", async () => {
    await notifications.createTrigger({ ...CUE, repeatsDaily: true });

    expect(
      nativeModule.createTriggerNotification.mock.calls[0][1].repeatFrequency,
    ).toBe(RepeatFrequency.DAILY);
  });

  it.each([
    [{ kind: "voice", fileName: "amber_1400.wav" } as const, "amber_1400.wav"],
    [{ kind: "haptic" } as const, "silence.wav"],
  ])("names the sound file for %j", async (sound, expectedFileName) => {
    await notifications.createTrigger({ ...CUE, sound });

    expect(
      nativeModule.createTriggerNotification.mock.calls[0][0].ios.sound,
    ).toBe(expectedFileName);
  });
});

describe("silent notifications", () => {
  const PASSIVE = {
    title: "Title",
    body: "Body",
    data: {},
    ios: {
      interruptionLevel: "passive",
      foregroundPresentationOptions: { ...NO_PRESENTATION, list: true },
    },
  };

  it("posts the countdown as a passive notification", async () => {
    await notifications.showCountdown({
      ...TEXT,
      countsToMs: CUE.fireAtMs,
      expiresAtMs: CUE.fireAtMs,
    });

    expect(nativeModule.displayNotification.mock.calls).toEqual([
      [{ id: "countdown", ...PASSIVE }],
    ]);
  });

  it("posts the notice as a passive notification", async () => {
    await notifications.showNotice(TEXT);

    expect(nativeModule.displayNotification.mock.calls).toEqual([
      [{ id: "notice", ...PASSIVE }],
    ]);
  });

  it("hides the countdown", async () => {
    await notifications.hideCountdown();

    expect(nativeModule.cancelDisplayedNotificationsWithIds.mock.calls).toEqual(
      [[["countdown"]]],
    );
  });
});

describe("clearDeliveredCues", () => {
  beforeEach(() => {
    nativeModule.getDisplayedNotifications.mockResolvedValue([
      { id: "cue-1300", date: NOW_MS - 0.5 },
      { id: "cue-1400", date: NOW_MS },
      { id: "countdown", date: NOW_MS - 1 },
    ]);
  });

  it("removes only cues that were delivered before beforeMs", async () => {
    await notifications.clearDeliveredCues(NOW_MS);

    expect(nativeModule.cancelDisplayedNotificationsWithIds.mock.calls).toEqual(
      [[["cue-1300"]]],
    );
  });

  it("keeps a repeating trigger with the same id", async () => {
    await notifications.clearDeliveredCues(NOW_MS);

    expect(nativeModule.cancelAllNotificationsWithIds).not.toHaveBeenCalled();
  });
});

describe("permission", () => {
  it.each([
    ["AUTHORIZED", true],
    ["PROVISIONAL", false],
    ["DENIED", false],
    ["NOT_DETERMINED", false],
  ])("maps status %s to isPermitted %s", async (status, isPermitted) => {
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
    });

    expect(await notifications.getAccess({ kind: "haptic" })).toEqual({
      isPermitted,
      isChannelBlocked: false,
      canScheduleExactly: true,
    });
  });

  it("requests only alerts and sounds", async () => {
    await notifications.requestPermission();

    const [options] = nativeModule.requestPermission.mock.calls[0];
    expect(Object.keys(options).filter((name) => options[name])).toEqual([
      "alert",
      "sound",
    ]);
  });
});
