import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { dismissNoticeAtom, noticesAtom } from "../atoms/recordAtoms";
import { Dialog } from "../components/Dialog";
import { PillButton } from "../components/PillButton";

export function LapseDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { lapse } = useAtomValue(noticesAtom);
  const dismissNotice = useSetAtom(dismissNoticeAtom);

  function dismissLapseNotice(): void {
    dismissNotice("lapse");
  }

  if (lapse === null) {
    return null;
  }
  return (
    <Dialog
      title={t("lapse.title")}
      message={t(`lapse.${lapse}`)}
      onDismiss={dismissLapseNotice}
    >
      <PillButton
        isCompact
        label={t("actions.ok")}
        onPress={dismissLapseNotice}
      />
    </Dialog>
  );
}
