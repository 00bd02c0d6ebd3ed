import type { AppRuntime } from "../core/AppRuntime";
import { createClipStore } from "../core/clips/createClipStore";
import { createSubscription } from "../core/entitlement/createSubscription";
import { isCacheStale } from "../core/entitlement/entitlementCache";
import { createI18n } from "../core/i18n/createI18n";
import {
  createScheduler,
  type RebuildReason,
} from "../core/scheduling/createScheduler";
import { INITIAL_DELIVERY_STATUS } from "../core/scheduling/deliveryStatus";
import type { SchedulingContext } from "../core/scheduling/SchedulingContext";
import type { AppServices } from "../core/services/AppServices";
import { createObservable } from "../core/state/createObservable";
import { readDeviceState } from "../core/state/DeviceState";
import {
  createRecordStore,
  type RecordsUpdater,
} from "../core/storage/createRecordStore";
import { selectLanguage } from "../models/Language";

/** Creates the runtime and connects it to the device's events. Call it once per process. */
export function createAppRuntime(services: AppServices): AppRuntime {
  const { billing, clock, lifecycle, notifications } = services;
  const recordStore = createRecordStore(services);
  const subscription = createSubscription(services, recordStore);
  const i18n = createI18n(selectLanguage(clock.getLanguageCodes()));
  const context: SchedulingContext = {
    services,
    recordStore,
    subscription,
    i18n,
    clipStore: createClipStore(services),
    deliveryStatus: createObservable(INITIAL_DELIVERY_STATUS),
  };
  const scheduler = createScheduler(context);
  const deviceState = createObservable(readDeviceState(services));

  async function runWithRecords(operation: () => Promise<void>): Promise<void> {
    if (await recordStore.loadRecords()) {
      await operation();
    }
  }

  async function handleAppOpened(): Promise<void> {
    await Promise.all([
      scheduler.requestRebuild("appOpened"),
      runWithRecords(subscription.verifyEntitlement),
    ]);
  }

  async function handleBackgroundEvent(reason: RebuildReason): Promise<void> {
    await scheduler.requestRebuild(reason);
    const records = recordStore.records.getValue();
    if (
      records !== null &&
      isCacheStale(records.entitlement, clock.getNowMs())
    ) {
      await subscription.verifyEntitlement();
    }
  }

  async function changeRecords(updater: RecordsUpdater): Promise<void> {
    await Promise.all([
      recordStore.updateRecords(updater),
      scheduler.requestRebuild("userAction"),
    ]);
  }

  recordStore.records.subscribe((records) => {
    if (records !== null && records.settings.language !== i18n.language) {
      void i18n.changeLanguage(records.settings.language);
    }
  });
  notifications.setCueDeliveredHandler(() =>
    handleBackgroundEvent("cueDelivered"),
  );
  lifecycle.setSystemEventHandler((event) => {
    deviceState.setValue(readDeviceState(services));
    return handleBackgroundEvent(event);
  });
  lifecycle.onForegroundChange((isInForeground) => {
    deviceState.setValue(readDeviceState(services));
    if (isInForeground) {
      void handleAppOpened();
    }
  });
  billing.onPurchasesChange(() => {
    void runWithRecords(subscription.handlePurchasesChange);
  });

  void (lifecycle.isInForeground()
    ? handleAppOpened()
    : recordStore.loadRecords());

  return { ...context, scheduler, deviceState, changeRecords, handleAppOpened };
}
