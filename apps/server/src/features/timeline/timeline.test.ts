import { timelineEndpoints } from '@centrespot/domain/audit/endpoints';
import { expect } from 'vitest';
import { runSql } from '../../../test/database';
import { test } from '../../../test/fixtures';
import { updateProfile } from '../../../test/user-actions';

const { getMatchTimeline, getUserTimeline } = timelineEndpoints;

test("a match's timeline says who did what, newest first", async ({ department }) => {
  const { referee, match } = await department.createAcceptedAssignment();
  const { kickoffAt } = await department.updateMatch(match, { kickoffAt: '2030-03-16T15:00Z' });

  const { items } = await department.admin.api.call(getMatchTimeline, { params: { id: match.id } });

  expect(items).toMatchObject([
    { action: 'match_edited', details: { previousKickoffAt: match.kickoffAt, kickoffAt } },
    { action: 'offer_accepted', actorName: referee.fullName },
    { action: 'offer_sent', actorName: 'Alex Admin', userName: referee.fullName },
    { action: 'match_created', actorName: 'Alex Admin' },
  ]);
});

test("a referee's timeline holds account and match entries but no preferences", async ({
  department,
}) => {
  const { referee, match } = await department.createPendingAssignment();
  await updateProfile(referee, { sharesPhone: true });
  await department.updateUser(referee, { category: 'fifa' });

  const { items } = await department.admin.api.call(getUserTimeline, {
    params: { id: referee.id },
  });

  expect(items).toMatchObject([
    { action: 'user_edited', details: { fields: ['category'] } },
    { action: 'offer_sent', match: { kickoffAt: match.kickoffAt } },
    { action: 'user_invited' },
    { action: 'user_created' },
  ]);
});

test('entries name people by id only', async ({ department, server }) => {
  const { referee } = await department.createAcceptedAssignment();
  await department.updateUser(referee, { fullName: 'Referee Renamed', email: 'new@example.org' });

  const storedText = JSON.stringify(await server.store.audit.list({}));

  expect(storedText).toContain(referee.id);
  expect(storedText).not.toMatch(/Referee |@/);
});

test.for(['delete from audit_entries', `update audit_entries set action = 'user_edited'`])(
  'the database refuses %s',
  async (statement, { department, database }) => {
    await department.createReferee();

    await expect(runSql(database.url, statement)).rejects.toThrow('append-only');
  },
);
