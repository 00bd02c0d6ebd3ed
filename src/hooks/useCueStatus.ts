import { useAtomValue } from "jotai";
import { useMemo } from "react";

import { cueRulesAtom } from "../atoms/cueAtoms";
import { type CueStatus, getCueStatus } from "../core/cues/getCueStatus";

export function useCueStatus(nowMs: number): CueStatus {
  const rules = useAtomValue(cueRulesAtom);
  return useMemo(() => getCueStatus(rules, nowMs), [rules, nowMs]);
}
