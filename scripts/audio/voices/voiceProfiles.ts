import type { Language } from "../../../src/models/Language";
import type { VoiceId } from "../../../src/models/Sound";
import { type Speaker, SPEAKERS } from "./speakers";

/** Derives a voice from the Pico speaker of each language. */
export interface VoiceProfile {
  accent: "en-US" | "en-GB";
  /** The target median fundamental frequency. */
  pitchHz: number;
  /** Scales the formants by resampling. Above 1.06, intelligibility drops. */
  formantRatio: number;
  /** Scales the speaking rate. */
  rate: number;
  trebleDb: number;
}

// prettier-ignore
export const VOICE_PROFILES: Record<VoiceId, VoiceProfile> = {
  amber:  { accent: "en-US", pitchHz: 172, formantRatio: 1.00, rate: 1.00, trebleDb:  0 },
  cedar:  { accent: "en-GB", pitchHz: 118, formantRatio: 0.87, rate: 1.00, trebleDb:  0 },
  willow: { accent: "en-GB", pitchHz: 186, formantRatio: 1.06, rate: 0.90, trebleDb:  0 },
  oak:    { accent: "en-US", pitchHz: 104, formantRatio: 0.83, rate: 0.90, trebleDb:  2 },
  lark:   { accent: "en-US", pitchHz: 212, formantRatio: 1.04, rate: 1.05, trebleDb:  2 },
  sage:   { accent: "en-GB", pitchHz: 155, formantRatio: 0.95, rate: 0.85, trebleDb: -3 },
  flint:  { accent: "en-US", pitchHz: 132, formantRatio: 0.90, rate: 1.10, trebleDb:  3 },
  fern:   { accent: "en-GB", pitchHz: 232, formantRatio: 1.02, rate: 0.92, trebleDb: -2 },
  basalt: { accent: "en-GB", pitchHz:  92, formantRatio: 0.88, rate: 0.92, trebleDb:  2 },
  moss:   { accent: "en-US", pitchHz: 145, formantRatio: 1.02, rate: 0.88, trebleDb: -3 },
  iris:   { accent: "en-US", pitchHz: 195, formantRatio: 0.94, rate: 0.95, trebleDb: -2 },
  reed:   { accent: "en-GB", pitchHz: 140, formantRatio: 0.85, rate: 1.10, trebleDb:  3 },
};

export function getSpeaker(profile: VoiceProfile, language: Language): Speaker {
  return SPEAKERS[language === "en" ? profile.accent : language];
}
