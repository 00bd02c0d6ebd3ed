import type { Segment } from "../../../src/core/voice/segments";
import type { Language } from "../../../src/models/Language";

type Grammar = Record<Segment["kind"], (value: number) => string>;

// Pico reads digits as cardinal numbers, so only the exceptions are spelled out.
const SPANISH_MINUTES: Record<number, string> = {
  1: "uno",
  15: "cuarto",
  30: "media",
};

const FRENCH_HOURS: Record<number, string> = {
  0: "minuit",
  1: "une heure",
  12: "midi",
  21: "vingt-et-une heures",
};

/** "Minute" is feminine. */
const FRENCH_MINUTES: Record<number, string> = {
  1: "une",
  21: "vingt-et-une",
  31: "trente-et-une",
  41: "quarante-et-une",
  51: "cinquante-et-une",
};

const GRAMMARS: Record<Language, Grammar> = {
  en: {
    full_hour: (hour) => `It's ${hour} o'clock`,
    hour: (hour) => `It's ${hour}`,
    minute: (minute) => (minute < 10 ? `oh ${minute}` : `${minute}`),
  },
  es: {
    full_hour: (hour) => `${formatSpanishHour(hour)} en punto`,
    hour: (hour) => `${formatSpanishHour(hour)} y`,
    minute: (minute) => SPANISH_MINUTES[minute] ?? `${minute}`,
  },
  de: {
    full_hour: formatGermanHour,
    hour: formatGermanHour,
    minute: (minute) => `${minute}`,
  },
  fr: {
    full_hour: formatFrenchHour,
    hour: formatFrenchHour,
    minute: (minute) => FRENCH_MINUTES[minute] ?? `${minute}`,
  },
};

/** Returns the text that the synthesizer reads for `segment`. */
export function getSegmentText(language: Language, segment: Segment): string {
  return GRAMMARS[language][segment.kind](segment.value);
}

function formatSpanishHour(hour: number): string {
  return hour === 1 ? "Es la una" : `Son las ${hour}`;
}

function formatGermanHour(hour: number): string {
  return `Es ist ${hour === 1 ? "ein" : hour} Uhr`;
}

function formatFrenchHour(hour: number): string {
  return `Il est ${FRENCH_HOURS[hour] ?? `${hour} heures`}`;
}
