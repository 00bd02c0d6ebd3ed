import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { type ChimeId, getChime } from "../../src/models/Sound";

export const AUDIO_DIRECTORY = path.resolve(__dirname, "../../assets/audio");
export const VOICES_DIRECTORY = path.join(AUDIO_DIRECTORY, "voices");
export const SILENCE_PATH = path.join(AUDIO_DIRECTORY, "silence.wav");

export function getChimePath(chimeId: ChimeId): string {
  const fileName = `${getChime(chimeId).fileBase}.wav`;
  return path.join(AUDIO_DIRECTORY, "chimes", fileName);
}

export function writeAsset(filePath: string, bytes: Uint8Array): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, bytes);
}
