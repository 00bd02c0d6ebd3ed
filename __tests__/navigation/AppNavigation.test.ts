import { BackHandler } from "react-native";

import {
  finishSheetAnimation,
  openSheet,
  pressButton,
  runAction,
  setForeground,
} from "../support/rendering/actions";
import { getHeading } from "../support/rendering/queries";
import { renderApp } from "../support/rendering/renderApp";

const HOME_HEADING = "Next cue at 15:00";

describe("Android's back button", () => {
  let listenersNewestFirst: (() => boolean | null | undefined)[] = [];

  // Jest loads the iOS BackHandler, which discards its listeners.
  beforeAll(() => {
    jest
      .spyOn(BackHandler, "addEventListener")
      .mockImplementation((_eventName, listener) => {
        listenersNewestFirst = [listener, ...listenersNewestFirst];
        return {
          remove() {
            listenersNewestFirst = listenersNewestFirst.filter(
              (other) => other !== listener,
            );
          },
        };
      });
  });

  /** Resolves to whether the app handled the press. Otherwise Android leaves the app. */
  async function pressBackButton() {
    let isHandled = false;
    await runAction(() => {
      isHandled = listenersNewestFirst.some((listener) => listener());
    });
    return isHandled;
  }

  it.each(["Sound", "Schedule", "Settings"])(
    "returns from %s to Home",
    async (name) => {
      await renderApp();
      await pressButton(name);

      await pressBackButton();

      expect(getHeading(HOME_HEADING)).toBeOnTheScreen();
    },
  );

  it("leaves the app from Home, also right after onboarding", async () => {
    await renderApp({ isFirstLaunch: true });
    await pressButton("Continue");
    await pressButton("Continue");
    await pressButton("Allow notifications");

    expect(await pressBackButton()).toBe(false);
  });

  it("returns to the previous onboarding step, and leaves the app from the first", async () => {
    await renderApp({ isFirstLaunch: true });
    await pressButton("Continue");

    await pressBackButton();

    expect(getHeading("Pick your rhythm")).toBeOnTheScreen();
    expect(await pressBackButton()).toBe(false);
  });

  it("returns from Upgrade to the onboarding step that opened it", async () => {
    await renderApp({ isFirstLaunch: true });
    await pressButton("Continue");
    await pressButton(/^Vibration, .*Locked/);

    await pressBackButton();

    expect(getHeading("Choose your cue")).toBeOnTheScreen();
  });

  it("closes a sheet", async () => {
    await renderApp();
    await openSheet("Pause for…");

    await pressBackButton();
    await finishSheetAnimation();

    expect(getHeading(HOME_HEADING)).toBeOnTheScreen();
  });

  it("closes a dialog and stays on its screen", async () => {
    await renderApp();
    await pressButton("Settings");
    await pressButton("Reset everything");

    await pressBackButton();

    expect(getHeading("Settings")).toBeOnTheScreen();
  });
});

describe("the widget's body", () => {
  it("opens Home from a nested screen", async () => {
    const services = await renderApp();
    await pressButton("Settings");
    await pressButton("Privacy");
    await setForeground(services, false);

    await runAction(services.widget.pressBody);

    expect(getHeading(HOME_HEADING)).toBeOnTheScreen();
  });

  it("opens Home from a screen with an open dialog", async () => {
    const services = await renderApp();
    await pressButton("Settings");
    await pressButton("Reset everything");

    await runAction(services.widget.pressBody);

    expect(getHeading(HOME_HEADING)).toBeOnTheScreen();
  });

  it("stays in an unfinished onboarding", async () => {
    const services = await renderApp({ isFirstLaunch: true });

    await runAction(services.widget.pressBody);

    expect(getHeading("Pick your rhythm")).toBeOnTheScreen();
  });
});
