import { act, fireEvent, screen } from "@testing-library/react-native";

import type { FakeServices } from "../../../dev/fakes/createFakeServices";
import { parseTimeOfDay } from "../../../src/core/time/timeOfDay";
import { TimePicker } from "./standIns";

type Name = string | RegExp;

const FRAME_DURATION_MS = 17;
const SHEET_ANIMATION_TIMEOUT_MS = 500;

/** Resolves after all promise callbacks that do not wait for a timer. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Runs `action` and the promise callbacks that follow from it, then renders. */
export async function runAction(action: () => unknown) {
  await act(async () => {
    await action();
    await flushPromises();
  });
  // Effects start requests of their own.
  await act(flushPromises);
}

export function advanceTime(durationMs: number) {
  return runAction(() => jest.advanceTimersByTime(durationMs));
}

export async function pressControl(role: string, name: Name) {
  const control = screen.getByRole(role, { name });
  // The handler's promise is not awaited: that of a preview lasts as long as its playback.
  await runAction(() => {
    fireEvent.press(control);
  });
  // A screen mounts its content in up to two further frames.
  await advanceTime(FRAME_DURATION_MS);
  await advanceTime(FRAME_DURATION_MS);
}

export function pressButton(name: Name) {
  return pressControl("button", name);
}

/** Presses the button `fieldName`, then confirms `timeOfDay` (HH:MM) in the time picker. */
export async function selectTime(fieldName: Name, timeOfDay: string) {
  await pressButton(fieldName);
  const { onConfirm } = screen.UNSAFE_getByType(TimePicker).props;
  await runAction(() => onConfirm(parseTimeOfDay(timeOfDay)));
}

export function finishSheetAnimation() {
  return advanceTime(SHEET_ANIMATION_TIMEOUT_MS);
}

/** Presses the button `name`, then emits the layout events that a sheet needs before it opens. */
export async function openSheet(name: Name) {
  await pressButton(name);
  const views = screen.UNSAFE_root.find(
    ({ type, props }) => type === "View" && props.role === "dialog",
  ).findAll(({ type }) => typeof type === "string");
  const layout = { x: 0, y: 0, width: 390, height: 300 };
  await runAction(() => {
    for (const { props } of views) {
      props.onLayout?.({ nativeEvent: { layout } });
      props.onContentSizeChange?.(layout.width, layout.height);
    }
  });
  await finishSheetAnimation();
}

export function setForeground(services: FakeServices, isInForeground: boolean) {
  return runAction(() => services.lifecycle.setState({ isInForeground }));
}

/** Moves the app to the background, runs `action`, and returns to the foreground. */
export async function runInBackground(
  services: FakeServices,
  action: () => unknown,
) {
  await setForeground(services, false);
  await runAction(action);
  await setForeground(services, true);
}
