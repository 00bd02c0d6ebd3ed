import type { Tier } from "./Tier";

export const THEME_IDS = [
  "dawn",
  "sunset",
  "midnight",
  "forest",
  "lavender",
  "ocean",
] as const;

export type ThemeId = (typeof THEME_IDS)[number];

/** Hex colors (#RRGGBB) by role. */
export interface Palette {
  bg: string;
  gradientStart: string;
  surface: string;
  surfaceVariant: string;
  accent: string;
  arcStart: string;
  arcEnd: string;
  onAccent: string;
  text: string;
  textMuted: string;
}

export interface Theme {
  id: ThemeId;
  tier: Tier;
  isDark: boolean;
  palette: Palette;
}

export const DEFAULT_THEME_ID: ThemeId = "dawn";

export const THEMES: Record<ThemeId, Theme> = {
  dawn: {
    id: "dawn",
    tier: "free",
    isDark: false,
    palette: {
      bg: "#FFF7EB",
      gradientStart: "#FFD9A0",
      surface: "#FFFFFF",
      surfaceVariant: "#FFE9C9",
      accent: "#9E4604",
      arcStart: "#FFC766",
      arcEnd: "#D9640B",
      onAccent: "#FFFFFF",
      text: "#3A2412",
      textMuted: "#70533A",
    },
  },
  sunset: {
    id: "sunset",
    tier: "free",
    isDark: true,
    palette: {
      bg: "#1F100E",
      gradientStart: "#5E2718",
      surface: "#33201B",
      surfaceVariant: "#4A2E1F",
      accent: "#FFB25E",
      arcStart: "#D9543A",
      arcEnd: "#FFC373",
      onAccent: "#2E1500",
      text: "#FFF1E1",
      textMuted: "#D6B7A0",
    },
  },
  midnight: {
    id: "midnight",
    tier: "pro",
    isDark: true,
    palette: {
      bg: "#0B0F1F",
      gradientStart: "#232B59",
      surface: "#1A2038",
      surfaceVariant: "#2A3054",
      accent: "#F5C76E",
      arcStart: "#7C83E0",
      arcEnd: "#F9D488",
      onAccent: "#271B00",
      text: "#EFF1FC",
      textMuted: "#AEB4D6",
    },
  },
  forest: {
    id: "forest",
    tier: "pro",
    isDark: true,
    palette: {
      bg: "#0D1A15",
      gradientStart: "#1F4535",
      surface: "#1A2C24",
      surfaceVariant: "#274033",
      accent: "#DCCB79",
      arcStart: "#4FA37A",
      arcEnd: "#E9D883",
      onAccent: "#211E00",
      text: "#EDF5EB",
      textMuted: "#ABC4B4",
    },
  },
  lavender: {
    id: "lavender",
    tier: "pro",
    isDark: false,
    palette: {
      bg: "#F9F5FD",
      gradientStart: "#E1D0F7",
      surface: "#FFFFFF",
      surfaceVariant: "#ECE2FA",
      accent: "#6A42B3",
      arcStart: "#F3B7CF",
      arcEnd: "#7B52CC",
      onAccent: "#FFFFFF",
      text: "#2B2040",
      textMuted: "#5D5076",
    },
  },
  ocean: {
    id: "ocean",
    tier: "pro",
    isDark: false,
    palette: {
      bg: "#F1F9FA",
      gradientStart: "#BCE3EA",
      surface: "#FFFFFF",
      surfaceVariant: "#D8EEF2",
      accent: "#0A6679",
      arcStart: "#8FDDD0",
      arcEnd: "#0D7F99",
      onAccent: "#FFFFFF",
      text: "#10303A",
      textMuted: "#3F616B",
    },
  },
};
