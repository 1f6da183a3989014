import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { boardEndpoints } from '@centrespot/domain/board/endpoints';
import { DAY_MS } from '@centrespot/domain/common/time';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { syncEndpoints } from '@centrespot/domain/sync/endpoints';
import { describe, expect } from 'vitest';
import { openEventClient } from '../../../test/event-client';
import { test } from '../../../test/fixtures';
import {
  createBlock,
  createSoloMatch,
  listDrafts,
  placeDraft,
  SATURDAY,
  SUNDAY,
  toKickoff,
} from '../../../test/rounds';

const { getBoard, getBoardStart, listRounds, setDrafts, clearDrafts } = boardEndpoints;

describe('the board', () => {
  test('has a slot for each role that a round’s competition needs', async ({ department }) => {
    const { id: competitionId } = await department.createCompetition({ roles: ['main', 'fourth'] });
    const { match, referee } = await department.createPendingAssignment({
      competitionId,
      round: '1',
    });
    await department.createMatch({ competitionId, round: '2' });

    const { matches } = await department.admin.api.call(getBoard, {
      query: { competitionId, round: '1' },
    });

    expect(matches).toMatchObject([{ id: match.id }]);
    expect(matches[0]!.slots).toMatchObject([
      { role: 'main', isOpen: false, assignment: { refereeId: referee.id, status: 'pending' } },
      { role: 'fourth', isOpen: true, assignment: null, draft: null },
    ]);
  });

  test('lists the matches of a date range', async ({ department }) => {
    const match = await department.createMatch({ kickoffAt: toKickoff(SATURDAY) });
    await department.createMatch({ kickoffAt: toKickoff(SUNDAY) });
    const query = { from: toKickoff(SATURDAY), to: toKickoff(SUNDAY) };

    expect((await department.admin.api.call(getBoard, { query })).matches).toMatchObject([
      { id: match.id },
    ]);
  });

  test('reopens a slot at its offer’s deadline', async ({ department, server }) => {
    const { assignment } = await department.createPendingAssignment();
    server.clock.setNow(assignment.respondBy);

    const { matches } = await department.admin.api.call(getBoard);

    expect(matches[0]!.slots[0]).toMatchObject({ isOpen: true, assignment: { status: 'expired' } });
  });

  test('starts at the next match with an open slot', async ({ department }) => {
    await department.sendOffer(await createSoloMatch(department), await department.createReferee());
    const { kickoffAt } = await createSoloMatch(department, toKickoff(SUNDAY));

    expect(await department.admin.api.call(getBoardStart)).toEqual({ kickoffAt });
  });

  test('starts at the next match when every crew is complete', async ({ department }) => {
    const match = await createSoloMatch(department);
    await department.sendOffer(match, await department.createReferee());

    expect(await department.admin.api.call(getBoardStart)).toEqual({ kickoffAt: match.kickoffAt });
  });

  test('lists a competition’s rounds with their open slots', async ({ department }) => {
    const { id: competitionId } = await department.createCompetition({ roles: ['main'] });
    await department.createPendingAssignment({ competitionId, round: '9' });
    await department.createMatch({ competitionId, round: '10' });

    expect(
      await department.admin.api.call(listRounds, { params: { id: competitionId } }),
    ).toMatchObject({
      rounds: [
        { name: '9', openSlotCount: 0 },
        { name: '10', openSlotCount: 1 },
      ],
      currentRound: '10',
    });
  });
});

