import { screen } from "@testing-library/react-native";

import type { FakeServices } from "../../../dev/fakes/createFakeServices";
import type { Scenario } from "../../e2e/support/Scenario";
import {
  pressButton,
  pressControl,
  setForeground,
} from "../../support/rendering/actions";
import {
  getButton,
  listTriggers,
  queryButton,
} from "../../support/rendering/queries";
import { renderScreen } from "../../support/rendering/renderApp";

describe("selection", () => {
  it.each(["Chimes", "Voices"])(
    "offers a free user 2 of the 12 %s",
    async (tabName) => {
      await renderScreen("Sound");

      await pressControl("tab", tabName);

      expect(screen.getAllByRole("radio")).toHaveLength(2);
      expect(
        screen.getAllByRole("button", { name: /Locked, included in Pro$/ }),
      ).toHaveLength(10);
    },
  );

  it("opens on the tab of the selected cue type", async () => {
    await renderScreen("Sound", {
      settings: { cueType: "voice", voiceId: "cedar" },
    });

    expect(screen.getByRole("tab", { name: "Voices" })).toBeSelected();
    expect(screen.getByRole("radio", { name: "Cedar" })).toBeChecked();
  });

  it.each([
    ["Chimes", "Harp", { kind: "chime", fileBase: "chime_harp" }],
    [
      "Voices",
      "Willow",
      { kind: "voice", fileName: expect.stringMatching(/willow_en.*1500/) },
    ],
    ["Vibration", "Vibration only", { kind: "haptic" }],
  ])(
    "schedules a subscriber's selection in %s",
    async (tabName, name, expectedSound) => {
      const services = await renderScreen("Sound", { isPro: true });

      await pressControl("tab", tabName);
      await pressControl("radio", name);

      expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(
        name,
        { exact: false },
      );
      expect(listTriggers(services)[0].sound).toEqual(expectedSound);
    },
  );

  it("shows the selection on Home", async () => {
    await renderScreen("Sound");

    await pressControl("radio", "Marimba");
    await pressButton("Back");

    expect(getButton("Sound, Marimba")).toBeOnTheScreen();
  });

  it("opens Upgrade for locked vibration", async () => {
    await renderScreen("Sound");
    await pressControl("tab", "Vibration");

    await pressButton(/^Vibration only, .*Locked/);

    expect(getButton("Start 7-day free trial")).toBeOnTheScreen();
  });
});

describe("previews", () => {
  const ENDLESS_PLAYBACK: Scenario = { audioPlayer: { fault: "hang" } };

  it("plays a locked chime without selecting it", async () => {
    const services = await renderScreen("Sound");

    await pressButton("Preview Harp");

    expect(services.audioPlayer.getState().playedSources).toEqual([
      { kind: "chime", fileBase: "chime_harp" },
    ]);
    expect(screen.getByRole("radio", { name: "Soft bell" })).toBeChecked();
  });

  it("announces the current minute with a locked voice", async () => {
    const services = await renderScreen("Sound", { time: "2027-03-09T21:01" });
    await pressControl("tab", "Voices");

    await pressButton("Preview Oak");

    expect(services.audioPlayer.getState().playedSources).toEqual([
      { kind: "voice", fileName: expect.stringMatching(/oak_en.*2101/) },
    ]);
  });

  it("plays the first free chime when a voice segment is missing", async () => {
    const services = await renderScreen("Sound", {
      audioFiles: { readFault: "reject" },
    });
    await pressControl("tab", "Voices");

    await pressButton("Preview Amber");

    expect(services.audioPlayer.getState().playedSources).toEqual([
      { kind: "chime", fileBase: "chime_soft_bell" },
    ]);
  });

  it("vibrates for the locked vibration preview", async () => {
    const services = await renderScreen("Sound");
    await pressControl("tab", "Vibration");

    await pressButton("Preview Vibration only");

    expect(services.haptics.getState().playCount).toBe(1);
  });

  it("moves the playing state to the latest preview", async () => {
    await renderScreen("Sound", ENDLESS_PLAYBACK);
    await pressButton("Preview Harp");

    await pressButton("Preview Marimba");

    expect(screen.getByRole("button", { name: /^Stop / })).toHaveAccessibleName(
      "Stop Marimba",
    );
  });

  it.each([
    ["Stop is pressed", () => pressButton("Stop Harp")],
    ["the user goes back", () => pressButton("Back")],
    ["Upgrade opens", () => pressButton(/^Harp, .*Locked/)],
    [
      "the app moves to the background",
      (services: FakeServices) => setForeground(services, false),
    ],
  ])("stops when %s", async (_event, performAction) => {
    const services = await renderScreen("Sound", ENDLESS_PLAYBACK);
    await pressButton("Preview Harp");
    expect(services.audioPlayer.getState().currentSource).not.toBeNull();

    await performAction(services);

    expect(services.audioPlayer.getState().currentSource).toBeNull();
  });

  it("says so when playback fails", async () => {
    await renderScreen("Sound", { audioPlayer: { fault: "reject" } });

    await pressButton("Preview Harp");

    expect(
      screen.getByText("That sound couldn’t be played."),
    ).toBeOnTheScreen();
    expect(queryButton("Stop Harp")).not.toBeOnTheScreen();
  });
});
