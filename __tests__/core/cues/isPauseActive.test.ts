import { isPauseActive } from "../../../src/core/cues/isPauseActive";
import { createPause, MONDAY, parseBerlinTime } from "./support/fixtures";

const NOW_MS = parseBerlinTime(MONDAY, "14:00");

test("a pause without an end is active", () => {
  expect(isPauseActive(createPause(null), NOW_MS)).toBe(true);
});

test("a timed pause excludes its end", () => {
  expect(isPauseActive(createPause(NOW_MS), NOW_MS - 1)).toBe(true);
  expect(isPauseActive(createPause(NOW_MS), NOW_MS)).toBe(false);
});

test("until is ignored while paused is false", () => {
  const pauseState = { ...createPause(NOW_MS + 1), paused: false };
  expect(isPauseActive(pauseState, NOW_MS)).toBe(false);
});
