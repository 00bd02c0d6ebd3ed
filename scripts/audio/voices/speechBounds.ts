import { countSamples } from "../../../src/core/voice/segments";
import type { Language } from "../../../src/models/Language";
import { measureRmsDb, splitFrames } from "../signal/levels";

const FRAME_MS = 10;
/** Longer than any stop closure, and shorter than Pico's pause after a sentence. */
const MIN_SILENCE_MS = 250;
/**
 * How far below the loudest frame the speech ends. The French speaker has the
 * faintest final consonants ("cinq", "heures") and the lowest noise floor.
 */
const SPEECH_RANGE_DB: Record<Language, number> = {
  en: 37,
  es: 37,
  de: 37,
  fr: 43,
};
const PRE_EMPHASIS = 0.9;
const END_MARGIN_MS = 30;

/** Returns the index at which the first run of digital silence in `samples` begins. */
export function findMuteStart(samples: Float32Array): number {
  const isSilent = Array.from(samples, (sample) => sample === 0);
  return findRunStart(isSilent, countSamples(MIN_SILENCE_MS));
}

/** Removes the faint noise that follows the last word. */
export function trimTrailingNoise(
  samples: Float32Array,
  language: Language,
): Float32Array {
  // Pre-emphasis weighs final consonants against low-frequency hum.
  const emphasized = samples.map(
    (sample, index) => sample - PRE_EMPHASIS * (samples[index - 1] ?? 0),
  );
  const levelsDb = splitFrames(emphasized, countSamples(FRAME_MS)).map(
    measureRmsDb,
  );
  const thresholdDb = Math.max(...levelsDb) - SPEECH_RANGE_DB[language];
  const isSilent = levelsDb.map((levelDb) => levelDb < thresholdDb);
  const endMs = findRunStart(isSilent, MIN_SILENCE_MS / FRAME_MS) * FRAME_MS;
  return samples.subarray(0, countSamples(endMs + END_MARGIN_MS));
}

/** Pico sometimes omits the final pause, so a shorter run counts if it ends the input. */
function findRunStart(isSilent: boolean[], minLength: number): number {
  let runLength = 0;
  for (const [index, isCurrentSilent] of isSilent.entries()) {
    runLength = isCurrentSilent ? runLength + 1 : 0;
    const isLast = index === isSilent.length - 1;
    if (runLength === minLength || (isLast && runLength > 0)) {
      return index + 1 - runLength;
    }
  }
  throw new Error("The synthesizer output ends before the speech does");
}
