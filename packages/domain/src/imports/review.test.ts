import { expect, test } from 'vitest';
import { assignColumn } from './review';

test('a column that is given to one field is taken from the other', () => {
  const columns = assignColumn('teams', { name: 'Club', shortName: 'Code' }, 'name', 'Code');

  expect(columns).toEqual({ name: 'Code', shortName: null, stadium: null });
});

test('a column with both teams replaces the separate ones', () => {
  const columns = assignColumn('fixtures', { homeTeam: 'A', awayTeam: 'B' }, 'teams', 'Match');

  expect(columns).toMatchObject({ homeTeam: null, awayTeam: null, teams: 'Match' });
});
