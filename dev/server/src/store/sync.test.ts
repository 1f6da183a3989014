import { addDuration } from '@centrespot/domain/common/time';
import { KICKOFF, NOW } from '@centrespot/domain/test/builders';
import type { Store } from '@centrespot/server/store/store';
import type { DeltaRequest } from '@centrespot/server/store/sync';
import { expect } from 'vitest';
import { describeStoreContract, saveAlert, saveAssignment, saveUser } from './test/store-contract';

function readDelta(store: Store, userId: string, fields: Partial<DeltaRequest> = {}) {
  return store.sync.readDelta({
    userId,
    syncVersionAfter: -1,
    includesReminders: false,
    now: NOW,
    ...fields,
  });
}

async function saveReceivedAlert(
  store: Store,
  userId: string,
  sentAt: string,
  readAt: string | null,
) {
  const alert = await saveAlert(store, sentAt);
  await store.alerts.saveRecipients([{ alertId: alert.id, userId, readAt, syncVersion: 2 }]);
  return { ...alert, readAt };
}

async function saveReminder(store: Store, refereeId: string, sendAt = NOW) {
  const { id: assignmentId } = await saveAssignment(store, { refereeId });
  const reminder = { assignmentId, leadHours: 24, sendAt, sent: false };
  await store.reminders.save([{ ...reminder, refereeId }]);
  return reminder;
}

describeStoreContract('sync', (test) => {
  test("returns the user's own assignments with match and crew", async ({ store }) => {
    await saveAssignment(store);
    const { id, refereeId } = await saveAssignment(store);

    const { assignments } = await readDelta(store, refereeId);

    expect(assignments).toEqual(await store.assignments.listWithMatches({ ids: [id] }, NOW));
  });

  test.for([
    { filter: { syncVersionAfter: 1 }, rowCount: 1 },
    { filter: { syncVersionAfter: 2 }, rowCount: 0 },
  ])('$filter selects $rowCount assignments', async ({ filter, rowCount }, { store }) => {
    const { refereeId } = await saveAssignment(store, { syncVersion: 2 });

    expect((await readDelta(store, refereeId, filter)).assignments).toHaveLength(rowCount);
  });

  test("returns the user's own alerts with their read state, newest first", async ({ store }) => {
    const { id } = await saveUser(store);
    const oldest = await saveReceivedAlert(store, id, NOW, NOW);
    const newest = await saveReceivedAlert(store, id, KICKOFF, null);
    await saveReceivedAlert(store, (await saveUser(store)).id, NOW, null);

    expect((await readDelta(store, id)).alerts).toEqual([newest, oldest]);
  });

  test.for([
    { filter: { syncVersionAfter: 1 }, rowCount: 1 },
    { filter: { syncVersionAfter: 2 }, rowCount: 0 },
  ])('$filter selects $rowCount alerts', async ({ filter, rowCount }, { store }) => {
    const { id } = await saveUser(store);
    await saveReceivedAlert(store, id, NOW, null);

    expect((await readDelta(store, id, filter)).alerts).toHaveLength(rowCount);
  });

  test("returns the user's own reminders, earliest first", async ({ store }) => {
    const { id } = await saveUser(store);
    const latest = await saveReminder(store, id, KICKOFF);
    const earliest = await saveReminder(store, id, NOW);
    await saveReminder(store, (await saveUser(store)).id);

    const { reminders } = await readDelta(store, id, { includesReminders: true });

    expect(reminders).toEqual([earliest, latest]);
  });

  test('returns no reminders unless the filter includes them', async ({ store }) => {
    const { id } = await saveUser(store);
    await saveReminder(store, id);

    expect((await readDelta(store, id)).reminders).toEqual([]);
  });

  test('a complete read without a cache equals the delta of everything', async ({ store }) => {
    const { id } = await saveUser(store);
    await saveReminder(store, id);
    await saveReceivedAlert(store, id, NOW, null);

    const rows = await store.sync.readComplete(id, '1.0.0', NOW);

    const delta = await readDelta(store, id, { includesReminders: true });
    expect(rows).toEqual({ ...delta, compressedHistory: null });
  });

  test("concurrent deltas each return their own user's rows", async ({ store }) => {
    const first = await saveAssignment(store);
    const second = await saveAssignment(store);
    const userIds = [
      second.refereeId,
      (await saveUser(store)).id,
      first.refereeId,
      second.refereeId,
    ];

    const results = await Promise.all(userIds.map((userId) => readDelta(store, userId)));

    const idLists = results.map(({ assignments }) => assignments.map(({ id }) => id));
    expect(idLists).toEqual([[second.id], [], [first.id], [second.id]]);
  });

  test('concurrent deltas each judge the crew at their own time', async ({ store }) => {
    const { refereeId, respondBy } = await saveAssignment(store, {
      status: 'pending',
    });

    const results = await Promise.all(
      [addDuration(respondBy, -1), respondBy].map((now) => readDelta(store, refereeId, { now })),
    );

    expect(results.map(({ assignments }) => assignments[0]?.crewRows.length)).toEqual([1, 0]);
  });
});
