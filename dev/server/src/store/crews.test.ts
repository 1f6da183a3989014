import type { AssignmentRecord } from '@centrespot/domain/assignments/types';
import type { AuditEntry } from '@centrespot/domain/audit/types';
import type { Draft } from '@centrespot/domain/board/types';
import { buildNotificationRecord } from '@centrespot/domain/notifications/notification-record';
import { buildReminders } from '@centrespot/domain/reminders/schedule';
import { createTestId, NOW } from '@centrespot/domain/test/builders';
import { NO_CREW_WRITES } from '@centrespot/server/test/crew-writes';
import { expect } from 'vitest';
import { describeStoreContract, saveAssignment, saveMatch } from './test/store-contract';

describeStoreContract('locking crews', (test) => {
  test('reads the assignments of a match in creation order', async ({ store }) => {
    await saveAssignment(store);
    const match = await saveMatch(store);
    const second = await saveAssignment(store, { matchId: match.id, creationIndex: 1 });
    const first = await saveAssignment(store, { matchId: match.id, status: 'declined' });

    expect(await store.crews.lock([match.id])).toEqual([{ match, assignments: [first, second] }]);
  });

  test.for([false, true])(
    'gives each existing match its own assignments, with skipLocked %s',
    async (skipLocked, { store }) => {
      const assignment = await saveAssignment(store);
      const emptyMatch = await saveMatch(store);
      const matchIds = [emptyMatch.id, createTestId(), assignment.matchId];

      expect(await store.crews.lock(matchIds, { skipLocked })).toMatchObject([
        { match: { id: assignment.matchId }, assignments: [assignment] },
        { match: emptyMatch, assignments: [] },
      ]);
    },
  );

  test('by an assignment reads the whole crew of its match', async ({ store }) => {
    await saveAssignment(store);
    const main = await saveAssignment(store);
    const { matchId } = main;
    const fourth = await saveAssignment(store, { matchId, role: 'fourth', creationIndex: 1 });

    expect(await store.crews.lockByAssignment(fourth.id)).toMatchObject({
      match: { id: matchId },
      assignments: [main, fourth],
    });
  });

  test('by an unknown assignment finds nothing', async ({ store }) => {
    await saveAssignment(store);

    expect(await store.crews.lockByAssignment(createTestId())).toBeUndefined();
  });
});

describeStoreContract('saving crews', (test) => {
  test('withdraws a holder and adds the replacement', async ({ store }) => {
    const holder = await saveAssignment(store);
    const assignments: AssignmentRecord[] = [
      { ...holder, status: 'withdrawn' },
      { ...holder, id: createTestId(), creationIndex: 1 },
    ];

    await store.crews.save({ ...NO_CREW_WRITES, assignments });

    expect(await store.assignments.list({})).toEqual(assignments);
  });

  test('adds an assignment together with the records that reference it', async ({ store }) => {
    const declined = await saveAssignment(store, { status: 'declined' });
    const assignment: AssignmentRecord = { ...declined, id: createTestId(), status: 'accepted' };
    const { id: assignmentId, refereeId: userId, matchId } = assignment;
    const reminders = buildReminders(assignment, [24, 2], NOW);
    const notification = buildNotificationRecord(
      { kind: 'confirmation', userId, assignmentId },
      { id: createTestId(), sequence: 1 },
      NOW,
    );
    const auditEntry: AuditEntry = {
      id: createTestId(),
      action: 'offer_accepted',
      occurredAt: NOW,
      actorId: userId,
      matchId,
      userId,
      details: {},
    };

    await store.crews.save({
      ...NO_CREW_WRITES,
      assignments: [assignment],
      newReminders: reminders,
      newNotifications: [notification],
      newAuditEntries: [auditEntry],
    });

    expect(await store.reminders.list({})).toEqual(reminders);
    expect(await store.notifications.list({})).toEqual([notification]);
    expect(await store.audit.list({ matchId })).toEqual([auditEntry]);
  });

  test('deletes a draft only if its referee matches too', async ({ store }) => {
    const { matchId, refereeId, createdBy } = await saveAssignment(store);
    const fields = {
      matchId,
      refereeId,
      createdBy,
      createdAt: NOW,
      proposalId: null,
      reason: null,
    };
    const main: Draft = { ...fields, role: 'main' };
    const fourth: Draft = { ...fields, role: 'fourth' };
    await store.drafts.save([main, fourth]);

    await store.crews.save({
      ...NO_CREW_WRITES,
      deletedDraftKeys: [main, { ...fourth, refereeId: createTestId() }],
    });

    expect(await store.drafts.list({})).toEqual([fourth]);
  });

  test('is visible to the next read of its transaction', async ({ store }) => {
    const assignments = [{ ...(await saveAssignment(store)), openedAt: NOW }];

    const records = await store.runTransaction(async (transaction) => {
      await transaction.crews.save({ ...NO_CREW_WRITES, assignments });
      return transaction.assignments.list({});
    });

    expect(records).toEqual(assignments);
  });

  test('is discarded when its transaction throws', async ({ store }) => {
    const assignment = await saveAssignment(store);

    const result = store.runTransaction(async ({ crews }) => {
      await crews.save({ ...NO_CREW_WRITES, assignments: [{ ...assignment, openedAt: NOW }] });
      throw new Error('rollback');
    });

    await expect(result).rejects.toThrow('rollback');
    expect(await store.assignments.list({})).toEqual([assignment]);
  });
});
