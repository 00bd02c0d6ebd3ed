import type { AppRuntime } from "../../src/core/AppRuntime";
import type { SystemEvent } from "../../src/core/services/Lifecycle";
import type { FakeServices } from "../fakes/createFakeServices";
import { createAndroidModel } from "./createAndroidModel";
import { createIosModel } from "./createIosModel";
import { type AppProcess, launchProcess } from "./launchProcess";
import type { Notification } from "./notifeeTypes";
import type { Alert, OsModel, OsState } from "./OsModel";

interface Delivery extends Alert, Pick<Notification, "title" | "body"> {
  id: string;
  timeMs: number;
}

/** A phone with the app installed. `Date.now()` must be frozen, so that only `advanceTo` moves the time. */
export class SimulatedDevice {
  readonly os: OsModel;
  readonly state: OsState = {
    isPermitted: true,
    canScheduleExactly: true,
    alarmDelayMs: 0,
    voiceClipPrefix: "",
    displayed: new Map(),
  };
  /** Every notification that the OS posted, oldest first. */
  readonly deliveries: Delivery[] = [];
  /** Whether the OS runs the background refresh that the app requests. */
  grantsBackgroundRefresh = false;
  /** Runs before each call from the app to the device. */
  beforeCall: (methodName: string) => void = () => {};

  private process: AppProcess | null = null;
  private readonly isAndroid: boolean;

  constructor(readonly fakes: FakeServices) {
    this.isAndroid = fakes.platformName === "android";
    const createModel = this.isAndroid ? createAndroidModel : createIosModel;
    this.os = createModel({ ...fakes, state: this.state });
    fakes.lifecycle.setState({ isInForeground: false });
  }

  async openApp(): Promise<AppRuntime> {
    this.fakes.lifecycle.setState({ isInForeground: true });
    const { runtime } = this.ensureProcess();
    await waitUntilIdle();
    return runtime;
  }

  /** Ends the process at once, as the OS does when it needs memory. */
  killProcess(): void {
    this.process?.kill();
    this.process = null;
    this.fakes.lifecycle.setState({ isInForeground: false });
  }

  /** Launches the process in the background if needed. */
  async emitSystemEvent(event: SystemEvent): Promise<void> {
    this.ensureProcess();
    await this.fakes.lifecycle.emitSystemEvent(event);
    await waitUntilIdle();
  }

  async pressWidgetButton(): Promise<void> {
    const { widget } = this.fakes;
    const action = widget.getCurrentEntry()?.button?.action;
    // The iOS intent removes the pending requests before the rebuild starts.
    if (!this.isAndroid && action === "pause") {
      this.os.listTriggerIds().forEach(this.os.removeTrigger);
    }
    this.ensureProcess();
    await widget.pressButton();
    await waitUntilIdle();
  }

  /** iOS launches no process for a time zone change. */
  async changeTimeZone(timeZone: string): Promise<void> {
    this.fakes.clock.setState({ timeZone });
    if (this.isAndroid || this.fakes.lifecycle.isInForeground()) {
      await this.emitSystemEvent("timeZoneChanged");
    }
  }

  /** Powers off now and boots at `bootMs`. iOS launches no process at boot. */
  async powerOffUntil(bootMs: number): Promise<void> {
    this.killProcess();
    this.os.cancelAlarms();
    this.fakes.clock.setNowMs(bootMs);
    if (this.isAndroid) {
      await this.emitSystemEvent("boot");
    }
  }

  /** Fires each trigger and granted refresh up to and including `endMs`. */
  async advanceTo(endMs: number): Promise<void> {
    const { clock, lifecycle } = this.fakes;
    while (clock.getNowMs() < endMs) {
      const refreshMs = this.grantsBackgroundRefresh
        ? (lifecycle.getState().backgroundRefreshAtMs ?? Infinity)
        : Infinity;
      const nextMs = Math.min(this.os.getNextCheckMs(), refreshMs, endMs);
      clock.setNowMs(Math.max(nextMs, clock.getNowMs()));
      this.os.removeExpiredNotifications();
      await this.fireDueTriggers();
      if (refreshMs <= nextMs) {
        lifecycle.setState({ backgroundRefreshAtMs: null });
        await this.emitSystemEvent("backgroundRefresh");
      }
    }
  }

  private async fireDueTriggers(): Promise<void> {
    for (const { id, notification } of this.os.takeDueTriggers()) {
      this.postNotification(id, notification);
      // iOS runs no code for a delivery in the background.
      if (this.isAndroid || this.fakes.lifecycle.isInForeground()) {
        await this.ensureProcess().emitDelivered(notification);
        await waitUntilIdle();
      }
    }
  }

  private postNotification(id: string, notification: Notification): void {
    const alert = this.os.postNotification(id, notification);
    if (alert !== null) {
      const { title, body } = notification;
      const timeMs = this.fakes.clock.getNowMs();
      this.deliveries.push({ id, timeMs, title, body, ...alert });
    }
  }

  private ensureProcess(): AppProcess {
    this.process ??= launchProcess({
      fakes: this.fakes,
      os: this.os,
      state: this.state,
      postNotification: (id, notification) =>
        this.postNotification(id, notification),
      beforeCall: (methodName) => this.beforeCall(methodName),
    });
    return this.process;
  }
}

/** The fakes and models use no timers, so all their work ends with the microtask queue. */
function waitUntilIdle(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
