import { processColor } from "react-native";
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { THEME_IDS, THEMES } from "../../src/models/Theme";
import { createAppTheme } from "../../src/theme/appTheme";

/** WCAG 2, success criterion 1.4.3. */
const MIN_CONTRAST_RATIO = 4.5;

/** Colors that every theme may share with Paper. */
const NEUTRAL_COLORS = ["transparent", "#000000", "#FFFFFF"].map(processColor);

function getLuminance(hexColor: string) {
  expect(hexColor).toMatch(/^#[0-9A-F]{6}$/i);
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function flattenColors({ elevation, ...colors }: MD3Theme["colors"]) {
  return { ...colors, ...elevation };
}

it("computes WCAG's reference ratios", () => {
  expect(getContrastRatio("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(getContrastRatio("#FFFFFF", "#767676")).toBeCloseTo(4.54);
});

describe.each(THEME_IDS)("%s", (themeId) => {
  const { colors, palette } = createAppTheme(THEMES[themeId], {
    isTextLarge: false,
    isMotionReduced: false,
  });

  // Content scrolls over the gradient, so any text can lie on either of its ends.
  describe.each(["gradientStart", "bg", "surface", "surfaceVariant"] as const)(
    "on %s",
    (backgroundName) => {
      it.each(["onSurface", "onSurfaceVariant", "primary", "error"] as const)(
        "has enough contrast for %s text",
        (textRole) => {
          expect(
            getContrastRatio(colors[textRole], palette[backgroundName]),
          ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
        },
      );
    },
  );

  it.each([
    ["a filled button", colors.onPrimary, palette.accent],
    ["the snackbar", colors.inverseOnSurface, colors.inverseSurface],
  ])("has enough contrast in %s", (_control, textColor, backgroundColor) => {
    expect(getContrastRatio(textColor, backgroundColor)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });

  it("defines each of Paper's color roles", () => {
    expect(Object.keys(flattenColors(colors)).sort()).toEqual(
      Object.keys(flattenColors(MD3LightTheme.colors)).sort(),
    );
  });

  it("keeps none of Paper's default colors", () => {
    const paperColors = [MD3LightTheme, MD3DarkTheme]
      .flatMap((theme) => Object.values(flattenColors(theme.colors)))
      .map(processColor)
      .filter((color) => !NEUTRAL_COLORS.includes(color));

    const sharedRoles = Object.entries(flattenColors(colors)).filter(
      ([, color]) => paperColors.includes(processColor(color)),
    );

    expect(sharedRoles).toEqual([]);
  });
});
