import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { describe, expect } from 'vitest';
import type { TestUser } from '../../../test/department';
import { test } from '../../../test/fixtures';
import {
  acceptOffer,
  declineOffer,
  getSync,
  receiveMessages,
  requestRelease,
  updateProfile,
} from '../../../test/user-actions';

const reason = 'Hospital appointment';

/** Returns the text of every response through which a referee learns about `match`. */
async function readAllAsText(referee: TestUser, match: { id: string }) {
  return JSON.stringify([
    await getSync(referee),
    await referee.api.call(matchEndpoints.getMatch, { params: { id: match.id } }),
    await receiveMessages(referee),
  ]);
}

test('a referee reads nothing of a crewmate but the name and role', async ({ department }) => {
  const { referee: crewmate, match, assignment } = await department.createAcceptedAssignment();
  const referee = await department.createReferee();
  await department.appointReferee(match, referee, 'fourth');

  const text = await readAllAsText(referee, match);

  expect(text).toContain(JSON.stringify({ role: 'main', fullName: crewmate.fullName }));
  for (const secret of [
    crewmate.id,
    crewmate.email,
    crewmate.phone,
    crewmate.licenceNo,
    assignment.id,
  ]) {
    expect(text).not.toContain(secret);
  }
});

test("another referee's match is a 404", async ({ department }) => {
  const { match } = await department.createAcceptedAssignment();
  const { api } = await department.createReferee();

  const response = await api.request(matchEndpoints.getMatch, { params: { id: match.id } });

  expect(response.status).toBe(404);
});

test.for(['declineAssignment', 'markAssignmentSeen', 'requestRelease'] as const)(
  "%s of a crewmate's assignment is a 404",
  async (name, { department }) => {
    const { match, assignment } = await department.createPendingAssignment();
    const referee = await department.createReferee();
    await department.sendOffer(match, referee, 'fourth');

    const response = await referee.api.request(assignmentEndpoints[name], {
      params: { id: assignment.id },
      body: { reason },
    });

    expect(response.status).toBe(404);
  },
);

describe.for([
  { name: 'a decline', submitReason: declineOffer },
  {
    name: 'a release request',
    submitReason: async (referee: TestUser, offer: { id: string }, text: string) =>
      requestRelease(referee, await acceptOffer(referee, offer), text),
  },
])('the reason for $name', ({ submitReason }) => {
  test('is read by its author and by staff', async ({ department }) => {
    const { referee, match, assignment } = await department.createPendingAssignment();

    await submitReason(referee, assignment, reason);

    expect(await readAllAsText(referee, match)).toContain(reason);
    expect(JSON.stringify(await department.getMatch(match))).toContain(reason);
  });

  test('is hidden from crewmates', async ({ department }) => {
    const { referee, match, assignment } = await department.createPendingAssignment();
    const crewmate = await department.createReferee();
    await department.appointReferee(match, crewmate, 'fourth');

    await submitReason(referee, assignment, reason);

    expect(await readAllAsText(crewmate, match)).not.toContain(reason);
  });

  test('stays out of messages and the timeline', async ({ department, server }) => {
    const { referee, assignment } = await department.createPendingAssignment();

    await submitReason(referee, assignment, reason);

    const messages = await receiveMessages(department.admin);
    expect(messages).toHaveLength(1);
    expect(JSON.stringify([messages, await server.store.audit.list({})])).not.toContain(reason);
  });
});

test("a phone number reaches a crewmate's device only while it is shared", async ({
  department,
}) => {
  const { referee, match } = await department.createAcceptedAssignment();
  const crewmate = await department.createReferee();
  await department.appointReferee(match, crewmate, 'fourth');
  const initialSync = await getSync(crewmate);

  await updateProfile(referee, { sharesPhone: true });
  const sharedDelta = await getSync(crewmate, initialSync.cursor);
  await updateProfile(referee, { sharesPhone: false });
  const revokedDelta = await getSync(crewmate, sharedDelta.cursor);

  expect(sharedDelta.calendar[0]?.crew[0]?.phone).toBe(referee.phone);
  expect(revokedDelta.calendar).toEqual(initialSync.calendar);
});

test("a shared phone number reaches a crewmate's device when its owner accepts", async ({
  department,
}) => {
  const { referee, match, assignment } = await department.createPendingAssignment();
  await updateProfile(referee, { sharesPhone: true });
  const crewmate = await department.createReferee();
  await department.appointReferee(match, crewmate, 'fourth');
  const { cursor } = await getSync(crewmate);

  await acceptOffer(referee, assignment);

  expect((await getSync(crewmate, cursor)).calendar[0]?.crew[0]?.phone).toBe(referee.phone);
});

test('match notes reach the active crew only', async ({ department }) => {
  const { referee: formerReferee, match, assignment } = await department.createPendingAssignment();
  await department.withdrawAssignment(assignment);
  const referee = await department.createReferee();
  await department.sendOffer(match, referee);

  await department.updateMatch(match, { notes: 'Gate code 4711' });

  expect(await readAllAsText(referee, match)).toContain('Gate code 4711');
  expect(await readAllAsText(formerReferee, match)).not.toContain('Gate code 4711');
});

test.for([{ role: 'referee' }, { active: false }] as const)(
  'the sender of an offer is not told of its decline after being set to %j',
  async (patch, { department, server }) => {
    const { referee, assignment } = await department.createPendingAssignment();
    await department.createAssigner({ role: 'admin' });
    await department.updateUser(department.admin, patch);

    await declineOffer(referee, assignment);

    expect(await server.store.notifications.list({ userIds: [department.admin.id] })).toEqual([]);
  },
);
