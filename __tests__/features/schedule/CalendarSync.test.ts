import { screen } from "@testing-library/react-native";

import { SAMPLE_CALENDARS } from "../../../dev/fakes/FakeCalendar";
import type { Scenario } from "../../e2e/support/Scenario";
import {
  advanceTime,
  pressButton,
  pressControl,
  runInBackground,
} from "../../support/rendering/actions";
import {
  listOpenedPages,
  listTriggerTimes,
} from "../../support/rendering/queries";
import { renderApp } from "../../support/rendering/renderApp";

const SYNC_SWITCH = { name: "Quiet during meetings" };
const WORK_MEETING = {
  calendarId: "work",
  startMs: Date.parse("2027-03-09T15:00Z"),
  endMs: Date.parse("2027-03-09T16:00Z"),
};

async function enableSync(calendar?: Scenario["calendar"]) {
  const services = await renderApp({ isPro: true, calendar });
  await pressButton("Schedule");
  await pressControl("switch", SYNC_SWITCH.name);
  return services;
}

async function openWithSyncEnabled(calendar?: Scenario["calendar"]) {
  const services = await renderApp({
    isPro: true,
    settings: { calendarSync: true, calendarIds: ["work"] },
    calendar: { permission: "granted", events: [WORK_MEETING], ...calendar },
  });
  await pressButton("Schedule");
  return services;
}

it("selects every calendar when sync is enabled", async () => {
  await enableSync();

  expect(screen.getByRole("switch", SYNC_SWITCH)).toBeChecked();
  expect(screen.getByRole("checkbox", { name: "Work" })).toBeChecked();
  expect(screen.getByRole("checkbox", { name: "Personal" })).toBeChecked();
});

it("ignores meetings when no calendar is selected", async () => {
  const services = await openWithSyncEnabled();
  expect(listTriggerTimes(services)[0]).toBe("Tue 16:00");

  await pressControl("checkbox", "Work");

  expect(screen.getByText(/^Select a calendar/)).toBeOnTheScreen();
  expect(listTriggerTimes(services)[0]).toBe("Tue 15:00");
});

it("follows the meetings of a newly selected calendar", async () => {
  const services = await openWithSyncEnabled({
    events: [{ ...WORK_MEETING, calendarId: "personal" }],
  });

  await pressControl("checkbox", "Personal");

  expect(listTriggerTimes(services)[0]).toBe("Tue 16:00");
});

it("restores the cues when sync is disabled", async () => {
  const services = await openWithSyncEnabled();

  await pressControl("switch", SYNC_SWITCH.name);

  expect(listTriggerTimes(services)[0]).toBe("Tue 15:00");
});

it("says so when the phone has no calendars", async () => {
  await enableSync({ calendars: [] });

  expect(screen.getByText(/^There are no calendars/)).toBeOnTheScreen();
});

it("lists a calendar that was added outside the app", async () => {
  const services = await enableSync({ calendars: [] });

  await runInBackground(services, () =>
    services.calendar.setState({ calendars: SAMPLE_CALENDARS }),
  );

  expect(screen.getByRole("checkbox", { name: "Work" })).toBeOnTheScreen();
});

it("stays disabled and links to the system settings when permission is denied", async () => {
  const services = await enableSync({ promptAnswer: "denied" });

  await pressButton("Open settings");

  expect(screen.getByRole("switch", SYNC_SWITCH)).not.toBeChecked();
  expect(screen.getByText("Calendar access is off")).toBeOnTheScreen();
  expect(listOpenedPages(services)).toEqual(["app"]);
});

it("removes the permission notice on Close", async () => {
  await enableSync({ promptAnswer: "denied" });

  await pressButton("Close");

  expect(screen.queryByText("Calendar access is off")).not.toBeOnTheScreen();
});

it("disables sync with a notice when permission is revoked", async () => {
  const services = await openWithSyncEnabled();

  await runInBackground(services, () =>
    services.calendar.setState({ permission: "denied" }),
  );

  expect(screen.getByRole("switch", SYNC_SWITCH)).not.toBeChecked();
  expect(screen.getByText(/^Cues now play during meetings/)).toBeOnTheScreen();
  expect(listTriggerTimes(services)[0]).toBe("Tue 15:00");
});

it("stays disabled with a message when the first read fails", async () => {
  await enableSync({ fault: "reject" });

  expect(screen.getByRole("switch", SYNC_SWITCH)).not.toBeChecked();
  expect(
    screen.getByText("Your calendars couldn’t be read."),
  ).toBeOnTheScreen();
});

it("shows progress, then a retry, when the calendar does not answer", async () => {
  const services = await openWithSyncEnabled({ fault: "hang" });
  expect(
    screen.getByRole("progressbar", { name: "Reading your calendars" }),
  ).toBeOnTheScreen();
  await advanceTime(5_000);

  services.calendar.setState({ fault: "none" });
  await pressButton("Try again");

  expect(screen.getByRole("checkbox", { name: "Work" })).toBeChecked();
});
