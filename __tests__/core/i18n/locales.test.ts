import de from "../../../src/core/i18n/locales/de.json";
import en from "../../../src/core/i18n/locales/en.json";
import es from "../../../src/core/i18n/locales/es.json";
import fr from "../../../src/core/i18n/locales/fr.json";

/** Captures the name without a format suffix such as ", spanishArticle". */
const PLACEHOLDER_PATTERN = /{{\s*(\w+)[^}]*}}/g;

function flattenTexts(resource: object, keyPrefix = ""): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[keyPrefix + key, value]]
      : flattenTexts(value, `${keyPrefix}${key}.`),
  );
}

function mapPlaceholdersByKey(resource: object) {
  return Object.fromEntries(
    flattenTexts(resource).map(([key, text]) => [
      key,
      [...text.matchAll(PLACEHOLDER_PATTERN)].map(([, name]) => name).sort(),
    ]),
  );
}

it.each(Object.entries({ es, de, fr }))(
  "%s has the keys and placeholders of en",
  (_language, resource) => {
    expect(mapPlaceholdersByKey(resource)).toEqual(mapPlaceholdersByKey(en));
  },
);

it.each(Object.entries({ en, es, de, fr }))(
  "%s has no empty text",
  (_language, resource) => {
    expect(
      flattenTexts(resource).filter(([, text]) => text.trim() === ""),
    ).toEqual([]);
  },
);
