import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Divider } from "react-native-paper";
import Animated from "react-native-reanimated";

import { useAppTheme } from "../theme/appTheme";
import { radius, spacing } from "../theme/metrics";

interface CardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Surface({ style, children }: CardProps): ReactElement {
  const { palette, fadeDurationMs } = useAppTheme();
  const fill = {
    backgroundColor: palette.surface,
    transitionProperty: "backgroundColor",
    transitionDuration: fadeDurationMs,
  } as const;
  return (
    <Animated.View style={[styles.surface, fill, style]}>
      {children}
    </Animated.View>
  );
}

/** A padded surface for free-form content. */
export function Card({ style, children }: CardProps): ReactElement {
  return <Surface style={[styles.card, style]}>{children}</Surface>;
}

/** A surface that separates its rows with dividers. */
export function ListCard({ style, children }: CardProps): ReactElement {
  return (
    <Surface style={style}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: radius.card, overflow: "hidden" },
  card: { padding: spacing.base, gap: spacing.md },
  divider: { marginHorizontal: spacing.base },
});
