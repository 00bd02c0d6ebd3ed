import { WaveFile } from "wavefile";

/** Decodes a mono, 16-bit WAV file into samples from -1 to 1. */
export function decodeWav(bytes: Uint8Array): {
  samples: Float32Array;
  sampleRateHz: number;
} {
  const wav = new WaveFile(bytes);
  const { sampleRate } = wav.fmt as { sampleRate: number };
  return {
    samples: new Float32Array(wav.getSamples()).map(
      (sample) => sample / 32_768,
    ),
    sampleRateHz: sampleRate,
  };
}
