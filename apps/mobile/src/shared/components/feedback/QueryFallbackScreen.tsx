import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../api/errors';
import { PushedHeader } from '../layout/PushedHeader';
import { Screen } from '../layout/Screen';
import { ScrollArea } from '../layout/ScrollArea';
import type { ButtonProps } from '../ui/Button';
import { EmptyState } from './EmptyState';
import { QueryFrame } from './QueryFrame';

interface QueryFallbackScreenProps {
  title: string;
  query: UseQueryResult;
  /** The empty state for a `not_found` error. */
  notFound: { title: string; message: string; action?: ButtonProps };
}

/** Replaces a record's screen while `query` loads, and after it has failed. */
export function QueryFallbackScreen({
  title,
  query,
  notFound,
}: QueryFallbackScreenProps): ReactNode {
  return (
    <Screen header={<PushedHeader title={title} />}>
      <ScrollArea>
        {hasErrorCode(query.error, 'not_found') ? (
          <EmptyState icon="search-outline" {...notFound} />
        ) : (
          <QueryFrame query={query}>{() => null}</QueryFrame>
        )}
      </ScrollArea>
    </Screen>
  );
}
