import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import { formatterAtom } from "../../atoms/deviceAtoms";
import { fontFamilies } from "../../theme/typography";
import { type Tone, useToneColor } from "../AppText";

interface FaceTextProps {
  text: string;
  fontSize: number;
  fontFamily?: string;
  tone?: Tone;
}

/** Text on a clock face. It scales with the clock, not with the system's text size. */
export function FaceText({
  text,
  fontSize,
  fontFamily = fontFamilies.regular,
  tone = "default",
}: FaceTextProps): ReactElement {
  const color = useToneColor(tone);
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.text,
        { color, fontFamily, fontSize, letterSpacing: fontSize * -0.02 },
      ]}
    >
      {text}
    </Text>
  );
}

interface TimeLabelProps {
  timeMs: number;
  fontSize: number;
}

export function TimeLabel({ timeMs, fontSize }: TimeLabelProps): ReactElement {
  const { getTimeParts, readWallClock } = useAtomValue(formatterAtom);
  const { timeText, dayPeriodText } = getTimeParts(
    readWallClock(timeMs).minuteOfDay,
  );
  const hasDayPeriod = dayPeriodText !== "";
  return (
    <View style={[styles.time, { gap: fontSize * 0.06 }]}>
      <FaceText
        text={timeText}
        fontSize={hasDayPeriod ? fontSize * 0.84 : fontSize}
        fontFamily={fontFamilies.light}
      />
      {hasDayPeriod && (
        <FaceText
          text={dayPeriodText}
          fontSize={fontSize * 0.25}
          tone="muted"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ["tabular-nums"], includeFontPadding: false },
  time: { flexDirection: "row", alignItems: "baseline" },
});
