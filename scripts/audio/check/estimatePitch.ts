import { splitFrames } from "../signal/levels";

const MIN_PITCH_HZ = 55;
const MAX_PITCH_HZ = 400;
const FRAME_MS = 50;
/** A frame is voiced if its normalized difference falls below this. */
const VOICING_THRESHOLD = 0.2;

/** Returns the fundamental frequency of each voiced frame, by the YIN algorithm. */
export function estimatePitchesHz(
  samples: Float32Array,
  sampleRateHz: number,
): number[] {
  const minLag = Math.floor(sampleRateHz / MAX_PITCH_HZ);
  const maxLag = Math.ceil(sampleRateHz / MIN_PITCH_HZ);
  return splitFrames(samples, (FRAME_MS * sampleRateHz) / 1000)
    .map((frame) => findPeriod(frame, minLag, maxLag))
    .filter((period) => period !== null)
    .map((period) => sampleRateHz / period);
}

/** Returns the lag of the first minimum below the threshold, or null for an unvoiced frame. */
function findPeriod(
  frame: Float32Array,
  minLag: number,
  maxLag: number,
): number | null {
  const analysisWindow = frame.subarray(0, frame.length - maxLag);
  let differenceSum = 0;
  let previous = Infinity;
  for (let lag = 1; lag <= maxLag; lag++) {
    const difference = sumSquaredDifferences(
      analysisWindow,
      frame.subarray(lag),
    );
    differenceSum += difference;
    const normalized = (difference * lag) / differenceSum;
    if (lag > minLag && previous < VOICING_THRESHOLD && normalized > previous) {
      return lag - 1;
    }
    previous = normalized;
  }
  return null;
}

function sumSquaredDifferences(
  first: Float32Array,
  second: Float32Array,
): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    sum += ((first[index] ?? 0) - (second[index] ?? 0)) ** 2;
  }
  return sum;
}
