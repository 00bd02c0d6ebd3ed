import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { cueTypeAtom } from "../../../atoms/recordAtoms";
import { AppText } from "../../../components/AppText";
import { ListCard } from "../../../components/Card";
import { DeferredContent } from "../../../components/DeferredContent";
import { FadeView } from "../../../components/FadeView";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { useStopPreviewOnLeave } from "../../../hooks/useStopPreviewOnLeave";
import { CUE_TYPES } from "../../../models/Settings";
import {
  CHIME_IDS,
  getChime,
  getVoice,
  VOICE_IDS,
} from "../../../models/Sound";
import { spacing } from "../../../theme/metrics";
import { SoundOption } from "../components/SoundOption";
import { VibrationOption } from "../components/VibrationOption";

const SOUNDS = {
  chime: CHIME_IDS.map(getChime),
  voice: VOICE_IDS.map(getVoice),
};

export function SoundScreen(): ReactElement {
  const { t } = useTranslation();
  const cueType = useAtomValue(cueTypeAtom);
  const [tab, setTab] = useState(cueType);
  useStopPreviewOnLeave();

  return (
    <Screen header={<ScreenHeader title={t("sound.title")} />}>
      <SegmentedControl
        role="tab"
        segments={CUE_TYPES.map((value) => ({
          value,
          label: t(`sound.tabs.${value}`),
        }))}
        selectedValue={tab}
        onSelect={setTab}
      />
      <DeferredContent key={tab}>
        <FadeView style={styles.panel}>
          {tab === "haptic" ? (
            <VibrationOption />
          ) : (
            <>
              <ListCard>
                {SOUNDS[tab].map((sound) => (
                  <SoundOption key={sound.id} sound={sound} />
                ))}
              </ListCard>
              <AppText tone="muted" isCentered>
                {t("sound.previewNote")}
              </AppText>
            </>
          )}
        </FadeView>
      </DeferredContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
});
