import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListCard } from "../../../components/Card";
import { Row, type RowProps } from "../../../components/Row";
import { CHIME_IDS, VOICE_IDS } from "../../../models/Sound";
import { spacing } from "../../../theme/metrics";

export function BenefitList(): ReactElement {
  const { t } = useTranslation();
  const benefits: RowProps[] = [
    {
      icon: "music-note",
      title: t("upgrade.benefits.sounds.title", {
        chimeCount: CHIME_IDS.length,
        voiceCount: VOICE_IDS.length,
      }),
      description: t("upgrade.benefits.sounds.description"),
    },
    {
      icon: "vibrate",
      title: t("sound.vibrationName"),
      description: t("upgrade.benefits.vibration.description"),
    },
    {
      icon: "calendar-check-outline",
      title: t("calendar.title"),
      description: t("upgrade.benefits.calendar.description"),
    },
    {
      icon: "lightbulb-on-outline",
      title: t("suggestions.lockedTitle"),
      description: t("suggestions.lockedDescription"),
    },
    {
      icon: "palette-outline",
      title: t("upgrade.benefits.themes.title"),
      description: t("upgrade.benefits.themes.description"),
    },
  ];

  return (
    <ListCard style={styles.list}>
      {benefits.map((benefit) => (
        <Row key={benefit.icon} {...benefit} style={styles.row} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: spacing.xs },
  row: { minHeight: 0, paddingVertical: spacing.sm },
});
