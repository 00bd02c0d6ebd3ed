import path from "node:path";

import { encode } from "qoa-format";

import type { VoiceSelection } from "../../../src/core/voice/clipNames";
import {
  getSegmentPath,
  listSegments,
  MINUTES_PER_DAY,
  type Segment,
  SEGMENT_SAMPLE_RATE_HZ,
} from "../../../src/core/voice/segments";
import { VOICES_DIRECTORY, writeAsset } from "../assetFiles";
import { createSynthesizer } from "./createSynthesizer";
import { masterSegment } from "./masterSegment";
import { synthesizeSegment } from "./synthesizeSegment";
import { getSpeaker, VOICE_PROFILES } from "./voiceProfiles";

/** Writes every segment of one voice in one language. */
export async function generateVoice(
  selection: VoiceSelection,
  lingwareDirectory: string,
): Promise<void> {
  const { voiceId, language } = selection;
  const profile = VOICE_PROFILES[voiceId];
  const synthesize = await createSynthesizer(
    getSpeaker(profile, language).lingwareFiles.map((fileName) =>
      path.join(lingwareDirectory, fileName),
    ),
  );
  for (const [segmentPath, segment] of collectSegments(selection)) {
    const speech = synthesizeSegment(synthesize, profile, language, segment);
    const bytes = encode({
      sampleRate: SEGMENT_SAMPLE_RATE_HZ,
      channelData: [masterSegment(speech, profile)],
    });
    writeAsset(path.join(VOICES_DIRECTORY, segmentPath), bytes);
  }
}

function collectSegments(selection: VoiceSelection): Map<string, Segment> {
  const segments = Array.from({ length: MINUTES_PER_DAY }, (_, minuteOfDay) =>
    listSegments(selection.language, minuteOfDay),
  ).flat();
  return new Map(
    segments.map((segment) => [getSegmentPath(selection, segment), segment]),
  );
}
