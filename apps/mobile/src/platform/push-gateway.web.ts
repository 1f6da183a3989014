import type { PushMessage } from '@centrespot/domain/notifications/types';
import { noop } from 'es-toolkit/function';
import { runEventStream } from '@/shared/api/event-stream';
import { describeMessages } from '@/shared/push/notification-content';
import type { PushEvent, PushGateway, ServerConnection } from '@/shared/services';
import { runDisplayingStream } from './displaying-stream';
import { getPushToken } from './push-token';

const STREAM_NAME = 'centrespot.events';

/** Safari on iOS has no `Notification` until the app is added to the home screen. */
function getPermission(): NotificationPermission {
  return 'Notification' in window ? Notification.permission : 'denied';
}

async function displayMessages(messages: readonly PushMessage[]): Promise<boolean> {
  const content = describeMessages(messages);
  const registration = await navigator.serviceWorker.getRegistration();
  if (!content || !registration?.active || getPermission() !== 'granted') return false;
  const { id, title, body, path } = content;
  await registration.showNotification(title, {
    body,
    tag: id,
    data: { path },
    icon: `${registration.scope}icon-192.png`,
  });
  return true;
}

/** A browser allows six HTTP/1.1 connections per origin, so one tab streams for all of them. */
function runSharedStream(
  connection: ServerConnection,
  signal: AbortSignal,
  handler: (event: PushEvent) => void,
): void {
  const channel = new BroadcastChannel(STREAM_NAME);
  const handleMessage = ({ data }: MessageEvent<PushEvent>): void => handler(data);
  channel.addEventListener('message', handleMessage);
  navigator.serviceWorker.addEventListener('message', handleMessage, { signal });
  signal.addEventListener('abort', () => channel.close());

  function broadcastEvent(event: PushEvent): void {
    if (signal.aborted) return;
    handler(event);
    channel.postMessage(event);
  }
  // The request rejects when `signal` aborts while another tab holds the lock.
  navigator.locks
    .request(STREAM_NAME, { signal }, () =>
      runDisplayingStream(connection, signal, displayMessages, broadcastEvent),
    )
    .catch(noop);
}

export function createPushGateway(connection: ServerConnection): PushGateway {
  return {
    // Browsers ignore or penalise a prompt that no click caused, so only `openSettings` prompts.
    register: async () => (getPermission() === 'granted' ? getPushToken() : null),
    onReceive(handler) {
      const controller = new AbortController();
      // Locks, service workers and notifications all need HTTPS or localhost.
      if (window.isSecureContext) runSharedStream(connection, controller.signal, handler);
      else void runEventStream(connection, controller.signal, handler);
      return () => controller.abort();
    },
    openSettings: async () =>
      getPermission() === 'default' && (await Notification.requestPermission()) === 'granted',
  };
}
