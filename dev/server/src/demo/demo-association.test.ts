import { addDuration, HOUR_MS } from '@centrespot/domain/common/time';
import { syncEndpoints } from '@centrespot/domain/sync/endpoints';
import { createSession } from '@centrespot/server/features/auth/sessions';
import { ApiClient } from '@centrespot/server/test/api-client';
import { startTestServer } from '@centrespot/server/test/test-server';
import { expect, onTestFinished, test } from 'vitest';
import { seedStore } from '../dev-store';
import { LOGINS } from '../logins';
import { createMemoryStore } from '../store/memory-store';

test.for([
  ['late on a Thursday', '2030-03-07T23:55'],
  ['early on a Friday', '2030-03-08T00:05'],
  ['during a Saturday round', '2030-10-26T16:00'],
  ['on New Year’s Day', '2031-01-01T09:00'],
])('the demo referee has offers, a moved kick-off and a history %s', async ([, localTime]) => {
  const { services, store, clock, url, close } = await startTestServer(createMemoryStore());
  onTestFinished(close);
  clock.setNow(localTime!);
  await seedStore(services, false);

  const [referee] = await store.users.list({ emails: [LOGINS.referee.email] });
  const token = await createSession({ store, now: clock.getNow() }, referee!.id);
  const { inbox, calendar, history } = await new ApiClient(url, token).call(syncEndpoints.getSync);
  const urgentDeadline = addDuration(clock.getNow(), 2 * HOUR_MS);
  expect(inbox).toHaveLength(3);
  expect(inbox.filter(({ respondBy }) => respondBy < urgentDeadline)).toHaveLength(1);
  expect(calendar.filter(({ seenMatchSnapshot }) => seenMatchSnapshot)).toHaveLength(1);
  expect(history.length).toBeGreaterThan(40);
});
