export interface Haptics {
  /** Previews the vibration-only cue. */
  playCuePattern(): void;
}
