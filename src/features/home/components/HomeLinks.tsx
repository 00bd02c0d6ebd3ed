import { useNavigation } from "@react-navigation/native";
import { minutesInHour } from "date-fns/constants";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { settingsAtom } from "../../../atoms/recordAtoms";
import { AppText } from "../../../components/AppText";
import { CUE_TYPE_ICONS } from "../../../components/cueTypeIcons";
import { Icon, type IconName } from "../../../components/Icon";
import { joinLabel, Touchable } from "../../../components/Touchable";
import { getSelectedSound } from "../../../models/getSelectedSound";
import { useAppTheme } from "../../../theme/appTheme";
import { radius, spacing } from "../../../theme/metrics";

interface HomeLinkProps {
  route: "Sound" | "Schedule" | "Settings";
  icon: IconName;
  title: string;
  summary: string;
}

function HomeLink({
  route,
  icon,
  title,
  summary,
}: HomeLinkProps): ReactElement {
  const navigation = useNavigation();
  const { palette, isTextLarge } = useAppTheme();
  return (
    <Touchable
      label={joinLabel(title, summary)}
      onPress={() => navigation.navigate(route)}
      style={[
        styles.link,
        !isTextLarge && styles.column,
        { backgroundColor: palette.surface },
      ]}
    >
      <Icon name={icon} size={24} />
      <AppText variant="titleSmall" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText variant="bodySmall" tone="muted" isCentered>
        {summary}
      </AppText>
    </Touchable>
  );
}

export function HomeLinks(): ReactElement {
  const { t } = useTranslation();
  const { isTextLarge } = useAppTheme();
  const settings = useAtomValue(settingsAtom);
  const { cueType, intervalMin } = settings;
  const soundName = t(
    getSelectedSound(settings)?.nameKey ?? "cueTypes.haptic.name",
  );
  const rhythm =
    intervalMin === minutesInHour
      ? t("home.everyHour")
      : t("home.everyInterval", { minutes: intervalMin });

  return (
    <View style={[styles.links, !isTextLarge && styles.row]}>
      <HomeLink
        route="Sound"
        icon={CUE_TYPE_ICONS[cueType]}
        title={t("sound.title")}
        summary={soundName}
      />
      <HomeLink
        route="Schedule"
        icon="calendar-clock-outline"
        title={t("schedule.title")}
        summary={rhythm}
      />
      <HomeLink
        route="Settings"
        icon="cog-outline"
        title={t("settings.title")}
        summary={t("home.settingsSummary")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { gap: spacing.sm },
  row: { flexDirection: "row" },
  link: {
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  column: { flex: 1 },
  title: { marginTop: spacing.xs },
});
