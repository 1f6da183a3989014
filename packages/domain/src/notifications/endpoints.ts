import { declareType, defineEndpoint, type EmptyResponse } from '../common/endpoint';
import { createObjectSchema } from '../common/fields';
import { SECOND_MS } from '../common/time';
import { syncCursorField } from '../sync/endpoints';
import type { PushMessage } from './types';

/** The server sends a comment at this interval. A client that misses two reconnects. */
export const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;

export const notificationEndpoints = {
  openEventStream: defineEndpoint({
    method: 'GET',
    path: '/events',
    access: 'user',
    summary: 'Open a Server-Sent Events stream, which resumes after `Last-Event-ID`',
    response: declareType<undefined>(),
    responseMediaType: 'text/event-stream',
  }),
  listUndeliveredMessages: defineEndpoint({
    method: 'GET',
    path: '/notifications',
    access: 'user',
    summary: 'List the current notifications that no device has acknowledged',
    response: declareType<{ cursor: string; messages: PushMessage[] }>(),
  }),
  acknowledgeMessages: defineEndpoint({
    method: 'POST',
    path: '/notifications/delivered',
    access: 'user',
    summary: 'Acknowledge that this device has every notification up to a cursor or event id',
    body: createObjectSchema({ cursor: syncCursorField.required() }),
    response: declareType<EmptyResponse>(),
  }),
};
