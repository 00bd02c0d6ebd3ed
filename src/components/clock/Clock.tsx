import { millisecondsInMinute } from "date-fns/constants";
import { type ComponentType, memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { clamp, useDerivedValue } from "react-native-reanimated";

import type { CueStatus } from "../../core/cues/getCueStatus";
import { useIsScreenActive } from "../../hooks/useIsScreenActive";
import type { ClockStyle } from "../../models/Settings";
import { AnalogFace } from "./AnalogFace";
import { type ArcEmphasis, CueArc } from "./CueArc";
import { DigitalFace } from "./DigitalFace";
import type { FaceProps } from "./FaceProps";
import { CANVAS_SIZE } from "./geometry";
import { MinimalFace } from "./MinimalFace";
import { type ArcRange, useRemainingFraction } from "./useRemainingFraction";
import { useSweepingTime } from "./useSweepingTime";

// Memoized, because a change of the cue status affects only the arc.
const STYLES: Record<
  ClockStyle,
  { Face: ComponentType<FaceProps>; strokeWidth: number }
> = {
  analog: { Face: memo(AnalogFace), strokeWidth: 14 },
  digital: { Face: memo(DigitalFace), strokeWidth: 14 },
  minimal: { Face: memo(MinimalFace), strokeWidth: 5 },
};

function getArcRange(status: CueStatus | null): ArcRange | null {
  if (
    status === null ||
    status.arcStartMs === null ||
    status.nextCueMs === null
  ) {
    return null;
  }
  return { startMs: status.arcStartMs, endMs: status.nextCueMs };
}

function getArcEmphasis(status: CueStatus | null): ArcEmphasis {
  if (status === null || status.nextCueMs === null) {
    return "hidden";
  }
  return status.state === "active" ? "full" : "dimmed";
}

interface ClockProps {
  clockStyle: ClockStyle;
  size: number;
  minuteStartMs: number;
  /** `null` leaves the ring empty. */
  status: CueStatus | null;
  /** Draws a thumbnail whose seconds do not move. */
  isStatic?: boolean;
}

/** Hidden from screen readers; the caller describes it. */
export function Clock({
  clockStyle,
  size,
  minuteStartMs,
  status,
  isStatic = false,
}: ClockProps): ReactElement {
  const { Face, strokeWidth } = STYLES[clockStyle];
  const isRunning = useIsScreenActive() && !isStatic;
  const timeMs = useSweepingTime(minuteStartMs, isRunning);
  const remainingFraction = useRemainingFraction(
    timeMs,
    getArcRange(status),
    isRunning,
  );
  const secondTurns = useDerivedValue(() =>
    clamp((timeMs.value - minuteStartMs) / millisecondsInMinute, 0, 1),
  );

  return (
    <View aria-hidden style={[styles.clock, { width: size, height: size }]}>
      <CueArc
        remainingFraction={remainingFraction}
        emphasis={getArcEmphasis(status)}
        strokeWidth={strokeWidth}
      />
      <Face
        minuteStartMs={minuteStartMs}
        secondTurns={secondTurns}
        scale={size / CANVAS_SIZE}
        isRunning={isRunning}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Rotating layers are squares, whose corners would otherwise extend the scrollable area.
  clock: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    pointerEvents: "none",
  },
});
