import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { quietRulesAtom } from "../../../atoms/recordAtoms";
import { Card, ListCard } from "../../../components/Card";
import { DeferredContent } from "../../../components/DeferredContent";
import { IntervalPicker } from "../../../components/interval/IntervalPicker";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { Section } from "../../../components/Section";
import { CalendarSync } from "../components/CalendarSync";
import { HourGrid } from "../components/HourGrid";
import { QuietRuleEditor } from "../components/QuietRuleEditor";
import { SuggestionList } from "../components/SuggestionList";

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const quietRules = useAtomValue(quietRulesAtom);

  return (
    <Screen header={<ScreenHeader title={t("schedule.title")} />}>
      <DeferredContent>
        <Section title={t("interval.title")}>
          <Card>
            <IntervalPicker isOnCard />
          </Card>
        </Section>
        <Section title={t("schedule.activeHours")}>
          <HourGrid />
        </Section>
        <DeferredContent>
          <Section title={t("schedule.quietHours")}>
            <ListCard>
              {quietRules.map((rule) => (
                <QuietRuleEditor key={rule.id} rule={rule} />
              ))}
            </ListCard>
            <CalendarSync />
          </Section>
          <Section title={t("suggestions.title")}>
            <SuggestionList />
          </Section>
        </DeferredContent>
      </DeferredContent>
    </Screen>
  );
}
