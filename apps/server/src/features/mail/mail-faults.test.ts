import { alertEndpoints } from '@centrespot/domain/alerts/endpoints';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@centrespot/domain/common/time';
import { MAIL_LEASE_MS } from '@centrespot/domain/mail/retry';
import { MAIL_BATCH_DELAY_MS } from '@centrespot/domain/notifications/notification-record';
import { range } from 'es-toolkit/math';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { test } from '../../../test/fixtures';
import { deliverMail } from '../../../test/mail';
import type { TestServer } from '../../../test/test-server';
import { MailRefusedError } from '../../mail/mailer';
import { sendDueNotificationMail } from './notification-mail';

/** Starts a batch whose SMTP exchange never ends. Its lease is renewed only on fake timers. */
async function startStalledBatch({ services, clock }: TestServer) {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  clock.advanceBy(MAIL_BATCH_DELAY_MS);
  await new Promise((signalStart) => {
    const mailer = { sendMail: () => new Promise<void>(signalStart), close() {} };
    void sendDueNotificationMail({ ...services, mailer });
  });
}

describe('the mail queue', () => {
  test('retries at least three times in the first minute', async ({ department, server }) => {
    await department.createPendingAssignment();
    const sendMail = vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error('Timeout'));

    for (let second = 0; second < 60; second += 5) await deliverMail(server, 5 * SECOND_MS);

    expect(sendMail).toHaveBeenCalledTimes(4);
  });

  test('counts the wait for a silent relay towards the retry delay', async ({
    department,
    server,
  }) => {
    const { referee } = await department.createPendingAssignment();
    vi.spyOn(server.mailer, 'sendMail').mockImplementationOnce(() => {
      server.clock.advanceBy(7 * SECOND_MS);
      return Promise.reject(new Error('Greeting never received'));
    });

    expect(await deliverMail(server)).toMatchObject([{ to: referee.email }]);
  });

  test('shows a delay in the receipt', async ({ department, server }) => {
    const { match } = await department.createPendingAssignment();
    server.mailer.failure = new Error('connect ECONNREFUSED');

    await deliverMail(server);

    const [{ receipt }] = (await department.getMatch(match)).assignments;
    expect(receipt).toMatchObject({ mailStatus: 'queued', mailError: 'connect ECONNREFUSED' });
  });

  test('delivers within a minute of the end of a long outage', async ({ department, server }) => {
    const { referee } = await department.createPendingAssignment();
    server.mailer.failure = new Error('connect ECONNREFUSED');
    for (let hour = 0; hour < 12; hour += 1) await deliverMail(server, HOUR_MS);

    server.mailer.failure = null;

    expect(await deliverMail(server, MINUTE_MS)).toMatchObject([{ to: referee.email }]);
  });

  test('does not retry a permanent refusal', async ({ department, server }) => {
    const { match } = await department.createPendingAssignment();
    server.mailer.failure = new MailRefusedError('550 No such\u0000user');
    await deliverMail(server);
    server.mailer.failure = null;

    expect(await deliverMail(server, HOUR_MS)).toEqual([]);
    const [{ receipt }] = (await department.getMatch(match)).assignments;
    expect(receipt).toMatchObject({ mailStatus: 'failed', mailError: '550 No such user' });
  });

  test('resumes the mail of a dead process when its lease ends', async ({ department, server }) => {
    const { referee } = await department.createPendingAssignment();
    await startStalledBatch(server);

    expect(await deliverMail(server, MAIL_LEASE_MS - 1)).toEqual([]);
    expect(await deliverMail(server, 1)).toMatchObject([{ to: referee.email }]);
  });

  test('does not repeat a mail that a live process is still sending', async ({
    department,
    server,
  }) => {
    await department.createPendingAssignment();
    await startStalledBatch(server);
    const update = vi.spyOn(server.store.notifications, 'update');

    server.clock.advanceBy(MAIL_LEASE_MS / 2);
    vi.advanceTimersByTime(MAIL_LEASE_MS / 2);
    await update.mock.results[0].value;

    expect(await deliverMail(server, MAIL_LEASE_MS / 2)).toEqual([]);
  });

  test('sends each mail once when several workers run at once', async ({ department, server }) => {
    const referees = await Promise.all(range(20).map(() => department.createReferee()));
    await department.admin.api.call(alertEndpoints.sendAlert, { body: { title: 'A', body: 'B' } });
    server.clock.advanceBy(MAIL_BATCH_DELAY_MS);

    await Promise.all(range(4).map(() => server.runDueJobs()));

    const recipients = server.mailer.messages.map(({ to }) => to);
    expect(recipients.sort()).toEqual(referees.map(({ email }) => email));
  });

  test('sends a new offer ahead of older bulk mail', async ({ department, server }) => {
    await Promise.all(range(20).map(() => department.createReferee()));
    await department.admin.api.call(alertEndpoints.sendAlert, { body: { title: 'A', body: 'B' } });
    server.clock.advanceBy(MINUTE_MS);
    const { referee } = await department.createPendingAssignment();
    server.clock.advanceBy(MAIL_BATCH_DELAY_MS);

    await sendDueNotificationMail(server.services);

    expect(server.mailer.listMessagesTo(referee.email)).toHaveLength(1);
    expect(server.mailer.messages.length).toBeLessThan(10);
  });
});
