import { expect, test } from 'vitest';
import { buildTestMatchView, KICKOFF, NOW } from '../../test/builders';
import { listMatchDifferences, toMatchSnapshot } from './snapshot';

const match = buildTestMatchView();

test('differences hold the old and the new value, the kick-off first', () => {
  const editedMatch = {
    ...match,
    stadium: { ...match.stadium, name: 'Mill Lane' },
    kickoffAt: NOW,
  };

  expect(listMatchDifferences(toMatchSnapshot(match), editedMatch)).toEqual([
    { field: 'kickoffAt', previousValue: KICKOFF, currentValue: NOW },
    { field: 'stadium', previousValue: 'Quay Park', currentValue: 'Mill Lane' },
  ]);
});

test('an edit that was reverted leaves no difference', () => {
  expect(listMatchDifferences(toMatchSnapshot(match), { ...match, version: 3 })).toEqual([]);
});
