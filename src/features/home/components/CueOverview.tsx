import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { blockingProblemAtom } from "../../../atoms/deliveryAtoms";
import { formatterAtom } from "../../../atoms/deviceAtoms";
import { clockStyleAtom, pauseStateAtom } from "../../../atoms/recordAtoms";
import { AppText } from "../../../components/AppText";
import { Clock } from "../../../components/clock/Clock";
import { FadeView } from "../../../components/FadeView";
import { FlexibleSquare } from "../../../components/FlexibleSquare";
import type { CueStatus } from "../../../core/cues/getCueStatus";
import { getStatusText } from "../../../core/i18n/cueText";
import { formatTimeLeft } from "../../../core/i18n/durationText";
import { spacing } from "../../../theme/metrics";

interface CueOverviewProps {
  status: CueStatus;
  nowMs: number;
}

/** The clock and the text below it. */
export function CueOverview({ status, nowMs }: CueOverviewProps): ReactElement {
  const formatter = useAtomValue(formatterAtom);
  const clockStyle = useAtomValue(clockStyleAtom);
  const pauseState = useAtomValue(pauseStateAtom);
  const blockingProblem = useAtomValue(blockingProblemAtom);
  const { t } = formatter;

  const { headline, detail } =
    blockingProblem === null
      ? getStatusText(formatter, status, pauseState, nowMs)
      : {
          headline: t("status.cuesOff"),
          detail: t(`status.cuesOffDetail.${blockingProblem}`),
        };
  const timeLeft =
    status.nextCueMs === null
      ? null
      : formatTimeLeft(t, status.nextCueMs - nowMs);
  const clockLabel = t("home.clockLabel", {
    time: formatter.formatTime(nowMs),
    status: headline,
  });

  return (
    <View style={styles.overview}>
      <FlexibleSquare
        minSize={168}
        maxSize={380}
        renderContent={(size) => (
          <View accessible role="img" aria-label={clockLabel}>
            <Clock
              clockStyle={clockStyle}
              size={size}
              minuteStartMs={nowMs}
              status={blockingProblem === null ? status : null}
            />
          </View>
        )}
      />
      <FadeView key={headline} style={styles.text}>
        <AppText role="heading" variant="headlineMedium" isCentered>
          {headline}
        </AppText>
        <AppText variant="bodyLarge" tone="muted" isCentered>
          {detail ?? timeLeft}
        </AppText>
      </FadeView>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
  text: { gap: spacing.xs },
});
