import * as v from "valibot";

import { createRecordSchema } from "./schemaHelpers";

export interface HourMask {
  /** 24 flags indexed by local hour; `false` excludes the hour's cues. */
  hours: boolean[];
}

const ALL_HOURS_ENABLED = Array<boolean>(24).fill(true);

export const hourMaskSchema = createRecordSchema<HourMask>(
  {
    hours: v.pipe(
      v.array(v.unknown()),
      v.transform((flags) =>
        ALL_HOURS_ENABLED.map((_, hour) => flags[hour] !== false),
      ),
    ),
  },
  { hours: ALL_HOURS_ENABLED },
);

export function setHourEnabled(
  hourMask: HourMask,
  hour: number,
  isEnabled: boolean,
): HourMask {
  return {
    hours: hourMask.hours.map((flag, index) =>
      index === hour ? isEnabled : flag,
    ),
  };
}
