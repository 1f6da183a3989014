import { requireFirst } from '@centrespot/domain/common/errors';
import { measureFairness } from '@centrespot/domain/fairness/fairness';
import { addDraftsToFixtures } from '@centrespot/domain/fairness/season';
import type { Fairness } from '@centrespot/domain/fairness/types';
import { uniq } from 'es-toolkit/array';
import type { SystemContext } from '../../services';

export async function getFairness(
  { store, now }: SystemContext,
  competitionId: string,
  { includeDrafts = false }: { includeDrafts?: boolean },
): Promise<Fairness> {
  const competition = requireFirst(await store.catalog.competitions.list({ ids: [competitionId] }));
  const fixtures = await store.roster.listFixtures({ competitionId }, now);
  const teamIds = uniq(fixtures.flatMap(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId]));
  const [drafts, referees, teams] = await Promise.all([
    includeDrafts ? store.drafts.listOpen(now) : [],
    store.roster.listReferees(),
    store.catalog.teams.list({ ids: teamIds }),
  ]);
  return measureFairness(addDraftsToFixtures(fixtures, drafts), competition, referees, teams);
}
