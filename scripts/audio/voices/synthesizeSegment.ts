import { countSamples, type Segment } from "../../../src/core/voice/segments";
import type { Language } from "../../../src/models/Language";
import type { Synthesizer } from "./createSynthesizer";
import { getSegmentText } from "./phrases";
import { findMuteStart, trimTrailingNoise } from "./speechBounds";
import { getSpeaker, type VoiceProfile } from "./voiceProfiles";

/** Leaves headroom for the equalizer. */
const VOLUME_LEVEL = 40;
/** Pico applies a volume tag this long before the word that follows it. */
const VOLUME_LEAD_MS = 30;

/**
 * Hours and minutes are cut from whole sentences to keep their intonation.
 * These values complete the sentence, with a stop consonant at the cut where possible.
 */
const CARRIERS: Record<Language, { hour: number; minute: number }> = {
  en: { hour: 8, minute: 20 },
  es: { hour: 2, minute: 15 },
  de: { hour: 8, minute: 10 },
  fr: { hour: 2, minute: 15 },
};

export function synthesizeSegment(
  synthesize: Synthesizer,
  profile: VoiceProfile,
  language: Language,
  segment: Segment,
): Float32Array {
  const prosody = formatProsodyTags(profile, language);
  if (segment.kind === "full_hour") {
    const text = getSegmentText(language, segment);
    return trimTrailingNoise(synthesize(`${prosody}${text}.`), language);
  }

  const hour =
    segment.kind === "hour" ? segment.value : CARRIERS[language].hour;
  const minute =
    segment.kind === "minute" ? segment.value : CARRIERS[language].minute;
  const hourText = getSegmentText(language, { kind: "hour", value: hour });
  const minuteText = getSegmentText(language, {
    kind: "minute",
    value: minute,
  });
  // Both renderings carry the tag, because it changes the timing. The space
  // before the period keeps German "5." from being read as an ordinal.
  const synthesizeCarrier = (minuteVolume: number): Float32Array =>
    synthesize(
      `${prosody}${hourText} <volume level="${minuteVolume}">${minuteText} .`,
    );

  const cutIndex =
    findMuteStart(synthesizeCarrier(0)) + countSamples(VOLUME_LEAD_MS);
  const carrier = synthesizeCarrier(VOLUME_LEVEL);
  return segment.kind === "hour"
    ? carrier.subarray(0, cutIndex)
    : trimTrailingNoise(carrier.subarray(cutIndex), language);
}

/**
 * The levels compensate for the later resampling by `formantRatio`. The tags
 * stay open, because a closing tag causes a click in the last word.
 */
function formatProsodyTags(profile: VoiceProfile, language: Language): string {
  const { basePitchHz, baseSpeedLevel } = getSpeaker(profile, language);
  const { pitchHz, rate, formantRatio } = profile;
  const pitchLevel = Math.round((100 * pitchHz) / basePitchHz / formantRatio);
  const speedLevel = Math.round((baseSpeedLevel * rate) / formantRatio);
  return `<pitch level="${pitchLevel}"><speed level="${speedLevel}"><volume level="${VOLUME_LEVEL}">`;
}
