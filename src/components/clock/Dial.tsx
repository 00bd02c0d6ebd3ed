import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import { useAppTheme } from "../../theme/appTheme";
import { ClockLayer } from "./ClockLayer";
import { CENTER, DIAL_RADIUS, getPoint } from "./geometry";

const TICK_OUTER_RADIUS = DIAL_RADIUS - 9;

function createTickPath(tickCount: number, length: number): string {
  return Array.from({ length: tickCount }, (_, index) => {
    const outer = getPoint(TICK_OUTER_RADIUS, index / tickCount);
    const inner = getPoint(TICK_OUTER_RADIUS - length, index / tickCount);
    return `M ${outer.x} ${outer.y} L ${inner.x} ${inner.y}`;
  }).join(" ");
}

const MINUTE_TICKS = createTickPath(60, 2);
const HOUR_TICKS = createTickPath(12, 8);

export function Dial(): ReactElement {
  const { palette } = useAppTheme();
  return (
    <ClockLayer>
      <Circle
        cx={CENTER}
        cy={CENTER}
        r={DIAL_RADIUS}
        fill={palette.surface}
        opacity={0.72}
      />
      <Path
        d={MINUTE_TICKS}
        stroke={palette.text}
        strokeOpacity={0.2}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
      <Path
        d={HOUR_TICKS}
        stroke={palette.text}
        strokeOpacity={0.5}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </ClockLayer>
  );
}
