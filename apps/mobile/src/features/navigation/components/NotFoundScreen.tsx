import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/shared/components/feedback/EmptyState';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyState
        icon="compass-outline"
        title={t('navigation.notFound.title')}
        message={t('navigation.notFound.message')}
        action={{ label: t('navigation.notFound.action'), onPress: () => router.replace('/') }}
      />
    </View>
  );
}
