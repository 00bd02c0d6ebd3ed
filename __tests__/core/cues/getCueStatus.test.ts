import { getCueStatus } from "../../../src/core/cues/getCueStatus";
import {
  ALL_HOURS,
  createHourMask,
  createMeeting,
  createPause,
  createRules,
  DAY_MS,
  HOUR_MS,
  MONDAY,
  NIGHTLY_QUIET_RULES,
  parseBerlinTime,
  TUESDAY,
} from "./support/fixtures";

const NOW_MS = parseBerlinTime(MONDAY, "14:07");
const hourMask = createHourMask([14]);
const meetingBlocks = [createMeeting(NOW_MS, NOW_MS + HOUR_MS)];
const pauseState = createPause(NOW_MS + 2 * HOUR_MS);

test.each([
  ["paused", { pauseState, meetingBlocks, hourMask }],
  ["meeting", { meetingBlocks, hourMask }],
  ["quiet", { hourMask }],
  ["active", {}],
])("%s takes precedence over the states after it", (expected, overrides) => {
  expect(getCueStatus(createRules(overrides), NOW_MS).state).toBe(expected);
});

test("the arc spans the previous cue to the next one", () => {
  expect(getCueStatus(createRules({ intervalMin: 15 }), NOW_MS)).toMatchObject({
    arcStartMs: parseBerlinTime(MONDAY, "14:00"),
    nextCueMs: parseBerlinTime(MONDAY, "14:15"),
  });
});

test("a new arc starts at the instant of a cue", () => {
  const cueMs = parseBerlinTime(MONDAY, "14:00");
  expect(getCueStatus(createRules(), cueMs)).toMatchObject({
    arcStartMs: cueMs,
    nextCueMs: cueMs + HOUR_MS,
  });
});

test("the arc spans a quiet night", () => {
  const rules = createRules({ quietRules: NIGHTLY_QUIET_RULES });
  expect(getCueStatus(rules, parseBerlinTime(TUESDAY, "03:00"))).toEqual({
    state: "quiet",
    arcStartMs: parseBerlinTime(MONDAY, "21:00"),
    nextCueMs: parseBerlinTime(TUESDAY, "07:00"),
  });
});

test("the arc's start ignores the pause", () => {
  expect(getCueStatus(createRules({ pauseState }), NOW_MS)).toMatchObject({
    arcStartMs: parseBerlinTime(MONDAY, "14:00"),
    nextCueMs: parseBerlinTime(MONDAY, "17:00"),
  });
});

test("the arc starts at the latest multiple if the past 14 days have no cue", () => {
  const rules = createRules({
    hourMask,
    meetingBlocks: [createMeeting(NOW_MS - 15 * DAY_MS, NOW_MS)],
  });
  expect(getCueStatus(rules, NOW_MS).arcStartMs).toBe(
    parseBerlinTime(MONDAY, "14:00"),
  );
});

test.each([
  ["during a pause without an end", { pauseState: createPause(null) }],
  ["if every hour is off", { hourMask: createHourMask(ALL_HOURS) }],
])("there is no next cue and no arc %s", (_description, overrides) => {
  expect(getCueStatus(createRules(overrides), NOW_MS)).toMatchObject({
    nextCueMs: null,
    arcStartMs: null,
  });
});
