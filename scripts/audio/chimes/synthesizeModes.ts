/** One vibration mode of a struck object: an exponentially decaying sinusoid. */
export interface Mode {
  frequencyHz: number;
  amplitude: number;
  /** The time in which the amplitude falls to 1/e. */
  decayMs: number;
}

/** Keeps the sum of the modes below full scale. */
const OUTPUT_GAIN = 0.2;

export function synthesizeModes(
  modes: Mode[],
  durationMs: number,
  sampleRateHz: number,
): Float32Array {
  const length = Math.round((durationMs * sampleRateHz) / 1000);
  return Float32Array.from({ length }, (_, index) => {
    const timeSeconds = index / sampleRateHz;
    const sum = modes.reduce(
      (total, mode) => total + getModeSample(mode, timeSeconds),
      0,
    );
    return sum * OUTPUT_GAIN;
  });
}

function getModeSample(mode: Mode, timeSeconds: number): number {
  const envelope = Math.exp((-timeSeconds * 1000) / mode.decayMs);
  const phase = 2 * Math.PI * mode.frequencyHz * timeSeconds;
  return mode.amplitude * envelope * Math.sin(phase);
}
