import { readFileSync } from "node:fs";

import type { ChimeId } from "../../../src/models/Sound";
import { getChimePath } from "../assetFiles";
import { measureLevels } from "./measureLevels";
import type { Measurement } from "./measurements";

const LIMITS = { loudnessToleranceLu: 1, maxDurationSeconds: 2.65 };

export function measureChime(chimeId: ChimeId): Measurement[] {
  return measureLevels(chimeId, [readFileSync(getChimePath(chimeId))], LIMITS);
}
