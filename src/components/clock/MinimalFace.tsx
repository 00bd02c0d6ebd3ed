import type { ReactElement } from "react";

import { useAppTheme } from "../../theme/appTheme";
import { ClockLayer } from "./ClockLayer";
import type { FaceProps } from "./FaceProps";
import { TimeLabel } from "./FaceText";
import { CENTER, DIAL_RADIUS } from "./geometry";
import { Glow } from "./Glow";
import { SecondsDot } from "./SecondsDot";

export function MinimalFace({
  minuteStartMs,
  secondTurns,
  scale,
}: FaceProps): ReactElement {
  const { palette } = useAppTheme();
  return (
    <>
      <ClockLayer>
        <Glow
          centerY={CENTER}
          radius={DIAL_RADIUS}
          color={palette.arcEnd}
          opacity={0.26}
        />
      </ClockLayer>
      <SecondsDot secondTurns={secondTurns} />
      <TimeLabel timeMs={minuteStartMs} fontSize={62 * scale} />
    </>
  );
}
