import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  openSystemSettingsAtom,
  sendTestCueAtom,
} from "../../../atoms/deliveryAtoms";
import { servicesAtom } from "../../../atoms/runtimeAtoms";
import { ListCard } from "../../../components/Card";
import { PillButton } from "../../../components/PillButton";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";

const COMMON_TOPICS = [
  { id: "silentMode", icon: "bell-off-outline" },
  { id: "volume", icon: "volume-high" },
] as const;

const TOPICS = {
  android: [
    ...COMMON_TOPICS,
    { id: "battery", icon: "battery-heart-outline" },
    { id: "unusedApp", icon: "sleep" },
  ],
  ios: [
    ...COMMON_TOPICS,
    { id: "backgroundRefresh", icon: "battery-heart-outline" },
    { id: "summary", icon: "tray-full" },
  ],
} as const;

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  const { platformName } = useAtomValue(servicesAtom);
  const openSystemSettings = useSetAtom(openSystemSettingsAtom);
  const sendTestCue = useSetAtom(sendTestCueAtom);

  return (
    <Screen header={<ScreenHeader title={t("help.title")} />}>
      <ListCard>
        {TOPICS[platformName].map(({ id, icon }) => (
          <Row
            key={id}
            icon={icon}
            title={t(`help.${id}.title`)}
            description={t(`help.${id}.description`)}
          />
        ))}
      </ListCard>
      <PillButton
        label={t("actions.openSettings")}
        onPress={() =>
          openSystemSettings((settings) => settings.openAppSettings())
        }
      />
      <PillButton
        variant="tonal"
        label={t("settings.testCue")}
        onPress={sendTestCue}
      />
    </Screen>
  );
}
