import type { Scheduler } from "./scheduling/createScheduler";
import type { SchedulingContext } from "./scheduling/SchedulingContext";
import type { Observable } from "./state/createObservable";
import type { DeviceState } from "./state/DeviceState";
import type { RecordsUpdater } from "./storage/createRecordStore";

/** The process-wide state and operations that the UI and the background handlers share. */
export interface AppRuntime extends SchedulingContext {
  scheduler: Scheduler;
  /** Emits a new object whenever the clock may have changed discontinuously. */
  deviceState: Observable<DeviceState>;
  /** Applies a user's change synchronously; resolves when it is saved and scheduled. */
  changeRecords(updater: RecordsUpdater): Promise<void>;
  /** Loads the records if needed, rebuilds the schedule and verifies the entitlement. */
  handleAppOpened(): Promise<void>;
}
