import {
  getBlockingProblem,
  getDeliveryProblem,
} from "../../../src/core/scheduling/deliveryStatus";
import {
  advanceTimers,
  launchApp,
  listTriggers,
  refreshInBackground,
  restartApp,
  returnToForeground,
  updateSettings,
} from "../../support/runtime";
import {
  createTimedPause,
  parseTime,
  PLATFORM_NAMES,
} from "../../support/runtimeData";

describe.each(PLATFORM_NAMES)("on %s", (platformName) => {
  it("schedules nothing before onboarding is finished", async () => {
    const app = await launchApp({
      platformName,
      settings: { onboarded: false },
    });
    await updateSettings(app, { intervalMin: 15 });
    expect(listTriggers(app)).toEqual([]);
  });

  it.each(["denied", "undetermined"] as const)(
    "schedules nothing while permission is %s",
    async (permission) => {
      const app = await launchApp({
        platformName,
        notifications: { permission },
      });
      expect(listTriggers(app)).toEqual([]);
    },
  );

  it("cancels every trigger when permission is revoked", async () => {
    const app = await launchApp({ platformName });
    app.notifications.setState({ permission: "denied" });
    await returnToForeground(app);
    expect(listTriggers(app)).toEqual([]);
  });

  it("leaves exactly the triggers of the last of fifty rapid changes", async () => {
    const lastSettings = { intervalMin: 45, chimeId: "marimba" } as const;
    const expectedTriggers = listTriggers(
      await launchApp({ platformName, settings: lastSettings }),
    );
    const app = await launchApp({ platformName });
    app.notifications.setState({ createDelayMs: 5 });
    app.storage.setState({ delayMs: 20 });

    for (let changeIndex = 0; changeIndex < 49; changeIndex++) {
      updateSettings(app, { intervalMin: 5 + (changeIndex % 36) * 5 });
      await advanceTimers(30);
    }
    await Promise.all([
      updateSettings(app, lastSettings),
      advanceTimers(5_000),
    ]);

    expect(listTriggers(app)).toEqual(expectedTriggers);
  });

  it.each([{ themeId: "sunset" }, { clockStyle: "digital" }] as const)(
    "touches no trigger for the change %j",
    async (changes) => {
      const app = await launchApp({ platformName });
      const createTrigger = jest.spyOn(app.notifications, "createTrigger");
      const cancelTrigger = jest.spyOn(app.notifications, "cancelTrigger");
      await updateSettings(app, changes);
      expect(createTrigger).not.toHaveBeenCalled();
      expect(cancelTrigger).not.toHaveBeenCalled();
    },
  );
});

it("collapses a burst of requests during a rebuild into one further rebuild", async () => {
  const app = await launchApp({ notifications: { createDelayMs: 10 } });
  const getAccess = jest.spyOn(app.notifications, "getAccess");
  for (let requestIndex = 0; requestIndex < 50; requestIndex++) {
    app.scheduler.requestRebuild("userAction");
  }
  await advanceTimers(1_000);
  expect(getAccess).toHaveBeenCalledTimes(1);
});

describe("recreating every trigger", () => {
  it.each([
    "boot",
    "appUpdated",
    "timeChanged",
    "timeZoneChanged",
    "alarmPermissionChanged",
  ] as const)(
    "follows %s, also when merged with other requests",
    async (event) => {
      const app = await launchApp();
      const createTrigger = jest.spyOn(app.notifications, "createTrigger");
      await Promise.all([
        app.scheduler.requestRebuild("userAction"),
        app.lifecycle.emitSystemEvent(event),
        app.scheduler.requestRebuild("userAction"),
      ]);
      expect(createTrigger).toHaveBeenCalledTimes(48);
    },
  );

  it("is retried after a failed rebuild", async () => {
    const app = await launchApp();
    jest
      .spyOn(app.notifications, "listTriggerIds")
      .mockRejectedValueOnce(new Error("SQLITE_BUSY"));
    await app.lifecycle.emitSystemEvent("boot");
    const createTrigger = jest.spyOn(app.notifications, "createTrigger");
    await refreshInBackground(app);
    expect(createTrigger).toHaveBeenCalledTimes(48);
  });

  it.each([
    ["backgroundRefresh", 48],
    ["cueDelivered", 0],
  ] as const)(
    "in a new process, %s recreates %d triggers",
    async (reason, expectedCount) => {
      const previousApp = await launchApp();
      previousApp.lifecycle.setState({ isInForeground: false });
      const app = await restartApp(previousApp);
      const createTrigger = jest.spyOn(app.notifications, "createTrigger");
      await app.scheduler.requestRebuild(reason);
      expect(createTrigger).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe("the delivery status", () => {
  const failing = { createFault: "reject" } as const;
  const inexact = { canScheduleExactly: false };
  const blocked = { isChannelBlocked: true };

  it.each([
    [{}, null, null],
    [failing, "schedulingFailed", "schedulingFailed"],
    [inexact, "exactAlarmsDenied", null],
    [{ ...failing, ...inexact }, "exactAlarmsDenied", "schedulingFailed"],
    [{ ...inexact, ...blocked }, "channelBlocked", "channelBlocked"],
    [
      { ...blocked, permission: "denied" },
      "notificationsDenied",
      "notificationsDenied",
    ],
  ] as const)(
    "for %j has the problem %s and the blocking problem %s",
    async (notifications, expectedProblem, expectedBlockingProblem) => {
      const status = (
        await launchApp({ notifications })
      ).deliveryStatus.getValue();
      expect(getDeliveryProblem(status)).toBe(expectedProblem);
      expect(getBlockingProblem(status)).toBe(expectedBlockingProblem);
    },
  );

  it.each([failing, { permission: "denied" }] as const)(
    "recovers from %j on return to the foreground",
    async (notifications) => {
      const app = await launchApp({ notifications });
      app.notifications.setState({
        createFault: "none",
        permission: "granted",
      });
      await returnToForeground(app);
      expect(getDeliveryProblem(app.deliveryStatus.getValue())).toBeNull();
      expect(listTriggers(app)).toHaveLength(48);
    },
  );
});

it.each([
  { name: "in six hours", options: {}, expected: "20:07" },
  {
    name: "at the end of a timed pause",
    options: { records: { pauseState: createTimedPause("15:07") } },
    expected: "15:07",
  },
  {
    name: "in six hours after an ended pause",
    options: { records: { pauseState: createTimedPause("13:00") } },
    expected: "20:07",
  },
  {
    name: "in 15 minutes after a failure",
    options: { notifications: { createFault: "reject" } },
    expected: "14:22",
  },
] as const)(
  "requests a background refresh $name",
  async ({ options, expected }) => {
    const app = await launchApp(options);
    expect(app.lifecycle.getState().backgroundRefreshAtMs).toBe(
      parseTime(expected),
    );
  },
);

it.each(["reject", "hang"] as const)(
  "schedules cues with the widget fault %s",
  async (fault) => {
    const app = await launchApp({ widget: { fault } });
    await advanceTimers(3_000);
    expect(listTriggers(app)).toHaveLength(48);
  },
);
