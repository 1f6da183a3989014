import { buildPeriod, toPeriod } from '@centrespot/domain/availability/period';
import type { AvailabilityBlockInput } from '@centrespot/domain/availability/schemas';
import type { Draft } from '@centrespot/domain/board/types';
import { addDuration } from '@centrespot/domain/common/time';
import { toRefereeProfile } from '@centrespot/domain/fairness/season';
import { buildProposalRecord } from '@centrespot/domain/proposals/proposal-record';
import { createTestId, KICKOFF, NOW } from '@centrespot/domain/test/builders';
import type { Repositories } from '@centrespot/server/store/store';
import { expect } from 'vitest';
import { describeStoreContract, saveAssignment, saveMatch, saveUser } from './test/store-contract';

const SCHEDULE_FILTER = {
  kickoffFrom: KICKOFF,
  kickoffUntil: KICKOFF,
  dateFrom: '2030-03-09',
  dateUntil: '2030-03-09',
};

async function saveBlock(store: Repositories, input: AvailabilityBlockInput) {
  const { id: refereeId } = await saveUser(store);
  const block = {
    ...buildPeriod(input, 'UTC', NOW),
    id: createTestId(),
    refereeId,
    note: null,
    createdBy: refereeId,
    createdAt: NOW,
  };
  await store.availability.save([block]);
  return block;
}

async function saveDraft(store: Repositories, fields: Partial<Draft> = {}) {
  const { id: refereeId } = await saveUser(store);
  const matchId = fields.matchId ?? (await saveMatch(store)).id;
  const draft: Draft = {
    matchId,
    role: 'main',
    refereeId,
    proposalId: null,
    reason: null,
    createdBy: refereeId,
    createdAt: NOW,
    ...fields,
  };
  await store.drafts.save([draft]);
  return draft;
}

async function saveProposal(store: Repositories, matchIds: string[], createdAt = NOW) {
  const proposal = buildProposalRecord(
    createTestId(),
    { matchIds },
    (await saveUser(store)).id,
    createdAt,
  );
  await store.proposals.save(proposal);
  return proposal;
}

describeStoreContract('availability', (test) => {
  test('endDateFrom matches the blocks that reach it or have no end', async ({ store }) => {
    const endless = await saveBlock(store, { startDate: '2030-03-05', weekdays: [1] });
    await saveBlock(store, { startDate: '2030-03-08' });
    const touching = await saveBlock(store, { startDate: '2030-03-09' });

    expect(await store.availability.list({ endDateFrom: '2030-03-09' })).toEqual([
      endless,
      touching,
    ]);
  });

  test('deleting by referee leaves the blocks of others', async ({ store }) => {
    const { refereeId } = await saveBlock(store, { startDate: '2030-03-09' });
    const other = await saveBlock(store, { startDate: '2030-03-09' });

    await store.availability.delete({ refereeIds: [refereeId] });

    expect(await store.availability.list({})).toEqual([other]);
  });
});

describeStoreContract('drafts', (test) => {
  test('a draft replaces the one in its slot', async ({ store }) => {
    const { matchId } = await saveDraft(store);

    const replacement = await saveDraft(store, { matchId });

    expect(await store.drafts.list({ matchIds: [matchId] })).toEqual([replacement]);
  });

  test('deleting by key needs the same referee', async ({ store }) => {
    const deleted = await saveDraft(store);
    const kept = await saveDraft(store);

    const count = await store.drafts.delete({
      keys: [deleted, { ...kept, refereeId: deleted.refereeId }],
    });

    expect({ count, drafts: await store.drafts.list({}) }).toEqual({ count: 1, drafts: [kept] });
  });

  test('a draft is open again from the deadline of the offer in its slot', async ({ store }) => {
    const { matchId, respondBy } = await saveAssignment(store);
    const { refereeId } = await saveDraft(store, { matchId });

    expect(await store.drafts.listOpen(addDuration(respondBy, -1))).toEqual([]);
    expect(await store.drafts.listOpen(respondBy)).toEqual([
      { matchId, refereeId, role: 'main', kickoffAt: KICKOFF, season: 2030, isDraft: true },
    ]);
  });

  test('an offer closes the draft of its own role only', async ({ store }) => {
    const { matchId } = await saveAssignment(store);
    await saveDraft(store, { matchId, role: 'main' });
    await saveDraft(store, { matchId, role: 'fourth' });

    expect(await store.drafts.listOpen(NOW)).toMatchObject([{ matchId, role: 'fourth' }]);
  });

  test('a draft on a started or cancelled match is not open', async ({ store }) => {
    await saveDraft(store, { matchId: (await saveMatch(store, { kickoffAt: NOW })).id });
    await saveDraft(store, { matchId: (await saveMatch(store, { status: 'cancelled' })).id });

    expect(await store.drafts.listOpen(NOW)).toEqual([]);
  });
});

