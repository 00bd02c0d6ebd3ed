import type { ReactElement } from "react";

import { useProLock } from "../hooks/useProLock";
import type { Tier } from "../models/Tier";
import { Icon } from "./Icon";
import { LockedRow } from "./LockedRow";
import { PressableRow, type RowProps } from "./Row";

interface ChoiceRowProps extends RowProps {
  tier: Tier;
  isSelected: boolean;
  onSelect: () => void;
}

export function CheckMark(): ReactElement {
  return <Icon name="check-circle" size={24} />;
}

/** One option of a single choice. While its tier is locked, it opens Upgrade instead. */
export function ChoiceRow({
  tier,
  isSelected,
  onSelect,
  trailing,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  const { isLocked, openUpgrade } = useProLock({ tier });
  if (isLocked) {
    return (
      <LockedRow {...rowProps} trailing={trailing} onPress={openUpgrade} />
    );
  }
  return (
    <PressableRow
      {...rowProps}
      role="radio"
      isSelected={isSelected}
      onPress={onSelect}
      trailing={
        <>
          {trailing}
          {isSelected && <CheckMark />}
        </>
      }
    />
  );
}
