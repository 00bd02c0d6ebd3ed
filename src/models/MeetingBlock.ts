import * as v from "valibot";

import { createListSchema, isoDateTimeSchema } from "./schemaHelpers";

/** A busy period. It has no title or any other event detail. */
export interface MeetingBlock {
  /** ISO date-time, inclusive. */
  start: string;
  /** ISO date-time, exclusive. */
  end: string;
  calendarId: string;
}

export const meetingBlocksSchema = createListSchema<MeetingBlock>(
  v.object({
    start: isoDateTimeSchema,
    end: isoDateTimeSchema,
    calendarId: v.string(),
  }),
);
