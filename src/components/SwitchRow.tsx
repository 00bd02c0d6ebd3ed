import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { useAppTheme } from "../theme/appTheme";
import { withOpacity } from "../theme/withOpacity";
import { PressableRow, type RowProps } from "./Row";

const TRACK_WIDTH = 52;
const TRACK_HEIGHT = 32;
const THUMB_SIZE = 26;

/** Drawn here because the platform's switch does not take every theme color. */
function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const { palette, fadeDurationMs } = useAppTheme();
  const transition = {
    transitionProperty: "all",
    transitionDuration: fadeDurationMs,
  } as const;
  const trackColor = isOn
    ? palette.accent
    : withOpacity(palette.textMuted, 0.4);
  const thumbState = {
    backgroundColor: isOn ? palette.onAccent : "#FFFFFF",
    transform: [{ translateX: isOn ? TRACK_WIDTH - TRACK_HEIGHT : 0 }],
  };
  return (
    <Animated.View
      style={[styles.track, transition, { backgroundColor: trackColor }]}
    >
      <Animated.View style={[styles.thumb, transition, thumbState]} />
    </Animated.View>
  );
}

interface SwitchRowProps extends Omit<RowProps, "trailing"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <PressableRow
      {...rowProps}
      role="switch"
      isSelected={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchTrack isOn={isOn} />}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    borderRadius: TRACK_HEIGHT / 2,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
  },
});
