import { screen } from "@testing-library/react-native";

import {
  advanceTime,
  finishSheetAnimation,
  openSheet,
  pressButton,
} from "../../support/rendering/actions";
import {
  getHeading,
  listTriggers,
  listTriggerTimes,
  queryButton,
} from "../../support/rendering/queries";
import { renderApp } from "../../support/rendering/renderApp";

it("cancels every cue on Pause", async () => {
  const services = await renderApp();

  await pressButton("Pause");

  expect(getHeading("Cues are paused")).toBeOnTheScreen();
  expect(listTriggers(services)).toEqual([]);
});

it("restores every cue on Resume", async () => {
  const services = await renderApp();
  await pressButton("Pause");

  await pressButton("Resume");

  expect(screen.getByText("Active")).toBeOnTheScreen();
  expect(listTriggers(services)).toHaveLength(48);
});

it.each([
  ["30 minutes", "14:52", "Tue 15:00"],
  ["1 hour", "15:22", "Tue 16:00"],
  ["2 hours", "16:22", "Tue 17:00"],
  ["Until tomorrow", "06:00", "Wed 06:00"],
])(
  "ends the sheet's %s pause at %s",
  async (option, endTime, firstTriggerTime) => {
    const services = await renderApp();
    await openSheet("Pause for…");

    await pressButton(`${option}, until ${endTime}`);
    await finishSheetAnimation();

    expect(getHeading(`Paused until ${endTime}`)).toBeOnTheScreen();
    expect(listTriggerTimes(services)[0]).toBe(firstTriggerTime);
  },
);

it("does not pause when the sheet is closed", async () => {
  await renderApp();
  await openSheet("Pause for…");

  await pressButton("Close");
  await finishSheetAnimation();

  expect(screen.getByText("Active")).toBeOnTheScreen();
});

it("keeps an open sheet mounted until its closing animation ends", async () => {
  await renderApp();
  await openSheet("Pause for…");

  await pressButton("Close");
  expect(queryButton("Close")).toBeOnTheScreen();

  await finishSheetAnimation();
  expect(queryButton("Close")).not.toBeOnTheScreen();
});

it("removes the backdrop of a sheet that is dismissed while off screen", async () => {
  await renderApp();
  await pressButton("Pause for…");

  await pressButton("Close");

  expect(queryButton("Close")).not.toBeOnTheScreen();
});

it("resumes when a timed pause ends", async () => {
  await renderApp({
    time: "2027-03-09T14:21:59",
    records: {
      pauseState: { paused: true, until: "2027-03-09T14:22:00.000Z" },
    },
  });
  expect(screen.getByText("Paused")).toBeOnTheScreen();

  await advanceTime(1_000);

  expect(screen.getByText("Active")).toBeOnTheScreen();
});

it("keeps the cue at the displayed end time of a pause that starts mid-minute", async () => {
  const services = await renderApp({ time: "2027-03-09T14:30:40" });
  await openSheet("Pause for…");

  await pressButton("30 minutes, until 15:00");
  await finishSheetAnimation();

  expect(listTriggerTimes(services)[0]).toBe("Tue 15:00");
});
