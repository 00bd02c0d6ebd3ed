import type { CalendarState } from "../../../dev/fakes/FakeCalendar";
import {
  advanceTimers,
  findTrigger,
  getRecords,
  launchApp,
  listTriggerTimes,
  refreshInBackground,
  restartApp,
  updateSettings,
} from "../../support/runtime";
import { parseTime, toIsoTime } from "../../support/runtimeData";

function createEvent(startTime: string, endTime: string) {
  return {
    calendarId: "work",
    startMs: parseTime(startTime),
    endMs: parseTime(endTime),
  };
}

const MEETING = createEvent("10:00", "11:00");

function launchWithEvents(events: CalendarState["events"] = [MEETING]) {
  return launchApp({
    time: "09:30",
    isPro: true,
    settings: { calendarSync: true, calendarIds: ["work"] },
    calendar: { permission: "granted", events },
  });
}

it.each([
  { name: "a meeting", events: [MEETING], expected: "11:00" },
  {
    name: "a meeting in progress",
    events: [createEvent("06:00", "11:30")],
    expected: "12:00",
  },
  {
    name: "overlapping meetings",
    events: [MEETING, createEvent("10:30", "12:30")],
    expected: "13:00",
  },
  {
    name: "an overnight meeting",
    events: [createEvent("10:00", "2027-03-10T02:00")],
    expected: "2027-03-10T02:00",
  },
  {
    name: "an all-day event",
    events: [{ ...MEETING, isAllDay: true }],
    expected: "10:00",
  },
  {
    name: "a free event",
    events: [{ ...MEETING, isFree: true }],
    expected: "10:00",
  },
  {
    name: "an unselected calendar's event",
    events: [{ ...MEETING, calendarId: "personal" }],
    expected: "10:00",
  },
])(
  "with $name, the first cue is at $expected",
  async ({ events, expected }) => {
    const app = await launchWithEvents(events);
    expect(listTriggerTimes(app)[0]).toBe(parseTime(expected));
  },
);

it("re-reads the busy times on every rebuild", async () => {
  const app = await launchWithEvents();
  app.calendar.setState({ events: [createEvent("11:00", "12:00")] });
  await refreshInBackground(app);
  expect(listTriggerTimes(app).slice(0, 2)).toEqual(
    ["10:00", "12:00"].map(parseTime),
  );
});

it("stores no event title", async () => {
  const titledMeeting = { ...MEETING, title: "Therapy" };
  const app = await launchWithEvents([titledMeeting]);
  const storedText = app.storage.getState().entries["emberbell.meetingBlocks"];
  expect(JSON.parse(storedText!).data).toEqual([
    { start: toIsoTime("10:00"), end: toIsoTime("11:00"), calendarId: "work" },
  ]);
});

it("deletes the cached blocks when sync is turned off", async () => {
  const app = await launchWithEvents();
  await updateSettings(app, { calendarSync: false });
  expect(getRecords(app).meetingBlocks).toEqual([]);
});

describe.each(["reject", "hang"] as const)(
  "with the calendar fault %s",
  (fault) => {
    it("schedules cues from the cached blocks", async () => {
      const previousApp = await launchWithEvents();
      previousApp.calendar.setState({ fault });
      previousApp.notifications.setState({ triggers: [] });
      const app = await restartApp(previousApp);
      await advanceTimers(5_000);
      expect(listTriggerTimes(app)[0]).toBe(parseTime("11:00"));
    });

    it("ignores the cached blocks of a deselected calendar", async () => {
      const app = await launchWithEvents();
      app.calendar.setState({ fault });
      updateSettings(app, { calendarIds: ["personal"] });
      await advanceTimers(5_000);
      expect(findTrigger(app, "10:00")).toBeDefined();
    });
  },
);

it("keeps sync on if the permission check times out", async () => {
  const app = await launchWithEvents();
  jest
    .spyOn(app.calendar, "hasPermission")
    .mockReturnValue(new Promise(() => {}));
  await Promise.all([refreshInBackground(app), advanceTimers(5_000)]);
  expect(getRecords(app).settings.calendarSync).toBe(true);
});

describe("revoked permission", () => {
  async function revokePermission() {
    const app = await launchWithEvents();
    app.calendar.setState({ permission: "denied" });
    await refreshInBackground(app);
    return app;
  }

  it("turns sync off with a notice", async () => {
    expect(getRecords(await revokePermission())).toMatchObject({
      settings: { calendarSync: false },
      meetingBlocks: [],
      notices: { calendarAccess: "revoked" },
    });
  });

  it("restores the meeting's cue", async () => {
    expect(findTrigger(await revokePermission(), "10:00")).toBeDefined();
  });
});
