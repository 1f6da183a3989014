import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { availabilityEndpoints } from '@centrespot/domain/availability/endpoints';
import type { AvailabilityBlockView } from '@centrespot/domain/availability/types';
import {
  buildTestRefereeAssignment,
  buildTestUser,
  createTestId,
  NOW,
} from '@centrespot/domain/test/builders';
import { userEndpoints } from '@centrespot/domain/users/endpoints';
import { screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../test/interactions';
import { TestApp } from '../../../test/test-app';

const { listBlocks, createBlock, replaceBlock, deleteBlock } = availabilityEndpoints;
const MATCH_DAY = /^Monday 11 March 2030/;
const referee = buildTestUser();
const acceptedAssignment = buildTestRefereeAssignment({ status: 'accepted' });
const matchDayBlock: AvailabilityBlockView = {
  id: createTestId(),
  refereeId: referee.id,
  startDate: '2030-03-11',
  endDate: '2030-03-11',
  weekdays: null,
  startTime: null,
  endTime: null,
  timeZone: 'Europe/Madrid',
  note: null,
  createdBy: referee.id,
  createdAt: NOW,
  coveredAssignments: [],
};

async function openAvailability(
  blocks: AvailabilityBlockView[] = [],
  assignments: RefereeAssignment[] = [],
) {
  const app = new TestApp({ user: referee, assignments });
  app.server.setResult(listBlocks, { blocks });
  await app.launch('/availability');
  await screen.findByText('March 2030');
  return app;
}

test('a day is blocked in two taps', async () => {
  const app = await openAvailability();

  await pressControl(MATCH_DAY, 'radio');
  await pressControl('Block Mon 11 Mar');

  expect(app.server.listRequests(createBlock)).toMatchObject([
    { body: { startDate: '2030-03-11' } },
  ]);
});

test('a blocked day is unblocked in two taps', async () => {
  const app = await openAvailability([matchDayBlock]);

  await pressControl(MATCH_DAY, 'radio');
  await pressControl('Unblock Mon 11 Mar');

  expect(app.server.listRequests(deleteBlock)).toMatchObject([
    { path: `/availability/${matchDayBlock.id}` },
  ]);
});

test('a day inside a range offers to edit the range instead of unblocking all of it', async () => {
  await openAvailability([{ ...matchDayBlock, endDate: '2030-03-15' }]);

  await pressControl(MATCH_DAY, 'radio');

  expect(screen.getByRole('button', { name: 'Edit this block' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Unblock/ })).toBeNull();
});

test('a past day cannot be selected', async () => {
  await openAvailability();

  expect(screen.getByRole('radio', { name: /^Sunday 3 March/ })).toBeDisabled();
});

test('weekly hours mark each of their weekdays from the first day on', async () => {
  await openAvailability([
    {
      ...matchDayBlock,
      endDate: '2030-03-31',
      weekdays: [3],
      startTime: '18:00',
      endTime: '21:00',
    },
  ]);

  expect(screen.getByText('3 days with a block')).toBeVisible();
  expect(
    screen.getByRole('radio', { name: 'Wednesday 13 March 2030, Some hours blocked' }),
  ).toBeVisible();
});

test('a weekly block starts with the weekday of the selected day, and has no end', async () => {
  const app = await openAvailability();
  await pressControl(MATCH_DAY, 'radio');

  await pressControl('Every week');
  await pressControl('Thu', 'checkbox');
  await pressControl('Save');

  expect(app.server.listRequests(createBlock)).toMatchObject([
    { body: { startDate: '2030-03-11', endDate: null, weekdays: [1, 4], startTime: null } },
  ]);
});

test('a weekly block without a weekday is not saved', async () => {
  const app = await openAvailability();
  await pressControl(MATCH_DAY, 'radio');

  await pressControl('Every week');
  await pressControl('Mon', 'checkbox');
  await pressControl('Save');

  expect(await screen.findByText('Choose at least one')).toBeVisible();
  expect(app.server.listRequests(createBlock)).toEqual([]);
});

test('an edited block keeps its own time zone', async () => {
  const app = await openAvailability([matchDayBlock]);

  await pressControl(/^Mon 11 Mar/);
  await fillField('Note (optional)', 'Exams');
  await pressControl('Save');

  expect(app.server.listRequests(replaceBlock)).toMatchObject([
    { body: { note: 'Exams', timeZone: 'Europe/Madrid' } },
  ]);
});

test('a failed save keeps what was typed', async () => {
  const app = await openAvailability();
  app.server.setError(createBlock, 429, { code: 'rate_limited' });

  await pressControl('Some hours');
  await fillField('Note (optional)', 'Exams');
  await pressControl('Save');

  expect(await screen.findByText(/Too many attempts/)).toBeVisible();
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Exams');
});

test('the form names an overlapped match before anything is saved', async () => {
  await openAvailability([], [acceptedAssignment]);
  await pressControl(MATCH_DAY, 'radio');

  await pressControl('Every week');

  expect(screen.getByText('Harwick Town v Eastmoor Rovers')).toBeVisible();
});

test('a block over an accepted match offers Request release', async () => {
  const app = await openAvailability([matchDayBlock], [acceptedAssignment]);

  await pressControl(/^Request release/);
  await fillField('Reason', 'I have an exam that day.');
  await pressControl('Send request');

  expect(app.server.listRequests(assignmentEndpoints.requestRelease)).toHaveLength(1);
});

test('a block over an unanswered offer offers Decline', async () => {
  await openAvailability([matchDayBlock], [buildTestRefereeAssignment()]);

  expect(
    screen.getByRole('button', { name: 'Decline: Harwick Town v Eastmoor Rovers' }),
  ).toBeVisible();
});

describe('for staff', () => {
  async function openRefereeAvailability(blocks: AvailabilityBlockView[]) {
    const app = new TestApp({ user: buildTestUser({ role: 'assigner' }) });
    app.server.setResult(userEndpoints.getUser, referee);
    app.server.setResult(userEndpoints.listUpcomingAssignments, {
      assignments: [acceptedAssignment],
    });
    app.server.setResult(listBlocks, { blocks });
    await app.launch(`/referees/${referee.id}/availability`);
    return app;
  }

  test("a block is saved for the referee, in the association's time zone", async () => {
    const app = await openRefereeAvailability([]);

    await pressControl(MATCH_DAY, 'radio');
    await pressControl('Block Mon 11 Mar');

    expect(app.server.listRequests(createBlock)).toMatchObject([
      { path: `/users/${referee.id}/availability`, body: { timeZone: 'Europe/London' } },
    ]);
  });

  test('a block over a held match links to that match', async () => {
    await openRefereeAvailability([matchDayBlock]);

    expect(await screen.findByRole('button', { name: /^Open match: Harwick Town/ })).toBeVisible();
  });
});
