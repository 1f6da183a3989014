import { alertEndpoints } from '@centrespot/domain/alerts/endpoints';
import type { AlertDetail } from '@centrespot/domain/alerts/types';
import { buildTestUser, createTestId, NOW } from '@centrespot/domain/test/builders';
import { userEndpoints } from '@centrespot/domain/users/endpoints';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { fillField, pressControl } from '../../../test/interactions';
import { TestApp } from '../../../test/test-app';

const { getSentAlert, sendAlert } = alertEndpoints;
const assigner = buildTestUser({ role: 'assigner' });
const RECIPIENT_COUNT = 5000;
/** Everyone but the last recipient has read it. */
const alert: AlertDetail = {
  id: createTestId(),
  title: 'Fitness test moved',
  body: 'It is now on Sunday.',
  audienceCategory: null,
  sentBy: assigner.id,
  sentAt: NOW,
  recipientCount: RECIPIENT_COUNT,
  readCount: RECIPIENT_COUNT - 1,
  recipients: range(1, RECIPIENT_COUNT + 1).map((number) => ({
    userId: createTestId(),
    fullName: `Referee ${number}`,
    readAt: number < RECIPIENT_COUNT ? NOW : null,
  })),
};

async function composeAlert() {
  const app = new TestApp({ user: assigner });
  app.server.setResponder(userEndpoints.listUsers, ({ query }) =>
    Response.json({ items: query.category === 'fifa' ? [] : [buildTestUser()], nextCursor: null }),
  );
  await app.launch('/sent-alerts/new');
  await fillField('Title', alert.title);
  await fillField('Message', alert.body);
  return app;
}

async function openAlert() {
  const app = new TestApp({ user: assigner });
  app.server.setResult(getSentAlert, alert);
  await app.launch(`/sent-alerts/${alert.id}`);
}

test('a title above the limit is refused before the confirmation', async () => {
  await composeAlert();

  await fillField('Title', 'x'.repeat(81));
  await pressControl('Review and send');

  expect(await screen.findByText('Use at most 80 characters')).toBeVisible();
  expect(screen.queryByText('Send this alert?')).toBeNull();
});

test('an alert cannot be sent to a category without active referees', async () => {
  await composeAlert();

  await pressControl('FIFA', 'radio');

  expect(await screen.findByText('There are no active referees in this audience')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Review and send' })).toBeDisabled();
});

test('a failed send that is reviewed and sent again reuses its idempotency key', async () => {
  const app = await composeAlert();
  app.server.setError(sendAlert, 500, { code: 'internal' });
  await pressControl('Review and send');
  await pressControl('Send now');
  await screen.findByText(/^Something went wrong/);

  await pressControl('Keep editing');
  await pressControl('Review and send');
  await pressControl('Send now');

  const keys = app.server
    .listRequests(sendAlert)
    .map(({ headers }) => new Headers(headers).get('Idempotency-Key'));
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('the Not read filter leaves only those who have not read the alert', async () => {
  await openAlert();

  await pressControl(/^Not read/, 'radio');

  expect(await screen.findByText(/^Referee \d+$/)).toHaveTextContent('Referee 5000');
});

test('the search finds one among 5,000 recipients', async () => {
  await openAlert();

  await fillField('Search recipients', '4321');

  expect(await screen.findByText('Referee 4321')).toBeVisible();
});
