import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { cueRulesAtom } from "../../../atoms/cueAtoms";
import {
  dismissedSuggestionIdsAtom,
  pauseLogAtom,
} from "../../../atoms/recordAtoms";
import { ListCard } from "../../../components/Card";
import { LockedRow } from "../../../components/LockedRow";
import { Row } from "../../../components/Row";
import { PRO_FEATURES } from "../../../core/entitlement/isLocked";
import { listSuggestions } from "../../../core/suggestions/listSuggestions";
import { useNowMs } from "../../../hooks/useNowMs";
import { useProLock } from "../../../hooks/useProLock";
import { SuggestionCard } from "./SuggestionCard";

export function SuggestionList(): ReactElement {
  const { t } = useTranslation();
  const { isLocked, openUpgrade } = useProLock(PRO_FEATURES.suggestions);
  const rules = useAtomValue(cueRulesAtom);
  const pauseLog = useAtomValue(pauseLogAtom);
  const dismissedSuggestionIds = useAtomValue(dismissedSuggestionIdsAtom);
  const nowMs = useNowMs();

  if (isLocked) {
    return (
      <ListCard>
        <LockedRow
          icon="lightbulb-on-outline"
          title={t("suggestions.lockedTitle")}
          description={t("suggestions.lockedDescription")}
          onPress={openUpgrade}
        />
      </ListCard>
    );
  }

  const suggestions = listSuggestions({
    rules,
    pauseLog,
    dismissedSuggestionIds,
    nowMs,
  });
  if (suggestions.length === 0) {
    return (
      <ListCard>
        <Row
          icon="lightbulb-outline"
          title={t("suggestions.emptyTitle")}
          description={t("suggestions.emptyDescription")}
        />
      </ListCard>
    );
  }
  return (
    <>
      {suggestions.map((suggestion) => (
        <SuggestionCard key={suggestion.id} suggestion={suggestion} />
      ))}
    </>
  );
}
