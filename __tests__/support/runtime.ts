import { readFileSync } from "node:fs";
import { join } from "node:path";

import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from "../../dev/fakes/createFakeServices";
import { createAppRuntime } from "../../src/app/createAppRuntime";
import type { AppRuntime } from "../../src/core/AppRuntime";
import {
  encodeRecord,
  getStorageKey,
} from "../../src/core/storage/recordFormat";
import {
  type AppRecords,
  changeSettings,
  type RecordName,
} from "../../src/models/AppRecords";
import type { Settings } from "../../src/models/Settings";
import { createProEntitlement, parseTime } from "./runtimeData";

export interface TestApp extends AppRuntime, FakeServices {
  services: FakeServices;
}

interface LaunchOptions extends FakeServicesOptions {
  /** In the format of `parseTime`. Defaults to 14:07. */
  time?: string;
  /** Subscribed for a year, in both the cache and the store. */
  isPro?: boolean;
  /** `onboarded` defaults to true. */
  settings?: Partial<Settings>;
  records?: Partial<AppRecords>;
}

const VOICES_DIRECTORY = join(__dirname, "../../assets/audio/voices");
const PRO_EXPIRY = "2028-03-09T00:00";

/** Runs every pending promise callback and every timer within `durationMs`. */
export function advanceTimers(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Sets the clock without running timers or delivering triggers. */
export function setTime(time: string) {
  jest.setSystemTime(parseTime(time));
}

async function startProcess(options: FakeServicesOptions): Promise<TestApp> {
  const services = createFakeServices({
    readVoiceSegment: async (segmentPath) =>
      new Uint8Array(readFileSync(join(VOICES_DIRECTORY, segmentPath))),
    ...options,
  });
  const runtime = createAppRuntime(services);
  await advanceTimers();
  return { ...services, ...runtime, services };
}

/** Starts the real runtime over the fakes, with fake timers, in UTC. */
export function launchApp({
  time = "14:07",
  isPro = false,
  settings,
  records,
  ...options
}: LaunchOptions = {}) {
  jest.useFakeTimers({ now: parseTime(time) });
  const storedRecords = {
    settings: { onboarded: true, ...settings },
    ...(isPro && { entitlement: createProEntitlement(PRO_EXPIRY) }),
    ...records,
  };
  const entries = Object.fromEntries(
    Object.entries(storedRecords).map(([name, data]) => [
      getStorageKey(name as RecordName),
      encodeRecord(data),
    ]),
  );
  const subscription = isPro ? { expiresAtMs: parseTime(PRO_EXPIRY) } : null;
  return startProcess({
    ...options,
    billing: { subscription, ...options.billing },
    storage: { entries, ...options.storage },
  });
}

/** Starts a new process on a copy of `app`'s device state. */
export function restartApp(app: TestApp) {
  return startProcess({
    platformName: app.platformName,
    audioFiles: app.audioFiles.getState(),
    billing: app.billing.getState(),
    calendar: app.calendar.getState(),
    clock: app.clock.getState(),
    lifecycle: app.lifecycle.getState(),
    notifications: app.notifications.getState(),
    storage: app.storage.getState(),
    widget: app.widget.getState(),
  });
}

export async function returnToForeground(app: TestApp) {
  app.lifecycle.setState({ isInForeground: false });
  app.lifecycle.setState({ isInForeground: true });
  await advanceTimers();
}

export function refreshInBackground(app: TestApp) {
  app.lifecycle.setState({ isInForeground: false });
  return app.lifecycle.emitSystemEvent("backgroundRefresh");
}

export function updateSettings(app: TestApp, changes: Partial<Settings>) {
  return app.changeRecords((records) => changeSettings(records, changes));
}

export function getRecords(app: TestApp) {
  return app.recordStore.getRecords();
}

export function listTriggers(app: TestApp) {
  return app.notifications.getState().triggers;
}

export function listTriggerTimes(app: TestApp) {
  return listTriggers(app).map(({ dueAtMs }) => dueAtMs);
}

export function findTrigger(app: TestApp, time: string) {
  return listTriggers(app).find(({ dueAtMs }) => dueAtMs === parseTime(time));
}

/** The distinct sounds of the pending triggers. */
export function listTriggerSounds(app: TestApp) {
  const soundsByJson = new Map(
    listTriggers(app).map(({ sound }) => [JSON.stringify(sound), sound]),
  );
  return [...soundsByJson.values()];
}

export function listClipNames(app: TestApp) {
  return Object.keys(app.audioFiles.getState().clips);
}

export function listFailedOperations(app: TestApp) {
  return app.errorLog.getState().reports.map(({ operation }) => operation);
}
