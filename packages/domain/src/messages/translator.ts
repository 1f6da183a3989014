// Hermes lacks Intl.PluralRules, without which i18next applies the English rule to every language.
import 'intl-pluralrules';
import { mapValues } from 'es-toolkit/object';
import { createInstance, type i18n } from 'i18next';
import type { FieldErrors } from '../common/errors';
import type { Catalog } from './en';
import { LOCALES, type Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalog };
  }
}

export type Translate = i18n['t'];

interface Messages {
  [key: string]: string | Messages;
}

/**
 * Copies each `key_other` to `key`, which i18next reads when a count's plural category is missing.
 * Spanish would otherwise repeat every plural as `key_many`, its category for whole millions.
 */
function addPluralFallbacks(messages: Messages): Messages {
  const result = { ...messages };
  for (const [key, value] of Object.entries(messages)) {
    if (typeof value !== 'string') result[key] = addPluralFallbacks(value);
    else if (key.endsWith('_other')) result[key.replace(/_other$/, '')] ??= value;
  }
  return result;
}

const RESOURCES = mapValues(LOCALES, ({ catalog }) => ({
  translation: addPluralFallbacks(catalog),
}));

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    // There is one namespace, so no key needs to be searched for a prefix.
    nsSeparator: false,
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
