import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../feedback/ErrorBanner';
import { Button } from '../ui/Button';

/** Loads the next page of `query`, and renders nothing after the last. */
export function ShowMoreButton({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <>
      {query.isFetchNextPageError && <ErrorBanner error={query.error} />}
      <Button
        variant="link"
        label={t('common.actions.showMore')}
        isBusy={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    </>
  );
}
