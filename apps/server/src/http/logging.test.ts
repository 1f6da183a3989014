import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { authEndpoints } from '@centrespot/domain/auth/endpoints';
import { calendarFeedEndpoints } from '@centrespot/domain/calendar-feed/endpoints';
import { expect, onTestFinished } from 'vitest';
import { ApiClient } from '../../test/api-client';
import { runSql } from '../../test/database';
import { test as baseTest } from '../../test/fixtures';
import type { TestServer } from '../../test/test-server';
import { receiveCode } from '../../test/user-actions';
import { createLogger } from '../logger';

const reason = 'Hospital appointment';

const test = baseTest.extend<{ loggedServer: TestServer & { readLog(): string } }>({
  loggedServer: async ({ startPeerServer }, provide) => {
    let log = '';
    const logger = createLogger('debug', { write: (line) => (log += line) });
    await provide({ ...(await startPeerServer({ logger })), readLog: () => log });
  },
});

test('signing in logs no address, code or token', async ({ department, loggedServer }) => {
  const { email } = department.admin;
  await loggedServer.anonymousApi.call(authEndpoints.requestCode, { body: { email } });
  const code = await receiveCode(loggedServer, email);

  const { token } = await loggedServer.anonymousApi.call(authEndpoints.verifyCode, {
    body: { email, code },
  });
  await new ApiClient(loggedServer.url, token).call(authEndpoints.signOut);

  await expect.poll(loggedServer.readLog).toContain('/auth/sign-out');
  expect(loggedServer.readLog()).not.toMatch(new RegExp(`${email}|\\b${code}\\b|${token}`));
});

test('a feed address is not logged, also when a request for it is malformed', async ({
  department,
  loggedServer,
}) => {
  const { api } = await department.createReferee();
  const { pathname } = new URL((await api.call(calendarFeedEndpoints.createFeed)).url);

  for (const path of [`${pathname}%ff`, `${pathname}/unknown`, pathname]) {
    await loggedServer.anonymousApi.fetchPath(path);
  }

  await expect.poll(loggedServer.readLog).toContain('/calendar-feeds/:token');
  expect(loggedServer.readLog()).not.toContain(pathname.split('/')[2]);
});

test.for([
  { body: JSON.stringify({ reason }), status: 200 },
  { body: `{"reason": ${reason}}`, status: 400 },
])(
  'a decline that answers $status logs no reason',
  async ({ body, status }, { department, loggedServer }) => {
    const { referee, assignment } = await department.createPendingAssignment();

    await new ApiClient(loggedServer.url, referee.api.token).fetchPath(
      `/assignments/${assignment.id}/decline`,
      {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body,
      },
    );

    await expect.poll(loggedServer.readLog).toContain(`"status":${status}`);
    expect(loggedServer.readLog()).not.toContain('Hospital');
  },
);

test('a database error is logged without the row that it quotes', async ({
  department,
  database,
  loggedServer,
}) => {
  const { referee, assignment } = await department.createPendingAssignment();
  await runSql(
    database.url,
    `alter table assignments add constraint fault check (status <> 'declined')`,
  );
  onTestFinished(async () => {
    await runSql(database.url, 'alter table assignments drop constraint fault');
  });

  await new ApiClient(loggedServer.url, referee.api.token).request(
    assignmentEndpoints.declineAssignment,
    {
      params: { id: assignment.id },
      body: { reason },
    },
  );

  expect(loggedServer.readLog()).toContain('"code":"23514"');
  expect(loggedServer.readLog()).not.toContain(reason);
});
