import { refreshMeetingBlocks } from "../calendar/refreshMeetingBlocks";
import { applyLapse, isLapseDue } from "../entitlement/lapse";
import { applyWidgetPauseChange } from "../pause/applyWidgetPauseChange";
import { prunePauseLog } from "../pause/changePause";
import { runOptionalStep } from "../services/runOptionalStep";
import { withTimeout } from "../services/withTimeout";
import type { SchedulingContext } from "./SchedulingContext";

async function importWidgetPauseChange({
  services,
  recordStore,
}: SchedulingContext): Promise<void> {
  const change = await withTimeout("widget", services.widget.readPauseChange());
  await recordStore.updateRecords((records) =>
    applyWidgetPauseChange(records, change, services.clock.getNowMs()),
  );
}

async function enforceEntitlement({
  services,
  recordStore,
  subscription,
  i18n,
}: SchedulingContext): Promise<void> {
  const { clock, lifecycle, notifications } = services;
  if (!isLapseDue(recordStore.getRecords(), clock.getNowMs())) {
    return;
  }
  // The subscription may have renewed since the cache was written.
  await subscription.verifyEntitlement();
  if (!isLapseDue(recordStore.getRecords(), clock.getNowMs())) {
    return;
  }
  await recordStore.updateRecords((records) =>
    applyLapse(records, clock.getNowMs()),
  );

  const { notices, settings } = recordStore.getRecords();
  if (notices.lapse !== null && !lifecycle.isInForeground()) {
    const t = i18n.getFixedT(settings.language);
    await notifications.showNotice({
      title: t("lapse.title"),
      body: t(`lapse.${notices.lapse}`),
      channelName: t("notifications.channels.notices"),
    });
  }
}

/** Brings in what changed outside the app. A failing source leaves its cached records in use. */
export async function refreshRecords(
  context: SchedulingContext,
): Promise<void> {
  const { services, recordStore } = context;
  const { clock, errorLog } = services;
  await runOptionalStep(errorLog, "importWidgetPauseChange", () =>
    importWidgetPauseChange(context),
  );
  await runOptionalStep(errorLog, "enforceEntitlement", () =>
    enforceEntitlement(context),
  );
  await runOptionalStep(errorLog, "refreshMeetingBlocks", () =>
    refreshMeetingBlocks(services, recordStore),
  );
  await recordStore.updateRecords((records) =>
    prunePauseLog(records, clock.getNowMs()),
  );
}
