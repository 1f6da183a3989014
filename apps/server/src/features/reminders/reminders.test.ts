import { addDuration, DAY_MS, HOUR_MS } from '@centrespot/domain/common/time';
import { getReminderId } from '@centrespot/domain/reminders/schedule';
import { describe, expect } from 'vitest';
import type { Department } from '../../../test/department';
import { START_TIME } from '../../../test/fake-clock';
import { test } from '../../../test/fixtures';
import type { TestServer } from '../../../test/test-server';
import { getSync, receiveMessages, updateProfile } from '../../../test/user-actions';

type Appointment = Awaited<ReturnType<Department['createAcceptedAssignment']>>;

/** Runs timed work at `now` and returns the lead time of every reminder sent so far. */
async function sendRemindersAt(server: TestServer, now: string) {
  server.clock.setNow(now);
  await server.runDueJobs();
  const records = await server.store.notifications.list({});
  return records.filter(({ kind }) => kind === 'reminder').map(({ leadHours }) => leadHours);
}

describe('reminder rows', () => {
  test('skip a lead time that has passed', async ({ department }) => {
    const { referee } = await department.createAcceptedAssignment({
      kickoffAt: addDuration(START_TIME, 10 * HOUR_MS),
    });

    expect((await getSync(referee)).reminders).toMatchObject([{ leadHours: 2 }]);
  });

  test('move with the kick-off', async ({ department }) => {
    const { referee, match } = await department.createAcceptedAssignment();
    const { cursor } = await getSync(referee);

    await department.updateMatch(match, { kickoffAt: '2030-03-16T15:00Z' });

    expect((await getSync(referee, cursor)).reminders).toMatchObject([
      { sendAt: '2030-03-15T15:00:00.000Z' },
      { sendAt: '2030-03-16T13:00:00.000Z' },
    ]);
  });

  test('follow a change of the preference', async ({ department }) => {
    const { referee } = await department.createAcceptedAssignment();
    const { cursor } = await getSync(referee);

    await updateProfile(referee, { reminderLeadHours: [24] });

    expect((await getSync(referee, cursor)).reminders).toMatchObject([{ leadHours: 24 }]);
  });

  test('are removed on withdrawal', async ({ department }) => {
    const { referee, assignment } = await department.createAcceptedAssignment();
    const { cursor } = await getSync(referee);

    await department.withdrawAssignment(assignment);

    expect((await getSync(referee, cursor)).reminders).toEqual([]);
  });
});

describe('a reminder', () => {
  test('is sent once, at exactly its time', async ({ department, server }) => {
    const { match } = await department.createAcceptedAssignment();
    const sendAt = addDuration(match.kickoffAt, -24 * HOUR_MS);

    expect(await sendRemindersAt(server, addDuration(sendAt, -1))).toEqual([]);
    expect(await sendRemindersAt(server, sendAt)).toEqual([24]);
    expect(await sendRemindersAt(server, addDuration(sendAt, HOUR_MS))).toEqual([24]);
  });

  test("has the id of the device's own notification", async ({ department, server }) => {
    const { referee, match, assignment } = await department.createAcceptedAssignment();
    await receiveMessages(referee);

    await sendRemindersAt(server, addDuration(match.kickoffAt, -24 * HOUR_MS));

    expect(await receiveMessages(referee)).toMatchObject([
      { kind: 'reminder', id: getReminderId({ assignmentId: assignment.id, leadHours: 24 }) },
    ]);
  });

  test('for a match 40 days away is not sent now', async ({ department, server }) => {
    await department.createAcceptedAssignment({ kickoffAt: addDuration(START_TIME, 40 * DAY_MS) });

    expect(await sendRemindersAt(server, START_TIME)).toEqual([]);
  });

  test('is sent again for a later kick-off', async ({ department, server }) => {
    const { match } = await department.createAcceptedAssignment();
    await sendRemindersAt(server, addDuration(match.kickoffAt, -24 * HOUR_MS));

    await department.updateMatch(match, { kickoffAt: addDuration(match.kickoffAt, DAY_MS) });

    expect(await sendRemindersAt(server, match.kickoffAt)).toEqual([24, 24]);
  });

  test('is not sent after downtime once the match has started', async ({ department, server }) => {
    const { match } = await department.createAcceptedAssignment();

    expect(await sendRemindersAt(server, match.kickoffAt)).toEqual([]);
  });

  test.for<[string, (department: Department, appointment: Appointment) => Promise<unknown>]>([
    ['withdrawal', (department, { assignment }) => department.withdrawAssignment(assignment)],
    ['cancellation', (department, { match }) => department.cancelMatch(match)],
    ['postponement', (department, { match }) => department.postponeMatch(match)],
    [
      'deactivation',
      (department, { referee }) => department.updateUser(referee, { active: false }),
    ],
  ])('is not sent after %s', async ([, endAppointment], { department, server }) => {
    const appointment = await department.createAcceptedAssignment();

    await endAppointment(department, appointment);

    expect(
      await sendRemindersAt(server, addDuration(appointment.match.kickoffAt, -HOUR_MS)),
    ).toEqual([]);
  });
});
