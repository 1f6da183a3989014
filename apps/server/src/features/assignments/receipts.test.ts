import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { addDuration, HOUR_MS } from '@centrespot/domain/common/time';
import { notificationEndpoints } from '@centrespot/domain/notifications/endpoints';
import { expect } from 'vitest';
import { START_TIME } from '../../../test/fake-clock';
import { test } from '../../../test/fixtures';
import {
  acceptOffer,
  getSync,
  markAssignmentSeen,
  receiveMessages,
} from '../../../test/user-actions';

const addHours = (hours: number) => addDuration(START_TIME, hours * HOUR_MS);

test('a receipt shows when an offer was sent, delivered, opened and answered', async ({
  department,
  server,
}) => {
  const { referee, match, assignment } = await department.createPendingAssignment();

  server.clock.setNow(addHours(1));
  await receiveMessages(referee);
  server.clock.setNow(addHours(2));
  await markAssignmentSeen(referee, assignment);
  server.clock.setNow(addHours(3));
  await acceptOffer(referee, assignment);

  expect((await department.getMatch(match)).assignments).toMatchObject([
    {
      receipt: { sentAt: START_TIME, deliveredAt: addHours(1) },
      openedAt: addHours(2),
      respondedAt: addHours(3),
    },
  ]);
});

test('an acknowledgement does not cover a later notification', async ({ department }) => {
  const { referee, match } = await department.createPendingAssignment();
  const { cursor } = await getSync(referee);
  await department.updateMatch(match, { kickoffAt: addDuration(match.kickoffAt, HOUR_MS) });

  await referee.api.call(notificationEndpoints.acknowledgeMessages, { body: { cursor } });

  expect((await department.getMatch(match)).assignments).toMatchObject([
    { receipt: { deliveredAt: null } },
  ]);
});

test('sending again repeats the offer with a new receipt', async ({ department, server }) => {
  const { referee, match, assignment } = await department.createPendingAssignment();
  await receiveMessages(referee);
  server.clock.setNow(addHours(1));

  await department.admin.api.call(assignmentEndpoints.resendAssignment, {
    params: { id: assignment.id },
  });

  expect((await department.getMatch(match)).assignments).toMatchObject([
    { respondBy: assignment.respondBy, receipt: { sentAt: addHours(1), deliveredAt: null } },
  ]);
  expect(await receiveMessages(referee)).toMatchObject([{ kind: 'offer' }]);
});

test('a nudge does not restart the receipt', async ({ department, server }) => {
  const { match } = await department.createPendingAssignment();

  server.clock.setNow(addHours(40));
  await server.runDueJobs();

  expect((await department.getMatch(match)).assignments).toMatchObject([
    { receipt: { sentAt: START_TIME } },
  ]);
});
