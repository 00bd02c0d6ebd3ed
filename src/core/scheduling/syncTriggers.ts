import type { ScheduledCue } from "../../models/ScheduledCue";
import type { CueTrigger } from "../services/Notifications";
import type { RecordStore } from "../storage/createRecordStore";
import type { SchedulingContext } from "./SchedulingContext";
import { submitTrigger } from "./submitTrigger";
import { getContentId } from "./triggerIds";

interface SyncRequest {
  triggers: CueTrigger[];
  /** Triggers outside the plan that must not be cancelled. */
  retainedIds: string[];
  shouldRecreateAll: boolean;
}

function saveScheduledCues(
  recordStore: RecordStore,
  scheduledCues: ScheduledCue[],
): Promise<void> {
  return recordStore.updateRecords((records) => ({
    ...records,
    scheduledCues,
  }));
}

function createScheduledCue(trigger: CueTrigger): ScheduledCue {
  return {
    id: getContentId(trigger),
    fireAt: new Date(trigger.fireAtMs).toISOString(),
    osNotificationId: trigger.id,
  };
}

/** Cancels and creates the triggers that differ. Attempts every operation, then throws if any failed. */
export async function syncTriggers(
  { services, recordStore }: SchedulingContext,
  { triggers, retainedIds, shouldRecreateAll }: SyncRequest,
): Promise<void> {
  const { notifications } = services;
  const pendingIds = await notifications.listTriggerIds();
  const plannedContentIds = new Set(triggers.map(getContentId));
  const { scheduledCues } = recordStore.getRecords();
  const unchangedCues = scheduledCues.filter(
    (cue) =>
      !shouldRecreateAll &&
      plannedContentIds.has(cue.id) &&
      pendingIds.includes(cue.osNotificationId),
  );
  const unchangedIds = new Set(
    unchangedCues.map((cue) => cue.osNotificationId),
  );
  const expectedIds = new Set([
    ...retainedIds,
    ...triggers.map(({ id }) => id),
  ]);

  // Saved before the OS calls: if the process dies among them, the next
  // rebuild recreates every trigger whose state is unknown.
  if (unchangedCues.length < scheduledCues.length) {
    await saveScheduledCues(recordStore, unchangedCues);
  }

  const errors: unknown[] = [];
  const createdCues: ScheduledCue[] = [];
  // Cancelled first, because iOS drops requests beyond its limit of 64.
  for (const id of pendingIds.filter(
    (pendingId) => !expectedIds.has(pendingId),
  )) {
    await notifications.cancelTrigger(id).catch((error) => errors.push(error));
  }
  for (const trigger of triggers.filter(({ id }) => !unchangedIds.has(id))) {
    try {
      const createdTrigger = await submitTrigger(services, trigger);
      if (createdTrigger !== null) {
        createdCues.push(createScheduledCue(createdTrigger));
      }
    } catch (error) {
      errors.push(error);
    }
  }

  if (createdCues.length > 0) {
    await saveScheduledCues(recordStore, [...unchangedCues, ...createdCues]);
  }
  if (errors.length > 0) {
    throw new Error(
      `${errors.length} trigger operations failed: ${[...new Set(errors.map(String))].join("; ")}`,
      { cause: errors },
    );
  }
}
