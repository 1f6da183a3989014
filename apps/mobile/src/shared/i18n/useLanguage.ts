import type { Language } from '@centrespot/domain/messages/languages';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
