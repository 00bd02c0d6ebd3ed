import "../../support/rendering/enableReducedMotion";

import {
  advanceTime,
  finishSheetAnimation,
  openSheet,
  pressButton,
} from "../../support/rendering/actions";
import {
  listFadeDurationsMs,
  readSecondHand,
} from "../../support/rendering/animations";
import { getHeading } from "../../support/rendering/queries";
import { renderApp } from "../../support/rendering/renderApp";

it("moves the second hand in whole seconds", async () => {
  await renderApp({ time: "2027-03-09T14:22:10" });

  await advanceTime(1_500);

  expect(readSecondHand()).toBeCloseTo(11);
});

it("makes every fade instant", async () => {
  await renderApp();
  await pressButton("Settings");

  expect(new Set(listFadeDurationsMs())).toEqual(new Set([0]));
});

it("still opens and closes a sheet", async () => {
  await renderApp();
  await openSheet("Pause for…");

  await pressButton("1 hour");
  await finishSheetAnimation();

  expect(getHeading("Paused until 15:22")).toBeOnTheScreen();
});
