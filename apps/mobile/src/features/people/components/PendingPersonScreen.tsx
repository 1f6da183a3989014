import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/shared/api/errors';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { QueryFrame } from '@/shared/components/feedback/QueryFrame';
import { PushedHeader } from '@/shared/components/layout/PushedHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';

/** Stands in for a person's screen while `query` loads, and after it has failed. */
export function PendingPersonScreen({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<PushedHeader title={title} />}>
      <ScrollArea>
        {hasErrorCode(query.error, 'not_found') ? (
          <EmptyState
            icon="search-outline"
            title={t('people.notFoundTitle')}
            message={t('navigation.notFound.message')}
          />
        ) : (
          <QueryFrame query={query}>{() => null}</QueryFrame>
        )}
      </ScrollArea>
    </Screen>
  );
}
