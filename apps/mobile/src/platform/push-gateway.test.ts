import { notificationEndpoints } from '@centrespot/domain/notifications/endpoints';
import type { AssignmentMessage } from '@centrespot/domain/notifications/types';
import { KICKOFF } from '@centrespot/domain/test/builders';
import { waitFor } from '@testing-library/react-native';
import { FakeDevice } from '../../test/fake-device';
import {
  notificationSystem,
  presentedRequests,
  tapNotification,
} from '../../test/fake-notifications';
import { FakeServer } from '../../test/fake-server';
import { createPushGateway } from './push-gateway';

jest.mock('expo-notifications', () => jest.requireActual('../../test/fake-notifications'));

const offerMessage: AssignmentMessage = {
  id: 'message-1',
  kind: 'offer',
  assignmentId: 'assignment-1',
  matchId: 'match-1',
  role: 'main',
  refereeName: 'Robin Marsh',
  homeTeam: 'Harwick Town',
  awayTeam: 'Eastmoor Rovers',
  stadium: 'Quay Park',
  kickoffAt: KICKOFF,
};

const server = new FakeServer();
const gateway = createPushGateway(new FakeDevice().createServices(server));
const handler = jest.fn();
let unsubscribe: (() => void) | undefined;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  unsubscribe?.();
  handler.mockClear();
});

async function receiveMessages(messages: AssignmentMessage[]) {
  const chunk = new TextEncoder().encode(
    `data: ${JSON.stringify({ type: 'notification', messages })}\n\n`,
  );
  const body = new ReadableStream({ start: (controller) => controller.enqueue(chunk) });
  server.setResponder(
    notificationEndpoints.openEventStream,
    () => ({ ok: true, body }) as Response,
  );
  unsubscribe = gateway.onReceive(handler);
  await waitFor(() => expect(handler).toHaveBeenCalled());
}

test('registering prompts for permission and returns a stable token', async () => {
  notificationSystem.permission = 'undetermined';

  const token = await gateway.register();

  expect(token).toEqual(expect.any(String));
  expect(await gateway.register()).toBe(token);
});

test('registering returns null when permission is denied', async () => {
  notificationSystem.permission = 'denied';

  expect(await gateway.register()).toBeNull();
});

test('an offer is displayed with its match and role', async () => {
  await receiveMessages([offerMessage]);

  expect(presentedRequests).toMatchObject([
    {
      content: {
        title: 'New assignment',
        body: expect.stringMatching(/^Harwick Town v Eastmoor Rovers.*Main referee$/),
      },
    },
  ]);
});

test('offers that arrive together are one notification', async () => {
  await receiveMessages([offerMessage, { ...offerMessage, id: 'message-2' }]);

  expect(presentedRequests).toMatchObject([{ content: { title: '2 new assignments' } }]);
});

test('a summary of updates names the match of each', async () => {
  await receiveMessages([
    offerMessage,
    { ...offerMessage, id: 'message-2', kind: 'cancelled', homeTeam: 'Dunton' },
  ]);

  const expectedLines = [
    'New assignment · Harwick Town v Eastmoor Rovers',
    'Match cancelled · Dunton v Eastmoor Rovers',
  ];
  expect(presentedRequests).toMatchObject([
    { content: { title: '2 updates', body: expectedLines.join('\n') } },
  ]);
});

test("the server's reminder is not displayed beside the local one", async () => {
  await receiveMessages([{ ...offerMessage, kind: 'reminder' }]);

  expect(presentedRequests).toEqual([]);
});

test('without permission the handler is told to show the message itself', async () => {
  notificationSystem.permission = 'denied';

  await receiveMessages([offerMessage]);

  expect(handler).toHaveBeenCalledWith(expect.objectContaining({ isDisplayed: false }));
});

test("a tap reports the assignment's route", async () => {
  await receiveMessages([offerMessage]);

  tapNotification(presentedRequests[0]!);

  expect(handler).toHaveBeenLastCalledWith({ type: 'opened', path: '/assignments/assignment-1' });
});

test('a tap that launched the app is reported once', () => {
  tapNotification({ content: { data: { path: '/alerts' } }, trigger: null });

  gateway.onReceive(handler)();
  gateway.onReceive(handler)();

  expect(handler.mock.calls).toEqual([[{ type: 'opened', path: '/alerts' }]]);
});
