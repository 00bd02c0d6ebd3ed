import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../../components/AppText";
import { ListCard } from "../../../components/Card";
import { LinkRow } from "../../../components/LinkRow";
import { Section } from "../../../components/Section";
import { APP_VERSION } from "../../../models/appVersion";

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t("settings.about")}>
      <ListCard>
        <LinkRow
          icon="shield-lock-outline"
          title={t("legal.privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
        <LinkRow
          icon="file-document-outline"
          title={t("legal.terms.title")}
          onPress={() => navigation.navigate("Terms")}
        />
        <LinkRow
          icon="heart-outline"
          title={t("legal.licenses.title")}
          onPress={() => navigation.navigate("Licenses")}
        />
      </ListCard>
      <AppText tone="muted" isCentered>
        {t("settings.version", { version: APP_VERSION })}
      </AppText>
    </Section>
  );
}
