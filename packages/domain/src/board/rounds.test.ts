import { expect, test } from 'vitest';
import { NOW } from '../../test/builders';
import { buildTestFixture } from '../../test/proposal-builders';
import { addDuration, DAY_MS } from '../common/time';
import { summarizeRounds } from './rounds';

function summarizeSchedule(schedule: [round: string | null, dayOffset: number][]) {
  const fixtures = schedule.map(([round, dayOffset]) =>
    buildTestFixture({ round, kickoffAt: addDuration(NOW, dayOffset * DAY_MS) }),
  );
  return summarizeRounds(fixtures, ['main'], NOW);
}

test('a match that is brought forward does not move its round', () => {
  const { rounds } = summarizeSchedule([
    ['2', 1],
    ['1', 7],
    ['1', 7],
    ['2', 14],
    ['2', 14],
  ]);

  expect(rounds).toMatchObject([
    { name: '1', matchCount: 2 },
    { name: '2', matchCount: 3 },
  ]);
});

test('a match that has started has no open slots', () => {
  expect(
    summarizeSchedule([
      ['1', 0],
      ['1', 1],
    ]).rounds,
  ).toMatchObject([{ openSlotCount: 1 }]);
});

test('after the season, the last round is the current one', () => {
  expect(
    summarizeSchedule([
      ['Semi-final', -8],
      ['Final', -1],
    ]).currentRound,
  ).toBe('Final');
});

test('matches without a round form none', () => {
  expect(summarizeSchedule([[null, 1]])).toEqual({ rounds: [], currentRound: null });
});
