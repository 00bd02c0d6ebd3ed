import { runTool } from "../runTool";

/** Filters mono `samples` through `effects`, a sox effect chain such as "highpass 80". */
export function applyEffects(
  samples: Float32Array,
  sampleRateHz: number,
  effects: string,
): Float32Array {
  const stream = getStreamArguments(sampleRateHz);
  const args = [...stream, ...stream, ...effects.split(" ")];
  return parseFloat32(runTool("sox", args, samples));
}

/** Reads an audio file, mixed to mono and resampled to `sampleRateHz`. */
export function readMonoSamples(
  filePath: string,
  sampleRateHz: number,
): Float32Array {
  const stream = getStreamArguments(sampleRateHz);
  return parseFloat32(runTool("sox", [filePath, ...stream]));
}

function getStreamArguments(sampleRateHz: number): string[] {
  return ["-t", "f32", "-c", "1", "-r", String(sampleRateHz), "-"];
}

function parseFloat32(bytes: Buffer): Float32Array {
  // The copy aligns the data: a Buffer may start at any offset of its pool.
  return new Float32Array(new Uint8Array(bytes).buffer);
}
