import type { MD3Theme } from "react-native-paper";

/** Each value is both the file name and the PostScript name. */
export const fontFamilies = {
  serif: "Fraunces-Regular",
  light: "Figtree-Light",
  regular: "Figtree-Regular",
  semiBold: "Figtree-SemiBold",
} as const;

type Fonts = MD3Theme["fonts"];

function createFont(fontFamily: string, fontSize: number): Fonts["bodyLarge"] {
  return {
    fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * 1.32),
    letterSpacing: 0,
    // The family name selects the weight; iOS would replace it given a fontWeight.
    fontWeight: undefined,
  };
}

/** With large text, headings start smaller, so that a long word still fits on a line once it is scaled. */
export function createFonts(isTextLarge: boolean): Fonts {
  const { serif, light, regular, semiBold } = fontFamilies;
  const display = createFont(light, isTextLarge ? 18 : 32);
  return {
    default: { fontFamily: regular, letterSpacing: 0, fontWeight: undefined },
    displayLarge: display,
    displayMedium: display,
    displaySmall: display,
    headlineLarge: createFont(serif, isTextLarge ? 21 : 32),
    headlineMedium: createFont(serif, isTextLarge ? 18 : 26),
    headlineSmall: createFont(serif, isTextLarge ? 17 : 22),
    titleLarge: createFont(regular, isTextLarge ? 18 : 22),
    titleMedium: createFont(semiBold, 16),
    titleSmall: createFont(semiBold, 15),
    labelLarge: createFont(semiBold, isTextLarge ? 16 : 17),
    labelMedium: createFont(semiBold, 14),
    labelSmall: createFont(semiBold, 12),
    bodyLarge: createFont(regular, 17),
    bodyMedium: createFont(regular, 14),
    bodySmall: createFont(regular, 13),
  };
}
