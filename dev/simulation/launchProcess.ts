import { createAppRuntime } from "../../src/app/createAppRuntime";
import type { AppRuntime } from "../../src/core/AppRuntime";
import type { ErrorLog } from "../../src/core/services/ErrorLog";
import { createNotifications } from "../../src/platform/notifications/createNotifications";
import type { FakeServices } from "../fakes/createFakeServices";
import { createNotifeeModel } from "./createNotifeeModel";
import { createProcessBoundary } from "./createProcessBoundary";
import { EVENT_DELIVERED, type Notification } from "./notifeeTypes";
import type { OsModel, OsState } from "./OsModel";

export interface AppProcess {
  runtime: AppRuntime;
  emitDelivered(notification: Notification): Promise<void>;
  kill(): void;
}

interface ProcessHost {
  fakes: FakeServices;
  os: OsModel;
  state: OsState;
  postNotification(id: string, notification: Notification): void;
  beforeCall(methodName: string): void;
}

/** Starts the real runtime with the real Notifee adapter. */
export function launchProcess({
  fakes,
  os,
  state,
  postNotification,
  beforeCall,
}: ProcessHost): AppProcess {
  const { isAlive, kill, guardService } = createProcessBoundary(beforeCall);
  const notifee = createNotifeeModel(os, { ...fakes, state }, postNotification);
  const errorLog: ErrorLog = {
    report(operation, error) {
      if (isAlive()) {
        fakes.errorLog.report(operation, error);
      }
    },
  };

  const runtime = createAppRuntime({
    ...fakes,
    errorLog,
    audioFiles: guardService(fakes.audioFiles),
    billing: guardService(fakes.billing),
    calendar: guardService(fakes.calendar),
    lifecycle: guardService(fakes.lifecycle),
    storage: guardService(fakes.storage),
    widget: guardService(fakes.widget),
    notifications: createNotifications({
      platformName: fakes.platformName,
      clock: fakes.clock,
      errorLog,
      notifee: guardService(notifee.client),
      systemBridge: guardService({
        async setVoiceClipPrefix(prefix: string) {
          state.voiceClipPrefix = prefix;
        },
      }),
    }),
  });

  return {
    runtime,
    emitDelivered: (notification) =>
      notifee.emitEvent(EVENT_DELIVERED, notification),
    kill,
  };
}
