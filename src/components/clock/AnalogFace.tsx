import { minutesInHour } from "date-fns/constants";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useDerivedValue } from "react-native-reanimated";
import { Circle, Line, Text } from "react-native-svg";

import { formatterAtom } from "../../atoms/deviceAtoms";
import { useAppTheme } from "../../theme/appTheme";
import { fontFamilies } from "../../theme/typography";
import { ClockLayer, RotatingLayer } from "./ClockLayer";
import { Dial } from "./Dial";
import type { FaceProps } from "./FaceProps";
import { CENTER, getPoint } from "./geometry";

const NUMERAL_SIZE = 22;
const NUMERALS = [12, 3, 6, 9].map((hour) => ({
  hour,
  ...getPoint(89, hour / 12),
}));

interface HandProps {
  length: number;
  tailLength?: number;
  width: number;
  color: string;
}

function Hand({
  length,
  tailLength = 0,
  width,
  color,
}: HandProps): ReactElement {
  return (
    <Line
      x1={CENTER}
      y1={CENTER + tailLength}
      x2={CENTER}
      y2={CENTER - length}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
    />
  );
}

export function AnalogFace({
  minuteStartMs,
  secondTurns,
}: FaceProps): ReactElement {
  const { palette } = useAppTheme();
  const { minuteOfDay } =
    useAtomValue(formatterAtom).readWallClock(minuteStartMs);
  const minuteTurns = useDerivedValue(
    () => (minuteOfDay + secondTurns.value) / minutesInHour,
  );
  const hourTurns = useDerivedValue(() => minuteOfDay / minutesInHour / 12);

  return (
    <>
      <Dial />
      <ClockLayer>
        {NUMERALS.map(({ hour, x, y }) => (
          <Text
            key={hour}
            x={x}
            y={y + NUMERAL_SIZE * 0.35}
            textAnchor="middle"
            fontFamily={fontFamilies.serif}
            fontSize={NUMERAL_SIZE}
            fill={palette.text}
          >
            {hour}
          </Text>
        ))}
      </ClockLayer>
      <RotatingLayer turns={hourTurns}>
        <Hand length={58} width={7} color={palette.text} />
      </RotatingLayer>
      <RotatingLayer turns={minuteTurns}>
        <Hand length={92} width={4.5} color={palette.text} />
      </RotatingLayer>
      <RotatingLayer turns={secondTurns}>
        <Hand length={104} tailLength={18} width={1.6} color={palette.accent} />
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={4.5}
          fill={palette.surface}
          stroke={palette.accent}
          strokeWidth={3.5}
        />
      </RotatingLayer>
    </>
  );
}
