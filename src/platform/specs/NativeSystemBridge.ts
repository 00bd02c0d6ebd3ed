import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

export type NativeSystemEvent = {
  taskId: string;
  /** A member of SYSTEM_EVENTS. */
  name: string;
};

export interface Spec extends TurboModule {
  /** Replaces the previous request. */
  requestBackgroundRefresh(earliestMs: number): Promise<void>;
  /** Creates the voice clip directory if needed and resolves to its absolute path. */
  prepareClipDirectory(): Promise<string>;
  /** Android: selects the clips that the voice channel's provider serves. iOS: no effect. */
  setVoiceClipPrefix(prefix: string): Promise<void>;

  /**
   * iOS: emits the queued events through `onSystemEvent`, and later ones as they occur.
   * Android: no effect; events start the headless task "SystemEvent" with `{ name }`.
   */
  startSystemEvents(): void;
  /** iOS: ends the OS task behind an event. Android: no effect. */
  completeSystemEvent(taskId: string, isSuccessful: boolean): void;
  readonly onSystemEvent: CodegenTypes.EventEmitter<NativeSystemEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("SystemBridge");
