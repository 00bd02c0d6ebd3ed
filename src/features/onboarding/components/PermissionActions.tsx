import { useSetAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { requestNotificationsAtom } from "../../../atoms/deliveryAtoms";
import { changeSettingsAtom } from "../../../atoms/recordAtoms";
import { PillButton } from "../../../components/PillButton";

/** Both buttons finish onboarding, whatever the user answers. */
export function PermissionActions(): ReactElement {
  const { t } = useTranslation();
  const requestNotifications = useSetAtom(requestNotificationsAtom);
  const changeSettings = useSetAtom(changeSettingsAtom);
  const [isRequesting, setIsRequesting] = useState(false);

  function finishOnboarding(): void {
    changeSettings({ onboarded: true });
  }

  function allowNotifications(): void {
    setIsRequesting(true);
    void requestNotifications().then(finishOnboarding);
  }

  return (
    <>
      <PillButton
        label={t("onboarding.permission.allow")}
        isBusy={isRequesting}
        onPress={allowNotifications}
      />
      <PillButton
        variant="text"
        isCompact
        label={t("onboarding.permission.skip")}
        onPress={finishOnboarding}
      />
    </>
  );
}
