import { screen } from "@testing-library/react-native";

import { readRecords } from "../../../src/core/storage/recordPersistence";
import type { Scenario } from "../../e2e/support/Scenario";
import { pressButton, pressControl } from "../../support/rendering/actions";
import {
  getButton,
  getHeading,
  listTriggers,
} from "../../support/rendering/queries";
import { launchApp, renderApp } from "../../support/rendering/renderApp";

function renderFirstLaunch(scenario: Scenario = {}) {
  return renderApp({ isFirstLaunch: true, ...scenario });
}

async function goToPermissionStep() {
  await pressButton("Continue");
  await pressButton("Continue");
}

describe("rhythm step", () => {
  it("defaults to one hour with no quiet hours", async () => {
    await renderFirstLaunch();

    expect(screen.getByRole("img", { name: "Step 1 of 3" })).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "1 hour" })).toBeChecked();
    expect(
      screen.getByRole("switch", { name: "Stay quiet at night" }),
    ).not.toBeChecked();
  });

  it("starts in the phone's language", async () => {
    await renderFirstLaunch({ clock: { languageCodes: ["de"] } });

    expect(getHeading("Finde deinen Takt")).toBeOnTheScreen();
  });

  it("enables both quiet rules with the night switch", async () => {
    const services = await renderFirstLaunch();

    await pressControl("switch", "Stay quiet at night");

    expect((await readRecords(services)).quietRules).toEqual([
      { id: "weekday", enabled: true, start: "22:00", end: "07:00" },
      { id: "weekend", enabled: true, start: "22:00", end: "07:00" },
    ]);
  });

  it("keeps the interval after going forward and back", async () => {
    await renderFirstLaunch();
    await pressControl("radio", "30 min");

    await pressButton("Continue");
    await pressButton("Back");

    expect(screen.getByRole("radio", { name: "30 min" })).toBeChecked();
  });
});

describe("cue step", () => {
  it("selects and previews the tapped cue type", async () => {
    const services = await renderFirstLaunch();
    await pressButton("Continue");

    await pressControl("radio", "Voice");

    expect(screen.getByRole("radio", { name: "Voice" })).toBeChecked();
    expect(services.audioPlayer.getState().playedSources).toEqual([
      { kind: "voice", fileName: expect.stringMatching(/amber_en.*1422/) },
    ]);
  });

  it("returns from the purchase of locked vibration to the same step", async () => {
    const services = await renderFirstLaunch();
    await pressButton("Continue");

    await pressButton(/^Vibration, .*Locked/);
    await pressButton("Start 7-day free trial");
    await pressControl("radio", "Vibration");

    expect(getHeading("Choose your cue")).toBeOnTheScreen();
    expect(services.haptics.getState().playCount).toBe(1);
  });
});

describe("permission step", () => {
  it("schedules nothing before onboarding is finished", async () => {
    const services = await renderFirstLaunch({
      notifications: { permission: "granted" },
    });

    await pressControl("radio", "15 min");
    await goToPermissionStep();

    expect(listTriggers(services)).toEqual([]);
  });

  it("opens Home with a banner when permission is denied", async () => {
    const services = await renderFirstLaunch({
      notifications: { promptAnswer: "denied" },
    });
    await goToPermissionStep();

    await pressButton("Allow notifications");

    expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
    expect(getButton("Open settings")).toBeOnTheScreen();
    expect(listTriggers(services)).toEqual([]);
  });

  it("leaves the request to Home's banner after Not now", async () => {
    const services = await renderFirstLaunch();
    await goToPermissionStep();
    await pressButton("Not now");
    expect(getHeading("Cues are off")).toBeOnTheScreen();

    await pressButton("Allow notifications");

    expect(getHeading("Next cue at 15:00")).toBeOnTheScreen();
    expect(listTriggers(services)).toHaveLength(48);
  });
});

it("can be finished with text at 200%", async () => {
  await renderFirstLaunch({ fontScale: 2 });

  await goToPermissionStep();
  await pressButton("Allow notifications");

  expect(getHeading("Next cue at 15:00")).toBeOnTheScreen();
});

it("does not show again on the next launch", async () => {
  const services = await renderFirstLaunch();
  await goToPermissionStep();
  await pressButton("Allow notifications");

  screen.unmount();
  await launchApp(services);

  expect(getHeading("Next cue at 15:00")).toBeOnTheScreen();
});
