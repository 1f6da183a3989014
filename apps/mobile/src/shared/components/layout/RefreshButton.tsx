import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { useRefresh } from './useRefresh';

/** Replaces pull-to-refresh in a browser, and renders nothing on a phone. */
export function RefreshButton(): ReactNode {
  const { t } = useTranslation();
  const { isRefreshing, startRefresh } = useRefresh();
  if (Platform.OS !== 'web') return null;
  return (
    <IconButton
      icon="refresh-outline"
      label={t('common.actions.refresh')}
      isBusy={isRefreshing}
      onPress={startRefresh}
    />
  );
}
