import { notificationEndpoints } from '@centrespot/domain/notifications/endpoints';
import { syncEndpoints } from '@centrespot/domain/sync/endpoints';
import { buildTestRefereeAssignment, KICKOFF, NOW } from '@centrespot/domain/test/builders';
import { defineTask } from 'expo-task-manager';
import { createRuntime } from '@/providers/runtime';
import { presentedRequests } from '../../test/fake-notifications';
import { TestApp } from '../../test/test-app';
import { startBackgroundWork } from './background-work';

jest.mock('expo-notifications', () => jest.requireActual('../../test/fake-notifications'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));

const { listUndeliveredMessages, acknowledgeMessages } = notificationEndpoints;
const alert = {
  id: 'alert',
  title: 'Fitness test',
  body: 'At ten',
  audienceCategory: null,
  sentBy: 'admin',
  sentAt: NOW,
  readAt: null,
};

let app: TestApp;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  app = new TestApp();
  app.server.setResult(listUndeliveredMessages, {
    cursor: '9',
    messages: [{ id: 'message', kind: 'alert', alert }],
  });
  app.server.setResult(acknowledgeMessages, {});
});

/** Runs the task as the system does: after the entry module has loaded, with no screen mounted. */
async function runBackgroundTask() {
  startBackgroundWork(createRuntime(app.device.createServices(app.server)));
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  await executeTask({ data: {}, error: null, executionInfo: { eventId: '1', taskName } });
}

test('undelivered messages are displayed and acknowledged', async () => {
  await runBackgroundTask();

  expect(presentedRequests).toMatchObject([{ content: { title: 'Fitness test' } }]);
  expect(app.server.listRequests(acknowledgeMessages)).toMatchObject([{ body: { cursor: '9' } }]);
});

test('local reminders are brought up to date', async () => {
  const assignment = buildTestRefereeAssignment({ status: 'accepted' });
  app.data.assignments = [assignment];
  app.data.reminders = [
    { assignmentId: assignment.id, leadHours: 2, sendAt: KICKOFF, sent: false },
  ];

  await runBackgroundTask();

  expect(app.device.reminders).toMatchObject([{ sendAt: KICKOFF }]);
});

test('nothing is requested while nobody is signed in', async () => {
  app.device.token = null;

  await runBackgroundTask();

  expect(app.server.listRequests(syncEndpoints.getSync)).toEqual([]);
});
