import fc from "fast-check";

import {
  ALL_HOURS,
  createHourMask,
  createMeeting,
  createPause,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from "./fixtures";

export const SEED = 20260109;

export const ALL_INTERVALS_MIN = Array.from(
  { length: 36 },
  (_, index) => (index + 1) * 5,
);

/** A description, a time zone and the instant of its offset change, if it has any. */
export const ZONE_CASES = [
  ["a skipped hour", "Europe/Berlin", "2026-03-29T01:00Z"],
  ["a repeated hour", "Europe/Berlin", "2026-10-25T01:00Z"],
  ["a skipped midnight", "America/Havana", "2026-03-08T05:00Z"],
  ["a repeated midnight", "America/Havana", "2026-11-01T05:00Z"],
  ["a repeated hour before midnight", "America/Santiago", "2026-04-05T03:00Z"],
  ["a skipped half hour", "Australia/Lord_Howe", "2026-10-03T15:30Z"],
  ["a repeated half hour", "Australia/Lord_Howe", "2026-04-04T15:00Z"],
  ["a change from -03:30", "America/St_Johns", "2026-03-08T05:30Z"],
  ["a change from +12:45", "Pacific/Chatham", "2026-09-26T14:00Z"],
  ["a fixed +05:45", "Asia/Kathmandu", "2026-06-05T18:15Z"],
  ["a fixed +14:00", "Pacific/Kiritimati", "2026-12-31T10:00Z"],
] as const;

const timeOfDayArbitrary = fc
  .tuple(fc.constantFrom(...ALL_HOURS), fc.constantFrom(0, 0, 1, 15, 30, 59))
  .map((fields) =>
    fields.map((field) => String(field).padStart(2, "0")).join(":"),
  );

function createQuietRuleArbitrary(id: "weekday" | "weekend") {
  return fc
    .record({
      id: fc.constant(id),
      enabled: fc.boolean(),
      start: timeOfDayArbitrary,
      end: timeOfDayArbitrary,
    })
    .filter(({ start, end }) => start !== end);
}

/** Multiples of five minutes, which often coincide with cues. */
function createDurationArbitrary(minMs: number, maxMs: number) {
  const stepMs = 5 * MINUTE_MS;
  return fc
    .integer({ min: minMs / stepMs, max: maxMs / stepMs })
    .map((stepCount) => stepCount * stepMs);
}

/** Rules without an interval, and a current time between two days before `anchorMs` and three hours after it. */
export function createScenarioArbitrary(timeZone: string, anchorMs: number) {
  const createTimeArbitrary = (minMs: number, maxMs: number) =>
    createDurationArbitrary(minMs, maxMs).map((deltaMs) => anchorMs + deltaMs);
  const nearbyTimeArbitrary = createTimeArbitrary(-2 * DAY_MS, 2 * DAY_MS);

  const pauseArbitrary = fc.oneof(
    { weight: 8, arbitrary: fc.constant({ paused: false, until: null }) },
    { weight: 4, arbitrary: nearbyTimeArbitrary.map(createPause) },
    {
      weight: 1,
      arbitrary: createTimeArbitrary(12 * DAY_MS, 15 * DAY_MS).map(createPause),
    },
    { weight: 1, arbitrary: fc.constant(createPause(null)) },
  );
  const meetingArbitrary = fc
    .tuple(nearbyTimeArbitrary, createDurationArbitrary(0, 12 * HOUR_MS))
    .map(([startMs, lengthMs]) => createMeeting(startMs, startMs + lengthMs));

  return fc.record({
    rules: fc.record({
      hourMask: fc
        .oneof(fc.subarray(ALL_HOURS, { maxLength: 2 }), fc.subarray(ALL_HOURS))
        .map(createHourMask),
      quietRules: fc.tuple(
        createQuietRuleArbitrary("weekday"),
        createQuietRuleArbitrary("weekend"),
      ),
      pauseState: pauseArbitrary,
      meetingBlocks: fc.array(meetingArbitrary, { maxLength: 4 }),
      timeZone: fc.constant(timeZone),
    }),
    nowMs: fc
      .tuple(
        createTimeArbitrary(-2 * DAY_MS, 3 * HOUR_MS),
        fc.constantFrom(0, -1, 1, 90_500),
      )
      .map(([timeMs, deltaMs]) => timeMs + deltaMs),
  });
}
