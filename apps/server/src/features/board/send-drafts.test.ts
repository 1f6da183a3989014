import { boardEndpoints } from '@centrespot/domain/board/endpoints';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { syncEndpoints } from '@centrespot/domain/sync/endpoints';
import { userEndpoints } from '@centrespot/domain/users/endpoints';
import { describe, expect } from 'vitest';
import type { Department } from '../../../test/department';
import { openEventClient } from '../../../test/event-client';
import { test } from '../../../test/fixtures';
import { deliverMail } from '../../../test/mail';
import {
  createBlock,
  listDrafts,
  placeDraft,
  SATURDAY,
  SUNDAY,
  toKickoff,
} from '../../../test/rounds';

const { getSendSummary, sendDrafts } = boardEndpoints;

async function createDraft(department: Department) {
  const match = await department.createMatch({ kickoffAt: toKickoff(SATURDAY) });
  return placeDraft(department, match, await department.createReferee());
}

async function createUnavailableDraft(department: Department) {
  const draft = await createDraft(department);
  await createBlock(department, { id: draft.refereeId }, { startDate: SATURDAY });
  return draft;
}

describe('the summary', () => {
  test('separates ready drafts from those that have gained a warning', async ({ department }) => {
    const ready = await createDraft(department);
    const warned = await createUnavailableDraft(department);

    expect(await department.admin.api.call(getSendSummary)).toMatchObject({
      readyDrafts: [{ matchId: ready.matchId, fullName: ready.fullName }],
      warnedDrafts: [{ matchId: warned.matchId, problems: [{ kind: 'unavailable' }] }],
      blockedDrafts: [],
      emptySlotCount: 6,
    });
  });

  test('names each draft that has stopped being possible', async ({ department }) => {
    const { api } = department.admin;
    const cancelled = await createDraft(department);
    await api.call(matchEndpoints.cancelMatch, {
      params: { id: cancelled.matchId },
      body: { reason: 'Frost' },
    });
    const taken = await createDraft(department);
    await department.sendOffer({ id: taken.matchId }, await department.createReferee());
    const deactivated = await createDraft(department);
    await api.call(userEndpoints.updateUser, {
      params: { id: deactivated.refereeId },
      body: { active: false },
    });
    const moved = await createDraft(department);
    await department.sendOffer({ id: moved.matchId }, { id: moved.refereeId }, 'fourth');

    const { blockedDrafts } = await api.call(getSendSummary);

    expect(
      Object.fromEntries(blockedDrafts.map(({ matchId, blocker }) => [blocker, matchId])),
    ).toEqual({
      match_closed: cancelled.matchId,
      slot_taken: taken.matchId,
      referee_inactive: deactivated.matchId,
      referee_in_crew: moved.matchId,
    });
  });
});

describe('sending', () => {
  test('gives a referee with two matches one notification and one mail', async ({
    department,
    server,
  }) => {
    const referee = await department.createReferee();
    await deliverMail(server);
    const drafts = [
      await placeDraft(department, await department.createMatch(), referee),
      await placeDraft(department, await department.createMatch(), referee),
    ];
    const client = await openEventClient(referee.api);

    const result = await department.admin.api.call(sendDrafts, { body: { drafts } });

    expect(result).toMatchObject({ offerCount: 2, matchCount: 2, refereeCount: 1 });
    await expect.poll(client.listMessages).toHaveLength(2);
    expect(client.events.filter(({ type }) => type === 'notification')).toHaveLength(1);
    expect(await deliverMail(server)).toHaveLength(1);
  });

  test('holds back a draft whose warning staff have not seen', async ({ department }) => {
    const ready = await createDraft(department);
    const warned = await createUnavailableDraft(department);

    const result = await department.admin.api.call(sendDrafts, {
      body: { drafts: [ready, { ...warned, overrides: ['duty'] }] },
    });

    expect(result).toMatchObject({ offerCount: 1, unsentDrafts: [{ matchId: warned.matchId }] });
    expect(await listDrafts(department)).toMatchObject([{ matchId: warned.matchId }]);
  });

  test('offers a draft whose warning is overridden, on the record', async ({
    department,
    server,
  }) => {
    const draft = await createUnavailableDraft(department);

    await department.admin.api.call(sendDrafts, {
      body: { drafts: [{ ...draft, overrides: ['unavailable'] }] },
    });

    const entries = await server.store.audit.list({ matchId: draft.matchId });
    expect(entries.map(({ action }) => action)).toEqual(
      expect.arrayContaining(['offer_sent', 'warning_overridden']),
    );
  });

  test('leaves a draft that a colleague changed after the summary', async ({ department }) => {
    const draft = await createDraft(department);
    const replacement = await placeDraft(
      department,
      { id: draft.matchId },
      await department.createReferee(),
    );

    const result = await department.admin.api.call(sendDrafts, { body: { drafts: [draft] } });

    expect(result).toMatchObject({ offerCount: 0, missingDraftCount: 1 });
    expect(await listDrafts(department)).toEqual([replacement]);
  });

  test('from two assigners at once makes one offer', async ({ department }) => {
    const colleague = await department.createAssigner();
    const body = { drafts: [await createDraft(department)] };

    const results = await Promise.all(
      [department.admin, colleague].map(({ api }) => api.call(sendDrafts, { body })),
    );

    expect(results.map(({ offerCount }) => offerCount).sort()).toEqual([0, 1]);
  });

  test('caps a common deadline at each kick-off', async ({ department }) => {
    const referee = await department.createReferee();
    const drafts = [
      await placeDraft(
        department,
        await department.createMatch({ kickoffAt: toKickoff(SATURDAY) }),
        referee,
      ),
      await placeDraft(
        department,
        await department.createMatch({ kickoffAt: toKickoff(SUNDAY) }),
        referee,
      ),
    ];
    const respondBy = toKickoff(SATURDAY, '20:00');

    await department.admin.api.call(sendDrafts, { body: { drafts, respondBy } });

    const { inbox } = await referee.api.call(syncEndpoints.getSync);
    expect(inbox.map((offer) => offer.respondBy).sort()).toEqual([toKickoff(SATURDAY), respondBy]);
  });
});
