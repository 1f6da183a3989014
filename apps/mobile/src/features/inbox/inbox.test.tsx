import { alertEndpoints } from '@centrespot/domain/alerts/endpoints';
import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@centrespot/domain/common/time';
import { syncEndpoints } from '@centrespot/domain/sync/endpoints';
import { buildTestRefereeAssignment, createTestId, NOW } from '@centrespot/domain/test/builders';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { pressControl } from '../../../test/interactions';
import { TestApp } from '../../../test/test-app';

const alert = {
  id: createTestId(),
  title: 'Fitness test',
  body: 'Saturday at ten',
  audienceCategory: null,
  sentBy: createTestId(),
  sentAt: NOW,
  readAt: null,
};

test('the time left ticks', async () => {
  const app = new TestApp({
    assignments: [buildTestRefereeAssignment({ respondBy: addDuration(NOW, 10.5 * MINUTE_MS) })],
  });
  await app.launch();
  await screen.findByText(/^10 min \d+ s left$/);

  await app.advanceTime(MINUTE_MS);

  expect(screen.getByText(/^9 min \d+ s left$/)).toBeVisible();
});

test("the time left follows the server's clock", async () => {
  const app = new TestApp({
    assignments: [buildTestRefereeAssignment({ respondBy: addDuration(NOW, -HOUR_MS / 2) })],
  });
  app.serverClockOffsetMs = -3 * HOUR_MS;

  await app.launch();

  expect(await screen.findByText(/^2 h \d+ min left$/)).toBeVisible();
});

test('an offer leaves at its deadline without a sync', async () => {
  const app = new TestApp({
    assignments: [buildTestRefereeAssignment({ respondBy: addDuration(NOW, 20 * SECOND_MS) })],
  });
  await app.launch();
  await screen.findByText('Harwick Town');

  await app.advanceTime(21 * SECOND_MS);

  expect(screen.getByText('No pending assignments')).toBeVisible();
});

test('only the next three accepted matches are listed', async () => {
  const assignments = [4, 3, 2, 1].map((dayCount) =>
    buildTestRefereeAssignment({
      status: 'accepted',
      match: { kickoffAt: addDuration(NOW, dayCount * DAY_MS) },
    }),
  );
  await new TestApp({ assignments }).launch();

  const rows = await screen.findAllByRole('button', { name: /Harwick Town v/ });

  expect(rows).toHaveLength(3);
  expect(rows[0]).toHaveAccessibleName(/Tue 5 Mar/);
  expect(rows[2]).toHaveAccessibleName(/Thu 7 Mar/);
});

test('a denied permission shows a banner that opens the settings', async () => {
  const app = new TestApp();
  app.device.pushToken = null;
  await app.launch();

  await pressControl('Open settings');

  expect(app.device.openSettings).toHaveBeenCalledTimes(1);
});

test('pull-to-refresh brings a new offer', async () => {
  const app = new TestApp();
  await app.launch();
  await screen.findByText('No pending assignments');
  app.data.assignments = [buildTestRefereeAssignment()];

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Harwick Town')).toBeVisible();
});

test('an alert from the event stream is shown without a sync', async () => {
  const app = new TestApp();
  await app.launch();
  await screen.findByText('No pending assignments');

  await app.emitPushEvent({
    type: 'notification',
    messages: [{ id: 'message', kind: 'alert', alert }],
  });

  expect(await screen.findByRole('button', { name: 'Alerts, 1 unread' })).toBeVisible();
  expect(app.server.listRequests(syncEndpoints.getSync)).toHaveLength(1);
});

test('opening an alert marks it as read', async () => {
  const app = new TestApp({ alerts: [alert] });
  await app.launch();

  await pressControl(/Fitness test/);

  expect(app.server.listRequests(alertEndpoints.markAlertsRead)).toMatchObject([
    { body: { alertIds: [alert.id] } },
  ]);
});

test('a tapped notification opens its assignment', async () => {
  const offer = buildTestRefereeAssignment();
  const app = new TestApp({ assignments: [offer] });
  await app.launch();
  await screen.findByText('Harwick Town');

  await app.emitPushEvent({ type: 'opened', path: `/assignments/${offer.id}` });

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeVisible();
});
