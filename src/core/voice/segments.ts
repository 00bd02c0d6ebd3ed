import type { Language } from "../../models/Language";
import { getVoice } from "../../models/Sound";
import type { VoiceSelection } from "./clipNames";

export interface Segment {
  /** A `full_hour` segment is a sentence; an `hour` segment precedes a `minute` segment. */
  kind: "full_hour" | "hour" | "minute";
  /** The spoken hour (1-12 or 0-23, by language) or minute (1-59). */
  value: number;
}

export const SEGMENT_SAMPLE_RATE_HZ = 16_000;
export const MINUTES_PER_DAY = 1440;

const USES_12_HOUR_CLOCK: Record<Language, boolean> = {
  en: true,
  es: true,
  de: false,
  fr: false,
};

/** Returns the segments that announce `minuteOfDay`, in playback order. */
export function listSegments(
  language: Language,
  minuteOfDay: number,
): Segment[] {
  if (
    !Number.isInteger(minuteOfDay) ||
    minuteOfDay < 0 ||
    minuteOfDay >= MINUTES_PER_DAY
  ) {
    throw new RangeError(
      `minuteOfDay must be an integer from 0 to 1439, received ${minuteOfDay}`,
    );
  }
  const hour = Math.floor(minuteOfDay / 60);
  const minute = minuteOfDay % 60;
  const spokenHour = USES_12_HOUR_CLOCK[language] ? hour % 12 || 12 : hour;
  if (minute === 0) {
    return [{ kind: "full_hour", value: spokenHour }];
  }
  return [
    { kind: "hour", value: spokenHour },
    { kind: "minute", value: minute },
  ];
}

/** Returns the path relative to assets/audio/voices. */
export function getSegmentPath(
  { voiceId, language }: VoiceSelection,
  { kind, value }: Segment,
): string {
  const baseName = `${kind}_${String(value).padStart(2, "0")}`;
  return `${getVoice(voiceId).fileBase}/${language}/${baseName}.qoa`;
}

export function countSamples(durationMs: number): number {
  return (durationMs * SEGMENT_SAMPLE_RATE_HZ) / 1000;
}
