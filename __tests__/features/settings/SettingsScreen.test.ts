import { screen } from "@testing-library/react-native";
import { Appearance, StatusBar } from "react-native";

import german from "../../../src/core/i18n/locales/de.json";
import spanish from "../../../src/core/i18n/locales/es.json";
import french from "../../../src/core/i18n/locales/fr.json";
import { readRecords } from "../../../src/core/storage/recordPersistence";
import { createDefaultRecords } from "../../../src/models/AppRecords";
import { APP_VERSION } from "../../../src/models/appVersion";
import { THEMES } from "../../../src/models/Theme";
import {
  finishSheetAnimation,
  openSheet,
  pressButton,
  pressControl,
} from "../../support/rendering/actions";
import {
  getButton,
  getHeading,
  listOpenedPages,
  listTriggers,
} from "../../support/rendering/queries";
import {
  readStoredSettings,
  renderScreen,
} from "../../support/rendering/renderApp";

describe("appearance", () => {
  it("locks four themes for a free user", async () => {
    await renderScreen("Settings");

    const lockedSwatches = screen.getAllByRole("button", {
      name: /Locked, included in Pro$/,
    });

    expect(lockedSwatches).toHaveLength(4);
  });

  it("opens Upgrade for a locked theme and keeps the selection", async () => {
    const services = await renderScreen("Settings");

    await pressButton(/^Midnight, Locked/);

    expect(getButton("Start 7-day free trial")).toBeOnTheScreen();
    expect((await readStoredSettings(services)).themeId).toBe("dawn");
  });

  it("applies a theme to the text, the status bar and the system color scheme", async () => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
    await renderScreen("Settings", { isPro: true });

    await pressControl("radio", "Midnight");

    expect(getHeading("Settings")).toHaveStyle({
      color: THEMES.midnight.palette.text,
    });
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
      "light-content",
    );
    expect(setColorScheme).toHaveBeenLastCalledWith("dark");
  });

  it("shows the selected clock style on Home", async () => {
    await renderScreen("Settings");

    await pressControl("radio", "Digital");
    await pressButton("Back");

    expect(
      screen.getByText("14:22", { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

describe("general", () => {
  it.each([
    ["Español", spanish],
    ["Deutsch", german],
    ["Français", french],
  ])(
    "translates the screen and the pending cues into %s at once",
    async (name, translations) => {
      const services = await renderScreen("Settings");
      await openSheet("Language");

      await pressControl("radio", name);
      await finishSheetAnimation();

      expect(getHeading(translations.settings.title)).toBeOnTheScreen();
      expect(listTriggers(services)[0].body).toBe(
        translations.notifications.cueBody,
      );
    },
  );

  it("shows the countdown only while its switch is on", async () => {
    const services = await renderScreen("Settings");

    await pressControl("switch", "Countdown notification");
    expect(services.notifications.getState().countdown).toMatchObject({
      countsToMs: Date.parse("2027-03-09T15:00Z"),
    });

    await pressControl("switch", "Countdown notification");
    expect(services.notifications.getState().countdown).toBeNull();
  });

  it("shows the Do Not Disturb note and the version", async () => {
    await renderScreen("Settings");

    expect(screen.getByText("Do Not Disturb")).toBeOnTheScreen();
    expect(screen.getByText(`Version ${APP_VERSION}`)).toBeOnTheScreen();
  });
});

describe("subscription", () => {
  it("restores a purchase", async () => {
    const services = await renderScreen("Settings");
    services.billing.setState({
      subscription: { expiresAtMs: Date.parse("2028-01-01") },
    });

    await pressButton("Restore purchases");

    expect(getButton("Pro is active")).toBeOnTheScreen();
  });

  it("links a subscriber to the store's subscription page", async () => {
    const services = await renderScreen("Settings", { isPro: true });

    await pressButton("Manage subscription");

    expect(listOpenedPages(services)).toEqual(["subscriptions"]);
  });
});

describe("reset", () => {
  it("keeps the cues when the dialog is cancelled", async () => {
    const services = await renderScreen("Settings");
    await pressButton("Reset everything");

    await pressButton("Cancel");

    expect(getHeading("Settings")).toBeOnTheScreen();
    expect(listTriggers(services)).toHaveLength(48);
  });

  it("clears the settings and clips, and gets the entitlement from the store again", async () => {
    const services = await renderScreen("Settings", {
      isPro: true,
      settings: { cueType: "voice", themeId: "forest" },
    });
    await pressButton("Reset everything");

    await pressButton("Reset");

    expect(await readRecords(services)).toMatchObject({
      settings: createDefaultRecords("en").settings,
      entitlement: { pro: true },
    });
    expect(services.audioFiles.getState().clips).toEqual({});
  });

  it("says so when it fails", async () => {
    await renderScreen("Settings", { widget: { fault: "reject" } });
    await pressButton("Reset everything");

    await pressButton("Reset");

    expect(screen.getByText(/^The reset didn’t finish/)).toBeOnTheScreen();
  });
});
