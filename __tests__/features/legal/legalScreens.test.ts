import { screen } from "@testing-library/react-native";

import { pressButton } from "../../support/rendering/actions";
import { getHeading } from "../../support/rendering/queries";
import { renderScreen } from "../../support/rendering/renderApp";

it.each([
  ["Privacy", "What the app stores"],
  ["Terms", "Cancelling and refunds"],
])("opens the bundled %s text", async (name, expectedHeading) => {
  await renderScreen("Settings");

  await pressButton(name);

  expect(getHeading(expectedHeading)).toBeOnTheScreen();
});

it("credits the audio and the fonts", async () => {
  await renderScreen("Settings");

  await pressButton("Licenses");

  expect(screen.getByText("SVOX Pico")).toBeOnTheScreen();
  expect(screen.getByText("Fraunces, Figtree")).toBeOnTheScreen();
});

it("expands a license to its works and text", async () => {
  await renderScreen("Settings");
  await pressButton("Licenses");

  await pressButton("MIT");

  expect(screen.getByText("react-native")).toBeOnTheScreen();
  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
