import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "./Card";
import { Row, type RowProps } from "./Row";

interface NoticeCardProps extends Pick<
  RowProps,
  "icon" | "title" | "description"
> {
  /** The actions, as compact PillButtons. */
  children: ReactNode;
}

/** A message with the actions that answer it. */
export function NoticeCard({
  children,
  ...rowProps
}: NoticeCardProps): ReactElement {
  return (
    <Card>
      {/* A live region alone does not exempt a view from flattening. */}
      <View aria-live="polite" collapsable={false}>
        <Row {...rowProps} style={styles.row} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
