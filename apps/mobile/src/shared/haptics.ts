import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Confirms an accept, a decline or a send. A device without a vibration motor rejects the call. */
export function playConfirmationHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
