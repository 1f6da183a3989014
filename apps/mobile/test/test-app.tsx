import type { ReceivedAlert } from '@centrespot/domain/alerts/types';
import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { associationEndpoints } from '@centrespot/domain/association/endpoints';
import { toTimestamp } from '@centrespot/domain/common/time';
import type { Reminder } from '@centrespot/domain/reminders/types';
import { partitionAssignments } from '@centrespot/domain/sync/assignment-lists';
import { syncEndpoints } from '@centrespot/domain/sync/endpoints';
import { buildTestUser, NOW } from '@centrespot/domain/test/builders';
import type { User } from '@centrespot/domain/users/types';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '@/providers/AppProviders';
import { createRuntime } from '@/providers/runtime';
import type { AppServices, PushEvent } from '@/shared/services';
import { FakeDevice } from './fake-device';
import { FakeServer } from './fake-server';

interface SyncData {
  user: User;
  assignments: RefereeAssignment[];
  alerts: ReceivedAlert[];
  reminders: Reminder[];
}

beforeEach(() => AsyncStorage.clear());

/** The whole app with its real routes, on a fake server and device. Timers are fake. */
export class TestApp {
  readonly server = new FakeServer();
  readonly device = new FakeDevice();
  /** What `GET /sync` answers. A test can modify it at any time. */
  readonly data: SyncData;
  /** The server's clock minus the device's. */
  serverClockOffsetMs = 0;

  /** Starts signed in as `data.user`, by default a referee. */
  constructor(data: Partial<SyncData> = {}) {
    this.data = { user: buildTestUser(), assignments: [], alerts: [], reminders: [], ...data };
    this.device.token = 'session-token';
    this.server.setResult(associationEndpoints.getAssociation, {
      name: 'Northshire FA',
      timeZone: 'Europe/London',
      country: 'GB',
      language: 'en',
    });
    this.server.setResponder(syncEndpoints.getSync, () => {
      const { assignments, ...rest } = this.data;
      const lists = partitionAssignments(assignments);
      return Response.json({
        ...rest,
        ...lists,
        serverTime: toTimestamp(Date.now() + this.serverClockOffsetMs),
        cursor: '1',
        isComplete: true,
      });
    });
  }

  /** Launches the app at `url` and `NOW`. Returns the function that quits it. */
  async launch(url = '/', serviceOverrides: Partial<AppServices> = {}) {
    const runtime = createRuntime({
      ...this.device.createServices(this.server),
      ...serviceOverrides,
    });
    const { unmount } = renderRouter('./src/app', {
      initialUrl: url,
      wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
    });
    jest.setSystemTime(new Date(NOW));
    await this.advanceTime(0);
    return unmount;
  }

  async emitPushEvent(event: PushEvent) {
    await act(async () => this.device.pushHandlers.forEach((handler) => handler(event)));
    await this.advanceTime(0);
  }

  advanceTime(durationMs: number) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
  }
}
