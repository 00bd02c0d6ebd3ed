import { screen } from "@testing-library/react-native";

import { pressButton } from "../../support/rendering/actions";
import { listOpenedPages, listTriggers } from "../../support/rendering/queries";
import { renderScreen } from "../../support/rendering/renderApp";

it("schedules a notification with the selected sound five seconds later", async () => {
  const services = await renderScreen("Settings", {
    settings: { chimeId: "marimba" },
  });
  const pressedAtMs = Date.now();

  await pressButton("Send a test cue");

  expect(screen.getByText(/^On its way/)).toBeOnTheScreen();
  expect(listTriggers(services)[0]).toMatchObject({
    title: "Test cue",
    fireAtMs: pressedAtMs + 5_000,
    sound: { kind: "chime", fileBase: "chime_marimba" },
  });
});

it("is refused while notifications are denied", async () => {
  const services = await renderScreen("Settings", {
    notifications: { permission: "denied" },
  });

  await pressButton("Send a test cue");

  expect(screen.getByText(/^Cues are off right now/)).toBeOnTheScreen();
  expect(listTriggers(services)).toEqual([]);
});

it("says so when scheduling fails", async () => {
  const services = await renderScreen("Settings");
  services.notifications.setState({ createFault: "reject" });

  await pressButton("Send a test cue");

  expect(screen.getByText(/^The test cue couldn’t be sent/)).toBeOnTheScreen();
});

it.each([
  ["android", "Battery restrictions"],
  ["ios", "Background App Refresh"],
] as const)(
  "has help for %s that links to the system settings",
  async (platformName, expectedTopic) => {
    const services = await renderScreen("Settings", { platformName });

    await pressButton("Not hearing your cues?");
    await pressButton("Open settings");

    expect(screen.getByText(expectedTopic)).toBeOnTheScreen();
    expect(listOpenedPages(services)).toEqual(["app"]);
  },
);
