import { screen } from "@testing-library/react-native";

import { CLOCK_STYLES } from "../../../src/models/Settings";
import { FADE_DURATION_MS } from "../../../src/theme/metrics";
import type { Scenario } from "../../e2e/support/Scenario";
import {
  advanceTime,
  flushPromises,
  pressButton,
  runInBackground,
  setForeground,
} from "../../support/rendering/actions";
import {
  listFadeDurationsMs,
  readSecondHand,
} from "../../support/rendering/animations";
import { getHeading } from "../../support/rendering/queries";
import { renderApp } from "../../support/rendering/renderApp";

const MAX_COMMITS_PER_MINUTE = 2;
/** Longer than the arc's opening animation and the fades. */
const SETTLING_DURATION_MS = 1_000;

/** Advances the time outside `act`, which would merge separate commits into one. */
async function advanceUnbatched(secondCount: number) {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  try {
    for (let second = 0; second < secondCount; second += 1) {
      jest.advanceTimersByTime(1_000);
      // React's scheduler renders in one task and runs the effects in the next.
      await flushPromises();
      await flushPromises();
      await flushPromises();
    }
  } finally {
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: true });
  }
}

async function renderProfiledApp(scenario: Scenario) {
  const onCommit = jest.fn();
  const services = await renderApp(scenario, onCommit);
  await advanceTime(SETTLING_DURATION_MS);
  onCommit.mockClear();
  return { services, onCommit };
}

function listTextNodes() {
  return screen.UNSAFE_root.findAll(({ type }) => type === "Text");
}

describe("React commits", () => {
  it.each(["analog", "minimal"] as const)(
    "are at most two a minute with the %s clock",
    async (clockStyle) => {
      const { onCommit } = await renderProfiledApp({
        time: "2027-03-09T14:22:30",
        settings: { clockStyle },
      });

      await advanceUnbatched(60);

      expect(screen.getByText("in 37 minutes")).toBeOnTheScreen();
      expect(onCommit.mock.calls.length).toBeLessThanOrEqual(
        MAX_COMMITS_PER_MINUTE,
      );
    },
  );

  it("are at most two in a minute with a delivered cue", async () => {
    const { services, onCommit } = await renderProfiledApp({
      time: "2027-03-09T14:59:30",
    });
    const stopDeliveryTimer = services.notifications.startDeliveryTimer();

    await advanceUnbatched(60);
    stopDeliveryTimer();

    expect(services.notifications.getState().deliveries).toHaveLength(1);
    expect(getHeading("Next cue at 16:00")).toBeOnTheScreen();
    expect(onCommit.mock.calls.length).toBeLessThanOrEqual(
      MAX_COMMITS_PER_MINUTE,
    );
  });

  it("are at most two a minute besides the digital clock's seconds", async () => {
    const { onCommit } = await renderProfiledApp({
      time: "2027-03-09T14:22:30",
      settings: { clockStyle: "digital" },
    });

    await advanceUnbatched(60);

    const commitCount = onCommit.mock.calls.length;
    expect(commitCount).toBeGreaterThanOrEqual(60);
    expect(commitCount).toBeLessThanOrEqual(60 + MAX_COMMITS_PER_MINUTE);
  });

  it("render only the digital seconds label within a minute", async () => {
    await renderProfiledApp({
      time: "2027-03-09T14:22:30",
      settings: { clockStyle: "digital" },
    });
    const initialProps = new Set(listTextNodes().map(({ props }) => props));

    await advanceUnbatched(5);

    // A node has a new props object after each render.
    const renderedNodes = listTextNodes().filter(
      ({ props }) => !initialProps.has(props),
    );
    expect(renderedNodes.map(({ props }) => props.children)).toEqual(["36"]);
  });
});

// Under fake timers, a running animation counts as a timer: it has a frame request pending.
describe.each(CLOCK_STYLES)("timers of the %s clock", (clockStyle) => {
  it("stop in the background", async () => {
    const services = await renderApp({ settings: { clockStyle } });
    expect(jest.getTimerCount()).toBeGreaterThan(0);

    await setForeground(services, false);
    await advanceTime(SETTLING_DURATION_MS);

    expect(jest.getTimerCount()).toBe(0);
  });

  it("stop while another screen has the focus", async () => {
    await renderApp({ settings: { clockStyle } });

    await pressButton("Sound");
    await advanceTime(SETTLING_DURATION_MS);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("motion", () => {
  it("sweeps the second hand between whole seconds", async () => {
    await renderApp({ time: "2027-03-09T14:22:10" });

    await advanceTime(1_500);

    expect(readSecondHand()).toBeCloseTo(11.5, 1);
  });

  it("continues from the current time on return to the foreground", async () => {
    const services = await renderApp();

    await runInBackground(services, () =>
      jest.setSystemTime(Date.parse("2027-03-09T16:40:20Z")),
    );
    await advanceTime(1_000);

    expect(screen.getByText("in 20 minutes")).toBeOnTheScreen();
    expect(readSecondHand()).toBeCloseTo(21, 0);
  });

  it("fades with the theme's duration", async () => {
    await renderApp();

    expect(new Set(listFadeDurationsMs())).toEqual(new Set([FADE_DURATION_MS]));
  });
});
