import { addDuration, HOUR_MS } from '@centrespot/domain/common/time';
import { KICKOFF, NOW } from '@centrespot/domain/test/builders';
import { expect } from 'vitest';
import { describeStoreContract, saveAssignment, saveMatch, saveUser } from './test/store-contract';

const respondByUntil = addDuration(NOW, HOUR_MS);
const slotFilter = { kickoffAfter: NOW, respondByUntil };

describeStoreContract('attention reads', (test) => {
  test('leave out settled slots', async ({ store }) => {
    await saveAssignment(store, { status: 'accepted' });
    await saveAssignment(store, { status: 'pending', respondBy: addDuration(respondByUntil, 1) });
    const { id } = await saveAssignment(store, { status: 'pending', respondBy: respondByUntil });

    expect(await store.attention.listUnsettledSlots(slotFilter)).toMatchObject([
      { id, isRefereeActive: true, isRoleNeeded: true, stadiumName: 'Quay Park' },
    ]);
  });

  test('leave out a decline that was replaced', async ({ store }) => {
    const { matchId } = await saveAssignment(store, { status: 'declined', creationIndex: 0 });
    await saveAssignment(store, { matchId, status: 'accepted', creationIndex: 1 });

    expect(await store.attention.listUnsettledSlots(slotFilter)).toEqual([]);
  });

  test('include the accepted slot of an inactive referee', async ({ store }) => {
    const referee = await saveUser(store, { active: false });
    await saveAssignment(store, { refereeId: referee.id, status: 'accepted' });

    expect(await store.attention.listUnsettledSlots(slotFilter)).toMatchObject([
      { isRefereeActive: false },
    ]);
  });

  test('list the unoffered roles of scheduled matches inside the bounds', async ({ store }) => {
    await saveMatch(store, { kickoffAt: NOW });
    await saveMatch(store, { kickoffAt: addDuration(KICKOFF, 1) });
    await saveMatch(store, { status: 'postponed' });
    const { matchId } = await saveAssignment(store, { role: 'main', status: 'declined' });

    expect(
      await store.attention.listUnofferedRoles({ kickoffAfter: NOW, kickoffUntil: KICKOFF }),
    ).toEqual([{ matchId, kickoffAt: KICKOFF, roles: ['assistant1', 'assistant2', 'fourth'] }]);
  });
});
