import type { ChimeId } from "../../../src/models/Sound";
import type { Note } from "./encodeMidi";
import type { Mode } from "./synthesizeModes";

interface RecipeBase {
  durationMs: number;
  /** The sox effects that shape the attack and the room. */
  effects: string;
}

interface MidiRecipe extends RecipeBase {
  /** Zero-based General MIDI program. */
  program: number;
  notes: Note[];
}

interface ModalRecipe extends RecipeBase {
  modes: Mode[];
}

export type ChimeRecipe = MidiRecipe | ModalRecipe;

const SMALL_ROOM = "fade h 0.003 reverb 30 70 50 0 10 -6";

export const CHIME_RECIPES: Record<ChimeId, ChimeRecipe> = {
  // E5 over its lower octave. The upper modes decay first, and the detuned
  // pairs beat slowly, as in a cast bell.
  softBell: {
    durationMs: 2400,
    effects: "fade h 0.009 reverb 35 70 60 0 15 -10",
    modes: [
      { frequencyHz: 329.6, amplitude: 0.3, decayMs: 900 },
      { frequencyHz: 659.3, amplitude: 1, decayMs: 650 },
      { frequencyHz: 660.6, amplitude: 0.16, decayMs: 800 },
      { frequencyHz: 1319.4, amplitude: 0.24, decayMs: 380 },
      { frequencyHz: 1321.7, amplitude: 0.06, decayMs: 450 },
      { frequencyHz: 1981, amplitude: 0.1, decayMs: 220 },
      { frequencyHz: 2748, amplitude: 0.045, decayMs: 110 },
      { frequencyHz: 3579, amplitude: 0.015, decayMs: 60 },
    ],
  },
  marimba: {
    durationMs: 1400,
    effects: SMALL_ROOM,
    program: 12,
    notes: [
      { pitch: 73, startMs: 0, velocity: 60 },
      { pitch: 69, startMs: 260, velocity: 64 },
    ],
  },
  singingBowl: {
    durationMs: 2480,
    effects: "fade h 0.06",
    modes: [
      { frequencyHz: 523.3, amplitude: 1, decayMs: 2200 },
      { frequencyHz: 525.7, amplitude: 0.35, decayMs: 2200 },
      { frequencyHz: 1449, amplitude: 0.3, decayMs: 1300 },
      { frequencyHz: 1453.2, amplitude: 0.12, decayMs: 1300 },
      { frequencyHz: 2712, amplitude: 0.06, decayMs: 600 },
    ],
  },
  kalimba: {
    durationMs: 1200,
    effects: `fade h 0.012 lowpass 3000 ${SMALL_ROOM}`,
    program: 108,
    notes: [{ pitch: 81, startMs: 0, velocity: 64 }],
  },
  harp: {
    durationMs: 2100,
    effects: SMALL_ROOM,
    program: 46,
    notes: [
      { pitch: 72, startMs: 0, velocity: 56 },
      { pitch: 76, startMs: 170, velocity: 58 },
      { pitch: 79, startMs: 340, velocity: 62 },
    ],
  },
  celesta: {
    durationMs: 1900,
    effects: SMALL_ROOM,
    program: 8,
    notes: [
      { pitch: 74, startMs: 0, velocity: 56 },
      { pitch: 81, startMs: 200, velocity: 60 },
    ],
  },
  musicBox: {
    durationMs: 2100,
    effects: `lowpass 2400 ${SMALL_ROOM}`,
    program: 10,
    notes: [
      { pitch: 79, startMs: 0, velocity: 60 },
      { pitch: 81, startMs: 210, velocity: 54 },
      { pitch: 77, startMs: 520, velocity: 60 },
    ],
  },
  vibraphone: {
    durationMs: 2400,
    effects: `tremolo 4.5 40 ${SMALL_ROOM}`,
    program: 11,
    notes: [
      { pitch: 72, startMs: 0, velocity: 58 },
      { pitch: 77, startMs: 70, velocity: 54 },
    ],
  },
  electricPiano: {
    durationMs: 1900,
    effects: SMALL_ROOM,
    program: 4,
    notes: [
      { pitch: 73, startMs: 0, velocity: 54 },
      { pitch: 77, startMs: 8, velocity: 50 },
      { pitch: 80, startMs: 16, velocity: 52 },
    ],
  },
  guitar: {
    durationMs: 1900,
    effects: `fade h 0.012 lowpass 1500 ${SMALL_ROOM}`,
    program: 24,
    notes: [{ pitch: 74, startMs: 0, velocity: 60 }],
  },
  steelPan: {
    durationMs: 1500,
    effects: "fade h 0.008 lowpass 1200 reverb 55 70 70 0 15 -3",
    program: 114,
    notes: [
      { pitch: 74, startMs: 0, velocity: 52 },
      { pitch: 74, startMs: 150, velocity: 46 },
      { pitch: 78, startMs: 330, velocity: 58 },
    ],
  },
  towerBell: {
    durationMs: 2480,
    effects: "fade h 0.02 lowpass 1400 reverb 80 60 100 0 40 0",
    program: 14,
    notes: [{ pitch: 57, startMs: 0, velocity: 60 }],
  },
};
