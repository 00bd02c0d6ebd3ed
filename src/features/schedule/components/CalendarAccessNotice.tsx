import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { openSystemSettingsAtom } from "../../../atoms/deliveryAtoms";
import { dismissNoticeAtom, noticesAtom } from "../../../atoms/recordAtoms";
import { ButtonRow } from "../../../components/ButtonRow";
import { NoticeCard } from "../../../components/NoticeCard";
import { PillButton } from "../../../components/PillButton";

export function CalendarAccessNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { calendarAccess } = useAtomValue(noticesAtom);
  const dismissNotice = useSetAtom(dismissNoticeAtom);
  const openSystemSettings = useSetAtom(openSystemSettingsAtom);

  if (calendarAccess === null) {
    return null;
  }
  return (
    <NoticeCard
      icon="calendar-remove-outline"
      title={t("calendar.noticeTitle")}
      description={t(`calendar.${calendarAccess}`)}
    >
      <ButtonRow>
        <PillButton
          variant="text"
          isCompact
          label={t("actions.close")}
          onPress={() => dismissNotice("calendarAccess")}
        />
        <PillButton
          variant="tonal"
          isCompact
          label={t("actions.openSettings")}
          onPress={() =>
            openSystemSettings((settings) => settings.openAppSettings())
          }
        />
      </ButtonRow>
    </NoticeCard>
  );
}
