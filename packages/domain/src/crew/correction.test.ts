import { expect, test } from 'vitest';
import { createTestId, KICKOFF, NOW } from '../../test/builders';
import { beginTestChange } from '../../test/crew-change';
import { catchRefusal } from '../../test/refusal';
import { correctCrew } from './correction';
import { listActiveAssignments } from './crew-change';

const change = beginTestChange({
  now: KICKOFF,
  assignments: [
    { role: 'main', refereeId: 'ana', status: 'accepted' },
    { role: 'fourth', refereeId: 'ben', status: 'accepted' },
  ],
});

test('two officials can swap roles', () => {
  const corrections = [
    { role: 'main', refereeId: 'ben' },
    { role: 'fourth', refereeId: 'ana' },
  ] as const;

  expect(listActiveAssignments(correctCrew(change, corrections, createTestId))).toMatchObject(
    corrections,
  );
});

test('an absent official loses the credit without a replacement', () => {
  const { assignments } = correctCrew(change, [{ role: 'fourth', refereeId: null }], createTestId);

  expect(assignments).toMatchObject([
    { status: 'accepted' },
    { status: 'withdrawn', withdrawalCause: 'correction' },
  ]);
});

test('confirming the recorded official changes nothing', () => {
  expect(correctCrew(change, [{ role: 'main', refereeId: 'ana' }], createTestId)).toBe(change);
});

test('nobody is credited with two roles', () => {
  const corrections = [{ role: 'main', refereeId: 'ben' }] as const;

  expect(catchRefusal(() => correctCrew(change, corrections, createTestId)).code).toBe('duplicate');
});

test.for([
  ['has not started', { now: NOW }],
  ['was cancelled', { now: KICKOFF, match: { status: 'cancelled' } }],
  ['was postponed', { now: KICKOFF, match: { status: 'postponed' } }],
] as const)('a match that %s cannot be corrected', ([, state]) => {
  const corrections = [{ role: 'main', refereeId: 'ana' }] as const;

  const { code } = catchRefusal(() =>
    correctCrew(beginTestChange(state), corrections, createTestId),
  );

  expect(code).toBe('match_not_played');
});
