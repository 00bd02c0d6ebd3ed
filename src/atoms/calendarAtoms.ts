import { atom } from "jotai";

import { withTimeout } from "../core/services/withTimeout";
import { changeNotices, changeSettings } from "../models/AppRecords";
import { runActionAtom } from "./messageAtoms";
import { changeRecordsAtom } from "./recordAtoms";
import { servicesAtom } from "./runtimeAtoms";

/** Requests permission, then turns sync on with every calendar selected. */
export const enableCalendarSyncAtom = atom(null, (get, set): void => {
  const { calendar } = get(servicesAtom);
  void set(runActionAtom, "errors.calendar", async () => {
    if (!(await calendar.requestPermission())) {
      set(changeRecordsAtom, (records) =>
        changeNotices(records, { calendarAccess: "denied" }),
      );
      return;
    }
    const calendars = await withTimeout("calendar", calendar.listCalendars());
    const calendarIds = calendars.map(({ id }) => id);
    set(changeRecordsAtom, (records) =>
      changeNotices(
        changeSettings(records, { calendarSync: true, calendarIds }),
        { calendarAccess: null },
      ),
    );
  });
});
