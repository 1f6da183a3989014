import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import type { PushEvent, PushGateway, ServerConnection } from '@/shared/services';
import { runDisplayingStream } from './displaying-stream';
import { displayMessages, requestNotificationPermission } from './notifications';
import { getPushToken } from './push-token';

type PushHandler = (event: PushEvent) => void;

function subscribeToTaps(handler: PushHandler): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    Notifications.clearLastNotificationResponse();
    handler({ type: 'opened', path });
  }
  // A tap that launched the app happened before the listener existed.
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** Reconnects on each return to the foreground: the system drops a suspended app's sockets. */
function subscribeToStream(connection: ServerConnection, handler: PushHandler): () => void {
  let controller: AbortController | undefined;
  function restartStream(): void {
    controller?.abort();
    controller = new AbortController();
    void runDisplayingStream(connection, controller.signal, displayMessages, handler);
  }
  restartStream();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') restartStream();
  });
  return () => {
    subscription.remove();
    controller?.abort();
  };
}

export function createPushGateway(connection: ServerConnection): PushGateway {
  return {
    register: async () => ((await requestNotificationPermission()) ? getPushToken() : null),
    onReceive(handler) {
      const unsubscribeFromTaps = subscribeToTaps(handler);
      const unsubscribeFromStream = subscribeToStream(connection, handler);
      return () => {
        unsubscribeFromTaps();
        unsubscribeFromStream();
      };
    },
    async openSettings() {
      await Linking.openSettings();
      return true;
    },
  };
}
