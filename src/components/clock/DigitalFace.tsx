import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";

import { formatterAtom } from "../../atoms/deviceAtoms";
import { useNowMs } from "../../hooks/useNowMs";
import { fontFamilies } from "../../theme/typography";
import { Dial } from "./Dial";
import type { FaceProps } from "./FaceProps";
import { FaceText, TimeLabel } from "./FaceText";
import { SecondsDot } from "./SecondsDot";

/** A component of its own, because it is the only part that renders every second. */
function SecondsLabel({
  fontSize,
  isRunning,
}: {
  fontSize: number;
  isRunning: boolean;
}): ReactElement {
  const nowMs = useNowMs(
    isRunning ? millisecondsInSecond : millisecondsInMinute,
  );
  const seconds = (nowMs % millisecondsInMinute) / millisecondsInSecond;
  return (
    <FaceText
      text={String(seconds).padStart(2, "0")}
      fontSize={fontSize}
      tone="accent"
    />
  );
}

export function DigitalFace({
  minuteStartMs,
  secondTurns,
  scale,
  isRunning,
}: FaceProps): ReactElement {
  const { formatWeekday } = useAtomValue(formatterAtom);
  return (
    <>
      <Dial />
      <SecondsDot secondTurns={secondTurns} />
      <FaceText
        text={formatWeekday(minuteStartMs)}
        fontSize={16 * scale}
        fontFamily={fontFamilies.semiBold}
        tone="muted"
      />
      <TimeLabel timeMs={minuteStartMs} fontSize={66 * scale} />
      <SecondsLabel fontSize={20 * scale} isRunning={isRunning} />
    </>
  );
}
