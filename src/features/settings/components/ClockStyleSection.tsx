import { useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { changeSettingsAtom, clockStyleAtom } from "../../../atoms/recordAtoms";
import { AppText } from "../../../components/AppText";
import { Clock } from "../../../components/clock/Clock";
import { Section } from "../../../components/Section";
import { Touchable } from "../../../components/Touchable";
import { useAtomEquals } from "../../../hooks/useAtomEquals";
import { useCueStatus } from "../../../hooks/useCueStatus";
import { useNowMs } from "../../../hooks/useNowMs";
import { useSelectionOutline } from "../../../hooks/useSelectionOutline";
import { CLOCK_STYLES, type ClockStyle } from "../../../models/Settings";
import { useAppTheme } from "../../../theme/appTheme";
import { radius, spacing } from "../../../theme/metrics";

const THUMBNAIL_SIZE = 82;

function ClockStyleOption({
  clockStyle,
  nowMs,
}: {
  clockStyle: ClockStyle;
  nowMs: number;
}): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const isSelected = useAtomEquals(clockStyleAtom, clockStyle);
  const changeSettings = useSetAtom(changeSettingsAtom);
  const outline = useSelectionOutline(isSelected);
  const status = useCueStatus(nowMs);
  const name = t(`clockStyles.${clockStyle}`);

  return (
    <Touchable
      role="radio"
      label={name}
      isSelected={isSelected}
      onPress={() => changeSettings({ clockStyle })}
      style={[styles.option, outline, { backgroundColor: palette.surface }]}
    >
      <Clock
        isStatic
        clockStyle={clockStyle}
        size={THUMBNAIL_SIZE}
        minuteStartMs={nowMs}
        status={status}
      />
      <AppText variant={isSelected ? "labelMedium" : "bodyMedium"} isCentered>
        {name}
      </AppText>
    </Touchable>
  );
}

export function ClockStyleSection(): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  return (
    <Section title={t("settings.clockStyle")}>
      <View role="radiogroup" style={styles.options}>
        {CLOCK_STYLES.map((clockStyle) => (
          <ClockStyleOption
            key={clockStyle}
            clockStyle={clockStyle}
            nowMs={nowMs}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  option: {
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
});
