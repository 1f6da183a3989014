import type { Locale } from 'date-fns';
import { enGB as enDateLocale } from 'date-fns/locale/en-GB';
import { es as esDateLocale } from 'date-fns/locale/es';
import { en, type TranslatedCatalog } from './en';
import { es } from './es';

/** Every supported language, by its ISO 639-1 code. */
export const LOCALES = {
  en: { catalog: en, dateLocale: enDateLocale },
  es: { catalog: es, dateLocale: esDateLocale },
} satisfies Record<string, { catalog: TranslatedCatalog; dateLocale: Locale }>;

export type Language = keyof typeof LOCALES;
export const LANGUAGES = Object.keys(LOCALES) as Language[];

/** Returns the first supported language among BCP 47 `tags`, such as `es-MX`. */
export function findSupportedLanguage(tags: readonly string[]): Language | undefined {
  const primarySubtags = tags.map((tag) => tag.trim().toLowerCase().split(/[-_;]/)[0]);
  return primarySubtags.find((subtag): subtag is Language =>
    LANGUAGES.some((language) => language === subtag),
  );
}
