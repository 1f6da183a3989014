import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallbackScreen } from '@/shared/components/feedback/QueryFallbackScreen';

export function PendingPersonScreen({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryFallbackScreen
      title={title}
      query={query}
      notFound={{ title: t('people.notFoundTitle'), message: t('navigation.notFound.message') }}
    />
  );
}
