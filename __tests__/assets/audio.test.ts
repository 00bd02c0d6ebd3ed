import { readdirSync, readFileSync, statSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";

import { WaveFile } from "wavefile";

import { AUDIO_DIRECTORY, getChimePath, SILENCE_PATH, VOICES_DIRECTORY } from "../../scripts/audio/assetFiles";
import { createClipRenderer } from "../../src/core/voice/createClipRenderer";
import { getSegmentPath, listSegments, MINUTES_PER_DAY } from "../../src/core/voice/segments";
import { LANGUAGES } from "../../src/models/Language";
import { CHIME_IDS, VOICE_IDS } from "../../src/models/Sound";

const SELECTIONS = VOICE_IDS.flatMap((voiceId) => LANGUAGES.map((language) => ({ voiceId, language })));
const MONO_PCM_16 = { audioFormat: 1, numChannels: 1, bitsPerSample: 16 };

function listFiles(directory: string) {
  return readdirSync(directory, { recursive: true, encoding: "utf8" }).filter(
    (filePath) => path.extname(filePath) !== "",
  );
}

function readSegment(segmentPath: string) {
  return readFile(path.join(VOICES_DIRECTORY, segmentPath));
}

describe("chimes", () => {
  it.each(CHIME_IDS)("%s is mono 16-bit linear PCM", (chimeId) => {
    const wav = new WaveFile(readFileSync(getChimePath(chimeId)));

    expect(wav.fmt).toMatchObject(MONO_PCM_16);
  });

  it("all differ", () => {
    const contents = CHIME_IDS.map((chimeId) => readFileSync(getChimePath(chimeId), "base64"));

    expect(new Set(contents).size).toBe(CHIME_IDS.length);
  });
});

describe("the silent file", () => {
  it("holds only zero samples", () => {
    const samples = new WaveFile(readFileSync(SILENCE_PATH)).getSamples();

    expect(new Set(samples)).toEqual(new Set([0]));
  });
});

describe("voices", () => {
  it("have exactly the segments of all 1,440 minutes in every language", () => {
    const expectedPaths = new Set<string>();
    for (const selection of SELECTIONS) {
      for (let minuteOfDay = 0; minuteOfDay < MINUTES_PER_DAY; minuteOfDay++) {
        for (const segment of listSegments(selection.language, minuteOfDay)) {
          expectedPaths.add(getSegmentPath(selection, segment));
        }
      }
    }

    expect(listFiles(VOICES_DIRECTORY).sort()).toEqual([...expectedPaths].map(path.normalize).sort());
  });

  it("render a different clip for each voice and language", async () => {
    const renderClip = createClipRenderer(readSegment);

    const clips = await Promise.all(SELECTIONS.map((selection) => renderClip(selection, 21 * 60 + 5)));

    const contents = clips.map((clip) => Buffer.from(clip).toString("base64"));
    expect(new Set(contents).size).toBe(SELECTIONS.length);
  });
});

describe("bundled audio", () => {
  it("is at most 34 MB", () => {
    const byteCount = listFiles(AUDIO_DIRECTORY).reduce(
      (sum, filePath) => sum + statSync(path.join(AUDIO_DIRECTORY, filePath)).size,
      0,
    );

    expect(byteCount).toBeLessThanOrEqual(34_000_000);
  });
});
