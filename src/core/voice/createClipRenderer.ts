import type { VoiceSelection } from "./clipNames";
import { decodeSegment } from "./decodeSegment";
import {
  countSamples,
  getSegmentPath,
  listSegments,
  SEGMENT_SAMPLE_RATE_HZ,
} from "./segments";
import { encodeWav } from "./wav";

/** Phone speakers can drop the start of a sound while they power up. */
export const LEADING_SILENCE_MS = 150;
const SEGMENT_GAP_MS = 30;

/**
 * Returns a function that renders the announcement of a time as a PCM WAV file.
 * It keeps each decoded segment in memory, so create one per batch of clips.
 *
 * @param readSegment Reads `segmentPath`, relative to assets/audio/voices.
 */
export function createClipRenderer(
  readSegment: (segmentPath: string) => Promise<Uint8Array>,
): (selection: VoiceSelection, minuteOfDay: number) => Promise<Uint8Array> {
  const pcmByPath = new Map<string, Promise<Int16Array>>();

  function loadSegment(segmentPath: string): Promise<Int16Array> {
    const pcm =
      pcmByPath.get(segmentPath) ??
      readSegment(segmentPath)
        .then(decodeSegment)
        .catch((cause: unknown) => {
          pcmByPath.delete(segmentPath);
          throw new Error(
            `Cannot load voice segment ${segmentPath}: ${String(cause)}`,
            { cause },
          );
        });
    pcmByPath.set(segmentPath, pcm);
    return pcm;
  }

  return async (selection, minuteOfDay) => {
    const segments = await Promise.all(
      listSegments(selection.language, minuteOfDay).map((segment) =>
        loadSegment(getSegmentPath(selection, segment)),
      ),
    );
    return encodeWav(joinSegments(segments), SEGMENT_SAMPLE_RATE_HZ);
  };
}

/** Starts with the leading silence, and follows each segment with a gap. */
function joinSegments(segments: Int16Array[]): Int16Array {
  const gapLength = countSamples(SEGMENT_GAP_MS);
  let offset = countSamples(LEADING_SILENCE_MS);
  const clip = new Int16Array(
    segments.reduce((sum, segment) => sum + segment.length + gapLength, offset),
  );
  for (const segment of segments) {
    clip.set(segment, offset);
    offset += segment.length + gapLength;
  }
  return clip;
}
