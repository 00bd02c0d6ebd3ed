import { AppRegistry, AppState, Linking } from "react-native";
import * as v from "valibot";

import type { ErrorLog } from "../core/services/ErrorLog";
import {
  type Lifecycle,
  SYSTEM_EVENTS,
  type SystemEvent,
} from "../core/services/Lifecycle";
import type { Unsubscribe } from "../core/services/Unsubscribe";
import type { Spec as SystemBridge } from "./specs/NativeSystemBridge";

const HOME_URL = "emberbell://home";
const HEADLESS_TASK_NAME = "SystemEvent";

const systemEventSchema = v.object({ name: v.picklist(SYSTEM_EVENTS) });

export function createLifecycle(
  systemBridge: SystemBridge,
  errorLog: ErrorLog,
): Lifecycle {
  function setSystemEventHandler(
    handler: (event: SystemEvent) => Promise<void>,
  ): void {
    /** Never rejects: React Native does not finish a rejected headless task. */
    async function tryHandleEvent(payload: unknown): Promise<boolean> {
      try {
        await handler(v.parse(systemEventSchema, payload).name);
        return true;
      } catch (error) {
        errorLog.report("lifecycle.handleSystemEvent", error);
        return false;
      }
    }

    // Android starts the headless task; iOS emits onSystemEvent.
    AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => async (data) => {
      await tryHandleEvent(data);
    });
    systemBridge.onSystemEvent(async (event) => {
      const isSuccessful = await tryHandleEvent(event);
      systemBridge.completeSystemEvent(event.taskId, isSuccessful);
    });
    systemBridge.startSystemEvents();
  }

  return {
    isInForeground: () => isForegroundState(AppState.currentState),
    onForegroundChange,
    onHomeRequest,
    setSystemEventHandler,
    requestBackgroundRefresh: (earliestMs) =>
      systemBridge.requestBackgroundRefresh(earliestMs),
  };
}

/** An "inactive" iOS app is still visible, such as behind a permission prompt. */
function isForegroundState(appState: string): boolean {
  return appState === "active" || appState === "inactive";
}

function onForegroundChange(
  listener: (isInForeground: boolean) => void,
): Unsubscribe {
  let wasInForeground = isForegroundState(AppState.currentState);
  const subscription = AppState.addEventListener("change", (appState) => {
    const isInForeground = isForegroundState(appState);
    if (isInForeground !== wasInForeground) {
      wasInForeground = isInForeground;
      listener(isInForeground);
    }
  });
  return () => subscription.remove();
}

function onHomeRequest(listener: () => void): Unsubscribe {
  const subscription = Linking.addEventListener("url", ({ url }) => {
    if (url === HOME_URL) {
      listener();
    }
  });
  return () => subscription.remove();
}
