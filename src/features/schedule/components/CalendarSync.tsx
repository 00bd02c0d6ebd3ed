import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { enableCalendarSyncAtom } from "../../../atoms/calendarAtoms";
import { isInForegroundAtom } from "../../../atoms/deviceAtoms";
import {
  calendarSyncAtom,
  changeSettingsAtom,
} from "../../../atoms/recordAtoms";
import { ListCard } from "../../../components/Card";
import { LockedRow } from "../../../components/LockedRow";
import { SwitchRow } from "../../../components/SwitchRow";
import { PRO_FEATURES } from "../../../core/entitlement/isLocked";
import { useProLock } from "../../../hooks/useProLock";
import { CalendarAccessNotice } from "./CalendarAccessNotice";
import { CalendarList } from "./CalendarList";

export function CalendarSync(): ReactElement {
  const { t } = useTranslation();
  const { isLocked, openUpgrade } = useProLock(PRO_FEATURES.calendarSync);
  const calendarSync = useAtomValue(calendarSyncAtom);
  const isInForeground = useAtomValue(isInForegroundAtom);
  const changeSettings = useSetAtom(changeSettingsAtom);
  const enableCalendarSync = useSetAtom(enableCalendarSyncAtom);
  const rowProps = {
    icon: "calendar-check-outline",
    title: t("calendar.title"),
    description: t("calendar.description"),
  } as const;

  if (isLocked) {
    return (
      <ListCard>
        <LockedRow {...rowProps} onPress={openUpgrade} />
      </ListCard>
    );
  }
  return (
    <>
      <ListCard>
        <SwitchRow
          {...rowProps}
          isOn={calendarSync}
          onChange={(isOn) =>
            isOn
              ? enableCalendarSync()
              : changeSettings({ calendarSync: false })
          }
        />
        {/* Remounted on return to the app, since the user may have added a calendar. */}
        {calendarSync && isInForeground && <CalendarList />}
      </ListCard>
      <CalendarAccessNotice />
    </>
  );
}
