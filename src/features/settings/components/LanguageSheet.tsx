import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { changeSettingsAtom, languageAtom } from "../../../atoms/recordAtoms";
import { ListCard } from "../../../components/Card";
import { CheckMark } from "../../../components/ChoiceRow";
import { PressableRow } from "../../../components/Row";
import { Sheet } from "../../../components/Sheet";
import { LANGUAGE_NAMES, LANGUAGES } from "../../../models/Language";

export function LanguageSheet({
  onClosed,
}: {
  onClosed: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const selectedLanguage = useAtomValue(languageAtom);
  const changeSettings = useSetAtom(changeSettingsAtom);

  return (
    <Sheet
      title={t("settings.language")}
      onClosed={onClosed}
      renderContent={(closeSheet) => (
        <ListCard>
          {LANGUAGES.map((language) => (
            <PressableRow
              key={language}
              role="radio"
              title={LANGUAGE_NAMES[language]}
              isSelected={language === selectedLanguage}
              trailing={language === selectedLanguage && <CheckMark />}
              onPress={() => {
                changeSettings({ language });
                closeSheet();
              }}
            />
          ))}
        </ListCard>
      )}
    />
  );
}
