export interface AudioFiles {
  /** Reads a bundled file; `segmentPath` is relative to assets/audio/voices. */
  readVoiceSegment(segmentPath: string): Promise<Uint8Array>;
  /** File names of the generated clips. */
  listClips(): Promise<string[]>;
  /** Writes atomically: a partial file is never listed or played. */
  writeClip(fileName: string, bytes: Uint8Array): Promise<void>;
  deleteClip(fileName: string): Promise<void>;
}
