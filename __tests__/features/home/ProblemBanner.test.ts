import { screen } from "@testing-library/react-native";

import { pressButton, runInBackground } from "../../support/rendering/actions";
import {
  getHeading,
  listOpenedPages,
  listTriggers,
} from "../../support/rendering/queries";
import { renderApp } from "../../support/rendering/renderApp";

it.each([
  ["Notifications are off", { permission: "denied" }, "notifications"],
  ["This cue is turned off", { isChannelBlocked: true }, "channel"],
  ["Cues may be late", { canScheduleExactly: false }, "alarms"],
] as const)(
  "links the banner '%s' to its system page",
  async (title, notifications, expectedPage) => {
    const services = await renderApp({ notifications });

    await pressButton("Open settings");

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(listOpenedPages(services)).toEqual([expectedPage]);
  },
);

it.each([
  { permission: "denied" },
  { isChannelBlocked: true },
  { createFault: "reject" },
] as const)(
  "does not claim that cues are active with %j",
  async (notifications) => {
    await renderApp({ notifications });

    expect(getHeading("Cues are off")).toBeOnTheScreen();
    expect(screen.queryByText(/Active|Next cue/)).not.toBeOnTheScreen();
  },
);

it("still shows the next cue without exact alarms", async () => {
  await renderApp({ notifications: { canScheduleExactly: false } });

  expect(getHeading("Next cue at 15:00")).toBeOnTheScreen();
});

it("shows only the most serious problem", async () => {
  await renderApp({
    notifications: {
      permission: "denied",
      isChannelBlocked: true,
      canScheduleExactly: false,
    },
  });

  expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: "Open settings" })).toHaveLength(
    1,
  );
});

it("retries failed scheduling from the banner", async () => {
  const services = await renderApp({
    notifications: { createFault: "reject" },
  });
  expect(screen.getByText("Cues weren’t scheduled")).toBeOnTheScreen();

  services.notifications.setState({ createFault: "none" });
  await pressButton("Try again");

  expect(screen.getByText("Active")).toBeOnTheScreen();
  expect(listTriggers(services)).toHaveLength(48);
});

it("rechecks on return to the foreground", async () => {
  const services = await renderApp({ notifications: { permission: "denied" } });

  await runInBackground(services, () =>
    services.notifications.setState({ permission: "granted" }),
  );

  expect(screen.getByText("Active")).toBeOnTheScreen();
});

it("says so when the system page does not open", async () => {
  await renderApp({
    notifications: { permission: "denied" },
    systemSettings: { fault: "reject" },
  });

  await pressButton("Open settings");

  expect(screen.getByText(/^That page couldn’t be opened/)).toBeOnTheScreen();
});
