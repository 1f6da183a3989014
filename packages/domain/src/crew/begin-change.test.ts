import { expect, test } from 'vitest';
import { KICKOFF, NOW } from '../../test/builders';
import { ASSIGNER_ID, beginNextChange, beginTestChange } from '../../test/crew-change';
import { addDuration, DAY_MS, HOUR_MS } from '../common/time';
import { isMatchModified, listAffectedAssignments } from './change-diff';

test('nothing is modified while nothing is due', () => {
  const change = beginTestChange({ assignments: [{ nudgeAt: addDuration(NOW, 1) }] });

  expect(isMatchModified(change)).toBe(false);
  expect(listAffectedAssignments(change)).toEqual([]);
});

test('an overdue offer expires and its sender is told', () => {
  expect(beginTestChange({ assignments: [{ respondBy: NOW }] })).toMatchObject({
    assignments: [{ status: 'expired' }],
    notifications: [{ kind: 'expired', userId: ASSIGNER_ID }],
  });
});

test('a nudge is sent once', () => {
  const change = beginTestChange({ assignments: [{ nudgeAt: NOW }] });

  expect(change.notifications).toMatchObject([{ kind: 'nudge' }]);
  expect(beginNextChange(change).notifications).toEqual([]);
});

test('an overdue nudge is dropped once its offer has expired', () => {
  const offer = { nudgeAt: addDuration(NOW, -HOUR_MS), respondBy: NOW };

  expect(beginTestChange({ assignments: [offer] }).notifications).toMatchObject([
    { kind: 'expired' },
  ]);
});

test('late transitions are recorded at their due time, without an actor', () => {
  const now = addDuration(KICKOFF, DAY_MS);

  expect(beginTestChange({ assignments: [{ respondBy: NOW }], now }).auditEntries).toMatchObject([
    { action: 'offer_expired', occurredAt: NOW, actorId: null },
    { action: 'match_completed', occurredAt: addDuration(KICKOFF, 3 * HOUR_MS), actorId: null },
  ]);
});
