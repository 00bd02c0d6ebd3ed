import { minutesInHour } from "date-fns/constants";
import { useAtomValue, useSetAtom } from "jotai";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { formatterAtom } from "../../../atoms/deviceAtoms";
import { changeRecordsAtom } from "../../../atoms/recordAtoms";
import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import { setHourEnabled } from "../../../models/HourMask";
import { useAppTheme } from "../../../theme/appTheme";
import { radius, sizes } from "../../../theme/metrics";
import { withOpacity } from "../../../theme/withOpacity";

const CELL_INSET = 3;

interface HourCellProps {
  hour: number;
  isEnabled: boolean;
  columnCount: number;
}

export const HourCell = memo(function HourCellContent({
  hour,
  isEnabled,
  columnCount,
}: HourCellProps): ReactElement {
  const { palette } = useAppTheme();
  const { formatMinuteOfDay, getTimeParts } = useAtomValue(formatterAtom);
  const changeRecords = useSetAtom(changeRecordsAtom);
  const { timeText, dayPeriodText } = getTimeParts(hour * minutesInHour);
  const [hourText] = timeText.split(":");
  const fill = isEnabled
    ? { backgroundColor: palette.surfaceVariant }
    : [
        styles.disabledFace,
        { borderColor: withOpacity(palette.textMuted, 0.5) },
      ];

  function toggleHour(): void {
    changeRecords((records) => ({
      ...records,
      hourMask: setHourEnabled(records.hourMask, hour, !isEnabled),
    }));
  }

  return (
    <Touchable
      role="checkbox"
      label={formatMinuteOfDay(hour * minutesInHour)}
      isSelected={isEnabled}
      onPress={toggleHour}
      style={[
        styles.cell,
        { width: `${Math.floor(1000 / columnCount) / 10}%` },
      ]}
    >
      <View style={[styles.face, fill]}>
        <AppText variant="titleSmall" tone={isEnabled ? "default" : "muted"}>
          {hourText}
        </AppText>
        {dayPeriodText !== "" && (
          <AppText variant="labelSmall" tone="muted">
            {dayPeriodText}
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { padding: CELL_INSET, borderRadius: radius.field },
  face: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radius.field - CELL_INSET,
  },
  disabledFace: { borderStyle: "dashed" },
});
