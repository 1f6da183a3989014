import { addDuration, HOUR_MS } from '@centrespot/domain/common/time';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { getSync, receiveMessages } from '../../../test/user-actions';

test('every read shows an offer as expired before any job has run', async ({
  department,
  server,
}) => {
  const { referee, match, assignment } = await department.createPendingAssignment();
  const expired = [{ status: 'expired' }];

  server.clock.setNow(assignment.respondBy);

  expect((await department.getMatch(match)).assignments).toMatchObject(expired);
  expect((await department.admin.api.call(matchEndpoints.listMatches)).items).toMatchObject([
    { crew: expired },
  ]);
  expect(await getSync(referee)).toMatchObject({ inbox: [], history: expired });
});

test('the sender of an offer is told when it expires', async ({ department, server }) => {
  const { assignment } = await department.createPendingAssignment();

  server.clock.setNow(assignment.respondBy);
  await server.runDueJobs();

  expect(await receiveMessages(department.admin)).toMatchObject([
    { kind: 'expired', assignmentId: assignment.id },
  ]);
});

test('an unanswered offer gets one nudge', async ({ department, server }) => {
  const { referee, assignment } = await department.createPendingAssignment();
  await receiveMessages(referee);

  for (const hoursLeft of [12, 6, 1]) {
    server.clock.setNow(addDuration(assignment.respondBy, -hoursLeft * HOUR_MS));
    await server.runDueJobs();
  }

  expect(await receiveMessages(referee)).toMatchObject([{ kind: 'nudge' }]);
});

test.for([
  { offsetMs: 3 * HOUR_MS - 1, listName: 'calendar', status: 'scheduled' },
  { offsetMs: 3 * HOUR_MS, listName: 'history', status: 'completed' },
] as const)(
  'a match is $status $offsetMs ms after kick-off',
  async ({ offsetMs, listName, status }, { department, server }) => {
    const { referee, match } = await department.createAcceptedAssignment();

    server.clock.setNow(addDuration(match.kickoffAt, offsetMs));
    await server.runDueJobs();

    expect((await getSync(referee))[listName]).toMatchObject([{ match: { status, version: 1 } }]);
  },
);
