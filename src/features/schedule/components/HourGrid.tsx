import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { hourMaskAtom } from "../../../atoms/recordAtoms";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { useAppTheme } from "../../../theme/appTheme";
import { spacing } from "../../../theme/metrics";
import { HourCell } from "./HourCell";

/** Below this screen width, six cells would be narrower than a touch target. */
const SIX_COLUMN_MIN_WIDTH = 360;

function getColumnCount(screenWidth: number, isTextLarge: boolean): number {
  if (isTextLarge) {
    return 3;
  }
  return screenWidth < SIX_COLUMN_MIN_WIDTH ? 4 : 6;
}

export function HourGrid(): ReactElement {
  const { t } = useTranslation();
  const { isTextLarge } = useAppTheme();
  const { width } = useSafeAreaFrame();
  const { hours } = useAtomValue(hourMaskAtom);
  const columnCount = getColumnCount(width, isTextLarge);

  return (
    <Card>
      <View style={styles.grid}>
        {hours.map((isEnabled, hour) => (
          <HourCell
            key={hour}
            hour={hour}
            isEnabled={isEnabled}
            columnCount={columnCount}
          />
        ))}
      </View>
      <AppText tone="muted" isCentered>
        {t("schedule.activeHoursHint")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    margin: -spacing.xs,
  },
});
