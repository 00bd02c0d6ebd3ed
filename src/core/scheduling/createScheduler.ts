import { Mutex } from "async-mutex";
import { millisecondsInMinute } from "date-fns/constants";

import { createDefaultRecords } from "../../models/AppRecords";
import { selectLanguage } from "../../models/Language";
import type { SystemEvent } from "../services/Lifecycle";
import { runOptionalStep } from "../services/runOptionalStep";
import { withTimeout } from "../services/withTimeout";
import { getNextRefreshMs } from "./getNextRefreshMs";
import { rebuildSchedule } from "./rebuildSchedule";
import type { SchedulingContext } from "./SchedulingContext";
import { sendTestCue } from "./sendTestCue";

export type RebuildReason =
  SystemEvent | "appOpened" | "cueDelivered" | "userAction";

/** Runs the operations that touch the OS's triggers, one at a time. */
export interface Scheduler {
  /** Resolves after a rebuild that started after this call. Failures appear in the delivery status. */
  requestRebuild(reason: RebuildReason): Promise<void>;
  sendTestCue(): Promise<void>;
  /** Clears the records, triggers, clips and widget data. */
  resetEverything(): Promise<void>;
}

/** After these events the OS can list a trigger whose alarm is gone or is set to the wrong time. */
const INVALIDATING_REASONS: RebuildReason[] = [
  "boot",
  "appUpdated",
  "timeChanged",
  "timeZoneChanged",
  "alarmPermissionChanged",
];

const RETRY_DELAY_MS = 15 * millisecondsInMinute;

export function createScheduler(context: SchedulingContext): Scheduler {
  const { services, recordStore, clipStore } = context;
  const mutex = new Mutex();
  let queuedRebuild: Promise<void> | null = null;
  let hasRebuilt = false;
  let shouldRecreateAll = false;

  async function runRebuild(): Promise<void> {
    const isRecreatingAll = shouldRecreateAll;
    shouldRecreateAll = false;
    hasRebuilt = true;
    const isSuccessful = await rebuildSchedule(context, isRecreatingAll);
    shouldRecreateAll ||= isRecreatingAll && !isSuccessful;

    const nowMs = services.clock.getNowMs();
    const refreshMs = isSuccessful
      ? getNextRefreshMs(recordStore.getRecords(), nowMs)
      : nowMs + RETRY_DELAY_MS;
    await runOptionalStep(services.errorLog, "requestBackgroundRefresh", () =>
      services.lifecycle.requestBackgroundRefresh(refreshMs),
    );
  }

  function requestRebuild(reason: RebuildReason): Promise<void> {
    // A force stop removes the alarms without any event. In a new process,
    // only a delivered cue proves that they still exist.
    const isUnverified = !hasRebuilt && reason !== "cueDelivered";
    shouldRecreateAll ||= isUnverified || INVALIDATING_REASONS.includes(reason);

    queuedRebuild ??= mutex.runExclusive(() => {
      queuedRebuild = null;
      return runRebuild();
    });
    return queuedRebuild;
  }

  async function resetEverything(): Promise<void> {
    await withTimeout("widget", services.widget.clear());
    await recordStore.updateRecords(() =>
      createDefaultRecords(selectLanguage(services.clock.getLanguageCodes())),
    );
    await runRebuild();
    if (context.deliveryStatus.getValue().hasSchedulingFailed) {
      throw new Error("resetEverything could not cancel the pending triggers");
    }
    await clipStore.deleteAllClips();
  }

  return {
    requestRebuild,
    sendTestCue: () => mutex.runExclusive(() => sendTestCue(context)),
    resetEverything: () => mutex.runExclusive(resetEverything),
  };
}
