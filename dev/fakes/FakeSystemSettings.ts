import type { SystemSettings } from "../../src/core/services/SystemSettings";
import { type Fault, simulateCall } from "./Fault";
import { createStore, type Store } from "./Store";

type SystemPage =
  "app" | "notifications" | "channel" | "alarms" | "subscriptions";

export interface SystemSettingsState {
  openedPages: SystemPage[];
  fault: Fault;
}

export type FakeSystemSettings = SystemSettings & Store<SystemSettingsState>;

export function createFakeSystemSettings(
  initial?: Partial<SystemSettingsState>,
): FakeSystemSettings {
  const store = createStore<SystemSettingsState>(
    { openedPages: [], fault: "none" },
    initial,
  );

  async function openPage(page: SystemPage): Promise<void> {
    await simulateCall(`Opening system page "${page}"`, store.getState().fault);
    store.setState({ openedPages: [...store.getState().openedPages, page] });
  }

  return {
    ...store,
    openAppSettings: () => openPage("app"),
    openNotificationSettings: () => openPage("notifications"),
    openChannelSettings: () => openPage("channel"),
    openAlarmSettings: () => openPage("alarms"),
    openSubscriptions: () => openPage("subscriptions"),
  };
}
