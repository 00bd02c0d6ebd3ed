import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /** Stores a JSON-encoded WidgetSnapshot and redraws the widgets. */
  writeSnapshot(snapshotJson: string): Promise<void>;
  /** Resolves to a JSON-encoded WidgetPauseChange, or to `null` if none is stored. */
  readPauseChange(): Promise<string | null>;
  /** Deletes the snapshot and the pause change, and redraws the widgets. */
  clear(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("WidgetBridge");
