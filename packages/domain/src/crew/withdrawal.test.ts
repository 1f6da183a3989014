import { describe, expect, test } from 'vitest';
import { KICKOFF, NOW } from '../../test/builders';
import { beginTestChange } from '../../test/crew-change';
import { catchRefusal } from '../../test/refusal';
import { withdrawAssignment, withdrawDeactivatedReferee } from './withdrawal';

const id = 'assignment';

describe('a withdrawal', () => {
  test.for(['pending', 'accepted'] as const)('while %s tells the referee', (status) => {
    const change = beginTestChange({ assignments: [{ id, status, refereeId: 'ana' }] });

    expect(withdrawAssignment(change, id)).toMatchObject({
      assignments: [{ status: 'withdrawn', withdrawalCause: 'staff' }],
      notifications: [{ kind: 'withdrawn', userId: 'ana' }],
    });
  });

  test('grants an open release request', () => {
    const releaseRequest = { reason: 'Pulled a hamstring', requestedAt: NOW, refusedAt: null };
    const change = beginTestChange({ assignments: [{ id, status: 'accepted', releaseRequest }] });

    expect(withdrawAssignment(change, id)).toMatchObject({
      assignments: [{ withdrawalCause: 'release' }],
      notifications: [{ kind: 'released' }],
    });
  });

  test('that is repeated changes nothing', () => {
    const change = beginTestChange({ assignments: [{ id, status: 'withdrawn' }] });

    expect(withdrawAssignment(change, id)).toBe(change);
  });

  test.for(['declined', 'expired'] as const)('is refused once %s', (status) => {
    const change = beginTestChange({ assignments: [{ id, status }] });

    expect(catchRefusal(() => withdrawAssignment(change, id)).code).toBe('no_longer_active');
  });
});

test.for([
  ['withdraws a pending offer', 'pending', false, NOW, 'withdrawn'],
  ['keeps an acceptance by default', 'accepted', false, NOW, 'accepted'],
  ['withdraws a future acceptance on request', 'accepted', true, NOW, 'withdrawn'],
  ['keeps the credit for a started match', 'accepted', true, KICKOFF, 'accepted'],
] as const)('deactivation %s', ([, status, includesAccepted, now, expectedStatus]) => {
  const change = beginTestChange({ assignments: [{ refereeId: 'ana', status }], now });

  const { assignments } = withdrawDeactivatedReferee(change, 'ana', includesAccepted);

  expect(assignments).toMatchObject([{ status: expectedStatus }]);
});
