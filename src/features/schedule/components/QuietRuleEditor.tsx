import { useSetAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { changeRecordsAtom } from "../../../atoms/recordAtoms";
import { AlertText } from "../../../components/AlertText";
import { FadeView } from "../../../components/FadeView";
import { SwitchRow } from "../../../components/SwitchRow";
import {
  isValidQuietPeriod,
  type QuietRule,
  replaceQuietRule,
} from "../../../models/QuietRule";
import { spacing } from "../../../theme/metrics";
import { TimeField } from "./TimeField";

export function QuietRuleEditor({ rule }: { rule: QuietRule }): ReactElement {
  const { t } = useTranslation();
  const changeRecords = useSetAtom(changeRecordsAtom);
  const [isRefused, setIsRefused] = useState(false);
  const title = t(`schedule.rules.${rule.id}`);

  function changeRule(changes: Partial<QuietRule>): void {
    const changedRule = { ...rule, ...changes };
    const isValid = isValidQuietPeriod(changedRule);
    setIsRefused(!isValid);
    if (isValid) {
      changeRecords((records) => ({
        ...records,
        quietRules: replaceQuietRule(records.quietRules, changedRule),
      }));
    }
  }

  return (
    <View>
      <SwitchRow
        title={title}
        isOn={rule.enabled}
        onChange={(enabled) => changeRule({ enabled })}
      />
      {rule.enabled && (
        <FadeView style={styles.period}>
          <View style={styles.fields}>
            <TimeField
              groupLabel={title}
              label={t("schedule.start")}
              value={rule.start}
              onChange={(start) => changeRule({ start })}
            />
            <TimeField
              groupLabel={title}
              label={t("schedule.end")}
              value={rule.end}
              onChange={(end) => changeRule({ end })}
            />
          </View>
          {isRefused && (
            <AlertText tone="error">{t("schedule.equalTimes")}</AlertText>
          )}
        </FadeView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  period: {
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
    paddingBottom: spacing.base,
  },
  fields: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
