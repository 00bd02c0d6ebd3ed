import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import type { TimePickerProps } from "../../../src/components/NativeComponentsContext";
import { TimePicker } from "../../../src/platform/components/TimePicker";

jest.mock("react-native-modal-datetime-picker", () => "DateTimePickerModal");

function renderPicker(changes: Partial<TimePickerProps> = {}) {
  render(
    <TimePicker
      minuteOfDay={22 * 60 + 30}
      uses24HourClock
      language="de"
      isDark
      accentColor="#FFB25E"
      confirmLabel="Speichern"
      cancelLabel="Abbrechen"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
      {...changes}
    />,
  );
  return screen.root.props;
}

it("shows the time in UTC, independent of the system time zone", () => {
  expect(renderPicker()).toMatchObject({
    timeZoneName: "UTC",
    date: new Date("2000-01-01T22:30:00Z"),
  });
});

it.each([0, 7 * 60 + 5, 1439])(
  "returns the unchanged minuteOfDay %i",
  (minuteOfDay) => {
    const onConfirm = jest.fn();
    const props = renderPicker({ minuteOfDay, onConfirm });

    props.onConfirm(props.date);

    expect(onConfirm).toHaveBeenCalledWith(minuteOfDay);
  },
);

describe("on iOS", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "ios");
  });

  it.each([
    [true, "de@hours=h23"],
    [false, "de@hours=h12"],
  ])("maps uses24HourClock %s to locale %s", (uses24HourClock, locale) => {
    expect(renderPicker({ uses24HourClock }).locale).toBe(locale);
  });

  it("darkens both the wheel and its sheet", () => {
    expect(renderPicker()).toMatchObject({
      themeVariant: "dark",
      isDarkModeEnabled: true,
    });
  });
});

describe("on Android", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
  });

  it("passes the hour cycle and the translated buttons", () => {
    expect(renderPicker({ uses24HourClock: false })).toMatchObject({
      is24Hour: false,
      positiveButton: { label: "Speichern", textColor: "#FFB25E" },
      negativeButton: { label: "Abbrechen", textColor: "#FFB25E" },
    });
  });
});
