import { createContext, type ReactNode, type Ref, useContext } from "react";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";

export const FontScaleContext = createContext(1);

/** The props that a nested Text inherits. */
type ScalingProps = Pick<
  TextProps,
  "allowFontScaling" | "maxFontSizeMultiplier"
> &
  Pick<TextStyle, "fontSize" | "lineHeight">;

const ParentTextContext = createContext<ScalingProps>({
  allowFontScaling: true,
  fontSize: 14,
});

interface ForwardRefText {
  render(props: TextProps, ref: Ref<Text>): ReactNode;
}

/**
 * Makes Text follow FontScaleContext, since react-native-web has no font scaling.
 * Icons set `allowFontScaling` to false and SVG text is not a Text, so neither scales.
 */
export function installFontScaling(): void {
  const webText = Text as unknown as ForwardRefText;
  const renderText = webText.render;

  webText.render = function ScaledText(props, ref) {
    const fontScale = useContext(FontScaleContext);
    const parent = useContext(ParentTextContext);
    const { fontSize = parent.fontSize, lineHeight = parent.lineHeight } =
      StyleSheet.flatten([props.style]);
    const scaling: ScalingProps = {
      allowFontScaling: props.allowFontScaling ?? parent.allowFontScaling,
      maxFontSizeMultiplier:
        props.maxFontSizeMultiplier ?? parent.maxFontSizeMultiplier,
      fontSize,
      lineHeight,
    };
    const style = [
      props.style,
      fontScale !== 1 && getScaledStyle(scaling, fontScale),
    ];
    return (
      <ParentTextContext value={scaling}>
        {renderText({ ...props, style }, ref)}
      </ParentTextContext>
    );
  };
}

function getScaledStyle(scaling: ScalingProps, fontScale: number): TextStyle {
  const { allowFontScaling, maxFontSizeMultiplier, fontSize, lineHeight } =
    scaling;
  // A maxFontSizeMultiplier of 0 means no limit.
  const multiplier = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier || Infinity)
    : 1;
  return {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
}
