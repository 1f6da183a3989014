import { findSupportedLanguage, type Language } from '@centrespot/domain/messages/languages';
import { createI18n } from '@centrespot/domain/messages/translator';
import { getLocales } from 'expo-localization';

export function getDeviceLanguage(): Language | undefined {
  return findSupportedLanguage(getLocales().map(({ languageTag }) => languageTag));
}

export const i18n = createI18n(getDeviceLanguage() ?? 'en');

export function getCurrentLanguage(): Language {
  return i18n.language as Language;
}
