import { screen } from "@testing-library/react-native";

import type { Scenario } from "../../e2e/support/Scenario";
import { pressButton } from "../../support/rendering/actions";
import { getButton, listTriggerTimes } from "../../support/rendering/queries";
import { launchApp, renderApp } from "../../support/rendering/renderApp";

const QUESTION = "Stay quiet 16:00 to 17:00?";
const EMPTY_TITLE = "Nothing to suggest yet";

/** A pause at 16:10 on each of `dayCount` days from Monday, 1 March. */
function createPauseLog(dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) => ({
    at: `2027-03-0${index + 1}T16:10:00.000Z`,
    minutesPaused: 30,
  }));
}

async function openSuggestions(records: Scenario["records"]) {
  const services = await renderApp({ isPro: true, records });
  await pressButton("Schedule");
  return services;
}

it("shows the empty state after four pause days", async () => {
  await openSuggestions({ pauseLog: createPauseLog(4) });

  expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
});

it("suggests the hour, without a count, after the fifth pause day", async () => {
  await renderApp({
    time: "2027-03-09T16:20",
    isPro: true,
    records: { pauseLog: createPauseLog(4) },
  });

  await pressButton("Pause");
  await pressButton("Schedule");

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  expect(
    screen.getByText("You often pause then on weekdays."),
  ).toBeOnTheScreen();
});

it("turns an accepted suggestion into the weekday rule", async () => {
  const services = await openSuggestions({ pauseLog: createPauseLog(5) });

  await pressButton("Add");

  expect(getButton("Weekdays, From, 16:00")).toBeOnTheScreen();
  expect(getButton("Weekdays, Until, 17:00")).toBeOnTheScreen();
  expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
  expect(listTriggerTimes(services)).not.toContain("Tue 16:00");
});

it("disables the hour, with a warning beforehand, when night quiet hours are set", async () => {
  await openSuggestions({
    pauseLog: createPauseLog(5),
    quietRules: [
      { id: "weekday", enabled: true, start: "22:00", end: "07:00" },
    ],
  });
  expect(
    screen.getByText(/turns that hour off on every day/),
  ).toBeOnTheScreen();

  await pressButton("Add");

  expect(screen.getByRole("checkbox", { name: "16:00" })).not.toBeChecked();
  expect(getButton("Weekdays, From, 22:00")).toBeOnTheScreen();
});

it("does not repeat a dismissed suggestion on the next launch", async () => {
  const services = await openSuggestions({ pauseLog: createPauseLog(5) });
  await pressButton("No thanks");

  screen.unmount();
  await launchApp(services);
  await pressButton("Schedule");

  expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
});
