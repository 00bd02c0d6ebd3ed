const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const PCM_16_MAX = 32_767;

/** Converts `samples` from -1 to 1 into signed 16-bit integers. */
export function convertToPcm16(samples: Float32Array): Int16Array {
  const pcm = new Int16Array(samples.length);
  samples.forEach((sample, index) => {
    pcm[index] = Math.round(sample * PCM_16_MAX);
  });
  return pcm;
}

/** Returns a mono, 16-bit linear PCM WAV file. */
export function encodeWav(pcm: Int16Array, sampleRateHz: number): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES + pcm.byteLength);
  const header = new DataView(bytes.buffer);
  bytes.set(encodeAscii("RIFF"), 0);
  header.setUint32(4, bytes.length - 8, true); // RIFF chunk size
  bytes.set(encodeAscii("WAVEfmt "), 8);
  header.setUint32(16, 16, true); // fmt chunk size
  header.setUint16(20, 1, true); // linear PCM
  header.setUint16(22, 1, true); // channel count
  header.setUint32(24, sampleRateHz, true);
  header.setUint32(28, sampleRateHz * BYTES_PER_SAMPLE, true); // byte rate
  header.setUint16(32, BYTES_PER_SAMPLE, true); // block alignment
  header.setUint16(34, BYTES_PER_SAMPLE * 8, true); // bit depth
  bytes.set(encodeAscii("data"), 36);
  header.setUint32(40, pcm.byteLength, true);
  // Every supported CPU is little-endian, as WAV is.
  new Int16Array(bytes.buffer, HEADER_BYTES).set(pcm);
  return bytes;
}

function encodeAscii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0));
}