describeStoreContract('proposals', (test) => {
  test('the latest for a match is the last inserted, not the last updated', async ({ store }) => {
    const matchId = createTestId();
    const first = await saveProposal(store, [matchId]);
    const second = await saveProposal(store, [createTestId(), matchId]);
    await saveProposal(store, [createTestId()]);
    await store.proposals.save({ ...first, progress: 0.5 });

    expect(await store.proposals.findLatestId([matchId])).toBe(second.id);
  });

  test('pruning keeps one created at the cutoff', async ({ store }) => {
    const old = await saveProposal(store, [createTestId()], addDuration(NOW, -1));
    const recent = await saveProposal(store, [createTestId()]);

    await store.proposals.deleteCreatedBefore(NOW);

    expect([await store.proposals.get(old.id), await store.proposals.get(recent.id)]).toEqual([
      undefined,
      recent,
    ]);
  });
});

describeStoreContract('the roster', (test) => {
  test('referees are listed by name, without staff', async ({ store }) => {
    const zoe = await saveUser(store, { fullName: 'Zoe', active: false });
    const ana = await saveUser(store, { fullName: 'Ana' });
    await saveUser(store, { role: 'assigner' });

    expect(await store.roster.listReferees()).toEqual([ana, zoe].map(toRefereeProfile));
  });

  test('the revision rises with a new user and with a sync version', async ({ store }) => {
    const { id } = await saveUser(store);
    expect(await store.roster.getRevision()).toBe(1);

    await store.users.incrementSyncVersions([id]);

    expect(await store.roster.getRevision()).toBe(2);
  });

  test('loads count the active assignments of the given seasons', async ({ store }) => {
    const { refereeId, respondBy } = await saveAssignment(store);
    await saveAssignment(store, { refereeId, status: 'accepted', respondBy: NOW });
    await saveAssignment(store, { refereeId, status: 'pending', respondBy: NOW });
    await saveAssignment(store, { refereeId, status: 'declined' });

    expect(await store.roster.countLoads({ seasons: [2030] }, NOW)).toEqual([
      { refereeId, role: 'main', matchCount: 2, earliestRespondBy: respondBy },
    ]);
    expect(await store.roster.countLoads({ seasons: [2029] }, NOW)).toEqual([]);
  });

  test('bookings are the active assignments within both bounds', async ({ store }) => {
    const { matchId, refereeId } = await saveAssignment(store);
    await saveAssignment(store, { respondBy: NOW });
    await saveAssignment(store, { kickoffAt: addDuration(KICKOFF, 1) });

    const { bookings } = await store.roster.readSchedules(SCHEDULE_FILTER, NOW);

    expect(bookings).toEqual([{ matchId, refereeId, role: 'main', kickoffAt: KICKOFF }]);
  });

  test('schedules hold the periods of the blocks that overlap the dates', async ({ store }) => {
    const touching = await saveBlock(store, { startDate: '2030-03-09' });
    const endless = await saveBlock(store, { startDate: '2030-03-05', weekdays: [1] });
    await saveBlock(store, { startDate: '2030-03-08' });
    await saveBlock(store, { startDate: '2030-03-10' });

    const { blocks } = await store.roster.readSchedules(SCHEDULE_FILTER, NOW);

    expect(blocks).toEqual(
      [endless, touching].map((block) => ({ refereeId: block.refereeId, ...toPeriod(block) })),
    );
  });

  test('schedules can be limited to some referees', async ({ store }) => {
    const { refereeId } = await saveBlock(store, { startDate: '2030-03-09' });
    await saveAssignment(store, { refereeId });
    await saveBlock(store, { startDate: '2030-03-09' });
    await saveAssignment(store);

    expect(
      await store.roster.readSchedules({ ...SCHEDULE_FILTER, refereeIds: [refereeId] }, NOW),
    ).toMatchObject({ bookings: [{ refereeId }], blocks: [{ refereeId }] });
  });

  test('a team’s fixtures are in kick-off order, without postponed matches', async ({ store }) => {
    const later = await saveMatch(store);
    const teamId = later.homeTeamId;
    const earlier = await saveMatch(store, {
      awayTeamId: teamId,
      kickoffAt: NOW,
      status: 'completed',
    });
    await saveMatch(store, { homeTeamId: teamId, status: 'postponed' });
    await saveMatch(store);

    expect(
      await store.roster.listFixtures({ seasons: [2030], teamIds: [teamId] }, NOW),
    ).toMatchObject([{ id: earlier.id }, { id: later.id }]);
  });

  test('a fixture has only its active crew', async ({ store }) => {
    const { matchId, refereeId } = await saveAssignment(store);
    await saveAssignment(store, { matchId, role: 'fourth', status: 'declined' });

    expect(await store.roster.listFixtures({}, NOW)).toMatchObject([
      { crew: [{ refereeId, role: 'main' }] },
    ]);
  });
});
