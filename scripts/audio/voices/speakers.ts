/** One of Pico's voices. */
export interface Speaker {
  /** The text analysis and signal generation files in the lingware directory. */
  lingwareFiles: string[];
  /** The median fundamental frequency at pitch level 100. */
  basePitchHz: number;
  /** The speed level that gives an unhurried announcement. */
  baseSpeedLevel: number;
}

export const SPEAKERS = {
  "en-US": {
    lingwareFiles: ["en-US_ta.bin", "en-US_lh0_sg.bin"],
    basePitchHz: 172,
    baseSpeedLevel: 88,
  },
  "en-GB": {
    lingwareFiles: ["en-GB_ta.bin", "en-GB_kh0_sg.bin"],
    basePitchHz: 181,
    baseSpeedLevel: 85,
  },
  es: {
    lingwareFiles: ["es-ES_ta.bin", "es-ES_zl0_sg.bin"],
    basePitchHz: 195,
    baseSpeedLevel: 105,
  },
  de: {
    lingwareFiles: ["de-DE_ta.bin", "de-DE_gl0_sg.bin"],
    basePitchHz: 169,
    baseSpeedLevel: 100,
  },
  fr: {
    lingwareFiles: ["fr-FR_ta.bin", "fr-FR_nk0_sg.bin"],
    basePitchHz: 192,
    baseSpeedLevel: 80,
  },
} satisfies Record<string, Speaker>;
