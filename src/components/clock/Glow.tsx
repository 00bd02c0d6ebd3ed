import { type ReactElement, useId } from "react";
import { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { CENTER } from "./geometry";

interface GlowProps {
  centerY: number;
  radius: number;
  color: string;
  opacity: number;
}

/** A disc on the clock's vertical axis that fades out toward its edge. */
export function Glow({
  centerY,
  radius,
  color,
  opacity,
}: GlowProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.55} stopColor={color} stopOpacity={opacity * 0.4} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle
        cx={CENTER}
        cy={centerY}
        r={radius}
        fill={`url(#${gradientId})`}
      />
    </>
  );
}
