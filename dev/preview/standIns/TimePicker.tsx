import { type ReactElement, useState } from "react";

import type { TimePickerProps } from "../../../src/components/NativeComponentsContext";
import { SystemDialog } from "../phone/SystemDialog";

const HOURS_24 = listPaddedNumbers(24);
const HOURS_12 = Array.from({ length: 12 }, (_, hour) => String(hour || 12));
const MINUTES = listPaddedNumbers(60);
const DAY_PERIODS = ["AM", "PM"];

export function TimePicker(props: TimePickerProps): ReactElement {
  const {
    uses24HourClock,
    language,
    isDark,
    accentColor,
    onConfirm,
    onCancel,
  } = props;
  const [hour, setHour] = useState(Math.floor(props.minuteOfDay / 60));
  const [minute, setMinute] = useState(props.minuteOfDay % 60);
  const fieldNames = new Intl.DisplayNames(language, { type: "dateTimeField" });
  const colorScheme = isDark ? "dark" : "light";
  const hourLabels = uses24HourClock ? HOURS_24 : HOURS_12;
  const hourIndex = hour % hourLabels.length;

  return (
    <SystemDialog
      label={`${fieldNames.of("hour")}, ${fieldNames.of("minute")}`}
      onCancel={onCancel}
    >
      <div
        className="time-picker"
        lang={language}
        style={{ color: accentColor, colorScheme }}
      >
        <div className="time-picker-fields">
          <TimeField
            label={fieldNames.of("hour")}
            optionLabels={hourLabels}
            selectedIndex={hourIndex}
            onSelect={(index) => setHour(hour - hourIndex + index)}
          />
          <span aria-hidden>:</span>
          <TimeField
            label={fieldNames.of("minute")}
            optionLabels={MINUTES}
            selectedIndex={minute}
            onSelect={setMinute}
          />
          {!uses24HourClock && (
            <TimeField
              label={fieldNames.of("dayPeriod")}
              optionLabels={DAY_PERIODS}
              selectedIndex={Math.floor(hour / 12)}
              onSelect={(index) => setHour(index * 12 + hourIndex)}
            />
          )}
        </div>
        <div className="time-picker-actions">
          <button onClick={onCancel}>{props.cancelLabel}</button>
          <button onClick={() => onConfirm(hour * 60 + minute)}>
            {props.confirmLabel}
          </button>
        </div>
      </div>
    </SystemDialog>
  );
}

interface TimeFieldProps {
  label: string | undefined;
  optionLabels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function TimeField({
  label,
  optionLabels,
  selectedIndex,
  onSelect,
}: TimeFieldProps): ReactElement {
  return (
    <label>
      <select
        aria-label={label}
        value={optionLabels[selectedIndex]}
        onChange={(event) => onSelect(event.target.selectedIndex)}
      >
        {optionLabels.map((optionLabel) => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
      {label}
    </label>
  );
}

function listPaddedNumbers(count: number): string[] {
  return Array.from({ length: count }, (_, index) =>
    String(index).padStart(2, "0"),
  );
}
