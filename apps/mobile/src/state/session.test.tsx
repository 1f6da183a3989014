import { authEndpoints } from '@centrespot/domain/auth/endpoints';
import { addDuration, DAY_MS, HOUR_MS } from '@centrespot/domain/common/time';
import { syncEndpoints } from '@centrespot/domain/sync/endpoints';
import { buildTestRefereeAssignment, NOW } from '@centrespot/domain/test/builders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { REQUEST_TIMEOUT_MS } from '@/shared/api/http';
import { pressControl } from '../../test/interactions';
import { TestApp } from '../../test/test-app';

const kickoffAt = addDuration(NOW, 40 * DAY_MS);
const assignment = buildTestRefereeAssignment({ status: 'accepted', match: { kickoffAt } });
const reminder = {
  assignmentId: assignment.id,
  leadHours: 2,
  sendAt: addDuration(kickoffAt, -2 * HOUR_MS),
  sent: false,
};

let app: TestApp;
let quitApp: () => void;

beforeEach(async () => {
  app = new TestApp({ assignments: [assignment], reminders: [reminder] });
  quitApp = await app.launch();
  await screen.findByText('Harwick Town');
});

async function expectDeviceCleared() {
  expect(await screen.findByRole('button', { name: 'Send code' })).toBeVisible();
  expect(app.device.token).toBeNull();
  expect(app.device.reminders).toEqual([]);
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
}

describe('local reminders', () => {
  test("mirror the server's rows under stable ids", () => {
    expect(app.device.reminders).toMatchObject([
      {
        id: `reminder-${assignment.id}-2`,
        sendAt: reminder.sendAt,
        path: `/assignments/${assignment.id}`,
      },
    ]);
  });

  test.each(['staff', 'cancellation'] as const)(
    'are removed by a synced withdrawal with cause %s',
    async (withdrawalCause) => {
      app.data.assignments = [{ ...assignment, status: 'withdrawn', withdrawalCause }];
      app.data.reminders = [];

      await app.emitPushEvent({ type: 'sync' });

      await waitFor(() => expect(app.device.reminders).toEqual([]));
    },
  );
});

describe('the session', () => {
  test('ends on sign-out, offline too', async () => {
    app.server.setUnresponsive(authEndpoints.signOut);
    await pressControl('Profile');
    await pressControl('Sign out');

    await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);

    await expectDeviceCleared();
  });

  test('ends when a sync is refused with 401', async () => {
    app.server.setError(syncEndpoints.getSync, 401, { code: 'unauthorized' });

    await app.emitPushEvent({ type: 'disconnected' });

    await expectDeviceCleared();
  });

  test('says that it has ended when the server rejects its token', async () => {
    app.server.setError(syncEndpoints.getSync, 401, { code: 'unauthorized' });

    await app.emitPushEvent({ type: 'disconnected' });

    expect(await screen.findByText('You have been signed out')).toBeVisible();
  });

  test.each([200, 401, 502])('outlasts an HTML page with status %i', async (status) => {
    app.server.setResponder(
      syncEndpoints.getSync,
      () => new Response('<html>Wi-Fi</html>', { status }),
    );

    await app.emitPushEvent({ type: 'disconnected' });

    expect(await screen.findByText(/^Offline/)).toBeVisible();
    expect(screen.getByText('Harwick Town')).toBeVisible();
  });

  test('outlasts a timeout', async () => {
    app.server.setUnresponsive(syncEndpoints.getSync);

    await app.emitPushEvent({ type: 'sync' });
    await app.advanceTime(REQUEST_TIMEOUT_MS);

    expect(await screen.findByText(/^Offline/)).toBeVisible();
    expect(screen.getByText('Harwick Town')).toBeVisible();
  });
});

describe('a cold start without the server', () => {
  beforeEach(() => {
    quitApp();
    app.server.isReachable = false;
  });

  test('shows the last sync', async () => {
    await app.launch();

    expect(await screen.findByText('Offline — last updated 09:00')).toBeVisible();
    expect(screen.getByText('Harwick Town')).toBeVisible();
  });

  test('discards a cache of another version and keeps the token', async () => {
    const [key] = await AsyncStorage.getAllKeys();
    const cache = JSON.parse((await AsyncStorage.getItem(key!))!);
    await AsyncStorage.setItem(key!, JSON.stringify({ ...cache, buster: '0' }));

    await app.launch();

    expect(await screen.findByText('This could not be loaded')).toBeVisible();
    expect(app.device.token).not.toBeNull();
  });
});
