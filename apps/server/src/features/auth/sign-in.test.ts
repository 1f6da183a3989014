import { authEndpoints } from '@centrespot/domain/auth/endpoints';
import { HOUR_MS, MINUTE_MS } from '@centrespot/domain/common/time';
import { profileEndpoints } from '@centrespot/domain/users/endpoints';
import { describe, expect } from 'vitest';
import { ApiClient } from '../../../test/api-client';
import { runSql } from '../../../test/database';
import { test } from '../../../test/fixtures';
import type { TestServer } from '../../../test/test-server';
import { receiveCode } from '../../../test/user-actions';

const NOT_REGISTERED = {
  status: 403,
  body: { message: 'Account not registered with the referee department' },
};

function requestCode(server: TestServer, email: string) {
  return server.anonymousApi.request(authEndpoints.requestCode, { body: { email } });
}

function verifyCode(server: TestServer, email: string, code: string) {
  return server.anonymousApi.request(authEndpoints.verifyCode, { body: { email, code } });
}

async function obtainCode(server: TestServer, email: string) {
  await requestCode(server, email);
  return receiveCode(server, email);
}

/** Obtains a code, fails to verify `failureCount` times, and returns the code. */
async function failVerification(server: TestServer, email: string, failureCount: number) {
  const code = await obtainCode(server, email);
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let count = 0; count < failureCount; count++) await verifyCode(server, email, wrongCode);
  return code;
}

describe('signing in', () => {
  test('with the mailed code returns the user and a working token', async ({
    server,
    department,
  }) => {
    const { id, email } = await department.createReferee();

    const { body } = await verifyCode(server, email, await obtainCode(server, email));

    const profile = await new ApiClient(server.url, body.token).call(profileEndpoints.getProfile);
    expect(body.user).toMatchObject({ id, role: 'referee' });
    expect(profile).toEqual(body.user);
  });

  test('accepts the address and the code as people type them', async ({ server, department }) => {
    const { email } = department.admin;
    const code = await obtainCode(server, email);

    const response = await verifyCode(
      server,
      ` ${email.toUpperCase()} `,
      `${code.slice(0, 3)} ${code.slice(3)}`,
    );

    expect(response.status).toBe(200);
  });

  test('is refused for an unregistered address', async ({ server }) => {
    expect(await requestCode(server, 'stranger@example.org')).toMatchObject(NOT_REGISTERED);
  });

  test('is refused after deactivation, with an earlier code too', async ({
    server,
    department,
  }) => {
    const referee = await department.createReferee();
    const code = await obtainCode(server, referee.email);

    await department.updateUser(referee, { active: false });

    expect(await requestCode(server, referee.email)).toMatchObject(NOT_REGISTERED);
    expect(await verifyCode(server, referee.email, code)).toMatchObject(NOT_REGISTERED);
  });
});

describe('a code', () => {
  test('works once, also for concurrent requests', async ({ server, department }) => {
    const { email } = department.admin;
    const code = await obtainCode(server, email);

    const responses = await Promise.all([1, 2, 3].map(() => verifyCode(server, email, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  test('is refused after 10 minutes', async ({ server, department }) => {
    const { email } = department.admin;
    const code = await obtainCode(server, email);

    server.clock.advanceBy(10 * MINUTE_MS);

    expect(await verifyCode(server, email, code)).toMatchObject({
      status: 401,
      body: { code: 'wrong_code' },
    });
  });

  test('is refused once another was requested', async ({ server, department }) => {
    const { email } = department.admin;
    const code = await obtainCode(server, email);

    await requestCode(server, email);

    expect((await verifyCode(server, email, code)).status).toBe(401);
  });

  test.for([
    { failureCount: 4, status: 200 },
    { failureCount: 5, status: 401 },
  ])(
    'answers $status after $failureCount failures',
    async ({ failureCount, status }, { server, department }) => {
      const { email } = department.admin;
      const code = await failVerification(server, email, failureCount);

      expect((await verifyCode(server, email, code)).status).toBe(status);
    },
  );

  test('is not stored in clear', async ({ server, department, database }) => {
    const code = await obtainCode(server, department.admin.email);

    const rows = await runSql(database.url, 'select * from one_time_codes');

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`\\b${code}\\b`));
  });
});

describe('the limits of an address', () => {
  test('refuse the eleventh request, on any server', async ({
    server,
    department,
    startPeerServer,
  }) => {
    const { email } = department.admin;
    for (let count = 0; count < 10; count++) await requestCode(server, email);

    const response = await requestCode(await startPeerServer(), email);

    expect(response.status).toBe(429);
    expect(response.headers.get('Retry-After')).toBe('3600');
  });

  test('count failures across codes', async ({ server, department }) => {
    const { email } = department.admin;
    await failVerification(server, email, 4);
    await failVerification(server, email, 4);

    const code = await failVerification(server, email, 2);

    expect((await verifyCode(server, email, code)).status).toBe(429);
  });

  test('end after an hour', async ({ server, department }) => {
    const { email } = department.admin;
    await failVerification(server, email, 10);

    server.clock.advanceBy(HOUR_MS);

    expect((await verifyCode(server, email, await obtainCode(server, email))).status).toBe(200);
  });

  test('leave signed-in devices and other addresses alone', async ({ server, department }) => {
    const referee = await department.createReferee();

    await failVerification(server, referee.email, 10);

    expect((await referee.api.request(profileEndpoints.getProfile)).status).toBe(200);
    expect((await requestCode(server, department.admin.email)).status).toBe(200);
  });
});
