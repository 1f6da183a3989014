import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { userEndpoints } from '@centrespot/domain/users/endpoints';
import { useCatalog } from '@/features/catalog/hooks/useCatalog';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { SETUP_STEPS, type SetupStep } from '../setup-steps';

const TEAMS_PER_MATCH = 2;

/** Returns the steps that are still to do, in order. It is empty until every list has loaded. */
export function useRemainingSetupSteps(): SetupStep[] {
  const lists: Record<SetupStep, { items: unknown[] } | undefined> = {
    stadiums: useCatalog('stadiums').data,
    teams: useCatalog('teams').data,
    competitions: useCatalog('competitions').data,
    referees: useApiQuery(
      userEndpoints.listUsers,
      { query: { role: 'referee', limit: 1 } },
      { topics: ['users'] },
    ).data,
    matches: useApiQuery(
      matchEndpoints.listMatches,
      { query: { limit: 1 } },
      { topics: ['matches'] },
    ).data,
  };
  if (Object.values(lists).includes(undefined)) return [];
  return SETUP_STEPS.filter(
    (step) => (lists[step]?.items.length ?? 0) < (step === 'teams' ? TEAMS_PER_MATCH : 1),
  );
}
