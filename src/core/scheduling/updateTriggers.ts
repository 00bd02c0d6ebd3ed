import { millisecondsInMinute } from "date-fns/constants";

import { listCueTimes } from "../cues/listCueTimes";
import { runOptionalStep } from "../services/runOptionalStep";
import type { Schedule } from "./createSchedule";
import { prepareCueTriggers } from "./prepareCueTriggers";
import type { SchedulingContext } from "./SchedulingContext";
import { syncTriggers } from "./syncTriggers";
import { getOneShotId, TEST_CUE_ID } from "./triggerIds";

/** The OS may still be about to deliver a cue that came due this recently. */
const DUE_WINDOW_MS = 2 * millisecondsInMinute;

/** Makes the pending triggers and the voice clips match `schedule`. */
export async function updateTriggers(
  context: SchedulingContext,
  schedule: Schedule,
  shouldRecreateAll: boolean,
): Promise<void> {
  const { records, rules, nowMs, isEnabled } = schedule;
  const dueCueTimes = listCueTimes(rules, {
    fromMs: nowMs - DUE_WINDOW_MS,
    toMs: nowMs,
  });

  await syncTriggers(context, {
    triggers: await prepareCueTriggers(context, schedule),
    retainedIds: isEnabled
      ? [TEST_CUE_ID, ...dueCueTimes.map(getOneShotId)]
      : [],
    shouldRecreateAll,
  });

  // A cue that is due, or came due during the rebuild, may still need its old clip.
  const usedCueTimes = listCueTimes(rules, {
    fromMs: nowMs - DUE_WINDOW_MS,
    toMs: context.services.clock.getNowMs(),
  });
  if (usedCueTimes.length === 0) {
    await runOptionalStep(
      context.services.errorLog,
      "deleteObsoleteClips",
      () => context.clipStore.deleteObsoleteClips(records.settings),
    );
  }
}
