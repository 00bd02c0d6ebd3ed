/** A bundled chime, or the WAV bytes of a generated clip. */
export type AudioData =
  { kind: "chime"; fileBase: string } | { kind: "clip"; bytes: Uint8Array };

/** Plays `data`, and resolves when playback ends or `signal` aborts. */
export type AudioOutput = (
  data: AudioData,
  signal?: AbortSignal,
) => Promise<void>;
