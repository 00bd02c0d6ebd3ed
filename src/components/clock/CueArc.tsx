import { type ReactElement, useId } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  type DerivedValue,
  useAnimatedProps,
  useDerivedValue,
} from "react-native-reanimated";
import { Circle, Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { useAppTheme } from "../../theme/appTheme";
import { ClockLayer, RotatingLayer } from "./ClockLayer";
import { CENTER, RING_RADIUS } from "./geometry";
import { Glow } from "./Glow";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const TOP_Y = CENTER - RING_RADIUS;
const HALF_RING = `a ${RING_RADIUS} ${RING_RADIUS} 0 0 0 0`;
/** Counterclockwise from the top, so that a shorter dash moves the head clockwise. */
const RING_PATH = `M ${CENTER} ${TOP_Y} ${HALF_RING} ${2 * RING_RADIUS} ${HALF_RING} ${-2 * RING_RADIUS}`;

export type ArcEmphasis = "full" | "dimmed" | "hidden";

const ARC_OPACITIES: Record<ArcEmphasis, number> = {
  full: 1,
  dimmed: 0.35,
  hidden: 0,
};

interface CueArcProps {
  remainingFraction: DerivedValue<number>;
  emphasis: ArcEmphasis;
  strokeWidth: number;
}

/** The ring whose filled part is the time left until the next cue. */
export function CueArc({
  remainingFraction,
  emphasis,
  strokeWidth,
}: CueArcProps): ReactElement {
  const { palette, fadeDurationMs } = useAppTheme();
  const gradientId = useId();
  const headTurns = useDerivedValue(() => 1 - remainingFraction.value);
  const dashProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - remainingFraction.value),
  }));
  const fade = {
    transitionProperty: "opacity",
    transitionDuration: fadeDurationMs,
  } as const;
  const headOpacity = emphasis === "full" ? 1 : 0;
  const headRadius = strokeWidth / 2 + 3;

  return (
    <>
      <ClockLayer>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={RING_RADIUS}
          fill="none"
          stroke={palette.accent}
          strokeOpacity={0.14}
          strokeWidth={strokeWidth}
        />
      </ClockLayer>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          fade,
          { opacity: ARC_OPACITIES[emphasis] },
        ]}
      >
        <ClockLayer>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={palette.arcStart} />
              <Stop offset={1} stopColor={palette.arcEnd} />
            </LinearGradient>
          </Defs>
          <AnimatedPath
            d={RING_PATH}
            fill="none"
            stroke={`url(#${gradientId})`}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={dashProps}
          />
        </ClockLayer>
      </Animated.View>
      <Animated.View
        style={[StyleSheet.absoluteFill, fade, { opacity: headOpacity }]}
      >
        <RotatingLayer turns={headTurns}>
          <Glow
            centerY={TOP_Y}
            radius={TOP_Y}
            color={palette.arcEnd}
            opacity={0.7}
          />
          <Circle cx={CENTER} cy={TOP_Y} r={headRadius} fill={palette.arcEnd} />
          <Circle cx={CENTER} cy={TOP_Y} r={headRadius * 0.38} fill="#FFFFFF" />
        </RotatingLayer>
      </Animated.View>
    </>
  );
}
