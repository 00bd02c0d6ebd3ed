export type AudioSource =
  /** The bundled file `<fileBase>.wav`. */
  | { kind: "chime"; fileBase: string }
  /** A clip written through AudioFiles. */
  | { kind: "voice"; fileName: string };

/** Plays previews. Cues are played by the OS. */
export interface AudioPlayer {
  /** Stops the previous playback, then resolves when this one ends or is stopped. */
  play(source: AudioSource): Promise<void>;
  /** Also cancels a playback that is still loading. */
  stop(): void;
}
