import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { crewEndpoints } from '@centrespot/domain/crew/endpoints';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import type { UpdateMatchInput } from '@centrespot/domain/matches/schemas';
import { userEndpoints } from '@centrespot/domain/users/endpoints';
import { describe, expect } from 'vitest';
import type { Reference, TestUser } from '../../../test/department';
import { test } from '../../../test/fixtures';
import { lockTable, raceRequests } from '../../../test/races';
import { acceptOffer, getSync, updateProfile } from '../../../test/user-actions';

function requestOffer({ api }: TestUser, match: Reference, referee: Reference) {
  return api.request(crewEndpoints.sendCrew, {
    params: { id: match.id },
    body: { crew: [{ role: 'main', refereeId: referee.id }] },
  });
}

function requestEdit({ api }: TestUser, { id }: Reference, body: UpdateMatchInput) {
  return api.request(matchEndpoints.updateMatch, { params: { id }, body });
}

function requestAccept({ api }: TestUser, { id }: Reference) {
  return api.request(assignmentEndpoints.acceptAssignment, {
    params: { id },
    body: { matchVersion: 1 },
  });
}

function listErrorCodes(responses: { status: number; body: { code: string } }[]) {
  return responses.filter(({ status }) => status !== 200).map(({ body }) => body.code);
}

describe('two assigners at once', () => {
  test('cannot both fill a slot', async ({ department, database }) => {
    const assigner = await department.createAssigner();
    const match = await department.createMatch();
    const firstReferee = await department.createReferee();
    const secondReferee = await department.createReferee();

    const responses = await raceRequests(
      database.url,
      () => requestOffer(department.admin, match, firstReferee),
      () => requestOffer(assigner, match, secondReferee),
    );

    expect(listErrorCodes(responses)).toEqual(['slot_taken']);
    expect((await department.getMatch(match)).assignments).toHaveLength(1);
  });

  test('cannot give one referee two clashing matches', async ({ department, database }) => {
    const assigner = await department.createAssigner();
    const referee = await department.createReferee();
    const firstMatch = await department.createMatch();
    const secondMatch = await department.createMatch({ kickoffAt: firstMatch.kickoffAt });

    const responses = await raceRequests(
      database.url,
      () => requestOffer(department.admin, firstMatch, referee),
      () => requestOffer(assigner, secondMatch, referee),
    );

    expect(listErrorCodes(responses)).toEqual(['clash']);
  });

  test('cannot make a clash out of an offer and a new kick-off', async ({
    department,
    database,
  }) => {
    const assigner = await department.createAssigner();
    const { referee, match } = await department.createAcceptedAssignment();
    const otherMatch = await department.createMatch();

    const responses = await raceRequests(
      database.url,
      () => requestEdit(department.admin, match, { kickoffAt: otherMatch.kickoffAt }),
      () => requestOffer(assigner, otherMatch, referee),
    );

    expect(listErrorCodes(responses)).toEqual(['clash']);
  });

  test('cannot both edit one version of a match', async ({ department, database }) => {
    const assigner = await department.createAssigner();
    const match = await department.createMatch();

    const responses = await raceRequests(
      database.url,
      () => requestEdit(department.admin, match, { round: '1', version: 1 }),
      () => requestEdit(assigner, match, { round: '2', version: 1 }),
    );

    expect(listErrorCodes(responses)).toEqual(['match_changed']);
  });
});

describe('an acceptance', () => {
  test('that races behind a withdrawal is refused', async ({ department, database }) => {
    const { referee, assignment } = await department.createPendingAssignment();

    const [, response] = await raceRequests(
      database.url,
      () => department.withdrawAssignment(assignment),
      () => requestAccept(referee, assignment),
    );

    expect(response.body.code).toBe('no_longer_active');
  });

  test('that races ahead of a withdrawal leaves no reminder', async ({ department, database }) => {
    const { referee, assignment } = await department.createPendingAssignment();

    await raceRequests(
      database.url,
      () => acceptOffer(referee, assignment),
      () => department.withdrawAssignment(assignment),
    );

    expect(await getSync(referee)).toMatchObject({
      history: [{ status: 'withdrawn' }],
      reminders: [],
    });
  });

  test('that races behind a new kick-off is refused', async ({ department, database }) => {
    const { referee, match, assignment } = await department.createPendingAssignment();

    const [, response] = await raceRequests(
      database.url,
      () => department.updateMatch(match, { kickoffAt: '2030-03-16T15:00Z' }),
      () => requestAccept(referee, assignment),
    );

    expect(response.body.code).toBe('match_changed');
  });

  test('that waits for a lock until the deadline is refused', async ({
    department,
    database,
    server,
  }) => {
    const { referee, assignment } = await department.createPendingAssignment();
    const lock = await lockTable(database.url, 'users');
    const response = requestAccept(referee, assignment);

    await lock
      .waitUntilBlocked(1)
      .then(() => server.clock.setNow(assignment.respondBy))
      .finally(lock.release);

    expect((await response).body.code).toBe('no_longer_active');
  });

  test('that races a new lead time ends with that lead time', async ({ department, database }) => {
    const { referee, assignment } = await department.createPendingAssignment();

    await raceRequests(
      database.url,
      () => acceptOffer(referee, assignment),
      () => updateProfile(referee, { reminderLeadHours: [2] }),
    );

    expect((await getSync(referee)).reminders).toMatchObject([{ leadHours: 2 }]);
  });
});

describe('a deactivation', () => {
  test.for(['ahead of', 'behind'])(
    'that races %s an offer leaves nothing pending',
    async (position, { department, database, server }) => {
      const referee = await department.createReferee();
      const match = await department.createMatch();
      const deactivateReferee = () => department.updateUser(referee, { active: false });
      const sendOffer = () => requestOffer(department.admin, match, referee);
      const requests =
        position === 'behind' ? [sendOffer, deactivateReferee] : [deactivateReferee, sendOffer];

      await raceRequests<unknown, unknown>(database.url, requests[0]!, requests[1]!);

      expect(await server.store.assignments.list({ statuses: ['pending'] })).toEqual([]);
    },
  );

  test('is not undone by a racing edit that repeats the old status', async ({
    department,
    database,
  }) => {
    const referee = await department.createReferee();

    const [, user] = await raceRequests(
      database.url,
      () => department.updateUser(referee, { active: false }),
      () => department.updateUser(referee, { active: true, category: 'fifa' }),
    );

    expect(user).toMatchObject({ active: false, category: 'fifa' });
  });

  test('by two admins of each other leaves one', async ({ department, database }) => {
    const otherAdmin = await department.createAssigner({ role: 'admin' });
    const requestDeactivation = ({ api }: TestUser, { id }: TestUser) =>
      api.request(userEndpoints.updateUser, { params: { id }, body: { active: false } });

    const responses = await raceRequests(
      database.url,
      () => requestDeactivation(department.admin, otherAdmin),
      () => requestDeactivation(otherAdmin, department.admin),
    );

    expect(listErrorCodes(responses)).toEqual(['last_admin']);
  });
});

test('a sync cursor does not skip a transaction that commits late', async ({
  department,
  database,
}) => {
  const referee = await department.createReferee();
  const match = await department.createMatch();
  const lock = await lockTable(database.url, 'audit_entries');
  const lateOffer = department.sendOffer(match, referee);

  const { cursor } = await lock
    .waitUntilBlocked(1)
    .then(() => getSync(referee))
    .finally(lock.release);

  const { id } = await lateOffer;
  expect((await getSync(referee, cursor)).inbox).toMatchObject([{ id }]);
});
