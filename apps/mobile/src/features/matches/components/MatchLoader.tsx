import { MINUTE_MS } from '@centrespot/domain/common/time';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import type { MatchDetail } from '@centrespot/domain/matches/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { QueryFallbackScreen } from '@/shared/components/feedback/QueryFallbackScreen';

interface MatchLoaderProps {
  matchId: string;
  /** The header of the loading and error screens. */
  title: string;
  /** Returns the screen for the match, which is kept current. */
  children: (match: MatchDetail) => ReactNode;
}

export function MatchLoader({ matchId, title, children }: MatchLoaderProps): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(
    matchEndpoints.getMatch,
    { params: { id: matchId } },
    { topics: ['matches', 'users', 'catalog'], refetchIntervalMs: MINUTE_MS },
  );
  if (query.data) return children(query.data);
  return (
    <QueryFallbackScreen
      title={title}
      query={query}
      notFound={{
        title: t('matches.detail.notFoundTitle'),
        message: t('matches.detail.notFoundMessage'),
        action: {
          label: t('matches.detail.notFoundAction'),
          onPress: () => router.replace('/matches'),
        },
      }}
    />
  );
}
