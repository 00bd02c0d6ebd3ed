import { screen } from "@testing-library/react-native";

import { CueArc } from "../../../src/components/clock/CueArc";
import { CLOCK_STYLES } from "../../../src/models/Settings";
import type { Scenario } from "../../e2e/support/Scenario";
import {
  advanceTime,
  pressButton,
  runAction,
  runInBackground,
} from "../../support/rendering/actions";
import { getHeading } from "../../support/rendering/queries";
import { renderApp } from "../../support/rendering/renderApp";

function createHourMask(isEnabled: (hour: number) => boolean) {
  return { hours: Array.from({ length: 24 }, (_, hour) => isEnabled(hour)) };
}

describe("states", () => {
  const MEETING_SCENARIO: Scenario = {
    isPro: true,
    settings: { calendarSync: true, calendarIds: ["work"] },
    calendar: {
      permission: "granted",
      events: [
        {
          calendarId: "work",
          startMs: Date.parse("2027-03-09T14:00Z"),
          endMs: Date.parse("2027-03-09T15:30Z"),
        },
      ],
    },
  };

  it("shows Active with the next cue and the time left", async () => {
    await renderApp();

    expect(screen.getByText("Active")).toBeOnTheScreen();
    expect(getHeading("Next cue at 15:00")).toBeOnTheScreen();
    expect(screen.getByText("in 38 minutes")).toBeOnTheScreen();
  });

  it("shows Quiet hours during a quiet rule", async () => {
    await renderApp({
      time: "2027-03-09T23:10",
      records: {
        quietRules: [
          { id: "weekday", enabled: true, start: "22:00", end: "07:00" },
        ],
      },
    });

    expect(screen.getByText("Quiet hours")).toBeOnTheScreen();
    expect(getHeading("Next cue at 07:00")).toBeOnTheScreen();
  });

  it("shows Quiet hours during a disabled hour", async () => {
    await renderApp({
      records: { hourMask: createHourMask((hour) => hour !== 14) },
    });

    expect(screen.getByText("Quiet hours")).toBeOnTheScreen();
  });

  it("shows In meeting in preference to Quiet hours", async () => {
    await renderApp({
      ...MEETING_SCENARIO,
      records: { hourMask: createHourMask((hour) => hour !== 14) },
    });

    expect(screen.getByText("In meeting")).toBeOnTheScreen();
    expect(getHeading("Next cue at 16:00")).toBeOnTheScreen();
  });

  it("shows Paused in preference to In meeting", async () => {
    await renderApp(MEETING_SCENARIO);

    await pressButton("Pause");

    expect(screen.getByText("Paused")).toBeOnTheScreen();
  });

  it("says so when the settings allow no cue", async () => {
    await renderApp({ records: { hourMask: createHourMask(() => false) } });

    expect(getHeading("No cues coming up")).toBeOnTheScreen();
  });

  it("names the weekday of a cue that is over a day away", async () => {
    await renderApp({
      time: "2027-03-13T06:00",
      records: {
        quietRules: [
          { id: "weekend", enabled: true, start: "00:00", end: "23:59" },
        ],
      },
    });

    expect(getHeading("Next cue Monday at 00:00")).toBeOnTheScreen();
  });
});

describe("clock", () => {
  it.each(CLOCK_STYLES)(
    "describes the %s clock to screen readers",
    async (clockStyle) => {
      await renderApp({ settings: { clockStyle } });

      expect(
        screen.getByRole("img", {
          name: "The time is 14:22. Next cue at 15:00",
        }),
      ).toBeOnTheScreen();
    },
  );

  it("shows the following cue once the next one is due", async () => {
    await renderApp({ time: "2027-03-09T14:59:59" });

    await advanceTime(1_000);

    expect(getHeading("Next cue at 16:00")).toBeOnTheScreen();
  });

  it("follows a time zone change", async () => {
    const services = await renderApp();

    services.clock.setState({ timeZone: "Asia/Kolkata" });
    await runAction(() =>
      services.lifecycle.emitSystemEvent("timeZoneChanged"),
    );

    expect(
      screen.getByRole("img", { name: "The time is 19:52. Next cue at 20:00" }),
    ).toBeOnTheScreen();
  });

  it("follows a change to 12-hour time", async () => {
    const services = await renderApp();

    await runInBackground(services, () =>
      services.clock.setState({ uses24HourClock: false }),
    );

    expect(
      screen.getByRole("img", {
        name: "The time is 2:22 PM. Next cue at 3:00 PM",
      }),
    ).toBeOnTheScreen();
  });
});

describe("arc", () => {
  function getArcProps() {
    return screen.UNSAFE_getByType(CueArc).props;
  }

  it("is filled by the time left until the next cue", async () => {
    await renderApp({ time: "2027-03-09T14:45" });

    await advanceTime(1_000);

    expect(getArcProps().emphasis).toBe("full");
    expect(getArcProps().remainingFraction.value).toBeCloseTo(0.25);
  });

  it.each([
    ["dimmed", "in quiet hours", (hour: number) => hour !== 14],
    ["hidden", "without a next cue", () => false],
  ])("is %s %s", async (expectedEmphasis, _state, isHourEnabled) => {
    await renderApp({ records: { hourMask: createHourMask(isHourEnabled) } });

    expect(getArcProps().emphasis).toBe(expectedEmphasis);
  });
});
