import { SECOND_MS } from '@centrespot/domain/common/time';
import {
  HEARTBEAT_INTERVAL_MS,
  notificationEndpoints,
} from '@centrespot/domain/notifications/endpoints';
import type { StreamEvent } from '@centrespot/domain/notifications/types';
import { noop } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';
import { createParser, type EventSourceMessage } from 'eventsource-parser';
import type { PushEvent, ServerConnection } from '../services';
import { createApiClient } from './api-client';

const IDLE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;
const MAX_RECONNECT_DELAY_MS = 15 * SECOND_MS;

/** Exponential back-off. The jitter spreads out the clients of a restarted server. */
function getReconnectDelayMs(failureCount: number): number {
  return (
    Math.min(SECOND_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS) * (0.5 + Math.random() / 2)
  );
}

/** Reads one connection until it ends, is aborted, or is silent for `IDLE_TIMEOUT_MS`. */
async function readStream(
  connection: ServerConnection,
  headers: Record<string, string>,
  stopSignal: AbortSignal,
  onEvent: (message: EventSourceMessage) => void,
): Promise<void> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  stopSignal.addEventListener('abort', abortRequest);
  let idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  try {
    const url = connection.apiUrl + notificationEndpoints.openEventStream.path;
    const response = await connection.fetch(url, { headers, signal: controller.signal });
    if (!response.ok || !response.body) return;
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({ onEvent });
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(idleTimer);
    stopSignal.removeEventListener('abort', abortRequest);
    abortRequest();
  }
}

/**
 * Keeps the signed-in user's event stream open until `signal` aborts. It resumes after the last
 * event received, and acknowledges each notification, which staff then see in its receipt.
 */
export async function runEventStream(
  connection: ServerConnection,
  signal: AbortSignal,
  onEvent: (event: PushEvent) => void,
): Promise<void> {
  const token = await connection.tokenStore.getToken();
  const api = createApiClient(connection, { getToken: () => token });
  const headers: Record<string, string> = {
    Accept: 'text/event-stream',
    Authorization: `Bearer ${token}`,
  };
  let failureCount = 0;

  function handleMessage({ id, data }: EventSourceMessage): void {
    const event = JSON.parse(data) as StreamEvent;
    failureCount = 0;
    onEvent(event);
    if (id === undefined) return;
    headers['Last-Event-ID'] = id;
    if (event.type !== 'notification') return;
    // A lost acknowledgement is covered by the next one.
    api.call(notificationEndpoints.acknowledgeMessages, { body: { cursor: id } }).catch(noop);
  }

  while (!signal.aborted) {
    // Every failure is handled alike: the sync that follows `disconnected` finds out the cause.
    await readStream(connection, { ...headers }, signal, handleMessage).catch(noop);
    if (signal.aborted) return;
    onEvent({ type: 'disconnected' });
    await delay(getReconnectDelayMs(failureCount), { signal }).catch(noop);
    failureCount += 1;
  }
}
