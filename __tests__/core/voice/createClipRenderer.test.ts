import { encode } from "qoa-format";
import { WaveFile } from "wavefile";

import { createClipRenderer } from "../../../src/core/voice/createClipRenderer";

const SELECTION = { voiceId: "amber", language: "de" } as const;
const SAMPLES_PER_MS = 16;

function encodeSegment(level: number, durationMs: number, sampleRate = 16000) {
  const samples = new Float32Array(durationMs * SAMPLES_PER_MS).fill(level);
  return encode({ sampleRate, channelData: [samples] });
}

function createSegmentReader() {
  const segments: Record<string, Uint8Array> = {
    "amber/de/full_hour_14.qoa": encodeSegment(0.3, 400),
    "amber/de/hour_14.qoa": encodeSegment(0.1, 100),
    "amber/de/minute_05.qoa": encodeSegment(0.2, 50),
    "amber/de/minute_10.qoa": encodeSegment(0.2, 50),
  };
  return jest.fn(async (segmentPath: string) => {
    if (!(segmentPath in segments)) {
      throw new Error("ENOENT");
    }
    return segments[segmentPath];
  });
}

/** Returns the clip as runs of [level, durationMs], sampled every 10 ms. */
function listLevelRuns(clip: Uint8Array) {
  const samples = new WaveFile(clip).getSamples();
  const runs: [number, number][] = [];
  for (let timeMs = 5; timeMs * SAMPLES_PER_MS < samples.length; timeMs += 10) {
    const level = Math.round(samples[timeMs * SAMPLES_PER_MS] / 3277) / 10;
    if (runs.at(-1)?.[0] !== level) {
      runs.push([level, 0]);
    }
    runs[runs.length - 1][1] += 10;
  }
  return runs;
}

describe("createClipRenderer", () => {
  it("renders a full hour from one segment after 150 ms of silence", async () => {
    const clip = await createClipRenderer(createSegmentReader())(
      SELECTION,
      840,
    );

    expect(listLevelRuns(clip)).toEqual([
      [0, 150],
      [0.3, 400],
      [0, 30],
    ]);
  });

  it("joins the hour and the minute with a 30 ms gap", async () => {
    const clip = await createClipRenderer(createSegmentReader())(
      SELECTION,
      845,
    );

    expect(listLevelRuns(clip)).toEqual([
      [0, 150],
      [0.1, 100],
      [0, 30],
      [0.2, 50],
      [0, 30],
    ]);
  });

  it("renders mono 16-bit linear PCM at 16 kHz", async () => {
    const clip = await createClipRenderer(createSegmentReader())(
      SELECTION,
      840,
    );

    expect(new WaveFile(clip).fmt).toMatchObject({
      audioFormat: 1,
      numChannels: 1,
      bitsPerSample: 16,
      sampleRate: 16000,
    });
  });

  it("reads each segment once across concurrent and later clips", async () => {
    const readSegment = createSegmentReader();
    const renderClip = createClipRenderer(readSegment);

    await Promise.all([renderClip(SELECTION, 845), renderClip(SELECTION, 850)]);
    await renderClip(SELECTION, 845);

    expect(readSegment.mock.calls.flat()).toEqual([
      "amber/de/hour_14.qoa",
      "amber/de/minute_05.qoa",
      "amber/de/minute_10.qoa",
    ]);
  });

  it("reads a segment again after a failed read", async () => {
    const readSegment = createSegmentReader().mockRejectedValueOnce(
      new Error("EIO"),
    );
    const renderClip = createClipRenderer(readSegment);
    await expect(renderClip(SELECTION, 840)).rejects.toThrow("EIO");

    await expect(renderClip(SELECTION, 840)).resolves.toBeInstanceOf(
      Uint8Array,
    );
  });

  it("accepts a segment that is a view into a larger buffer", async () => {
    const view = Uint8Array.of(9, 9, 9, ...encodeSegment(0.3, 400)).subarray(3);

    const clip = await createClipRenderer(async () => view)(SELECTION, 840);

    expect(listLevelRuns(clip)).toContainEqual([0.3, 400]);
  });

  it("rejects with the path of a missing segment", async () => {
    const renderClip = createClipRenderer(createSegmentReader());

    await expect(renderClip(SELECTION, 855)).rejects.toThrow(
      "Cannot load voice segment amber/de/minute_15.qoa: Error: ENOENT",
    );
  });

  it.each([
    ["is empty", new Uint8Array(), "found 0 bytes"],
    [
      "is truncated",
      encodeSegment(0.3, 400).slice(0, -8),
      "expected 2616 bytes for 6400 samples, found 2608",
    ],
    [
      "has a corrupt signature",
      encodeSegment(0.3, 400).fill(0, 0, 4),
      "Not a QOA file",
    ],
    [
      "has a corrupt sample count",
      encodeSegment(0.3, 400).fill(255, 4, 8),
      "for 4294967295 samples",
    ],
    [
      "has a corrupt frame header",
      encodeSegment(0.3, 400).fill(0, 100),
      "invalid frame header",
    ],
    [
      "has another sample rate",
      encodeSegment(0.3, 400, 8000),
      "found 1 at 8000 Hz",
    ],
  ])("rejects a segment that %s", async (_description, bytes, message) => {
    const renderClip = createClipRenderer(async () => bytes);

    await expect(renderClip(SELECTION, 840)).rejects.toThrow(message);
  });

  it.each([-1, 1440, 0.5, NaN])(
    "rejects minuteOfDay %p",
    async (minuteOfDay) => {
      const renderClip = createClipRenderer(createSegmentReader());

      await expect(renderClip(SELECTION, minuteOfDay)).rejects.toThrow(
        RangeError,
      );
    },
  );
});
