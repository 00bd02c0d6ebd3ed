import type { ReactElement } from "react";

import { useAppTheme } from "../theme/appTheme";
import { Icon } from "./Icon";
import { PressableRow, type RowProps } from "./Row";

interface LinkRowProps extends Omit<RowProps, "trailing"> {
  /** Whether the destination is outside the app. */
  isExternal?: boolean;
  onPress: () => void;
}

export function LinkRow({
  isExternal = false,
  ...rowProps
}: LinkRowProps): ReactElement {
  const { isTextLarge } = useAppTheme();
  const icon = isExternal ? "open-in-new" : "chevron-right";
  return (
    <PressableRow
      {...rowProps}
      trailing={!isTextLarge && <Icon name={icon} tone="muted" />}
    />
  );
}
