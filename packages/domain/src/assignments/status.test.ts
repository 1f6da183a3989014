import { expect, test } from 'vitest';
import { buildTestRefereeAssignment, KICKOFF, NOW } from '../../test/builders';
import { addDuration, HOUR_MS } from '../common/time';
import { applyCurrentStatuses, getAssignmentStatus } from './status';

test('an offer is expired from exactly its deadline', () => {
  const offer = { status: 'pending', respondBy: NOW } as const;

  expect(getAssignmentStatus(offer, addDuration(NOW, -1))).toBe('pending');
  expect(getAssignmentStatus(offer, NOW)).toBe('expired');
});

test.for(['accepted', 'declined', 'withdrawn'] as const)(
  'the deadline does not affect the status %s',
  (status) => {
    expect(getAssignmentStatus({ status, respondBy: NOW }, KICKOFF)).toBe(status);
  },
);

test('a cached assignment expires and its match completes as time passes', () => {
  const later = addDuration(KICKOFF, 3 * HOUR_MS);

  expect(applyCurrentStatuses(buildTestRefereeAssignment(), later)).toMatchObject({
    status: 'expired',
    match: { status: 'completed' },
  });
});

test('a cached assignment keeps its identity while nothing is due', () => {
  const assignment = buildTestRefereeAssignment();

  expect(applyCurrentStatuses(assignment, NOW)).toBe(assignment);
});
