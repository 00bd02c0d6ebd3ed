import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { FadeView } from "../../../components/FadeView";
import { PillButton } from "../../../components/PillButton";
import { Screen } from "../../../components/Screen";
import { useBackButton } from "../../../hooks/useBackButton";
import { spacing } from "../../../theme/metrics";
import { CueStep } from "../components/CueStep";
import { PermissionActions } from "../components/PermissionActions";
import { PermissionStep } from "../components/PermissionStep";
import { RhythmStep } from "../components/RhythmStep";
import { StepHeader } from "../components/StepHeader";

const STEPS = [<RhythmStep />, <CueStep />, <PermissionStep />];

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [stepIndex, setStepIndex] = useState(0);
  const goBack = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : null;
  const isLastStep = stepIndex === STEPS.length - 1;
  useBackButton(isFocused ? goBack : null);

  return (
    <Screen
      key={stepIndex}
      hasTallGradient
      header={
        <StepHeader
          stepIndex={stepIndex}
          stepCount={STEPS.length}
          onBack={goBack}
        />
      }
      footer={
        isLastStep ? (
          <PermissionActions />
        ) : (
          <PillButton
            label={t("actions.continue")}
            onPress={() => setStepIndex(stepIndex + 1)}
          />
        )
      }
    >
      <FadeView style={styles.step}>{STEPS[stepIndex]}</FadeView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, justifyContent: "center", gap: spacing.md },
});
