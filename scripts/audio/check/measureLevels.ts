import { measureLoudness, TARGET_LOUDNESS_LUFS } from "../signal/loudness";
import { decodeWav } from "./decodeWav";
import type { Measurement } from "./measurements";

const MAX_TRUE_PEAK_DBTP = -1;

/** Measures the loudness, true peak and duration of each WAV file in `wavs`. */
export function measureLevels(
  subject: string,
  wavs: Uint8Array[],
  limits: { loudnessToleranceLu: number; maxDurationSeconds: number },
): Measurement[] {
  const levels = measureLoudness(wavs);
  return [
    {
      subject,
      metric: "loudness (LUFS)",
      values: levels.map(({ integratedLufs }) => integratedLufs),
      limits: {
        min: TARGET_LOUDNESS_LUFS - limits.loudnessToleranceLu,
        max: TARGET_LOUDNESS_LUFS + limits.loudnessToleranceLu,
      },
    },
    {
      subject,
      metric: "true peak (dBTP)",
      values: levels.map(({ truePeakDbtp }) => truePeakDbtp),
      limits: { max: MAX_TRUE_PEAK_DBTP },
    },
    {
      subject,
      metric: "duration (s)",
      values: wavs
        .map(decodeWav)
        .map(({ samples, sampleRateHz }) => samples.length / sampleRateHz),
      limits: { max: limits.maxDurationSeconds },
    },
  ];
}
