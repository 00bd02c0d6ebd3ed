import { millisecondsInHour } from "date-fns/constants";

import type { AppRecords } from "../../models/AppRecords";
import { getPauseEndMs } from "../cues/isPauseActive";
import { getGraceEndMs } from "../entitlement/entitlementCache";

const MAX_REFRESH_DELAY_MS = 6 * millisecondsInHour;

/** The earliest of: the end of a timed pause, the lapse of Pro, and six hours from now. */
export function getNextRefreshMs(
  { pauseState, entitlement }: AppRecords,
  nowMs: number,
): number {
  const pauseEndMs = getPauseEndMs(pauseState);
  const lapseMs = getGraceEndMs(entitlement) + 1;
  return Math.min(
    nowMs + MAX_REFRESH_DELAY_MS,
    ...[pauseEndMs, lapseMs].filter((timeMs) => timeMs > nowMs),
  );
}
