// Replaces expo-notifications in tests, with the behaviour that its documentation describes.
import type { NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

type NotificationResponse = { notification: { request: NotificationRequestInput } };

export const notificationSystem = {
  permission: 'granted' as 'granted' | 'denied' | 'undetermined',
};
export const scheduledRequests = new Map<string, NotificationRequestInput>();
export const presentedRequests: NotificationRequestInput[] = [];
const channelIds = new Set<string>();
const responseListeners = new Set<(response: NotificationResponse) => void>();
let lastResponse: NotificationResponse | null = null;

beforeEach(() => {
  notificationSystem.permission = 'granted';
  scheduledRequests.clear();
  presentedRequests.length = 0;
});

export function tapNotification(request: NotificationRequestInput) {
  const response = { notification: { request } };
  lastResponse = response;
  responseListeners.forEach((listener) => listener(response));
}

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = async (id: string) => void channelIds.add(id);
export const getAllScheduledNotificationsAsync = async () => [...scheduledRequests.values()];
export const getPresentedNotificationsAsync = async () => presentedRequests;
export const cancelScheduledNotificationAsync = async (id: string) =>
  void scheduledRequests.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => scheduledRequests.clear();
export const dismissAllNotificationsAsync = async () => void (presentedRequests.length = 0);
export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => void (lastResponse = null);

export function addNotificationResponseReceivedListener(
  listener: (response: NotificationResponse) => void,
) {
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}

export async function getPermissionsAsync() {
  const { permission } = notificationSystem;
  return { granted: permission === 'granted', canAskAgain: permission !== 'denied' };
}

/** The user allows it, if the prompt appears: Android 13 shows none until a channel exists. */
export async function requestPermissionsAsync() {
  const canPrompt = Platform.OS === 'ios' || channelIds.size > 0;
  if (notificationSystem.permission === 'undetermined' && canPrompt)
    notificationSystem.permission = 'granted';
  return getPermissionsAsync();
}

/** A request without a schedulable trigger is presented at once. */
export async function scheduleNotificationAsync(request: NotificationRequestInput) {
  if (request.trigger && 'type' in request.trigger)
    scheduledRequests.set(request.identifier!, request);
  else presentedRequests.push(request);
}
