import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { IconButton } from "../../../components/IconButton";
import { useAppTheme } from "../../../theme/appTheme";
import { sizes, spacing } from "../../../theme/metrics";

function StepDot({ isCurrent }: { isCurrent: boolean }): ReactElement {
  const { palette, fadeDurationMs } = useAppTheme();
  const appearance = {
    backgroundColor: palette.accent,
    transitionProperty: "all",
    transitionDuration: fadeDurationMs,
  } as const;
  return (
    <Animated.View
      style={[styles.dot, isCurrent && styles.currentDot, appearance]}
    />
  );
}

interface StepHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack: (() => void) | null;
}

export function StepHeader({
  stepIndex,
  stepCount,
  onBack,
}: StepHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label={t("actions.back")}
            onPress={onBack}
          />
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={t("onboarding.step", {
          step: stepIndex + 1,
          total: stepCount,
        })}
        style={styles.dots}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <StepDot key={index} isCurrent={index === stepIndex} />
        ))}
      </View>
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.sm,
  },
  side: { width: sizes.touchTarget, height: sizes.touchTarget },
  dots: { flexDirection: "row", gap: spacing.sm },
  dot: { width: 10, height: 6, borderRadius: 3, opacity: 0.3 },
  currentDot: { width: 28, opacity: 1 },
});
