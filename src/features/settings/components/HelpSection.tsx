import { useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { sendTestCueAtom } from "../../../atoms/deliveryAtoms";
import { ListCard } from "../../../components/Card";
import { LinkRow } from "../../../components/LinkRow";
import { PressableRow } from "../../../components/Row";
import { Section } from "../../../components/Section";

export function HelpSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendTestCue = useSetAtom(sendTestCueAtom);
  return (
    <Section title={t("settings.help")}>
      <ListCard>
        <PressableRow
          icon="bell-ring-outline"
          title={t("settings.testCue")}
          description={t("settings.testCueDescription")}
          onPress={sendTestCue}
        />
        <LinkRow
          icon="help-circle-outline"
          title={t("settings.troubleshooting")}
          description={t("settings.troubleshootingDescription")}
          onPress={() => navigation.navigate("Help")}
        />
      </ListCard>
    </Section>
  );
}
