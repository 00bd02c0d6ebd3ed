import * as v from "valibot";

import { createListSchema, isoDateTimeSchema } from "./schemaHelpers";

/** A trigger that the OS accepted. */
export interface ScheduledCue {
  /** Identifies the trigger's content: equal ids mean that recreating it changes nothing. */
  id: string;
  /** ISO date-time of the first occurrence. */
  fireAt: string;
  osNotificationId: string;
}

export const scheduledCuesSchema = createListSchema<ScheduledCue>(
  v.object({
    id: v.string(),
    fireAt: isoDateTimeSchema,
    osNotificationId: v.string(),
  }),
);
