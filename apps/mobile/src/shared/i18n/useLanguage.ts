import type { Language } from '@centrespot/domain/messages/languages';
import { useSyncExternalStore } from 'react';
import { getCurrentLanguage, i18n } from './i18n';

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** Avoids `useTranslation`, which copies the i18next instance each time a component mounts. */
export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getCurrentLanguage);
}
