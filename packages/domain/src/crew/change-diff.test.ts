import { expect, test } from 'vitest';
import { NOW } from '../../test/builders';
import { beginTestChange } from '../../test/crew-change';
import { listAffectedAssignments, listIdsWithObsoleteReminders } from './change-diff';
import { acceptOffer } from './response';
import { withdrawAssignment } from './withdrawal';

test('an acceptance affects the crewmates who have accepted, and no others', () => {
  const change = beginTestChange({
    assignments: [
      { id: 'offer', role: 'main' },
      { id: 'accepted', role: 'assistant1', status: 'accepted' },
      { id: 'pending', role: 'assistant2' },
      { id: 'declined', role: 'fourth', status: 'declined' },
    ],
  });

  expect(listAffectedAssignments(acceptOffer(change, 'offer'))).toMatchObject([
    { id: 'offer' },
    { id: 'accepted' },
  ]);
});

test('an acceptance that also stores an expiry affects the whole crew', () => {
  const change = beginTestChange({
    assignments: [{ id: 'offer' }, { role: 'assistant1' }, { role: 'fourth', respondBy: NOW }],
  });

  expect(listAffectedAssignments(acceptOffer(change, 'offer'))).toHaveLength(3);
});

test('an acceptance has no reminders to delete', () => {
  const change = beginTestChange({ assignments: [{ id: 'offer' }] });

  expect(listIdsWithObsoleteReminders(acceptOffer(change, 'offer'))).toEqual([]);
});

test('withdrawing an accepted assignment makes its reminders obsolete', () => {
  const change = beginTestChange({ assignments: [{ id: 'accepted', status: 'accepted' }] });

  expect(listIdsWithObsoleteReminders(withdrawAssignment(change, 'accepted'))).toEqual([
    'accepted',
  ]);
});
