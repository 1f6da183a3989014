import { randomUUID } from 'node:crypto';
import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { attentionEndpoints } from '@centrespot/domain/attention/endpoints';
import type { AttentionKind } from '@centrespot/domain/attention/types';
import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS } from '@centrespot/domain/common/time';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { userEndpoints } from '@centrespot/domain/users/endpoints';
import { describe, expect } from 'vitest';
import type { Department } from '../../../test/department';
import { test } from '../../../test/fixtures';
import { deliverMail } from '../../../test/mail';
import type { TestServer } from '../../../test/test-server';
import { MailRefusedError } from '../../mail/mailer';

const { getAttention, retryFailedMail } = attentionEndpoints;
const body = { reason: 'Injured in training' };

async function listItems(department: Department, kind: AttentionKind) {
  return (await department.admin.api.call(getAttention, { query: { kind } })).items;
}

async function refuseOfferMail(department: Department, server: TestServer) {
  const { referee } = await department.createPendingAssignment();
  server.mailer.failure = new MailRefusedError('550 No such user');
  await deliverMail(server);
  server.mailer.failure = null;
  return referee;
}

describe('the attention list', () => {
  test('holds a decline until the slot is offered again', async ({ department }) => {
    const { referee, match, assignment } = await department.createPendingAssignment();
    await referee.api.call(assignmentEndpoints.declineAssignment, {
      params: { id: assignment.id },
      body,
    });
    expect(await listItems(department, 'declined')).toMatchObject([
      {
        assignmentId: assignment.id,
        role: 'main',
        match: { id: match.id },
        user: { fullName: referee.fullName },
      },
    ]);

    await department.sendOffer(match, await department.createReferee());

    expect(await listItems(department, 'declined')).toEqual([]);
  });

  test('turns a near deadline into an expiry although no job has run', async ({
    department,
    server,
  }) => {
    const { assignment } = await department.createPendingAssignment();
    server.clock.setNow(addDuration(assignment.respondBy, -6 * HOUR_MS));
    expect(await listItems(department, 'deadline_near')).toMatchObject([
      { dueAt: assignment.respondBy },
    ]);

    server.clock.setNow(assignment.respondBy);

    const { counts } = await department.admin.api.call(getAttention);
    expect(counts).toMatchObject({ deadline_near: 0, expired: 1 });
  });

  test('holds a match until the roles that its competition needs are offered', async ({
    department,
  }) => {
    const competition = await department.createCompetition({ roles: ['main'] });
    const match = await department.createMatch({ competitionId: competition.id });
    expect(await listItems(department, 'unfilled')).toMatchObject([{ roles: ['main'] }]);

    await department.sendOffer(match, await department.createReferee());

    expect(await listItems(department, 'unfilled')).toEqual([]);
  });

  test('counts the next two weeks of a season and lists the soonest', async ({
    department,
    server,
  }) => {
    const createMatchIn = (days: number) =>
      department.createMatch({ kickoffAt: addDuration(server.clock.getNow(), days * DAY_MS) });
    const [, soonest] = await Promise.all([14, 2, 15, 90].map(createMatchIn));

    const list = await department.admin.api.call(getAttention, { query: { limit: 1 } });

    expect(list).toMatchObject({ counts: { unfilled: 2 }, items: [{ match: { id: soonest.id } }] });
  });

  test('holds a release request until it is answered', async ({ department }) => {
    const { referee, assignment } = await department.createAcceptedAssignment();
    const params = { id: assignment.id };
    await referee.api.call(assignmentEndpoints.requestRelease, { params, body });
    expect(await listItems(department, 'release_requested')).toHaveLength(1);

    await department.admin.api.call(assignmentEndpoints.refuseRelease, { params });

    expect(await listItems(department, 'release_requested')).toEqual([]);
  });

  test('holds a new kick-off until the referee has seen it', async ({ department }) => {
    const { referee, match, assignment } = await department.createAcceptedAssignment();
    await department.admin.api.call(matchEndpoints.updateMatch, {
      params: { id: match.id },
      body: { kickoffAt: addDuration(match.kickoffAt, HOUR_MS) },
    });
    expect(await listItems(department, 'unseen_change')).toHaveLength(1);

    await referee.api.call(assignmentEndpoints.markAssignmentSeen, {
      params: { id: assignment.id },
      body: {},
    });

    expect(await listItems(department, 'unseen_change')).toEqual([]);
  });

  test('holds a deactivated referee until they are off the crew', async ({ department }) => {
    const { referee, assignment } = await department.createAcceptedAssignment();
    await department.admin.api.call(userEndpoints.updateUser, {
      params: { id: referee.id },
      body: { active: false, withdrawAccepted: false },
    });
    expect(await listItems(department, 'inactive_referee')).toHaveLength(1);

    await department.admin.api.call(assignmentEndpoints.withdrawAssignment, {
      params: { id: assignment.id },
    });

    expect(await listItems(department, 'inactive_referee')).toEqual([]);
  });

  test('holds a postponed match, as nothing else, until it has a new date', async ({
    department,
  }) => {
    const { match } = await department.createAcceptedAssignment();
    const params = { id: match.id };
    await department.admin.api.call(matchEndpoints.postponeMatch, { params, body });
    expect((await department.admin.api.call(getAttention)).items).toMatchObject([
      { kind: 'postponed' },
    ]);

    await department.admin.api.call(matchEndpoints.updateMatch, {
      params,
      body: { kickoffAt: addDuration(match.kickoffAt, DAY_MS) },
    });

    expect(await listItems(department, 'postponed')).toEqual([]);
  });

  test('holds a stadium until it has a location', async ({ department, server }) => {
    const stadium = {
      id: randomUUID(),
      name: 'Old Park',
      archived: false,
      city: '',
      address: '',
      lat: null,
      lng: null,
    };
    await server.store.catalog.stadiums.save([stadium]);
    expect(await listItems(department, 'stadium_without_location')).toMatchObject([{ stadium }]);

    await department.admin.api.call(catalogEndpoints.stadiums.update, {
      params: { id: stadium.id },
      body: { lat: 0, lng: 0 },
    });

    expect(await listItems(department, 'stadium_without_location')).toEqual([]);
  });

  test('holds delayed mail until the relay is back', async ({ department, server }) => {
    await department.createPendingAssignment();
    server.mailer.failure = new Error('connect ECONNREFUSED');
    await deliverMail(server);
    expect(await listItems(department, 'mail_delayed')).toMatchObject([
      { delayedCount: 2, mailError: 'connect ECONNREFUSED' },
    ]);

    server.mailer.failure = null;
    await deliverMail(server, MINUTE_MS);

    expect(await listItems(department, 'mail_delayed')).toEqual([]);
  });

  test('holds refused mail, once per user, until it is retried', async ({ department, server }) => {
    const { id } = await refuseOfferMail(department, server);
    expect(await listItems(department, 'mail_failed')).toMatchObject([
      { user: { id }, mailError: '550 No such user' },
    ]);

    await department.admin.api.call(retryFailedMail, { params: { id } });

    expect(await listItems(department, 'mail_failed')).toEqual([]);
  });

  test('is closed to referees', async ({ department }) => {
    const referee = await department.createReferee();

    expect((await referee.api.request(getAttention)).status).toBe(403);
  });
});

describe('correcting an address', () => {
  test('sends the refused mail to the new one', async ({ department, server }) => {
    const { id } = await refuseOfferMail(department, server);

    await department.admin.api.call(userEndpoints.updateUser, {
      params: { id },
      body: { email: 'right@example.org' },
    });

    expect(await deliverMail(server)).toMatchObject([
      { to: 'right@example.org', subject: expect.stringContaining('New assignment') },
    ]);
  });
});
