import { SEGMENT_SAMPLE_RATE_HZ } from "../../../src/core/voice/segments";
import { measureRmsDb } from "../signal/levels";
import { TARGET_LOUDNESS_LUFS } from "../signal/loudness";
import { applyEffects } from "../signal/sox";
import type { VoiceProfile } from "./voiceProfiles";

/** Approximates the K-weighting of ITU-R BS.1770, which cannot gate a segment this short. */
const K_WEIGHTING = "highpass 38 0.5q treble 4 1500 0.707q";
/** The K-weighted RMS level of the segments less the loudness of their clip. */
const LOUDNESS_OFFSET_DB = 0.7;
/** sox clips between effects, so the limiter works this far below the final level. */
const HEADROOM_DB = 12;
/** Holds peaks near -5 dBFS after the headroom is restored, with 4 ms of lookahead. */
const LIMITER = "compand 0,0.02 -18,-18,0,-15 0 -90 0.004";
const FADES = "fade h 0.012 reverse fade h 0.012 reverse";

/** Applies the timbre of `profile`, the target loudness and the fades. */
export function masterSegment(
  samples: Float32Array,
  profile: VoiceProfile,
): Float32Array {
  const equalized = applyEffects(
    samples,
    SEGMENT_SAMPLE_RATE_HZ,
    `speed ${profile.formantRatio} rate -v ${SEGMENT_SAMPLE_RATE_HZ} highpass 80 bass -9 700 0.6s treble ${profile.trebleDb} 3000`,
  );
  const levelDb = measureRmsDb(
    applyEffects(equalized, SEGMENT_SAMPLE_RATE_HZ, K_WEIGHTING),
  );
  const gainDb = TARGET_LOUDNESS_LUFS + LOUDNESS_OFFSET_DB - levelDb;
  return applyEffects(
    equalized,
    SEGMENT_SAMPLE_RATE_HZ,
    `gain ${gainDb - HEADROOM_DB} ${LIMITER} gain ${HEADROOM_DB} ${FADES}`,
  );
}
