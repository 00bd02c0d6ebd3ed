import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DeferredContent } from "../../../components/DeferredContent";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { AboutSection } from "../components/AboutSection";
import { ClockStyleSection } from "../components/ClockStyleSection";
import { DataSection } from "../components/DataSection";
import { GeneralSection } from "../components/GeneralSection";
import { HelpSection } from "../components/HelpSection";
import { ProSection } from "../components/ProSection";
import { ThemeSection } from "../components/ThemeSection";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t("settings.title")} />}>
      <DeferredContent>
        <ThemeSection />
        <ClockStyleSection />
        <DeferredContent>
          <GeneralSection />
          <HelpSection />
          <ProSection />
          <DataSection />
          <AboutSection />
        </DeferredContent>
      </DeferredContent>
    </Screen>
  );
}
