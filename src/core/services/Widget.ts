import type {
  WidgetPauseChange,
  WidgetSnapshot,
} from "../../models/WidgetSnapshot";

export interface Widget {
  /** Stores the snapshot and redraws the widgets. */
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  /** Does not consume the change. `null` if the button was never pressed. */
  readPauseChange(): Promise<WidgetPauseChange | null>;
  /** Deletes the snapshot and the pause change. */
  clear(): Promise<void>;
}
