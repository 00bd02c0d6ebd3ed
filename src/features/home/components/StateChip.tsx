import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "../../../components/AppText";
import { FadeView } from "../../../components/FadeView";
import { Icon, type IconName } from "../../../components/Icon";
import type { CueState } from "../../../core/cues/getCueStatus";
import { useAppTheme } from "../../../theme/appTheme";
import { radius, spacing } from "../../../theme/metrics";
import { withOpacity } from "../../../theme/withOpacity";

const STATE_ICONS: Record<CueState, IconName> = {
  active: "bell-ring-outline",
  paused: "pause",
  quiet: "weather-night",
  meeting: "account-group-outline",
};

export function StateChip({ state }: { state: CueState }): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  return (
    <FadeView
      style={[
        styles.chip,
        { backgroundColor: withOpacity(palette.surface, 0.7) },
      ]}
    >
      <Icon name={STATE_ICONS[state]} size={18} />
      <AppText variant="titleSmall">{t(`states.${state}`)}</AppText>
    </FadeView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: spacing.sm,
    maxWidth: "100%",
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
});
