import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../theme/appTheme";
import { radius, spacing } from "../theme/metrics";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface BadgeProps {
  icon?: IconName;
  text: string;
}

export function Badge({ icon, text }: BadgeProps): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View style={[styles.badge, { backgroundColor: palette.surfaceVariant }]}>
      {icon && <Icon name={icon} size={14} />}
      <AppText variant="labelSmall" tone="accent">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
