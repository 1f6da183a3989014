import { isEqual } from 'es-toolkit/predicate';
import { Mutex } from 'es-toolkit/promise';
import * as Notifications from 'expo-notifications';
import type { LocalReminder, ReminderScheduler } from '@/shared/services';
import { toNotificationInput } from './notifications';

/** iOS keeps 64 scheduled notifications per app. Later ones are added by later syncs. */
const MAX_SCHEDULED_REMINDERS = 60;

const mutex = new Mutex();

/** Calls are serialised, so that a sync in progress cannot schedule anything after a sign-out. */
async function runExclusively(operation: () => Promise<void>): Promise<void> {
  await mutex.acquire();
  await operation().finally(() => mutex.release());
}

function isScheduledAs(
  { identifier, content }: Notifications.NotificationRequest,
  reminder: LocalReminder,
): boolean {
  return isEqual(
    [identifier, content.title, content.body, content.data?.sendAt],
    [reminder.id, reminder.title, reminder.body, reminder.sendAt],
  );
}

async function scheduleReminder(reminder: LocalReminder): Promise<void> {
  const { id, path, sendAt } = reminder;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // Each platform reports a trigger in its own form, so `data` carries the time for comparison.
    content: { ...toNotificationInput(reminder), data: { path, sendAt } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(sendAt),
      channelId: 'reminders',
    },
  });
}

async function applyReminders(reminders: readonly LocalReminder[]): Promise<void> {
  // iOS rejects a trigger that is in the past by the device's clock.
  const futureReminders = reminders.filter(({ sendAt }) => Date.parse(sendAt) > Date.now());
  const expectedReminders = futureReminders.slice(0, MAX_SCHEDULED_REMINDERS);
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  for (const request of requests) {
    if (expectedReminders.some((reminder) => isScheduledAs(request, reminder))) continue;
    await Notifications.cancelScheduledNotificationAsync(request.identifier);
  }
  for (const reminder of expectedReminders) {
    if (!requests.some((request) => isScheduledAs(request, reminder)))
      await scheduleReminder(reminder);
  }
}

export const reminderScheduler: ReminderScheduler = {
  replaceReminders: (reminders) => runExclusively(() => applyReminders(reminders)),
  clearNotifications: () =>
    runExclusively(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),
};
