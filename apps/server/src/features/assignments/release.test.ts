import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { crewEndpoints } from '@centrespot/domain/crew/endpoints';
import { expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { getSync, receiveMessages, requestRelease } from '../../../test/user-actions';

test('a referee who asks for a release stays appointed', async ({ department }) => {
  const { referee, assignment } = await department.createAcceptedAssignment();

  await requestRelease(referee, assignment);

  const sync = await getSync(referee);
  expect(sync.calendar).toMatchObject([
    { status: 'accepted', releaseRequest: { refusedAt: null } },
  ]);
  expect(sync.reminders).toHaveLength(2);
});

test('a repeated request tells the sender of the offer once', async ({ department }) => {
  const { referee, assignment } = await department.createAcceptedAssignment();

  await requestRelease(referee, assignment);
  await requestRelease(referee, assignment);

  expect(await receiveMessages(department.admin)).toMatchObject([
    { kind: 'release_requested', refereeName: referee.fullName },
  ]);
});

test('a replacement releases the referee in one step', async ({ department }) => {
  const { referee, match, assignment } = await department.createAcceptedAssignment();
  const replacement = await department.createReferee();
  await requestRelease(referee, assignment);

  await department.admin.api.call(crewEndpoints.sendCrew, {
    params: { id: match.id },
    body: { crew: [{ role: 'main', refereeId: replacement.id, replaces: assignment.id }] },
  });

  expect(await receiveMessages(referee)).toMatchObject([{ kind: 'released' }]);
  expect((await getSync(replacement)).inbox).toMatchObject([{ matchId: match.id }]);
});

test('a refusal is announced to the referee', async ({ department }) => {
  const { referee, assignment } = await department.createAcceptedAssignment();
  await requestRelease(referee, assignment);
  await receiveMessages(referee);

  await department.admin.api.call(assignmentEndpoints.refuseRelease, {
    params: { id: assignment.id },
  });

  expect(await receiveMessages(referee)).toMatchObject([{ kind: 'release_refused' }]);
});
