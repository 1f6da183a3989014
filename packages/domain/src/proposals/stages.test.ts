import { range } from 'es-toolkit/math';
import { expect, test } from 'vitest';
import { buildTestProposalInput, buildTestProposalMatch } from '../../test/proposal-builders';
import { addDuration, HOUR_MS, toTimestamp } from '../common/time';
import { buildSchedules, getSchedule } from '../eligibility/schedules';
import { buildStageInput, splitIntoStages } from './stages';

/** The keys of `matchCounts` are UTC times in March 2030, whose 8th is a Friday. */
function listStageSizes(matchCounts: Record<string, number>) {
  const matches = Object.entries(matchCounts).flatMap(([time, count]) =>
    range(count).map(() => buildTestProposalMatch({ kickoffAt: toTimestamp(`2030-03-${time}Z`) })),
  );
  return splitIntoStages(buildTestProposalInput({ matches, roster: [] })).map(
    ({ length }) => length,
  );
}

test('each weekend, from Friday to Monday, is one stage', () => {
  expect(listStageSizes({ '08T19:00': 20, '11T20:00': 20, '15T19:00': 20 })).toEqual([40, 20]);
});

test('a few matches over several weeks are solved together', () => {
  expect(listStageSizes({ '09T15:00': 5, '16T15:00': 5, '23T15:00': 5 })).toEqual([15]);
});

test('a weekend of more than 500 matches is split between its days', () => {
  expect(listStageSizes({ '08T19:00': 100, '09T15:00': 400, '10T15:00': 1 })).toEqual([500, 1]);
});

test('a stage never ends within a day', () => {
  expect(listStageSizes({ '08T15:00': 20, '13T09:00': 1, '13T20:00': 1 })).toEqual([22]);
});

test('a stage never ends between clashing matches', () => {
  expect(listStageSizes({ '08T23:30': 20, '13T23:00': 1, '14T01:00': 1 })).toEqual([22]);
});

test('a stage keeps only the bookings within 25 hours of its matches', () => {
  const match = buildTestProposalMatch();
  const bookings = [-26, -25, 25, 26].map((hourOffset) => ({
    matchId: `other${hourOffset}`,
    role: 'main' as const,
    refereeId: 'booked',
    kickoffAt: addDuration(match.kickoffAt, hourOffset * HOUR_MS),
  }));
  const schedules = buildSchedules(bookings, []);
  const input = buildTestProposalInput({ matches: [match], roster: [], schedules });

  const stageInput = buildStageInput(input, [match], []);

  expect(getSchedule(stageInput.schedules, 'booked').bookings).toEqual(bookings.slice(1, 3));
});
