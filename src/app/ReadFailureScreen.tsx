import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { runtimeAtom } from "../atoms/runtimeAtoms";
import { HaloIcon } from "../components/HaloIcon";
import { Heading } from "../components/Heading";
import { PillButton } from "../components/PillButton";
import { Screen } from "../components/Screen";
import { spacing } from "../theme/metrics";

export function ReadFailureScreen(): ReactElement {
  const { t } = useTranslation();
  const { handleAppOpened } = useAtomValue(runtimeAtom);
  return (
    <Screen
      hasTallGradient
      footer={
        <PillButton label={t("actions.retry")} onPress={handleAppOpened} />
      }
    >
      <View style={styles.content}>
        <HaloIcon name="refresh" size={168} />
        <Heading
          title={t("errors.readTitle")}
          subtitle={t("errors.readMessage")}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.base },
});
