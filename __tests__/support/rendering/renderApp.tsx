import "./environment";

import { readFileSync } from "node:fs";
import path from "node:path";

import { render } from "@testing-library/react-native";
import { Profiler } from "react";
import { Dimensions } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import {
  createFakeServices,
  type FakeServices,
} from "../../../dev/fakes/createFakeServices";
import { App } from "../../../src/app/App";
import { createAppRuntime } from "../../../src/app/createAppRuntime";
import { readRecords } from "../../../src/core/storage/recordPersistence";
import { resolveScenario, type Scenario } from "../../e2e/support/Scenario";
import { advanceTime, pressButton } from "./actions";
import { NATIVE_COMPONENTS } from "./standIns";

const VOICES_DIRECTORY = path.join(__dirname, "../../../assets/audio/voices");
const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

export async function readVoiceSegment(segmentPath: string) {
  // Synchronous, so that the read does not outlast `advanceTime`.
  return new Uint8Array(readFileSync(path.join(VOICES_DIRECTORY, segmentPath)));
}

/** Starts the app on `services`, as a new process does. */
export async function launchApp(services: FakeServices, onCommit = () => {}) {
  render(
    <SafeAreaProvider initialMetrics={{ frame: FRAME, insets: INSETS }}>
      <Profiler id="App" onRender={onCommit}>
        <App
          runtime={createAppRuntime(services)}
          nativeComponents={NATIVE_COMPONENTS}
        />
      </Profiler>
    </SafeAreaProvider>,
  );
  await advanceTime(0);
}

/** Launches the app in `scenario`: by default an onboarded free user on Tuesday 2027-03-09 at 14:22 in London. */
export async function renderApp(
  scenario: Scenario = {},
  onCommit?: () => void,
) {
  const { nowMs, savedDevice } = resolveScenario(scenario);
  const fontScale = scenario.fontScale ?? 1;
  jest.setSystemTime(nowMs);
  Dimensions.set({ window: { ...FRAME, scale: 3, fontScale } });
  const services = createFakeServices({ ...savedDevice, readVoiceSegment });
  await launchApp(services, onCommit);
  return services;
}

/** Launches the app in `scenario` and follows Home's link `linkName`. */
export async function renderScreen(linkName: string, scenario?: Scenario) {
  const services = await renderApp(scenario);
  await pressButton(linkName);
  return services;
}

export async function readStoredSettings(services: FakeServices) {
  return (await readRecords(services)).settings;
}
