import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { userEndpoints } from '@centrespot/domain/users/endpoints';
import { useCatalog } from '@/features/catalog/hooks/useCatalog';
import { useApiQuery } from '@/shared/api/useApiQuery';
import type { SetupStep } from '../setup-steps';

/** Reads enough records of each step to tell whether it is done. A list is undefined while it loads. */
export function useSetupLists(): Record<SetupStep, unknown[] | undefined> {
  const referees = useApiQuery(
    userEndpoints.listUsers,
    { query: { role: 'referee', limit: 1 } },
    { topics: ['users'] },
  );
  const matches = useApiQuery(
    matchEndpoints.listMatches,
    { query: { limit: 1 } },
    { topics: ['matches'] },
  );
  return {
    stadiums: useCatalog('stadiums').data?.items,
    teams: useCatalog('teams').data?.items,
    competitions: useCatalog('competitions').data?.items,
    referees: referees.data?.items,
    matches: matches.data?.items,
  };
}
