import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { ListCard } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { PressableRow } from "../../../components/Row";
import { spacing } from "../../../theme/metrics";

interface LicenseGroupProps {
  license: string;
  text: string;
  works: { name: string; copyright: string }[];
}

/** The works under one license. Expanding it shows their copyright notices and the license text. */
export function LicenseGroup({
  license,
  text,
  works,
}: LicenseGroupProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <ListCard>
      <PressableRow
        title={license}
        description={t("legal.licenses.workCount", { count: works.length })}
        isExpanded={isExpanded}
        trailing={
          <Icon
            name={isExpanded ? "chevron-up" : "chevron-down"}
            tone="muted"
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.details}>
          {works.map(({ name, copyright }) => (
            <View key={name}>
              <AppText variant="labelMedium">{name}</AppText>
              {copyright !== "" && (
                <AppText variant="bodySmall" tone="muted">
                  {copyright}
                </AppText>
              )}
            </View>
          ))}
          <AppText variant="bodySmall" tone="muted">
            {text}
          </AppText>
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, padding: spacing.base },
});
