import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "../../../components/Card";
import { Section } from "../../../components/Section";
import { THEME_IDS, THEMES } from "../../../models/Theme";
import { spacing } from "../../../theme/metrics";
import { ThemeSwatch } from "./ThemeSwatch";

export function ThemeSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("settings.theme")}>
      <Card style={styles.grid}>
        {THEME_IDS.map((themeId) => (
          <ThemeSwatch key={themeId} theme={THEMES[themeId]} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.xs,
    padding: spacing.md,
  },
});
