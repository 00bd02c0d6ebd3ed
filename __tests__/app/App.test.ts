import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { readRecords } from "../../src/core/storage/recordPersistence";
import { resolveScenario, type Scenario } from "../e2e/support/Scenario";
import { advanceTime, pressButton } from "../support/rendering/actions";
import {
  getButton,
  getHeading,
  listTriggers,
  queryButton,
} from "../support/rendering/queries";
import { launchApp, renderApp } from "../support/rendering/renderApp";

describe("read failure", () => {
  const UNREADABLE_STORAGE: Scenario = {
    settings: { intervalMin: 30 },
    storage: { readFault: "reject" },
  };

  it("shows a retry screen and overwrites nothing", async () => {
    const services = await renderApp(UNREADABLE_STORAGE);

    await pressButton("Try again");

    expect(getHeading("Your settings didn’t load")).toBeOnTheScreen();
    expect(services.storage.getState().entries).toEqual(
      resolveScenario(UNREADABLE_STORAGE).savedDevice.storage?.entries,
    );
  });

  it("opens Home with the stored settings after a successful retry", async () => {
    const services = await renderApp(UNREADABLE_STORAGE);

    services.storage.setState({ readFault: "none" });
    await pressButton("Try again");

    expect(getHeading("Next cue at 14:30")).toBeOnTheScreen();
  });
});

it("opens Home with the valid settings when one field is damaged", async () => {
  await renderApp({ settings: { intervalMin: -7, chimeId: "marimba" } });

  expect(getButton("Schedule, Every hour")).toBeOnTheScreen();
  expect(getButton("Sound, Marimba")).toBeOnTheScreen();
});

describe("write failure", () => {
  async function pauseWithFullDisk() {
    const services = await renderApp();
    services.storage.setState({ writeFault: "reject" });
    await pressButton("Pause");
    return services;
  }

  it("shows an alert and keeps the change in effect", async () => {
    const services = await pauseWithFullDisk();

    expect(screen.getByRole("alert")).toHaveTextContent(
      /^Your last change isn’t saved yet/,
    );
    expect(listTriggers(services)).toEqual([]);
  });

  it("saves the change on retry", async () => {
    const services = await pauseWithFullDisk();

    services.storage.setState({ writeFault: "none" });
    await pressButton("Try again");

    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
    expect((await readRecords(services)).pauseState.paused).toBe(true);
  });
});

describe("lapse", () => {
  const EXPIRED_ENTITLEMENT = {
    pro: true,
    trialEndsAt: null,
    expiresAt: "2027-03-01T12:00:00.000Z",
    lastVerified: "2027-02-20T12:00:00.000Z",
  };

  function renderExpiredApp(scenario: Scenario = {}) {
    return renderApp({
      records: { entitlement: EXPIRED_ENTITLEMENT },
      settings: { chimeId: "harp" },
      ...scenario,
    });
  }

  it("keeps Pro offline through the last moment of grace", async () => {
    await renderExpiredApp({
      time: "2027-03-04T12:00",
      billing: { fault: "reject" },
    });

    expect(getButton("Sound, Harp")).toBeOnTheScreen();
  });

  it("keeps Pro for a returning subscriber who has renewed", async () => {
    await renderExpiredApp({
      time: "2027-04-10T12:00",
      billing: { subscription: { expiresAtMs: Date.parse("2027-05-01") } },
    });

    expect(getButton("Sound, Harp")).toBeOnTheScreen();
  });

  it("does not repeat a dismissed notice on the next launch", async () => {
    const services = await renderExpiredApp();
    await pressButton("OK");

    screen.unmount();
    await launchApp(services);

    expect(screen.queryByText("Pro has ended")).not.toBeOnTheScreen();
    expect(getButton("Sound, Soft bell")).toBeOnTheScreen();
  });

  it("pauses a vibration-only user's cues and says so", async () => {
    const services = await renderExpiredApp({
      settings: { cueType: "haptic" },
    });
    expect(screen.getByText(/so your cues are paused/)).toBeOnTheScreen();

    await pressButton("OK");

    expect(getButton("Resume")).toBeOnTheScreen();
    expect(listTriggers(services)).toEqual([]);
  });

  it("hides Home from screen readers behind the notice", async () => {
    await renderExpiredApp();

    expect(getHeading("Pro has ended")).toBeOnTheScreen();
    expect(queryButton("Pause")).not.toBeOnTheScreen();
  });
});

describe("message bar", () => {
  async function showMessage(scenario?: Scenario) {
    await renderApp(scenario);
    await pressButton("Settings");
    await pressButton("Send a test cue");
  }

  it("disappears after a few seconds", async () => {
    await showMessage();
    expect(screen.getByText(/^On its way/)).toBeOnTheScreen();

    await advanceTime(10_000);

    expect(screen.queryByText(/^On its way/)).not.toBeOnTheScreen();
  });

  it("restarts its timeout when it is repeated", async () => {
    await showMessage();
    await advanceTime(5_000);

    await pressButton("Send a test cue");
    await advanceTime(5_000);

    expect(screen.getByText(/^On its way/)).toBeOnTheScreen();
  });

  it("is announced to VoiceOver", async () => {
    await showMessage({ platformName: "ios" });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "On its way. You can lock your phone.",
    );
  });
});
