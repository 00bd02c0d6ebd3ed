import * as v from "valibot";

import { createRecordSchema, isoDateTimeSchema } from "./schemaHelpers";

/** The cached answer of the app store. All times are ISO date-times. */
export interface Entitlement {
  pro: boolean;
  trialEndsAt: string | null;
  expiresAt: string | null;
  lastVerified: string;
}

export const entitlementSchema = createRecordSchema<Entitlement>(
  {
    pro: v.boolean(),
    trialEndsAt: v.nullable(isoDateTimeSchema),
    expiresAt: v.nullable(isoDateTimeSchema),
    lastVerified: isoDateTimeSchema,
  },
  {
    pro: false,
    trialEndsAt: null,
    expiresAt: null,
    lastVerified: new Date(0).toISOString(),
  },
);
