import type { PlatformName } from "../../src/core/services/AppServices";
import type { Clock } from "../../src/core/services/Clock";
import type { Widget } from "../../src/core/services/Widget";
import type {
  WidgetEntry,
  WidgetPauseChange,
  WidgetSnapshot,
} from "../../src/models/WidgetSnapshot";
import type { FakeLifecycle } from "./FakeLifecycle";
import type { FakeNotifications } from "./FakeNotifications";
import { type Fault, simulateCall } from "./Fault";
import { createStore, type Store } from "./Store";

export interface WidgetState {
  snapshot: WidgetSnapshot | null;
  pauseChange: WidgetPauseChange | null;
  fault: Fault;
}

export interface FakeWidget extends Widget, Store<WidgetState> {
  /** The entry that the native widget draws now; `null` without a snapshot. */
  getCurrentEntry(): WidgetEntry | null;
  /** Stores the pause change, then awaits the app's "widgetButton" handler. */
  pressButton(): Promise<void>;
  pressBody(): void;
}

interface WidgetDependencies {
  platformName: PlatformName;
  clock: Clock;
  lifecycle: FakeLifecycle;
  notifications: FakeNotifications;
}

export function createFakeWidget(
  { platformName, clock, lifecycle, notifications }: WidgetDependencies,
  initial?: Partial<WidgetState>,
): FakeWidget {
  const store = createStore<WidgetState>(
    { snapshot: null, pauseChange: null, fault: "none" },
    initial,
  );

  function getCurrentEntry(): WidgetEntry | null {
    const { snapshot, pauseChange } = store.getState();
    if (snapshot === null) {
      return null;
    }
    if (
      pauseChange?.paused &&
      pauseChange.changedAtMs !== snapshot.processedChangeAtMs
    ) {
      return snapshot.pausedEntry;
    }
    const nowMs = clock.getNowMs();
    const startedEntries = snapshot.entries.filter(
      (entry, index) => index === 0 || entry.startMs <= nowMs,
    );
    return startedEntries.at(-1) ?? null;
  }

  return {
    ...store,
    async writeSnapshot(snapshot) {
      await simulateCall("widget.writeSnapshot", store.getState().fault);
      store.setState({ snapshot });
    },
    async readPauseChange() {
      await simulateCall("widget.readPauseChange", store.getState().fault);
      return store.getState().pauseChange;
    },
    async clear() {
      await simulateCall("widget.clear", store.getState().fault);
      store.setState({ snapshot: null, pauseChange: null });
    },
    getCurrentEntry,
    async pressButton() {
      const button = getCurrentEntry()?.button;
      if (!button) {
        throw new Error("The current widget entry has no button");
      }
      const paused = button.action === "pause";
      store.setState({
        pauseChange: { paused, changedAtMs: clock.getNowMs() },
      });
      // The iOS intent removes the pending requests before the rebuild starts.
      if (paused && platformName === "ios") {
        notifications.setState({ triggers: [] });
      }
      await lifecycle.emitSystemEvent("widgetButton");
    },
    pressBody() {
      lifecycle.setState({ isInForeground: true });
      lifecycle.emitHomeRequest();
    },
  };
}
