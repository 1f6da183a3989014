import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { addDuration, HOUR_MS } from '@centrespot/domain/common/time';
import { toMatchSnapshot } from '@centrespot/domain/matches/snapshot';
import {
  buildTestRefereeAssignment,
  createTestId,
  KICKOFF,
} from '@centrespot/domain/test/builders';
import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { fillField, pressControl } from '../../../test/interactions';
import { TestApp } from '../../../test/test-app';

const { acceptAssignment, declineAssignment, markAssignmentSeen } = assignmentEndpoints;
const offer = buildTestRefereeAssignment();
const movedMatch = { ...offer.match, version: 2, kickoffAt: addDuration(KICKOFF, HOUR_MS) };

async function openAssignment(assignment: RefereeAssignment) {
  const app = new TestApp({ assignments: [assignment] });
  await app.launch(`/assignments/${assignment.id}`);
  await screen.findByText('Harwick Town');
  return app;
}

test('accepting sends the displayed match version and returns to the Inbox with a toast', async () => {
  const app = await openAssignment(offer);
  app.server.setResult(acceptAssignment, offer);

  await pressControl('Accept');
  await pressControl('Accept match');

  expect(await screen.findByText('Assignment accepted')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  expect(app.server.listRequests(acceptAssignment)).toMatchObject([{ body: { matchVersion: 1 } }]);
});

test('a kick-off that moved during the confirmation is shown before a second attempt', async () => {
  const app = await openAssignment(offer);
  await pressControl('Accept');
  app.data.assignments = [{ ...offer, match: movedMatch }];
  app.server.setError(acceptAssignment, 409, { code: 'match_changed' });

  await pressControl('Accept match');
  expect(await screen.findByText('Kick-off time changed')).toBeVisible();
  await pressControl('Accept match');

  const sentBodies = app.server.listRequests(acceptAssignment).map(({ body }) => body);
  expect(sentBodies).toEqual([{ matchVersion: 1 }, { matchVersion: 2 }]);
});

test('accepting a withdrawn assignment says that it is no longer active', async () => {
  const app = await openAssignment(offer);
  app.server.setError(acceptAssignment, 409, { code: 'no_longer_active' });

  await pressControl('Accept');
  await pressControl('Accept match');

  expect(await screen.findByText('This assignment is no longer active')).toBeVisible();
});

test('a decline with a short reason is not sent', async () => {
  const app = await openAssignment(offer);

  await pressControl('Decline');
  await fillField('Reason', 'Busy.');
  await pressControl('Decline match');

  expect(await screen.findByText('Write at least 10 characters')).toBeVisible();
  expect(app.server.listRequests(declineAssignment)).toEqual([]);
});

test('opening the detail reports the displayed match version', async () => {
  const app = await openAssignment({ ...offer, match: movedMatch });

  expect(app.server.listRequests(markAssignmentSeen)).toMatchObject([
    { body: { matchVersion: 2 } },
  ]);
});

test('the change banner stays after the server has recorded the visit', async () => {
  const app = await openAssignment({
    ...offer,
    match: movedMatch,
    seenMatchSnapshot: toMatchSnapshot(offer.match),
  });

  app.data.assignments = [{ ...offer, match: movedMatch, seenMatchVersion: 2 }];
  await app.emitPushEvent({ type: 'sync' });

  expect(screen.getByText('Kick-off time changed')).toBeVisible();
});

test("Open in maps hands the coordinates to the platform's maps app", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openAssignment(offer);

  await pressControl('Open in maps');

  expect(openUrl).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'maps://?ll=53.400000,-2.900000&q=Quay%20Park',
      android: 'geo:53.400000,-2.900000?q=53.400000,-2.900000(Quay%20Park)',
    }),
  );
});

test('a crewmate who shares a number can be called', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const crew = [{ role: 'fourth', fullName: 'Jo Quill', phone: '+447700900456' } as const];
  await openAssignment({ ...offer, status: 'accepted', crew });

  await pressControl('Call Jo Quill');

  expect(openUrl).toHaveBeenLastCalledWith('tel:+447700900456');
});

test('a withdrawn assignment leads to the new offer for its match', async () => {
  const withdrawn: RefereeAssignment = {
    ...offer,
    id: createTestId(),
    status: 'withdrawn',
    withdrawalCause: 'postponement',
  };
  await new TestApp({ assignments: [withdrawn, offer] }).launch(`/assignments/${withdrawn.id}`);

  await pressControl('Open the new assignment');

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeVisible();
});