describe('a draft', () => {
  test('reaches a colleague’s open board', async ({ department }) => {
    const colleague = await department.createAssigner();
    const client = await openEventClient(colleague.api);

    const draft = await placeDraft(
      department,
      await department.createMatch(),
      await department.createReferee(),
    );

    await expect.poll(() => client.events).toContainEqual({ type: 'invalidate', topic: 'drafts' });
    expect((await colleague.api.call(getBoard)).matches[0]!.slots[0]!.draft).toEqual(draft);
  });

  test('is invisible to its referee', async ({ department }) => {
    const referee = await department.createReferee();
    const match = await department.createMatch();
    const previousSync = await referee.api.call(syncEndpoints.getSync);

    await placeDraft(department, match, referee);

    expect(await referee.api.call(syncEndpoints.getSync)).toEqual(previousSync);
    expect(
      (await referee.api.request(matchEndpoints.getMatch, { params: { id: match.id } })).status,
    ).toBe(404);
  });

  test('is saved with a warning when it clashes with another draft', async ({ department }) => {
    const referee = await department.createReferee();
    const match = await department.createMatch();
    await placeDraft(department, match, referee);

    const draft = await placeDraft(
      department,
      await department.createMatch({ kickoffAt: match.kickoffAt }),
      referee,
    );

    expect(draft.problems).toMatchObject([{ kind: 'clash', matchId: match.id, isDraft: true }]);
  });

  test('moves when its referee is drafted for another role of the match', async ({
    department,
  }) => {
    const referee = await department.createReferee();
    const match = await department.createMatch();
    await placeDraft(department, match, referee, 'main');

    await placeDraft(department, match, referee, 'fourth');

    expect(await listDrafts(department)).toMatchObject([{ role: 'fourth' }]);
  });

  test('is cleared by a null referee', async ({ department }) => {
    const draft = await placeDraft(
      department,
      await department.createMatch(),
      await department.createReferee(),
    );

    await department.admin.api.call(setDrafts, {
      body: { drafts: [{ ...draft, refereeId: null }] },
    });

    expect(await listDrafts(department)).toEqual([]);
  });

  test('survives the clearing of other matches', async ({ department }) => {
    const referee = await department.createReferee();
    const cleared = await placeDraft(department, await department.createMatch(), referee);
    const kept = await placeDraft(department, await department.createMatch(), referee);

    await department.admin.api.call(clearDrafts, { body: { matchIds: [cleared.matchId] } });

    expect(await listDrafts(department)).toEqual([kept]);
  });

  test('for a held slot refuses the whole request', async ({ department }) => {
    const { match } = await department.createPendingAssignment();
    const drafts = [
      {
        matchId: match.id,
        role: 'fourth' as const,
        refereeId: (await department.createReferee()).id,
      },
      {
        matchId: match.id,
        role: 'main' as const,
        refereeId: (await department.createReferee()).id,
      },
    ];

    const response = await department.admin.api.request(setDrafts, { body: { drafts } });

    expect(response).toMatchObject({ status: 409, body: { code: 'slot_taken' } });
    expect(await listDrafts(department)).toEqual([]);
  });

  test('cannot name a staff member', async ({ department }) => {
    const placement = placeDraft(department, await department.createMatch(), department.admin);

    await expect(placement).rejects.toThrow('Only registered referees');
  });

  test('does not return after it was offered directly and withdrawn', async ({ department }) => {
    const referee = await department.createReferee();
    const match = await department.createMatch();
    await placeDraft(department, match, referee);

    const { id } = await department.sendOffer(match, referee);
    await department.admin.api.call(assignmentEndpoints.withdrawAssignment, { params: { id } });

    expect(await listDrafts(department)).toEqual([]);
  });
});

test('drafts and blocks are pruned a month after their day', async ({ department, server }) => {
  const referee = await department.createReferee();
  await placeDraft(
    department,
    await department.createMatch({ kickoffAt: toKickoff(SATURDAY) }),
    referee,
  );
  await createBlock(department, referee, { startDate: SATURDAY });
  const weeklyBlock = await createBlock(department, referee, {
    startDate: SATURDAY,
    weekdays: [2],
  });
  server.clock.advanceBy(37 * DAY_MS);

  await server.runDueJobs();

  expect(await server.store.drafts.list({})).toEqual([]);
  expect(await server.store.availability.list({})).toMatchObject([{ id: weeklyBlock.id }]);
});
