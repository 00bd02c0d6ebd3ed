import { listNextCueTimes } from "../../../src/core/cues/listNextCueTimes";
import {
  createPause,
  createRules,
  DAY_MS,
  HOUR_MS,
  MONDAY,
  parseBerlinTime,
} from "./support/fixtures";

const AFTER_MS = parseBerlinTime(MONDAY, "14:00");

test("returns the first maxCount cues after afterMs", () => {
  expect(listNextCueTimes(createRules(), AFTER_MS, 3)).toEqual(
    [1, 2, 3].map((hourCount) => AFTER_MS + hourCount * HOUR_MS),
  );
});

test("searches exactly 14 days", () => {
  const searchEndMs = AFTER_MS + 14 * DAY_MS;
  const rules = createRules({ pauseState: createPause(searchEndMs) });
  expect(listNextCueTimes(rules, AFTER_MS, 3)).toEqual([searchEndMs]);
});
