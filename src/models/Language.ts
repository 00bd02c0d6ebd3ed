export const LANGUAGES = ["en", "es", "de", "fr"] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language among ISO 639-1 `languageCodes`, or English. */
export function selectLanguage(languageCodes: string[]): Language {
  return languageCodes.find(isLanguage) ?? "en";
}

function isLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  de: "Deutsch",
  fr: "Français",
};
