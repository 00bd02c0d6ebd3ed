import type { DerivedValue } from "react-native-reanimated";

export interface FaceProps {
  minuteStartMs: number;
  /** The elapsed part of the minute, from 0 to 1. */
  secondTurns: DerivedValue<number>;
  /** Points per canvas unit. */
  scale: number;
  isRunning: boolean;
}
