import type { StreamEvent } from '@centrespot/domain/notifications/types';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import type { ApiClient } from './api-client';

/** Opens `GET /events` and collects what arrives. Assert on it with `expect.poll`. */
export async function openEventClient(api: ApiClient, lastEventId?: string) {
  const controller = new AbortController();
  const headers: Record<string, string> = lastEventId ? { 'Last-Event-ID': lastEventId } : {};
  const response = await api.fetchPath('/events', { headers, signal: controller.signal });
  if (!response.ok) throw new Error(`GET /events returned status ${response.status}`);

  const client = {
    events: [] as StreamEvent[],
    lastEventId,
    isOpen: true,
    listMessages: () =>
      client.events.flatMap((event) => (event.type === 'notification' ? event.messages : [])),
    close: () => controller.abort(),
  };
  const sink = new WritableStream<{ id?: string; data: string }>({
    write({ id, data }) {
      client.events.push(JSON.parse(data));
      client.lastEventId = id;
    },
  });
  const markClosed = () => (client.isOpen = false);
  response
    .body!.pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .pipeTo(sink)
    .then(markClosed, markClosed);
  return client;
}
