import type { CalendarEventReadable } from "react-native-calendar-events";

import type { MeetingBlock } from "../../models/MeetingBlock";

/** Both platforms return `availability`, which the library's types omit. */
interface CalendarEvent extends CalendarEventReadable {
  availability?: string;
}

/** Reduces the timed events that are not marked free to their start, end and calendar id. */
export function toMeetingBlocks(events: CalendarEvent[]): MeetingBlock[] {
  return events.flatMap(
    ({ startDate, endDate, allDay, availability, calendar }) => {
      // A missing date is an empty string.
      if (!startDate || !endDate || calendar === undefined) {
        return [];
      }
      if (allDay || availability === "free") {
        return [];
      }
      return {
        start: new Date(startDate).toISOString(),
        end: new Date(endDate).toISOString(),
        calendarId: calendar.id,
      };
    },
  );
}
