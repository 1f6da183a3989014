import uuid from 'react-native-uuid';
import { runEventStream } from '@/shared/api/event-stream';
import type { PushGateway, ServerConnection } from '@/shared/services';

/**
 * Registers a fake token and relays the dev server's messages, which the app shows as toasts.
 * It does not import expo-notifications, so it also runs in Expo Go.
 */
export function createStandInPushGateway(connection: ServerConnection): PushGateway {
  const token = `dev-push-token-${uuid.v4()}`;
  return {
    register: async () => token,
    onReceive(handler) {
      const controller = new AbortController();
      void runEventStream(connection, controller.signal, handler);
      return () => controller.abort();
    },
    openSettings: async () => false,
  };
}
