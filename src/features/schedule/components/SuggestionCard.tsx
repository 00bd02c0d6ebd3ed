import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";

import { formatterAtom } from "../../../atoms/deviceAtoms";
import { changeRecordsAtom, quietRulesAtom } from "../../../atoms/recordAtoms";
import { ButtonRow } from "../../../components/ButtonRow";
import { NoticeCard } from "../../../components/NoticeCard";
import { PillButton } from "../../../components/PillButton";
import { getPeriodText } from "../../../core/i18n/cueText";
import {
  acceptSuggestion,
  affectsEveryDay,
} from "../../../core/suggestions/acceptSuggestion";
import type { Suggestion } from "../../../models/Suggestion";

export function SuggestionCard({
  suggestion,
}: {
  suggestion: Suggestion;
}): ReactElement {
  const formatter = useAtomValue(formatterAtom);
  const quietRules = useAtomValue(quietRulesAtom);
  const changeRecords = useSetAtom(changeRecordsAtom);
  const { t } = formatter;
  const reason = t(suggestion.reasonKey);

  function dismissSuggestion(): void {
    changeRecords((records) => ({
      ...records,
      dismissedSuggestionIds: [
        ...records.dismissedSuggestionIds,
        suggestion.id,
      ],
    }));
  }

  return (
    <NoticeCard
      icon="lightbulb-on-outline"
      title={t(
        "suggestions.question",
        getPeriodText(formatter, suggestion.rule),
      )}
      description={
        affectsEveryDay(quietRules, suggestion)
          ? `${reason} ${t("suggestions.everyDay")}`
          : reason
      }
    >
      <ButtonRow>
        <PillButton
          variant="text"
          isCompact
          label={t("suggestions.dismiss")}
          onPress={dismissSuggestion}
        />
        <PillButton
          variant="tonal"
          isCompact
          label={t("suggestions.accept")}
          onPress={() =>
            changeRecords((records) => acceptSuggestion(records, suggestion))
          }
        />
      </ButtonRow>
    </NoticeCard>
  );
}
