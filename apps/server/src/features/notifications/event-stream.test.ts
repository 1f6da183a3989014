import { alertEndpoints } from '@centrespot/domain/alerts/endpoints';
import { authEndpoints } from '@centrespot/domain/auth/endpoints';
import { DAY_MS } from '@centrespot/domain/common/time';
import { describe, expect } from 'vitest';
import { ApiClient } from '../../../test/api-client';
import { runSql } from '../../../test/database';
import { openEventClient } from '../../../test/event-client';
import { test } from '../../../test/fixtures';
import { acceptOffer, receiveMessages } from '../../../test/user-actions';

describe('an open stream', () => {
  test('receives a new offer', async ({ department }) => {
    const referee = await department.createReferee();
    const stream = await openEventClient(referee.api);

    const offer = await department.sendOffer(await department.createMatch(), referee);

    await expect
      .poll(stream.listMessages)
      .toMatchObject([{ kind: 'offer', assignmentId: offer.id }]);
  });

  test('receives an offer that was sent through another server', async ({
    department,
    startPeerServer,
  }) => {
    const referee = await department.createReferee();
    const peer = await startPeerServer();
    const stream = await openEventClient(new ApiClient(peer.url, referee.api.token));

    const offer = await department.sendOffer(await department.createMatch(), referee);

    await expect.poll(stream.listMessages).toMatchObject([{ assignmentId: offer.id }]);
  });

  test('receives a whole alert, and nothing about other referees', async ({ department }) => {
    const stream = await openEventClient((await department.createReferee()).api);
    const alert = { title: 'Fitness test', body: 'Saturday at 10:00' };

    await department.createAcceptedAssignment();
    await department.admin.api.call(alertEndpoints.sendAlert, { body: alert });

    await expect
      .poll(() => stream.events)
      .toMatchObject([{ type: 'ready' }, { type: 'notification', messages: [{ alert }] }]);
  });

  test('tells staff that a referee has answered', async ({ department }) => {
    const { referee, assignment } = await department.createPendingAssignment();
    const stream = await openEventClient(department.admin.api);

    await acceptOffer(referee, assignment);

    await expect.poll(() => stream.events).toContainEqual({ type: 'invalidate', topic: 'matches' });
  });
});

describe('a new stream', () => {
  test('starts with what no device has acknowledged', async ({ department }) => {
    const { referee } = await department.createPendingAssignment();
    await receiveMessages(referee);
    const missedOffer = await department.sendOffer(await department.createMatch(), referee);

    const stream = await openEventClient(referee.api);

    await expect.poll(stream.listMessages).toMatchObject([{ assignmentId: missedOffer.id }]);
  });

  test('resumes after Last-Event-ID, whatever other devices have received', async ({
    department,
  }) => {
    const { referee } = await department.createPendingAssignment();
    const firstStream = await openEventClient(referee.api);
    await expect.poll(firstStream.listMessages).toHaveLength(1);
    firstStream.close();
    const missedOffer = await department.sendOffer(await department.createMatch(), referee);
    await receiveMessages(await department.signIn(referee));

    const stream = await openEventClient(referee.api, firstStream.lastEventId);

    await expect.poll(stream.listMessages).toMatchObject([{ assignmentId: missedOffer.id }]);
  });

  test('skips an offer that has since been withdrawn', async ({ department }) => {
    const { referee, assignment } = await department.createPendingAssignment();
    await department.withdrawAssignment(assignment);

    const stream = await openEventClient(referee.api);

    await expect.poll(stream.listMessages).toMatchObject([{ kind: 'withdrawn' }]);
  });
});

describe('a stream closes', () => {
  test('when its token signs out through any server', async ({ department, startPeerServer }) => {
    const { admin } = department;
    const peer = await startPeerServer();
    const stream = await openEventClient(new ApiClient(peer.url, admin.api.token));
    const otherDeviceStream = await openEventClient((await department.signIn(admin)).api);

    await admin.api.call(authEndpoints.signOut);

    await expect.poll(() => stream.isOpen).toBe(false);
    expect(otherDeviceStream.isOpen).toBe(true);
  });

  test.for([{ active: false }, { role: 'referee' }] as const)(
    'when its user is set to %j',
    async (patch, { department }) => {
      const assigner = await department.createAssigner();
      const stream = await openEventClient(assigner.api);

      await department.updateUser(assigner, patch);

      await expect.poll(() => stream.isOpen).toBe(false);
    },
  );

  test('when its token expires', async ({ department, server }) => {
    const stream = await openEventClient(department.admin.api);

    server.clock.advanceBy(31 * DAY_MS);
    await server.runDueJobs();

    await expect.poll(() => stream.isOpen).toBe(false);
  });

  test('when the server may have missed events', async ({ department, database }) => {
    const stream = await openEventClient(department.admin.api);

    await runSql(
      database.url,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and query like 'listen %'`,
    );

    await expect.poll(() => stream.isOpen).toBe(false);
  });

  test('when its user has opened twenty newer ones', async ({ department }) => {
    const oldestStream = await openEventClient(department.admin.api);

    for (let count = 0; count < 20; count++) await openEventClient(department.admin.api);

    await expect.poll(() => oldestStream.isOpen).toBe(false);
  });

  test('when the server shuts down', async ({ department, server }) => {
    const stream = await openEventClient(department.admin.api);

    await server.app.close();

    await expect.poll(() => stream.isOpen).toBe(false);
  });
});
