import { useAtomValue } from "jotai";
import type { ReactElement } from "react";

import { deliveryProblemAtom } from "../../../atoms/deliveryAtoms";
import { Screen } from "../../../components/Screen";
import { useCueStatus } from "../../../hooks/useCueStatus";
import { useNowMs } from "../../../hooks/useNowMs";
import { CueOverview } from "../components/CueOverview";
import { HomeLinks } from "../components/HomeLinks";
import { PauseControls } from "../components/PauseControls";
import { ProblemBanner } from "../components/ProblemBanner";
import { StateChip } from "../components/StateChip";

export function HomeScreen(): ReactElement {
  const problem = useAtomValue(deliveryProblemAtom);
  const nowMs = useNowMs();
  const status = useCueStatus(nowMs);

  return (
    <Screen hasTallGradient>
      {problem === null ? (
        <StateChip key={status.state} state={status.state} />
      ) : (
        <ProblemBanner problem={problem} />
      )}
      <CueOverview status={status} nowMs={nowMs} />
      <PauseControls isPaused={status.state === "paused"} nowMs={nowMs} />
      <HomeLinks />
    </Screen>
  );
}
