import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { PushedHeader } from '@/shared/components/layout/PushedHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<PushedHeader title={t('common.appName')} />}>
      <ScrollArea>
        <EmptyState
          icon="compass-outline"
          title={t('navigation.notFound.title')}
          message={t('navigation.notFound.message')}
          action={{ label: t('navigation.notFound.action'), onPress: () => router.replace('/') }}
        />
      </ScrollArea>
    </Screen>
  );
}
