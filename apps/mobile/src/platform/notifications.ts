import type { PushMessage } from '@centrespot/domain/notifications/types';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/shared/i18n/i18n';
import { describeMessages } from '@/shared/push/notification-content';
import type { NotificationContent } from '@/shared/services';

const CHANNEL_IDS = ['appointments', 'reminders'] as const;

// Without a handler, nothing is displayed while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

async function createAndroidChannels(): Promise<void> {
  for (const channelId of CHANNEL_IDS) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: i18n.t(`push.channels.${channelId}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** Dismissing the prompt returns the app to the foreground, which checks the permission again. */
let hasPrompted = false;

/** Prompts at most once per launch. */
export async function requestNotificationPermission(): Promise<boolean> {
  // Android 13 shows no prompt until a channel exists.
  if (Platform.OS === 'android') await createAndroidChannels();
  const permission = await Notifications.getPermissionsAsync();
  if (permission.granted || !permission.canAskAgain || hasPrompted) return permission.granted;
  hasPrompted = true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

export function toNotificationInput({
  title,
  body,
  path,
}: NotificationContent): Notifications.NotificationContentInput {
  return { title, body, data: { path }, sound: true };
}

/** Returns false when permission is denied. Reminders are left to their local notifications. */
export async function displayMessages(messages: readonly PushMessage[]): Promise<boolean> {
  const { granted } = await Notifications.getPermissionsAsync();
  const content = describeMessages(messages.filter(({ kind }) => kind !== 'reminder'));
  if (granted && content) {
    await Notifications.scheduleNotificationAsync({
      identifier: content.id,
      content: toNotificationInput(content),
      trigger: Platform.OS === 'android' ? { channelId: 'appointments' } : null,
    });
  }
  return granted;
}
