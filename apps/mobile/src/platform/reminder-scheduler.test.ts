import { addDuration, DAY_MS, HOUR_MS } from '@centrespot/domain/common/time';
import { NOW } from '@centrespot/domain/test/builders';
import * as Notifications from 'expo-notifications';
import { scheduledRequests } from '../../test/fake-notifications';
import { reminderScheduler } from './reminder-scheduler';

jest.mock('expo-notifications', () => jest.requireActual('../../test/fake-notifications'));

function buildReminder(id: string, delayMs: number) {
  return {
    id,
    title: 'Match reminder',
    body: 'A v B',
    path: '/',
    sendAt: addDuration(NOW, delayMs),
  };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

test('a reminder 40 days away is scheduled for its date and not displayed now', async () => {
  const reminder = buildReminder('far', 40 * DAY_MS);

  await reminderScheduler.replaceReminders([reminder]);

  expect(scheduledRequests.get('far')?.trigger).toMatchObject({
    type: 'date',
    date: new Date(reminder.sendAt),
  });
  expect(await Notifications.getPresentedNotificationsAsync()).toEqual([]);
});

test('a moved reminder replaces the one with its id', async () => {
  const movedReminder = buildReminder('same', 2 * DAY_MS);
  await reminderScheduler.replaceReminders([buildReminder('same', DAY_MS)]);

  await reminderScheduler.replaceReminders([movedReminder]);

  expect([...scheduledRequests.values()]).toMatchObject([
    { trigger: { date: new Date(movedReminder.sendAt) } },
  ]);
});

test('a reminder that the list lacks is cancelled', async () => {
  await reminderScheduler.replaceReminders([
    buildReminder('kept', DAY_MS),
    buildReminder('withdrawn', DAY_MS),
  ]);

  await reminderScheduler.replaceReminders([buildReminder('kept', DAY_MS)]);

  expect([...scheduledRequests.keys()]).toEqual(['kept']);
});

test('only the soonest reminders are scheduled, within the limit of iOS', async () => {
  const reminders = Array.from({ length: 100 }, (_, index) =>
    buildReminder(`id-${index}`, (index + 1) * HOUR_MS),
  );

  await reminderScheduler.replaceReminders(reminders);

  expect(scheduledRequests.size).toBeLessThanOrEqual(64);
  expect(scheduledRequests.has('id-0')).toBe(true);
});

test('clearing during a replacement leaves nothing scheduled', async () => {
  const replacement = reminderScheduler.replaceReminders([buildReminder('late', DAY_MS)]);

  await Promise.all([replacement, reminderScheduler.clearNotifications()]);

  expect(scheduledRequests.size).toBe(0);
});
