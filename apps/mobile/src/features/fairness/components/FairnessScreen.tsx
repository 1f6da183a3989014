import type { Competition } from '@centrespot/domain/catalog/types';
import { fairnessEndpoints } from '@centrespot/domain/fairness/endpoints';
import { orderBy } from 'es-toolkit/array';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '@/features/catalog/hooks/useCatalog';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { QueryFrame } from '@/shared/components/feedback/QueryFrame';
import { PushedHeader } from '@/shared/components/layout/PushedHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';
import { FairnessFilters } from './FairnessFilters';
import { FairnessTable } from './FairnessTable';

/** Falls back to the first competition of the latest season. */
function findCompetition(competitions: Competition[], id?: string): Competition | undefined {
  return (
    competitions.find((competition) => competition.id === id) ??
    orderBy(competitions, ['archived', 'season'], ['asc', 'desc'])[0]
  );
}

export function FairnessScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ competitionId?: string; includeDrafts?: string }>();
  const includeDrafts = params.includeDrafts === 'true';
  const competitions = useCatalog('competitions');
  const competition = findCompetition(competitions.data?.items ?? [], params.competitionId);
  const query = useApiQuery(
    fairnessEndpoints.getFairness,
    { params: { id: competition?.id ?? '' }, query: { includeDrafts } },
    {
      topics: ['matches', 'drafts', 'users', 'catalog'],
      enabled: competition !== undefined,
      keepsPreviousData: true,
    },
  );
  const { data: fairness } = query;

  function renderContent(): ReactNode {
    if (!competition) {
      return (
        <ScrollArea>
          <QueryFrame query={competitions}>
            {() => (
              <EmptyState
                icon="scale-outline"
                title={t('fairness.noCompetitions.title')}
                message={t('fairness.noCompetitions.message')}
                action={{
                  label: t('fairness.noCompetitions.action'),
                  onPress: () => router.navigate('/catalog?kind=competitions&edit=new'),
                }}
              />
            )}
          </QueryFrame>
        </ScrollArea>
      );
    }
    const defaultSpread = fairness?.spreads.find(({ max }) => max > 0);
    if (fairness && defaultSpread) {
      return <FairnessTable fairness={fairness} defaultSpread={defaultSpread} />;
    }
    return (
      <ScrollArea width="wide">
        <QueryFrame query={query}>
          {() => (
            <EmptyState
              icon="scale-outline"
              title={t('fairness.noAppointments.title')}
              message={t('fairness.noAppointments.message')}
              action={{
                label: t('fairness.noAppointments.action'),
                onPress: () => router.navigate(`/board?competitionId=${competition.id}`),
              }}
            />
          )}
        </QueryFrame>
      </ScrollArea>
    );
  }

  const subtitle =
    fairness && t('fairness.subtitle', { season: competition?.season, count: fairness.matchCount });
  return (
    <Screen header={<PushedHeader canRefresh title={t('fairness.title')} subtitle={subtitle} />}>
      {competition && <FairnessFilters competition={competition} includeDrafts={includeDrafts} />}
      {renderContent()}
    </Screen>
  );
}
