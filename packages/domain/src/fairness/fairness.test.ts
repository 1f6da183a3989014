import { expect, test } from 'vitest';
import { buildTestUser } from '../../test/builders';
import { buildTestFixture } from '../../test/proposal-builders';
import type { User } from '../users/types';
import { measureFairness } from './fairness';

/** `refereeIds` are the main referees of one team's successive matches. */
function measureSeason(refereeIds: string[], referees: Partial<User>[]) {
  const fixtures = refereeIds.map((refereeId) =>
    buildTestFixture({ homeTeamId: 'town', crew: [{ role: 'main', refereeId }] }),
  );
  return measureFairness(
    fixtures,
    { roles: ['main'], minimumCategories: { main: 'first' } },
    referees.map(buildTestUser),
    [],
  );
}

test('the spread includes a qualified referee without a match', () => {
  const { spreads } = measureSeason(['a', 'a', 'a', 'a'], [{ id: 'a' }, { id: 'b' }]);

  expect(spreads).toMatchObject([
    { roleGroup: 'main', refereeCount: 2, min: 0, max: 4, mean: 2, standardDeviation: 2 },
  ]);
});

test('repeats with a team are counted in total and in succession', () => {
  const { spreads } = measureSeason(['a', 'a', 'b', 'a'], [{ id: 'a' }, { id: 'b' }]);

  expect(spreads).toMatchObject([{ maxTeamCount: 3, consecutiveCount: 1 }]);
});

test('someone who does not qualify is listed only with a match', () => {
  const { referees } = measureSeason(
    ['retired'],
    [
      { id: 'retired', active: false },
      { active: false },
      { category: 'second' },
      { duties: ['assistant'] },
    ],
  );

  expect(referees).toMatchObject([{ id: 'retired' }]);
});
