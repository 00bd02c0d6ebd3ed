import { createInstance, type i18n as I18n } from "i18next";

import type { Language } from "../../models/Language";
import de from "./locales/de.json";
import en from "./locales/en.json";
import es from "./locales/es.json";
import fr from "./locales/fr.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RESOURCES: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  es: { translation: es },
  de: { translation: de },
  fr: { translation: fr },
};

/** Spanish uses the singular article for the first hour: "la 1:15", "las 2:15". */
function addSpanishArticle(timeText: string): string {
  return `${/^0?1:/.test(timeText) ? "la" : "las"} ${timeText}`;
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  // The resources are bundled, so init completes synchronously.
  void i18n.init({
    lng: language,
    resources: RESOURCES,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add("spanishArticle", addSpanishArticle);
  return i18n;
}
