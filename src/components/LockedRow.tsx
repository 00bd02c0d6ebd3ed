import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "./Badge";
import { PressableRow, type RowProps } from "./Row";

interface LockedRowProps extends RowProps {
  onPress: () => void;
}

/** Stands for a Pro control while the user cannot use it. */
export function LockedRow({
  trailing,
  ...rowProps
}: LockedRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PressableRow
      {...rowProps}
      trailingLabel={t("pro.locked")}
      trailing={
        <>
          {trailing}
          <Badge icon="lock-outline" text={t("pro.badge")} />
        </>
      }
    />
  );
}
