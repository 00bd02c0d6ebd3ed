import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useAppTheme } from "../theme/appTheme";
import { spacing } from "../theme/metrics";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconDisc } from "./IconDisc";
import { type ControlProps, joinLabel, Touchable } from "./Touchable";

export interface RowProps {
  icon?: IconName;
  title: string;
  description?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

function RowContent({
  icon,
  title,
  description,
  trailing,
}: RowProps): ReactElement {
  const { isTextLarge } = useAppTheme();
  return (
    <>
      {icon && !isTextLarge && <IconDisc name={icon} />}
      <View style={isTextLarge ? styles.largeText : styles.text}>
        <AppText variant="titleMedium">{title}</AppText>
        {description ? <AppText tone="muted">{description}</AppText> : null}
      </View>
      {trailing}
    </>
  );
}

export function Row({ style, ...contentProps }: RowProps): ReactElement {
  return (
    <View accessible style={[styles.row, style]}>
      <RowContent {...contentProps} />
    </View>
  );
}

interface PressableRowProps extends RowProps, Omit<ControlProps, "label"> {
  /** Screen reader text for what `trailing` shows. */
  trailingLabel?: string;
}

export function PressableRow({
  icon,
  title,
  description,
  trailing,
  trailingLabel,
  style,
  ...controlProps
}: PressableRowProps): ReactElement {
  return (
    <Touchable
      {...controlProps}
      label={joinLabel(title, description, trailingLabel)}
      style={[styles.row, style]}
    >
      <RowContent
        icon={icon}
        title={title}
        description={description}
        trailing={trailing}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.md,
    rowGap: spacing.sm,
    minHeight: 64,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  // Keeps its natural width, so that `trailing` wraps below when both do not fit.
  largeText: { flexGrow: 1, maxWidth: "100%" },
});
