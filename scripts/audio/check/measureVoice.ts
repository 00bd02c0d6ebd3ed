import { readdirSync, readFileSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";

import type { VoiceSelection } from "../../../src/core/voice/clipNames";
import { createClipRenderer } from "../../../src/core/voice/createClipRenderer";
import { decodeSegment } from "../../../src/core/voice/decodeSegment";
import { getVoice, type VoiceId } from "../../../src/models/Sound";
import { VOICES_DIRECTORY } from "../assetFiles";
import { VOICE_PROFILES } from "../voices/voiceProfiles";
import { decodeWav } from "./decodeWav";
import { estimatePitchesHz } from "./estimatePitch";
import { measureLevels } from "./measureLevels";
import type { Measurement } from "./measurements";
import { getExpectedTranscript, recognizeTimes } from "./recognizeTimes";

const LEVEL_LIMITS = { loudnessToleranceLu: 1.5, maxDurationSeconds: 4 };
const PITCH_TOLERANCE = 0.15;
/** -54 dBFS. A larger step between a segment and the silence beside it may click. */
const MAX_JOIN_STEP = 64;
const MIN_RECOGNIZED_PERCENT = 90;

/** Every full hour and every minute, the hours in rotation: each segment occurs at least once. */
const COVERING_TIMES = [
  ...Array.from({ length: 24 }, (_, hour) => hour * 60),
  ...Array.from({ length: 59 }, (_, index) => (index % 24) * 60 + index + 1),
];
const FIVE_MINUTE_MARKS = Array.from({ length: 144 }, (_, index) => index * 5);

export async function measureVoice(
  selection: VoiceSelection,
): Promise<Measurement[]> {
  const subject = `${selection.voiceId} (${selection.language})`;
  const clips = await renderClips(selection, COVERING_TIMES);
  const { pitchHz } = VOICE_PROFILES[selection.voiceId];
  return [
    ...measureLevels(subject, clips, LEVEL_LIMITS),
    {
      subject,
      metric: "pitch (Hz)",
      values: [measureMedianPitchHz(clips)],
      limits: {
        min: pitchHz * (1 - PITCH_TOLERANCE),
        max: pitchHz * (1 + PITCH_TOLERANCE),
      },
    },
    {
      subject,
      metric: "join step (LSB)",
      values: listJoinSteps(selection),
      limits: { max: MAX_JOIN_STEP },
    },
  ];
}

export async function measureRecognition(
  voiceId: VoiceId,
): Promise<Measurement> {
  const transcripts = recognizeTimes(
    await renderClips({ voiceId, language: "en" }, FIVE_MINUTE_MARKS),
  );
  const recognizedCount = FIVE_MINUTE_MARKS.filter(
    (minuteOfDay, index) =>
      transcripts[index] === getExpectedTranscript(minuteOfDay),
  ).length;
  return {
    subject: voiceId,
    metric: "recognized (%)",
    values: [(100 * recognizedCount) / FIVE_MINUTE_MARKS.length],
    limits: { min: MIN_RECOGNIZED_PERCENT },
  };
}

function renderClips(
  selection: VoiceSelection,
  minutesOfDay: number[],
): Promise<Uint8Array[]> {
  const renderClip = createClipRenderer((segmentPath) =>
    readFile(path.join(VOICES_DIRECTORY, segmentPath)),
  );
  return Promise.all(
    minutesOfDay.map((minuteOfDay) => renderClip(selection, minuteOfDay)),
  );
}

function measureMedianPitchHz(clips: Uint8Array[]): number {
  const pitchesHz = clips
    .map(decodeWav)
    .flatMap(({ samples, sampleRateHz }) =>
      estimatePitchesHz(samples, sampleRateHz),
    )
    .sort((first, second) => first - second);
  return pitchesHz[Math.floor(pitchesHz.length / 2)] ?? NaN;
}

/** Clips have silence around each segment, so its first and last samples are the steps. */
function listJoinSteps({ voiceId, language }: VoiceSelection): number[] {
  const directory = path.join(
    VOICES_DIRECTORY,
    getVoice(voiceId).fileBase,
    language,
  );
  return readdirSync(directory)
    .map((fileName) =>
      decodeSegment(readFileSync(path.join(directory, fileName))),
    )
    .flatMap((pcm) => [...pcm.subarray(0, 1), ...pcm.subarray(-1)])
    .map(Math.abs);
}
