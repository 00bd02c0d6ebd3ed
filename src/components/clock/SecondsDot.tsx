import type { ReactElement } from "react";
import { Circle } from "react-native-svg";

import { useAppTheme } from "../../theme/appTheme";
import { RotatingLayer } from "./ClockLayer";
import type { FaceProps } from "./FaceProps";
import { CENTER, DIAL_RADIUS } from "./geometry";

export function SecondsDot({
  secondTurns,
}: Pick<FaceProps, "secondTurns">): ReactElement {
  const { palette } = useAppTheme();
  return (
    <RotatingLayer turns={secondTurns}>
      <Circle
        cx={CENTER}
        cy={CENTER - DIAL_RADIUS + 11}
        r={3.6}
        fill={palette.accent}
      />
    </RotatingLayer>
  );
}
