import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../theme/appTheme";
import { radius, spacing } from "../theme/metrics";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  role: "radio" | "tab";
  segments: { value: Value; label: string }[];
  selectedValue: Value;
  /** Uses the tonal color, which stands out on a card. */
  isOnCard?: boolean;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value>({
  role,
  segments,
  selectedValue,
  isOnCard = false,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const { palette, isTextLarge } = useAppTheme();
  const backgroundColor = isOnCard ? palette.surfaceVariant : palette.surface;
  return (
    <View style={[styles.track, { backgroundColor }]}>
      <View
        role={role === "tab" ? "tablist" : "radiogroup"}
        style={[styles.row, isTextLarge && styles.wrapped]}
      >
        {segments.map(({ value, label }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={label}
              role={role}
              label={label}
              isSelected={isSelected}
              onPress={() => onSelect(value)}
              style={[
                styles.segment,
                isTextLarge && styles.largeSegment,
                isSelected && { backgroundColor: palette.accent },
              ]}
            >
              <AppText
                variant="labelMedium"
                tone={isSelected ? "onAccent" : "default"}
                isCentered
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: spacing.xs, borderRadius: radius.pill },
  // Has no padding, because Yoga resolves a segment's percentage minWidth against the row's parent.
  row: { flexDirection: "row" },
  wrapped: { flexWrap: "wrap" },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  largeSegment: { minWidth: "50%", padding: spacing.sm },
});
