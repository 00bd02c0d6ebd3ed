import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { formatterAtom, uses24HourClockAtom } from "../../../atoms/deviceAtoms";
import { languageAtom } from "../../../atoms/recordAtoms";
import { AppText } from "../../../components/AppText";
import { useNativeComponents } from "../../../components/NativeComponentsContext";
import { joinLabel, Touchable } from "../../../components/Touchable";
import { formatTimeOfDay, parseTimeOfDay } from "../../../core/time/timeOfDay";
import { useAppTheme } from "../../../theme/appTheme";
import { radius, spacing } from "../../../theme/metrics";

interface TimeFieldProps {
  /** Tells screen readers which rule the field belongs to. */
  groupLabel: string;
  label: string;
  /** HH:MM */
  value: string;
  onChange: (value: string) => void;
}

export function TimeField({
  groupLabel,
  label,
  value,
  onChange,
}: TimeFieldProps): ReactElement {
  const { TimePicker } = useNativeComponents();
  const { palette, dark } = useAppTheme();
  const { t, formatMinuteOfDay } = useAtomValue(formatterAtom);
  const language = useAtomValue(languageAtom);
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const minuteOfDay = parseTimeOfDay(value);
  const timeText = formatMinuteOfDay(minuteOfDay);

  function confirmTime(selectedMinuteOfDay: number): void {
    setIsPickerOpen(false);
    onChange(formatTimeOfDay(selectedMinuteOfDay));
  }

  return (
    <>
      <Touchable
        label={joinLabel(groupLabel, label, timeText)}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.field, { backgroundColor: palette.surfaceVariant }]}
      >
        <AppText tone="muted">{label}</AppText>
        <AppText variant="titleLarge">{timeText}</AppText>
      </Touchable>
      {isPickerOpen && (
        <TimePicker
          minuteOfDay={minuteOfDay}
          uses24HourClock={uses24HourClock}
          language={language}
          isDark={dark}
          accentColor={palette.accent}
          confirmLabel={t("actions.save")}
          cancelLabel={t("actions.cancel")}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    minWidth: "47%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
  },
});
