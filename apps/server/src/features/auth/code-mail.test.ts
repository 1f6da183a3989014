import { authEndpoints } from '@centrespot/domain/auth/endpoints';
import { CODE_LIFETIME_MS } from '@centrespot/domain/auth/one-time-code';
import { MINUTE_MS } from '@centrespot/domain/common/time';
import { profileEndpoints } from '@centrespot/domain/users/endpoints';
import { range } from 'es-toolkit/math';
import { describe, expect, vi } from 'vitest';
import { runSql } from '../../../test/database';
import { test } from '../../../test/fixtures';
import { deliverMail } from '../../../test/mail';
import { extractCode } from '../../../test/recording-mailer';
import type { TestServer } from '../../../test/test-server';
import { MailRefusedError } from '../../mail/mailer';

function requestCode(server: TestServer, email: string) {
  return server.anonymousApi.call(authEndpoints.requestCode, { body: { email } });
}

async function getSignInStatus(server: TestServer, { to, text }: { to: string; text: string }) {
  const body = { email: to, code: extractCode(text) };
  return (await server.anonymousApi.request(authEndpoints.verifyCode, { body })).status;
}

async function failFirstAttempt(server: TestServer, email: string, failure: Error) {
  await requestCode(server, email);
  server.mailer.failure = failure;
  await deliverMail(server, 0);
  server.mailer.failure = null;
}

describe('code mail', () => {
  test('leaves no code in the database', async ({ department, server, database }) => {
    await requestCode(server, department.admin.email);

    const [{ text }] = await deliverMail(server, 0);

    const [{ userId, ...row }] = await runSql(database.url, 'select * from one_time_codes');
    expect(JSON.stringify(row)).not.toContain(extractCode(text));
  });

  test('asks a new address for confirmation', async ({ department, server }) => {
    await department.admin.api.call(profileEndpoints.requestEmailChange, {
      body: { email: 'new@example.org' },
    });

    expect(await deliverMail(server, 0)).toMatchObject([
      { to: 'new@example.org', subject: 'Confirm your new address for Centrespot' },
    ]);
  });

  test('gives a delayed code its whole lifetime', async ({ department, server }) => {
    await failFirstAttempt(server, department.admin.email, new Error('Timeout'));
    const [message] = await deliverMail(server, 5 * MINUTE_MS);

    server.clock.advanceBy(CODE_LIFETIME_MS - 1);

    expect(await getSignInStatus(server, message)).toBe(200);
  });

  test('is abandoned once the request has expired', async ({ department, server }) => {
    await failFirstAttempt(server, department.admin.email, new Error('Timeout'));

    expect(await deliverMail(server, CODE_LIFETIME_MS)).toEqual([]);
  });

  test('is not retried after a permanent refusal', async ({ department, server }) => {
    await failFirstAttempt(server, department.admin.email, new MailRefusedError('550'));

    expect(await deliverMail(server, MINUTE_MS)).toEqual([]);
  });

  test('answers a request made while the previous code was being sent', async ({
    department,
    server,
  }) => {
    const { email } = department.admin;
    await requestCode(server, email);
    vi.spyOn(server.mailer, 'sendMail').mockImplementationOnce(async () => {
      await requestCode(server, email);
    });

    const [message] = await deliverMail(server, 0);

    expect(await getSignInStatus(server, message)).toBe(200);
  });

  test('sends one code per request when several workers run at once', async ({
    department,
    server,
  }) => {
    const referees = await Promise.all(range(15).map(() => department.createReferee()));
    await Promise.all(referees.map(({ email }) => requestCode(server, email)));

    await Promise.all([server.runDueJobs(), server.runDueJobs()]);

    const recipients = server.mailer.messages.map(({ to }) => to);
    expect(recipients.sort()).toEqual(referees.map(({ email }) => email));
  });
});
