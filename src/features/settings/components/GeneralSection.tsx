import { useAtomValue, useSetAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  changeSettingsAtom,
  countdownNotifAtom,
  languageAtom,
} from "../../../atoms/recordAtoms";
import { servicesAtom } from "../../../atoms/runtimeAtoms";
import { ListCard } from "../../../components/Card";
import { LinkRow } from "../../../components/LinkRow";
import { Row } from "../../../components/Row";
import { Section } from "../../../components/Section";
import { SwitchRow } from "../../../components/SwitchRow";
import { LANGUAGE_NAMES } from "../../../models/Language";
import { LanguageSheet } from "./LanguageSheet";

export function GeneralSection(): ReactElement {
  const { t } = useTranslation();
  const { platformName } = useAtomValue(servicesAtom);
  const language = useAtomValue(languageAtom);
  const countdownNotif = useAtomValue(countdownNotifAtom);
  const changeSettings = useSetAtom(changeSettingsAtom);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  return (
    <Section title={t("settings.general")}>
      <ListCard>
        <LinkRow
          icon="translate"
          title={t("settings.language")}
          description={LANGUAGE_NAMES[language]}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
        <SwitchRow
          icon="timer-sand"
          title={t("settings.countdown")}
          description={t(`settings.countdownDescription.${platformName}`)}
          isOn={countdownNotif}
          onChange={(isOn) => changeSettings({ countdownNotif: isOn })}
        />
        <Row
          icon="minus-circle-outline"
          title={t("settings.doNotDisturb")}
          description={t("settings.doNotDisturbDescription")}
        />
      </ListCard>
      {isLanguageSheetOpen && (
        <LanguageSheet onClosed={() => setIsLanguageSheetOpen(false)} />
      )}
    </Section>
  );
}
