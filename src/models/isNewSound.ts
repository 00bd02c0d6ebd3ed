import { millisecondsInDay } from "date-fns/constants";

import { FIRST_RELEASE, type Sound } from "./Sound";

const NEW_PERIOD_MS = 30 * millisecondsInDay;

/** The sounds of the first release are never labelled as new. */
export function isNewSound({ addedAt }: Sound, nowMs: number): boolean {
  return (
    addedAt !== FIRST_RELEASE && nowMs - Date.parse(addedAt) < NEW_PERIOD_MS
  );
}
