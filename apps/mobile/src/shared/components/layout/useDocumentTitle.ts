import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** Names the browser tab after the focused screen. */
export function useDocumentTitle(title: string | undefined): void {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'web' || !isFocused || title === undefined) return;
    document.title = `${title} · ${t('common.appName')}`;
  }, [isFocused, title, t]);
}
