import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { spacing } from "../../../theme/metrics";

interface LegalDocumentProps {
  title: string;
  sections: { heading: string; body: string }[];
}

export function LegalDocument({
  title,
  sections,
}: LegalDocumentProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {sections.map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="headlineSmall">
            {heading}
          </AppText>
          <AppText variant="bodyLarge" tone="muted">
            {body}
          </AppText>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginBottom: spacing.base },
});
