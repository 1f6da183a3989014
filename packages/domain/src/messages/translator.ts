import { createInstance, type i18n } from 'i18next';
import type { FieldErrors } from '../common/errors';
import { en, type Catalog } from './en';
import type { Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalog };
  }
}

export type Translate = i18n['t'];

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // Output is plain text. React and the mail templates escape it where it enters markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}

const translators = new Map<Language, Translate>();

/** Returns a translation function that is fixed to `language`. */
export function getTranslator(language: Language): Translate {
  const translator = translators.get(language) ?? createI18n(language).t;
  translators.set(language, translator);
  return translator;
}

export function translateFieldErrors(fields: FieldErrors, t: Translate): Record<string, string> {
  const entries = Object.entries(fields).map(
    ([path, { key, params }]) => [path, t(`validation.${key}`, { replace: params })] as const,
  );
  return Object.fromEntries(entries);
}
