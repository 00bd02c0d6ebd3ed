import * as v from "valibot";

import { createRecordSchema } from "./schemaHelpers";

const LAPSE_NOTICES = ["reverted", "revertedAndPaused"] as const;

export type LapseNotice = (typeof LAPSE_NOTICES)[number];

/** Messages that stay visible until the user dismisses them. */
export interface Notices {
  lapse: LapseNotice | null;
  calendarAccess: "denied" | "revoked" | null;
}

export const noticesSchema = createRecordSchema<Notices>(
  {
    lapse: v.nullable(v.picklist(LAPSE_NOTICES)),
    calendarAccess: v.nullable(v.picklist(["denied", "revoked"])),
  },
  { lapse: null, calendarAccess: null },
);
