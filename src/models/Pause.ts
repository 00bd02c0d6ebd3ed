import * as v from "valibot";

import {
  createListSchema,
  createRecordSchema,
  isoDateTimeSchema,
} from "./schemaHelpers";

export interface PauseState {
  paused: boolean;
  /** ISO date-time, exclusive; `null` for a pause without an end. */
  until: string | null;
}

/** Orders the pause changes of the app and the widget. */
export interface PauseRevision {
  /** When the current PauseState was set. */
  changedAtMs: number;
  /** `changedAtMs` of the last widget change that was processed. */
  widgetChangedAtMs: number;
}

export interface PauseLogEntry {
  /** ISO date-time at which the pause began. */
  at: string;
  /** 0 while a pause without an end is in effect. */
  minutesPaused: number;
}

export const NOT_PAUSED: PauseState = { paused: false, until: null };

export const pauseStateSchema = createRecordSchema<PauseState>(
  { paused: v.boolean(), until: v.nullable(isoDateTimeSchema) },
  NOT_PAUSED,
);

export const pauseRevisionSchema = createRecordSchema<PauseRevision>(
  { changedAtMs: v.number(), widgetChangedAtMs: v.number() },
  { changedAtMs: 0, widgetChangedAtMs: 0 },
);

export const pauseLogSchema = createListSchema<PauseLogEntry>(
  v.object({ at: isoDateTimeSchema, minutesPaused: v.fallback(v.number(), 0) }),
);
