import { LEADING_SILENCE_MS } from "../../../src/core/voice/createClipRenderer";
import { convertToPcm16, encodeWav } from "../../../src/core/voice/wav";
import type { ChimeId } from "../../../src/models/Sound";
import { getChimePath, SILENCE_PATH, writeAsset } from "../assetFiles";
import {
  type Loudness,
  measureLoudness,
  TARGET_LOUDNESS_LUFS,
} from "../signal/loudness";
import { applyEffects } from "../signal/sox";
import { CHIME_RECIPES, type ChimeRecipe } from "./chimeRecipes";
import { encodeMidi } from "./encodeMidi";
import { renderMidi } from "./renderMidi";
import { synthesizeModes } from "./synthesizeModes";

const SAMPLE_RATE_HZ = 22_050;
const FADE_OUT_FRACTION = 0.5;

export function generateChime(chimeId: ChimeId): void {
  const samples = normalizeLoudness(renderChime(CHIME_RECIPES[chimeId]));
  writeAsset(getChimePath(chimeId), encodeChime(samples));
}

/** Writes one second of silence: iOS vibrates only for a notification with a sound. */
export function generateSilence(): void {
  writeAsset(SILENCE_PATH, encodeChime(new Float32Array(SAMPLE_RATE_HZ)));
}

function renderChime(recipe: ChimeRecipe): Float32Array {
  const fadeOutSeconds = (recipe.durationMs * FADE_OUT_FRACTION) / 1000;
  const effects = [
    recipe.effects,
    "highpass 300 lowpass 5000",
    `reverse fade h ${fadeOutSeconds} reverse`,
    // Lifts quiet instruments clear of the loudness meter's absolute gate.
    "gain -n -6",
    `pad ${LEADING_SILENCE_MS / 1000}`,
  ];
  return applyEffects(renderSource(recipe), SAMPLE_RATE_HZ, effects.join(" "));
}

function renderSource(recipe: ChimeRecipe): Float32Array {
  if ("modes" in recipe) {
    return synthesizeModes(recipe.modes, recipe.durationMs, SAMPLE_RATE_HZ);
  }
  const midi = encodeMidi(recipe.program, recipe.notes, recipe.durationMs);
  const length = (recipe.durationMs * SAMPLE_RATE_HZ) / 1000;
  return renderMidi(midi, SAMPLE_RATE_HZ).subarray(0, length);
}

function normalizeLoudness(samples: Float32Array): Float32Array {
  const [{ integratedLufs }] = measureLoudness([encodeChime(samples)]) as [
    Loudness,
  ];
  const gainDb = TARGET_LOUDNESS_LUFS - integratedLufs;
  return applyEffects(samples, SAMPLE_RATE_HZ, `gain ${gainDb}`);
}

function encodeChime(samples: Float32Array): Uint8Array {
  return encodeWav(convertToPcm16(samples), SAMPLE_RATE_HZ);
}
