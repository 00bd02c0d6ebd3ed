export function measureRmsDb(samples: Float32Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return 10 * Math.log10(energy / samples.length);
}

/** Splits `samples` into consecutive frames of `frameLength`, without the remainder. */
export function splitFrames(
  samples: Float32Array,
  frameLength: number,
): Float32Array[] {
  const length = Math.floor(samples.length / frameLength);
  return Array.from({ length }, (_, index) =>
    samples.subarray(index * frameLength, (index + 1) * frameLength),
  );
}
