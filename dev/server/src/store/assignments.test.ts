import { toAssignment } from '@centrespot/domain/assignments/referee-view';
import type { AssignmentRecord } from '@centrespot/domain/assignments/types';
import { addDuration } from '@centrespot/domain/common/time';
import type { ReminderRecord } from '@centrespot/domain/reminders/types';
import { createTestId, KICKOFF, NOW } from '@centrespot/domain/test/builders';
import type { AssignmentFilter } from '@centrespot/server/store/assignments';
import type { Store } from '@centrespot/server/store/store';
import { expect } from 'vitest';
import { describeStoreContract, saveAssignment, saveMatch } from './test/store-contract';

async function saveReminder(store: Store, fields: Partial<ReminderRecord> = {}) {
  const { id: assignmentId, refereeId } = await saveAssignment(store);
  const reminder = { assignmentId, refereeId, leadHours: 2, sendAt: NOW, sent: false, ...fields };
  await store.reminders.save([reminder]);
  return reminder;
}

describeStoreContract('assignments', (test) => {
  test.for<[keyof AssignmentFilter, (record: AssignmentRecord) => unknown]>([
    ['ids', ({ id }) => [id]],
    ['matchIds', ({ matchId }) => [matchId]],
    ['refereeIds', ({ refereeId }) => [refereeId]],
    ['statuses', () => ['accepted', 'declined']],
  ])('list selects by %s', async ([field, getValue], { store }) => {
    const releaseRequest = { reason: 'Pulled a hamstring', requestedAt: NOW, refusedAt: null };
    await saveAssignment(store);
    const record = await saveAssignment(store, { status: 'accepted', releaseRequest });

    expect(await store.assignments.list({ [field]: getValue(record) })).toEqual([record]);
  });

  test('both kick-off bounds are inclusive', async ({ store }) => {
    await saveAssignment(store, { kickoffAt: addDuration(KICKOFF, -1) });
    await saveAssignment(store, { kickoffAt: addDuration(KICKOFF, 1) });
    const record = await saveAssignment(store, { kickoffAt: KICKOFF });

    expect(await store.assignments.list({ kickoffFrom: KICKOFF, kickoffUntil: KICKOFF })).toEqual([
      record,
    ]);
  });

  test('dueAt selects pending offers by deadline or nudge', async ({ store }) => {
    const nudgeDue = await saveAssignment(store, { nudgeAt: NOW, creationIndex: 1 });
    const deadlineDue = await saveAssignment(store, { respondBy: NOW });
    await saveAssignment(store, { nudgeAt: addDuration(NOW, 1) });
    await saveAssignment(store, { respondBy: NOW, status: 'accepted' });

    expect(await store.assignments.list({ dueAt: NOW })).toEqual([deadlineDue, nudgeDue]);
  });

  test('one save withdraws a holder and adds the replacement', async ({ store }) => {
    const holder = await saveAssignment(store);
    const records: AssignmentRecord[] = [
      { ...holder, status: 'withdrawn' },
      { ...holder, id: createTestId(), creationIndex: 1 },
    ];

    await store.assignments.save(records);

    expect(await store.assignments.list({})).toEqual(records);
  });

  test("a crew row joins the referee's name, and holds no reason", async ({ store }) => {
    await saveAssignment(store);
    const { matchId, refereeId, role, status, respondBy } = await saveAssignment(store, {
      status: 'declined',
      declineReason: 'Away that weekend',
    });

    const [match] = await store.matches.listWithCrews({ ids: [matchId] });

    expect(match?.crew).toEqual([{ refereeId, role, status, respondBy, fullName: 'Robin Marsh' }]);
  });

  test('listWithMatches joins the match view and the active crew', async ({ store }) => {
    await saveAssignment(store);
    const record = await saveAssignment(store);
    const { id, matchId, role, status } = record;
    await saveAssignment(store, { matchId, status: 'declined' });
    await saveAssignment(store, { matchId, role: 'fourth', status: 'pending', respondBy: NOW });
    const [match] = await store.matches.listViews({ ids: [matchId] });

    const referee = { fullName: 'Robin Marsh', phone: '+447700900123', sharesPhone: false };
    expect(await store.assignments.listWithMatches({ ids: [id] }, NOW)).toEqual([
      { ...toAssignment(record), match, crewRows: [{ role, status, ...referee }] },
    ]);
  });

  test.for(['.000', '.500', '.050', '.123'])(
    'a timestamp keeps the fraction %s',
    async (fraction, { store }) => {
      const timestamp = `2030-07-04T23:59:59${fraction}Z`;
      const match = await saveMatch(store, { kickoffAt: timestamp });
      await saveAssignment(store, { matchId: match.id, respondBy: timestamp });

      expect(await store.assignments.listWithMatches({}, NOW)).toMatchObject([
        { respondBy: timestamp, match: { kickoffAt: timestamp } },
      ]);
    },
  );
});

describeStoreContract('reminders', (test) => {
  test('save keeps one row per assignment and lead time', async ({ store }) => {
    await saveReminder(store);
    const reminder = await saveReminder(store, { sendAt: KICKOFF });
    const reminders = [
      { ...reminder, leadHours: 24, sendAt: NOW },
      { ...reminder, sent: true },
    ];

    await store.reminders.save(reminders);

    expect(await store.reminders.list({ refereeIds: [reminder.refereeId] })).toEqual(reminders);
  });

  test('dueAt selects unsent reminders, earliest first', async ({ store }) => {
    const due = await saveReminder(store);
    const overdue = await saveReminder(store, { sendAt: addDuration(NOW, -1) });
    await saveReminder(store, { sendAt: addDuration(NOW, 1) });
    await saveReminder(store, { sent: true });

    expect(await store.reminders.list({ dueAt: NOW })).toEqual([overdue, due]);
  });

  test('deleteByAssignment leaves those of other assignments', async ({ store }) => {
    const { assignmentId } = await saveReminder(store);
    const remaining = await saveReminder(store);

    await store.reminders.deleteByAssignment([assignmentId]);

    expect(await store.reminders.list({})).toEqual([remaining]);
  });
});
