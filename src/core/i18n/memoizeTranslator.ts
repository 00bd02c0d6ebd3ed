import type { TFunction } from "i18next";

/** A rebuild requests the same few texts hundreds of times, and i18next resolves each one anew. */
export function memoizeTranslator(t: TFunction): TFunction {
  const translate = t as unknown as (...args: unknown[]) => string;
  const textsByArguments = new Map<string, string>();
  return ((...args: unknown[]) => {
    const cacheKey = JSON.stringify(args);
    const text = textsByArguments.get(cacheKey) ?? translate(...args);
    textsByArguments.set(cacheKey, text);
    return text;
  }) as unknown as TFunction;
}
