import { decode } from "qoa-format";

import { SEGMENT_SAMPLE_RATE_HZ } from "./segments";
import { convertToPcm16 } from "./wav";

// The layout of a mono QOA file: https://qoaformat.org
const FILE_HEADER_BYTES = 8;
const SAMPLE_COUNT_OFFSET = 4;
const FRAME_HEADER_BYTES = 24;
const SAMPLES_PER_FRAME = 5120;
const SLICE_BYTES = 8;
const SAMPLES_PER_SLICE = 20;

/** Decodes a mono QOA file. Throws if its length, headers or sample rate are invalid. */
export function decodeSegment(bytes: Uint8Array): Int16Array {
  assertByteLength(bytes);
  const { sampleRate, channelData } = decode(bytes);
  const [samples] = channelData;
  if (!samples || sampleRate !== SEGMENT_SAMPLE_RATE_HZ) {
    throw new Error(
      `expected 1 channel at ${SEGMENT_SAMPLE_RATE_HZ} Hz, found ${channelData.length} at ${sampleRate} Hz`,
    );
  }
  return convertToPcm16(samples);
}

/** The decoder allocates the declared sample count, up to 16 GB, without validating it. */
function assertByteLength(bytes: Uint8Array): void {
  if (bytes.length < FILE_HEADER_BYTES) {
    throw new Error(`expected a QOA header, found ${bytes.length} bytes`);
  }
  const header = new DataView(bytes.buffer, bytes.byteOffset);
  const sampleCount = header.getUint32(SAMPLE_COUNT_OFFSET);
  const expectedLength =
    FILE_HEADER_BYTES +
    Math.ceil(sampleCount / SAMPLES_PER_FRAME) * FRAME_HEADER_BYTES +
    Math.ceil(sampleCount / SAMPLES_PER_SLICE) * SLICE_BYTES;
  if (bytes.length !== expectedLength) {
    throw new Error(
      `expected ${expectedLength} bytes for ${sampleCount} samples, found ${bytes.length}`,
    );
  }
}
