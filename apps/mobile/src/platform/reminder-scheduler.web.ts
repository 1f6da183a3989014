import type { ReminderScheduler } from '@/shared/services';

export const reminderScheduler: ReminderScheduler = {
  // A browser cannot schedule a notification. It displays the server's reminder when that arrives.
  replaceReminders: () => Promise.resolve(),
  async clearNotifications() {
    if (!window.isSecureContext) return;
    const registration = await navigator.serviceWorker.getRegistration();
    for (const notification of (await registration?.getNotifications()) ?? []) notification.close();
  },
};
