import { alertEndpoints } from '@centrespot/domain/alerts/endpoints';
import { attentionEndpoints } from '@centrespot/domain/attention/endpoints';
import { authEndpoints } from '@centrespot/domain/auth/endpoints';
import { uniq } from 'es-toolkit/array';
import { expect, onTestFinished } from 'vitest';
import { ApiClient } from '../test/api-client';
import { countQueuedMail, test } from '../test/drill-fixtures';
import { extractCode } from '../test/recording-mailer';
import { startSmtpListener, type SmtpListener } from '../test/smtp-listener';

const alert = { body: { title: 'Frost warning', body: 'Inspect the pitch early.' } };

function countRecipients(relay: SmtpListener) {
  return uniq(relay.messages.map(({ to }) => to)).length;
}

test('mail resumes after kill -9 and repeats at most one batch', async ({
  department,
  insertReferees,
  relay,
  server,
  store,
}) => {
  await insertReferees(300);
  await department.admin.api.call(alertEndpoints.sendAlert, alert);
  await expect.poll(() => relay.messages.length, { interval: 1 }).toBeGreaterThan(50);

  await server.stop('SIGKILL');
  expect(relay.messages.length).toBeLessThan(300);
  await server.start();

  await expect.poll(() => countQueuedMail(store)).toBe(0);
  expect(countRecipients(relay)).toBe(300);
  expect(relay.messages.length).toBeLessThanOrEqual(306);
});

test('staff see an SMTP outage, and every mail arrives after it', async ({
  department,
  insertReferees,
  relay,
}) => {
  const countDelays = async () =>
    (await department.admin.api.call(attentionEndpoints.getAttention)).counts.mail_delayed;
  await relay.close();
  await department.sendCrew(await department.createMatch(), await insertReferees(4));
  await expect.poll(countDelays).toBe(1);

  const restartedRelay = await startSmtpListener(relay.port);
  onTestFinished(restartedRelay.close);

  await expect.poll(() => countRecipients(restartedRelay)).toBe(4);
  await expect.poll(countDelays).toBe(0);
});

test('a code and an offer overtake 5,000 alert mails', async ({
  department,
  insertReferees,
  relay,
  store,
}) => {
  const [referee] = await insertReferees(5000);
  const { admin } = department;
  const match = await department.createMatch();
  await admin.api.call(alertEndpoints.sendAlert, alert);
  await expect.poll(() => relay.messages.length).toBeGreaterThan(0);

  await department.sendOffer(match, referee);
  await admin.api.call(authEndpoints.requestCode, { body: { email: admin.email } });

  await expect.poll(() => relay.listMessagesTo(admin.email)).toHaveLength(1);
  await expect
    .poll(() => relay.listMessagesTo(referee.email).map(({ subject }) => subject))
    .toContainEqual(expect.stringContaining('New assignment'));
  expect(await countQueuedMail(store)).toBeGreaterThan(0);
});

test('400 referees sign in at once from one network address', async ({
  insertReferees,
  relay,
  server,
}) => {
  const referees = await insertReferees(400);
  const api = new ApiClient(server.url);

  await Promise.all(
    referees.map(({ email }) => api.call(authEndpoints.requestCode, { body: { email } })),
  );

  await expect.poll(() => relay.messages.length).toBe(400);
  const responses = await Promise.all(
    relay.messages.map(({ to, text }) =>
      api.request(authEndpoints.verifyCode, { body: { email: to, code: extractCode(text) } }),
    ),
  );
  expect(uniq(responses.map(({ status }) => status))).toEqual([200]);
});
