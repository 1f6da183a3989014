import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/shared/components/feedback/EmptyState';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="alert" className="flex-1 justify-center bg-page">
      <EmptyState
        icon="alert-circle-outline"
        title={t('navigation.crash.title')}
        message={t('navigation.crash.message')}
        action={{ label: t('common.actions.retry'), icon: 'refresh', onPress: retry }}
      />
    </View>
  );
}
