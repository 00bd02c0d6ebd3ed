import { millisecondsInMinute, minutesInHour } from "date-fns/constants";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import DateTimePickerModal from "react-native-modal-datetime-picker";

import type { TimePickerProps } from "../../components/NativeComponentsContext";

/** Not the epoch: the iOS picker ignores a `date` of 0, which is that prop's default. */
const REFERENCE_MIDNIGHT_MS = Date.UTC(2000, 0, 1);

/** Works in UTC, so neither Hermes's cached time zone nor daylight saving shifts the time. */
export function TimePicker({
  minuteOfDay,
  uses24HourClock,
  language,
  isDark,
  accentColor,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  // Android's dialog has no theme prop: it inherits the color scheme that ThemeProvider sets.
  const platformProps =
    Platform.OS === "ios"
      ? ({
          locale: `${language}@hours=${uses24HourClock ? "h23" : "h12"}`,
          themeVariant: isDark ? "dark" : "light",
          isDarkModeEnabled: isDark,
          buttonTextColorIOS: accentColor,
          confirmTextIOS: confirmLabel,
          cancelTextIOS: cancelLabel,
        } as const)
      : {
          is24Hour: uses24HourClock,
          positiveButton: { label: confirmLabel, textColor: accentColor },
          negativeButton: { label: cancelLabel, textColor: accentColor },
        };

  return (
    <DateTimePickerModal
      isVisible
      mode="time"
      timeZoneName="UTC"
      date={
        new Date(REFERENCE_MIDNIGHT_MS + minuteOfDay * millisecondsInMinute)
      }
      onConfirm={(date) =>
        onConfirm(date.getUTCHours() * minutesInHour + date.getUTCMinutes())
      }
      onCancel={onCancel}
      {...platformProps}
    />
  );
}
