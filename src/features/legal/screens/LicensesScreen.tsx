import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "../../../components/Card";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { Section } from "../../../components/Section";
import works from "../../../generated/licenses.json";
import licenseTexts from "../../../generated/licenseTexts.json";
import { LicenseGroup } from "../components/LicenseGroup";

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t("legal.licenses.title")} />}>
      <Section title={t("legal.licenses.credits")}>
        <ListCard>
          <Row
            icon="music-note"
            title="FluidR3 GM"
            description={t("sound.tabs.chime")}
          />
          <Row
            icon="account-voice"
            title="SVOX Pico"
            description={t("sound.tabs.voice")}
          />
          <Row
            icon="format-font"
            title="Fraunces, Figtree"
            description={t("legal.licenses.fonts")}
          />
        </ListCard>
      </Section>
      <Section title={t("legal.licenses.all")}>
        {licenseTexts.map(({ license, text }) => (
          <LicenseGroup
            key={license}
            license={license}
            text={text}
            works={works.filter((work) => work.license === license)}
          />
        ))}
      </Section>
    </Screen>
  );
}
