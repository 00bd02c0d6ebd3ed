import { useAtomValue } from "jotai";
import type { ReactElement } from "react";

import { deliveryProblemAtom } from "../../../atoms/deliveryAtoms";
import { useCueStatus } from "../../../hooks/useCueStatus";
import { useNowMs } from "../../../hooks/useNowMs";
import { CueOverview } from "./CueOverview";
import { PauseControls } from "./PauseControls";
import { ProblemBanner } from "./ProblemBanner";
import { StateChip } from "./StateChip";

/** The part of Home that follows the time. */
export function CuePanel(): ReactElement {
  const problem = useAtomValue(deliveryProblemAtom);
  const nowMs = useNowMs();
  const status = useCueStatus(nowMs);

  return (
    <>
      {problem === null ? (
        <StateChip key={status.state} state={status.state} />
      ) : (
        <ProblemBanner problem={problem} />
      )}
      <CueOverview status={status} nowMs={nowMs} />
      <PauseControls isPaused={status.state === "paused"} nowMs={nowMs} />
    </>
  );
}
