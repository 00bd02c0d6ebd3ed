import { useSetAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { resetEverythingAtom } from "../../../atoms/resetAtoms";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Dialog } from "../../../components/Dialog";
import { PillButton } from "../../../components/PillButton";
import { Section } from "../../../components/Section";

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const resetEverything = useSetAtom(resetEverythingAtom);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog(): void {
    setIsConfirming(false);
  }

  function confirmReset(): void {
    closeDialog();
    resetEverything();
  }

  return (
    <Section title={t("settings.data")}>
      <Card>
        <AppText tone="muted">{t("settings.dataDescription")}</AppText>
        <PillButton
          variant="tonal"
          isCompact
          label={t("settings.reset")}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      {isConfirming && (
        <Dialog
          title={t("settings.resetTitle")}
          message={t("settings.resetMessage")}
          onDismiss={closeDialog}
        >
          <PillButton
            variant="text"
            isCompact
            label={t("actions.cancel")}
            onPress={closeDialog}
          />
          <PillButton
            isCompact
            label={t("settings.resetConfirm")}
            onPress={confirmReset}
          />
        </Dialog>
      )}
    </Section>
  );
}
