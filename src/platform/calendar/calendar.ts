import { Platform } from "react-native";
import type CalendarEvents from "react-native-calendar-events";
import {
  check,
  type Permission,
  PERMISSIONS,
  request,
  RESULTS,
} from "react-native-permissions";

import type { Calendar } from "../../core/services/Calendar";
import { toMeetingBlocks } from "./toMeetingBlocks";

// The permission request of react-native-calendar-events fails on iOS 17 and later.
export const calendar: Calendar = {
  hasPermission,

  requestPermission: async () =>
    (await request(getReadPermission())) === RESULTS.GRANTED,

  async listCalendars() {
    const calendarEvents = await loadCalendarEvents();
    const calendars = await calendarEvents.findCalendars();
    // Android returns null for an unset title or account.
    return calendars.map(({ id, title, source }) => ({
      id,
      name: title ?? "",
      accountName: source ?? "",
    }));
  },

  async busyBlocks(fromMs, toMs, calendarIds) {
    // The library reads an empty list as "all calendars".
    if (calendarIds.length === 0) {
      return [];
    }
    const calendarEvents = await loadCalendarEvents();
    // Both platforms return each overlapping occurrence, including one that began before `fromMs`.
    const events = await calendarEvents.fetchAllEvents(
      new Date(fromMs).toISOString(),
      new Date(toMs).toISOString(),
      calendarIds,
    );
    return toMeetingBlocks(events).filter(
      ({ end, calendarId }) =>
        // Android includes an event that ends exactly at `fromMs`.
        Date.parse(end) > fromMs &&
        // iOS queries all calendars if none of `calendarIds` exists any more.
        calendarIds.includes(calendarId),
    );
  },
};

function getReadPermission(): Permission {
  return Platform.OS === "ios"
    ? PERMISSIONS.IOS.CALENDARS
    : PERMISSIONS.ANDROID.READ_CALENDAR;
}

async function hasPermission(): Promise<boolean> {
  return (await check(getReadPermission())) === RESULTS.GRANTED;
}

/** Loading the library creates its iOS event store, which can stay empty if it predates the grant. */
async function loadCalendarEvents(): Promise<typeof CalendarEvents> {
  if (!(await hasPermission())) {
    throw new Error(`Permission ${getReadPermission()} is not granted`);
  }
  return require("react-native-calendar-events").default;
}
