import { tz } from "@date-fns/tz";
import { parseISO } from "date-fns/parseISO";

import type { FakeStates } from "../../../dev/fakes/createFakeServices";
import type { FrameSize } from "../../../dev/preview/device/Display";
import type { SavedDevice } from "../../../dev/preview/device/SavedDevice";
import type { PlatformName } from "../../../src/core/services/AppServices";
import {
  encodeRecord,
  getStorageKey,
} from "../../../src/core/storage/recordFormat";
import type { AppRecords, RecordName } from "../../../src/models/AppRecords";
import type { Settings } from "../../../src/models/Settings";

/** The state of the phone at launch. The default is an onboarded free user. */
export interface Scenario extends FakeStates {
  /** ISO date-time, local to `timeZone` unless it has an offset. */
  time?: string;
  timeZone?: string;
  platformName?: PlatformName;
  frameSize?: FrameSize;
  fontScale?: number;
  /** No settings are stored and notification permission is undetermined. */
  isFirstLaunch?: boolean;
  /** The store and the cached entitlement both have a subscription for 30 more days. */
  isPro?: boolean;
  settings?: Partial<Settings>;
  records?: Partial<Omit<AppRecords, "settings">>;
}

/** A Tuesday. */
const DEFAULT_TIME = "2027-03-09T14:22:00";
const DEFAULT_TIME_ZONE = "Europe/London";
const SUBSCRIPTION_DURATION_MS = 30 * 24 * 60 * 60 * 1000;

export function resolveScenario({
  time = DEFAULT_TIME,
  timeZone = DEFAULT_TIME_ZONE,
  frameSize,
  fontScale,
  isFirstLaunch = false,
  isPro = false,
  settings,
  records,
  ...device
}: Scenario): { nowMs: number; savedDevice: SavedDevice } {
  const nowMs = parseISO(time, { in: tz(timeZone) }).getTime();
  const expiresAtMs = nowMs + SUBSCRIPTION_DURATION_MS;
  const entitlement = {
    pro: true,
    trialEndsAt: null,
    expiresAt: new Date(expiresAtMs).toISOString(),
    lastVerified: new Date(nowMs).toISOString(),
  };
  const entries = encodeRecords({
    ...(!isFirstLaunch && {
      settings: { onboarded: true, ...settings },
      hasRequestedNotifications: true,
    }),
    ...(isPro && { entitlement }),
    ...records,
  });
  const savedDevice: SavedDevice = {
    ...device,
    display: { frameSize, fontScale },
    clock: { timeZone, ...device.clock },
    billing: {
      subscription: isPro ? { expiresAtMs } : null,
      ...device.billing,
    },
    notifications: {
      permission: isFirstLaunch ? "undetermined" : "granted",
      ...device.notifications,
    },
    storage: {
      ...device.storage,
      entries: { ...entries, ...device.storage?.entries },
    },
  };
  return { nowMs, savedDevice };
}

function encodeRecords(
  records: Partial<Record<RecordName, unknown>>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(records).map(([name, data]) => [
      getStorageKey(name as RecordName),
      encodeRecord(data),
    ]),
  );
}
