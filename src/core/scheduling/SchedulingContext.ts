import type { i18n as I18n } from "i18next";

import type { ClipStore } from "../clips/createClipStore";
import type { Subscription } from "../entitlement/createSubscription";
import type { AppServices } from "../services/AppServices";
import type { MutableObservable } from "../state/createObservable";
import type { RecordStore } from "../storage/createRecordStore";
import type { DeliveryStatus } from "./deliveryStatus";

/** The dependencies of a rebuild. */
export interface SchedulingContext {
  services: AppServices;
  recordStore: RecordStore;
  clipStore: ClipStore;
  subscription: Subscription;
  i18n: I18n;
  deliveryStatus: MutableObservable<DeliveryStatus>;
}
