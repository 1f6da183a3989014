import { boardEndpoints } from '@centrespot/domain/board/endpoints';
import type { Board } from '@centrespot/domain/board/types';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { QueryFrame } from '@/shared/components/feedback/QueryFrame';
import type { BoardScope } from '../board-scope';
import { setScope } from '../hooks/useBoardScope';

function NoMatches({ competitionId }: { competitionId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const start = useApiQuery(
    boardEndpoints.getBoardStart,
    { query: { competitionId } },
    { topics: ['matches'] },
  );
  const findAction = {
    label: t('board.noMatches.findNext'),
    onPress: () => setScope({ competitionId }),
  };
  const importAction = {
    label: t('board.noMatches.importFixtures'),
    onPress: () => router.push({ pathname: '/import', params: { kind: 'fixtures' } }),
  };
  const hasUpcomingMatches = Boolean(start.data?.kickoffAt);
  return (
    <EmptyState
      icon="grid-outline"
      title={t('board.noMatches.title')}
      message={t('board.noMatches.message')}
      action={hasUpcomingMatches ? findAction : importAction}
      secondaryAction={hasUpcomingMatches ? importAction : undefined}
    />
  );
}

interface BoardEmptyStateProps {
  board: UseQueryResult<Board>;
  scope: BoardScope;
  onShowAll: () => void;
}

/** Says why no match is listed: loading, an error, an empty period or the filter. */
export function BoardEmptyState({ board, scope, onShowAll }: BoardEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryFrame query={board}>
      {({ matches }) =>
        matches.length === 0 ? (
          <NoMatches competitionId={scope.competitionId} />
        ) : (
          <EmptyState
            icon="search-outline"
            title={t('board.noResults.title')}
            message={t('board.noResults.message')}
            action={{
              label: t('board.noResults.action'),
              variant: 'secondary',
              onPress: onShowAll,
            }}
          />
        )
      }
    </QueryFrame>
  );
}
