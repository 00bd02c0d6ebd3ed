import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import type { Scenario } from "../../e2e/support/Scenario";
import {
  pressButton,
  pressControl,
  runAction,
  selectTime,
} from "../../support/rendering/actions";
import { getButton, listTriggerTimes } from "../../support/rendering/queries";
import {
  readStoredSettings,
  renderApp,
  renderScreen,
} from "../../support/rendering/renderApp";
import { TimePicker } from "../../support/rendering/standIns";

const WEEKDAY_NIGHTS: Scenario = {
  records: {
    quietRules: [
      { id: "weekday", enabled: true, start: "22:00", end: "07:00" },
    ],
  },
};

describe("interval", () => {
  it("lists the next three cues", async () => {
    await renderScreen("Schedule", { settings: { intervalMin: 45 } });

    expect(
      screen.getByText("Next cues: 15:00, 15:45 and 16:30"),
    ).toBeOnTheScreen();
  });

  it.each([
    ["Shorter interval", 55],
    ["Longer interval", 65],
    ["180 min", 180],
  ])(
    "changes 60 minutes with '%s' to %i",
    async (name, expectedIntervalMin) => {
      const services = await renderScreen("Schedule");
      await pressControl("radio", "Custom");

      await pressButton(name);

      expect((await readStoredSettings(services)).intervalMin).toBe(
        expectedIntervalMin,
      );
    },
  );

  it.each([
    ["Shorter interval", 5],
    ["Longer interval", 180],
  ])("disables '%s' at %i minutes", async (name, intervalMin) => {
    await renderScreen("Schedule", { settings: { intervalMin } });

    expect(getButton(name)).toBeDisabled();
  });

  it("stays on Custom when a step reaches a preset", async () => {
    await renderScreen("Schedule", { settings: { intervalMin: 25 } });

    await pressButton("Longer interval");

    expect(screen.getByRole("radio", { name: "Custom" })).toBeChecked();
  });
});

describe("hour grid", () => {
  const ONLY_HOUR_9: Scenario = {
    records: {
      hourMask: { hours: Array.from({ length: 24 }, (_, hour) => hour === 9) },
    },
  };

  it("schedules an hour that is enabled again", async () => {
    const services = await renderScreen("Schedule", ONLY_HOUR_9);

    await pressControl("checkbox", "16:00");

    expect(listTriggerTimes(services)[0]).toBe("Tue 16:00");
  });

  it("says so when the last hour is disabled", async () => {
    await renderScreen("Schedule", ONLY_HOUR_9);

    await pressControl("checkbox", "09:00");

    expect(
      screen.getByText("These settings leave no time for a cue."),
    ).toBeOnTheScreen();
  });
});

describe("quiet hours", () => {
  it("applies the weekend rule to the weekend only", async () => {
    const services = await renderScreen("Schedule", {
      time: "2027-03-12T14:22",
    });

    await pressControl("switch", "Weekends");

    expect(listTriggerTimes(services)).toContain("Fri 22:00");
    expect(listTriggerTimes(services)).not.toContain("Sat 22:00");
  });

  it("keeps the time when the picker is cancelled", async () => {
    await renderScreen("Schedule", WEEKDAY_NIGHTS);
    await pressButton("Weekdays, From, 22:00");

    await runAction(screen.UNSAFE_getByType(TimePicker).props.onCancel);

    expect(screen.UNSAFE_queryByType(TimePicker)).toBeNull();
    expect(getButton("Weekdays, From, 22:00")).toBeOnTheScreen();
  });

  it("announces the equal-times error to VoiceOver", async () => {
    await renderScreen("Schedule", { ...WEEKDAY_NIGHTS, platformName: "ios" });

    await selectTime(/^Weekdays, From/, "07:00");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Start and end must differ",
    );
  });

  it("makes the equal-times error a live region for TalkBack", async () => {
    await renderScreen("Schedule", WEEKDAY_NIGHTS);

    await selectTime(/^Weekdays, From/, "07:00");

    expect(screen.getByRole("alert")).toHaveProp(
      "accessibilityLiveRegion",
      "assertive",
    );
  });

  it("clears the equal-times error after a valid time", async () => {
    await renderScreen("Schedule", WEEKDAY_NIGHTS);
    await selectTime(/^Weekdays, From/, "07:00");
    expect(screen.getByRole("alert")).toBeOnTheScreen();

    await selectTime(/^Weekdays, From/, "21:30");

    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
    expect(getButton("Weekdays, From, 21:30")).toBeOnTheScreen();
  });

  it("opens the picker in the app's language and color scheme", async () => {
    await renderApp({
      ...WEEKDAY_NIGHTS,
      settings: { themeId: "sunset", language: "de" },
    });
    await pressButton("Zeitplan");

    await pressButton(/, 07:00$/);

    expect(screen.UNSAFE_getByType(TimePicker).props).toMatchObject({
      minuteOfDay: 7 * 60,
      language: "de",
      isDark: true,
    });
  });
});

it("uses 12-hour time in the cue list, the grid, the fields and the picker", async () => {
  await renderScreen("Schedule", {
    ...WEEKDAY_NIGHTS,
    clock: { uses24HourClock: false },
  });

  await pressButton("Weekdays, From, 10:00 PM");

  expect(
    screen.getByText("Next cues: 3:00 PM, 4:00 PM and 5:00 PM"),
  ).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "12:00 AM" })).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(TimePicker).props.uses24HourClock).toBe(false);
});

it.each([
  /^Quiet during meetings, .*Locked/,
  /^Schedule suggestions, .*Locked/,
])("opens Upgrade from %s", async (name) => {
  await renderScreen("Schedule");

  await pressButton(name);

  expect(getButton("Start 7-day free trial")).toBeOnTheScreen();
});
