import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { MAX_BOARD_MATCHES } from '@centrespot/domain/board/schemas';
import { boardEndpoints } from '@centrespot/domain/board/endpoints';
import { proposalEndpoints } from '@centrespot/domain/proposals/endpoints';
import { syncEndpoints } from '@centrespot/domain/sync/endpoints';
import { userEndpoints } from '@centrespot/domain/users/endpoints';
import { describe, expect } from 'vitest';
import { test } from '../../../test/fixtures';
import {
  createBlock,
  createSoloMatch,
  listDrafts,
  placeDraft,
  proposeCrews,
  SATURDAY,
  toKickoff,
} from '../../../test/rounds';

const { startProposal, discardProposal } = proposalEndpoints;

describe('a proposal', () => {
  test('fills the open slots as drafts around what staff have placed', async ({ department }) => {
    const { match } = await department.createPendingAssignment();
    const placed = await placeDraft(
      department,
      match,
      await department.createReferee(),
      'assistant1',
    );
    const assistant = await department.createReferee({ duties: ['assistant'] });

    const proposal = await proposeCrews(department, [match]);

    expect(proposal).toMatchObject({ status: 'done', progress: 1 });
    expect(proposal.slots).toMatchObject([
      { role: 'assistant1', outcome: 'kept', refereeId: placed.refereeId },
      {
        role: 'assistant2',
        outcome: 'proposed',
        refereeId: assistant.id,
        reason: { highlight: 'only_candidate' },
      },
      {
        role: 'fourth',
        outcome: 'empty',
        refereeId: null,
        exclusions: [
          { kind: 'in_crew', refereeCount: 2 },
          { kind: 'duty', refereeCount: 1 },
        ],
      },
    ]);
    expect(await listDrafts(department)).toMatchObject([
      placed,
      { refereeId: assistant.id, proposalId: proposal.id },
    ]);
  });

  test('sends nothing', async ({ department }) => {
    const referee = await department.createReferee();
    const match = await createSoloMatch(department);
    const previousSync = await referee.api.call(syncEndpoints.getSync);

    await proposeCrews(department, [match]);

    expect(await referee.api.call(syncEndpoints.getSync)).toEqual(previousSync);
  });

  test('counts the season’s assignments and the drafts of other matches', async ({
    department,
  }) => {
    await department.createPendingAssignment();
    await placeDraft(department, await department.createMatch(), await department.createReferee());
    const idle = await department.createReferee();
    const lastSeason = await department.createCompetition({ season: 2029 });
    await department.sendOffer(
      await department.createMatch({ competitionId: lastSeason.id }),
      idle,
    );

    const { slots } = await proposeCrews(department, [await createSoloMatch(department)]);

    expect(slots).toMatchObject([{ refereeId: idle.id }]);
  });

  test.for([
    { allowSameDay: false, outcome: 'empty' },
    { allowSameDay: true, outcome: 'proposed' },
  ])(
    'leaves a second match of a day $outcome when allowSameDay is $allowSameDay',
    async ({ allowSameDay, outcome }, { department }) => {
      await department.createPendingAssignment({ kickoffAt: toKickoff(SATURDAY, '00:00') });
      const match = await createSoloMatch(department, toKickoff(SATURDAY, '23:30'));

      expect((await proposeCrews(department, [match], allowSameDay)).slots).toMatchObject([
        { outcome },
      ]);
    },
  );

  test('does not pick a referee who declined the match', async ({ department }) => {
    const referee = await department.createReferee();
    const match = await createSoloMatch(department);
    const { id } = await department.sendOffer(match, referee);
    await referee.api.call(assignmentEndpoints.declineAssignment, {
      params: { id },
      body: { reason: 'Away that weekend' },
    });

    const { slots } = await proposeCrews(department, [match]);

    expect(slots).toMatchObject([{ exclusions: [{ kind: 'declined', refereeCount: 1 }] }]);
  });

  test('does not pick a deactivated referee', async ({ department }) => {
    const { id } = await department.createReferee();
    await department.admin.api.call(userEndpoints.updateUser, {
      params: { id },
      body: { active: false },
    });

    const { slots } = await proposeCrews(department, [await createSoloMatch(department)]);

    expect(slots).toMatchObject([{ outcome: 'empty' }]);
  });

  test('replaces an earlier proposal’s draft that now breaks a rule', async ({ department }) => {
    const referee = await department.createReferee();
    const match = await createSoloMatch(department);
    await proposeCrews(department, [match]);
    await createBlock(department, referee, { startDate: SATURDAY });
    const substitute = await department.createReferee();

    await proposeCrews(department, [match]);

    expect(await listDrafts(department)).toMatchObject([{ refereeId: substitute.id }]);
  });

  test('has no slots for a match that has started', async ({ department, server }) => {
    await department.createReferee();
    const match = await createSoloMatch(department);
    server.clock.setNow(match.kickoffAt);

    expect(await proposeCrews(department, [match])).toMatchObject({ status: 'done', slots: [] });
  });

  test('is found again from the board', async ({ department }) => {
    const { id } = await proposeCrews(department, [await createSoloMatch(department)]);

    expect((await department.admin.api.call(boardEndpoints.getBoard)).proposalId).toBe(id);
  });
});

test('undoing a proposal removes its drafts, except those that staff have changed', async ({
  department,
}) => {
  await department.createReferee();
  await department.createReferee();
  const changedMatch = await createSoloMatch(department);
  const { id } = await proposeCrews(department, [changedMatch, await createSoloMatch(department)]);
  const changedDraft = await placeDraft(department, changedMatch, await department.createReferee());

  const proposal = await department.admin.api.call(discardProposal, { params: { id } });

  expect(proposal.undoneAt).not.toBeNull();
  expect(await listDrafts(department)).toMatchObject([changedDraft]);
});

describe('starting a proposal', () => {
  test('is refused for more than 1,000 matches', async ({ department }) => {
    const matchIds = Array.from({ length: MAX_BOARD_MATCHES + 1 }, () => crypto.randomUUID());

    const response = await department.admin.api.request(startProposal, { body: { matchIds } });

    expect(response).toMatchObject({
      status: 400,
      body: { fields: { matchIds: 'Choose at most 1000 matches at once' } },
    });
  });

  test('is refused for an unknown match', async ({ department }) => {
    const body = { matchIds: [crypto.randomUUID()] };

    expect((await department.admin.api.request(startProposal, { body })).status).toBe(400);
  });

  test('twice with one Idempotency-Key starts one', async ({ department }) => {
    const input = {
      body: { matchIds: [(await createSoloMatch(department)).id] },
      headers: { 'Idempotency-Key': 'propose' },
    };
    const { id } = await department.admin.api.call(startProposal, input);

    expect(await department.admin.api.call(startProposal, input)).toMatchObject({ id });
  });
});
