import { useAtomValue, useSetAtom } from "jotai";
import { type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  calendarIdsAtom,
  changeSettingsAtom,
} from "../../../atoms/recordAtoms";
import { servicesAtom } from "../../../atoms/runtimeAtoms";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { LoadingRow } from "../../../components/LoadingRow";
import { NoticeCard } from "../../../components/NoticeCard";
import { PillButton } from "../../../components/PillButton";
import { PressableRow } from "../../../components/Row";
import type { DeviceCalendar } from "../../../core/services/Calendar";
import { withTimeout } from "../../../core/services/withTimeout";
import { useRequest } from "../../../hooks/useRequest";
import { spacing } from "../../../theme/metrics";

function CalendarOption({
  calendar,
}: {
  calendar: DeviceCalendar;
}): ReactElement {
  const calendarIds = useAtomValue(calendarIdsAtom);
  const changeSettings = useSetAtom(changeSettingsAtom);
  const isSelected = calendarIds.includes(calendar.id);

  function toggleCalendar(): void {
    changeSettings({
      calendarIds: isSelected
        ? calendarIds.filter((id) => id !== calendar.id)
        : [...calendarIds, calendar.id],
    });
  }

  return (
    <PressableRow
      role="checkbox"
      title={calendar.name}
      description={calendar.accountName}
      isSelected={isSelected}
      onPress={toggleCalendar}
      trailing={
        <Icon
          name={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
          size={24}
          tone={isSelected ? "accent" : "muted"}
        />
      }
    />
  );
}

export function CalendarList(): ReactElement {
  const { t } = useTranslation();
  const { calendar } = useAtomValue(servicesAtom);
  const calendarIds = useAtomValue(calendarIdsAtom);
  const loadCalendars = useCallback(
    () => withTimeout("calendar", calendar.listCalendars()),
    [calendar],
  );
  const [request, retry] = useRequest("calendar.listCalendars", loadCalendars);

  if (request.status === "loading") {
    return <LoadingRow text={t("calendar.loading")} />;
  }
  if (request.status === "failed") {
    return (
      <NoticeCard title={t("errors.calendar")}>
        <PillButton
          variant="tonal"
          isCompact
          label={t("actions.retry")}
          onPress={retry}
        />
      </NoticeCard>
    );
  }

  const calendars = request.value;
  const hasSelection = calendars.some(({ id }) => calendarIds.includes(id));
  return (
    <View>
      {calendars.map((deviceCalendar) => (
        <CalendarOption key={deviceCalendar.id} calendar={deviceCalendar} />
      ))}
      {!hasSelection && (
        <AppText tone="muted" style={styles.hint}>
          {t(
            calendars.length === 0 ? "calendar.empty" : "calendar.noneSelected",
          )}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { padding: spacing.base },
});
