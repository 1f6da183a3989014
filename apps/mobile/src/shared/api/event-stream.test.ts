import {
  HEARTBEAT_INTERVAL_MS,
  notificationEndpoints,
} from '@centrespot/domain/notifications/endpoints';
import { FakeDevice } from '../../../test/fake-device';
import { FakeServer } from '../../../test/fake-server';
import type { PushEvent } from '../services';
import { runEventStream } from './event-stream';

const { openEventStream, acknowledgeMessages } = notificationEndpoints;

let server: FakeServer;
let stream: ReadableStreamDefaultController<Uint8Array>;
let events: PushEvent[];
let stopController: AbortController;

async function sendText(text: string) {
  stream.enqueue(new TextEncoder().encode(text));
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeServer();
  server.setResponder(openEventStream, (_request, signal) => {
    const body = new ReadableStream<Uint8Array>({
      start(controller) {
        stream = controller;
        signal?.addEventListener('abort', () => controller.error(new Error('Aborted')));
      },
    });
    return { ok: true, body } as Response;
  });
  events = [];
  stopController = new AbortController();
  void runEventStream(new FakeDevice().createServices(server), stopController.signal, (event) =>
    events.push(event),
  );
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => stopController.abort());

test('an event split across chunks is delivered once', async () => {
  await sendText('id: 4\ndata: {"type":');
  await sendText('"sync"}\n\n');

  expect(events).toEqual([{ type: 'sync' }]);
});

test('a notification is acknowledged with its event id', async () => {
  await sendText('id: 7\ndata: {"type":"notification","messages":[]}\n\n');

  expect(server.listRequests(acknowledgeMessages)).toMatchObject([{ body: { cursor: '7' } }]);
});

test('a closed stream is resumed after the last event id', async () => {
  await sendText('id: 7\ndata: {"type":"ready"}\n\n');

  stream.close();
  await jest.advanceTimersByTimeAsync(1000);

  expect(
    server.listRequests(openEventStream).map(({ headers }) => headers['Last-Event-ID']),
  ).toEqual([undefined, '7']);
});

test('heartbeats keep the connection open', async () => {
  for (let heartbeatCount = 0; heartbeatCount < 5; heartbeatCount += 1) {
    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);
    await sendText(': heartbeat\n\n');
  }

  expect(server.listRequests(openEventStream)).toHaveLength(1);
});

test('a connection without heartbeats is replaced', async () => {
  await jest.advanceTimersByTimeAsync(3 * HEARTBEAT_INTERVAL_MS);

  expect(server.listRequests(openEventStream)).toHaveLength(2);
});

test('a stopped stream does not reconnect', async () => {
  stopController.abort();
  await jest.advanceTimersByTimeAsync(3 * HEARTBEAT_INTERVAL_MS);

  expect(server.listRequests(openEventStream)).toHaveLength(1);
});
