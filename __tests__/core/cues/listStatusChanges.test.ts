import { listStatusChanges } from "../../../src/core/cues/listStatusChanges";
import {
  createPause,
  createRules,
  DAY_MS,
  HOUR_MS,
  MONDAY,
  NIGHTLY_QUIET_RULES,
  parseBerlinTime,
  TUESDAY,
} from "./support/fixtures";

const FROM_MS = parseBerlinTime(MONDAY, "20:30");

test("lists fromMs, each cue, each state change and midnight, including toMs", () => {
  const lastCueMs = parseBerlinTime(MONDAY, "21:00");
  const morningMs = parseBerlinTime(TUESDAY, "07:00");
  const rules = createRules({ quietRules: NIGHTLY_QUIET_RULES });

  expect(
    listStatusChanges(rules, { fromMs: FROM_MS, toMs: morningMs }),
  ).toEqual([
    { startMs: FROM_MS, state: "active", nextCueMs: lastCueMs },
    { startMs: lastCueMs, state: "active", nextCueMs: morningMs },
    { startMs: lastCueMs + HOUR_MS, state: "quiet", nextCueMs: morningMs },
    { startMs: lastCueMs + 3 * HOUR_MS, state: "quiet", nextCueMs: morningMs },
    { startMs: morningMs, state: "active", nextCueMs: morningMs + HOUR_MS },
  ]);
});

test("lists the end of a pause between two cues", () => {
  const untilMs = FROM_MS + 12_345;
  const nextCueMs = parseBerlinTime(MONDAY, "21:00");
  const rules = createRules({ pauseState: createPause(untilMs) });

  expect(
    listStatusChanges(rules, { fromMs: FROM_MS, toMs: nextCueMs - 1 }),
  ).toEqual([
    { startMs: FROM_MS, state: "paused", nextCueMs },
    { startMs: untilMs, state: "active", nextCueMs },
  ]);
});

test("lists the instant at which a cue comes within 14 days", () => {
  const startMs = parseBerlinTime(MONDAY, "21:00");
  const nextCueMs = startMs + 14 * DAY_MS;
  const rules = createRules({ pauseState: createPause(nextCueMs) });

  expect(
    listStatusChanges(rules, { fromMs: FROM_MS, toMs: FROM_MS + HOUR_MS }),
  ).toEqual([
    { startMs: FROM_MS, state: "paused", nextCueMs: null },
    { startMs, state: "paused", nextCueMs },
  ]);
});
