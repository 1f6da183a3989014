import { alertEndpoints } from '@centrespot/domain/alerts/endpoints';
import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { addDuration, DAY_MS, HOUR_MS } from '@centrespot/domain/common/time';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { profileEndpoints, userEndpoints } from '@centrespot/domain/users/endpoints';
import { describe, expect } from 'vitest';
import { openEventClient } from '../../../test/event-client';
import { test } from '../../../test/fixtures';
import { deliverMail } from '../../../test/mail';

const { declineAssignment, requestRelease, withdrawAssignment } = assignmentEndpoints;
const reason = 'Torn hamstring in training';

describe('notification mail', () => {
  test('reaches each member of a crew with a link to their assignment', async ({
    department,
    server,
  }) => {
    const referees = await Promise.all([1, 2, 3, 4].map(() => department.createReferee()));
    await deliverMail(server);

    const assignments = await department.sendCrew(await department.createMatch(), referees);

    const messages = await deliverMail(server);
    expect(messages).toHaveLength(4);
    for (const [index, { email }] of referees.entries()) {
      expect(messages.find(({ to }) => to === email)?.text).toContain(
        `https://referees.example.org/app/assignments/${assignments[index].id}`,
      );
    }
  });

  test('goes to a replacement and to nobody else on the crew', async ({ department, server }) => {
    const [first, second, replacement] = await Promise.all(
      [1, 2, 3].map(() => department.createReferee()),
    );
    const match = await department.createMatch();
    const [{ id }] = await department.sendCrew(match, [first, second]);
    await first.api.call(declineAssignment, { params: { id }, body: { reason } });
    await deliverMail(server);

    await department.sendOffer(match, replacement);

    expect(await deliverMail(server)).toMatchObject([{ to: replacement.email }]);
  });

  test('combines notifications that are seconds apart', async ({ department, server }) => {
    const referee = await department.createReferee();
    await deliverMail(server);
    await department.sendOffer(await department.createMatch(), referee);
    server.clock.advanceBy(3000);
    await department.sendOffer(await department.createMatch(), referee);

    const messages = [...(await deliverMail(server, 2000)), ...(await deliverMail(server))];

    expect(messages).toMatchObject([{ subject: expect.stringContaining('(and 1 more update)') }]);
  });

  test('invites a new referee', async ({ department, server }) => {
    const { email } = await department.createReferee({ fullName: 'Ana Ruiz' });

    expect(await deliverMail(server)).toMatchObject([
      { to: email, subject: 'Invitation: Welcome to Centrespot, Ana Ruiz' },
    ]);
  });

  test('carries the text of an alert', async ({ department, server }) => {
    await department.createReferee();
    await deliverMail(server);

    await department.admin.api.call(alertEndpoints.sendAlert, {
      body: { title: 'Fitness test', body: 'Bring spikes.' },
    });

    expect(await deliverMail(server)).toMatchObject([
      { subject: 'Alert: Fitness test', text: expect.stringContaining('Bring spikes.') },
    ]);
  });

  test('tells the assigner of a decline without its reason', async ({ department, server }) => {
    const { referee, assignment, match } = await department.createPendingAssignment();
    await deliverMail(server);

    await referee.api.call(declineAssignment, { params: { id: assignment.id }, body: { reason } });

    const messages = await deliverMail(server);
    expect(messages).toMatchObject([
      { to: department.admin.email, text: expect.stringContaining(`/app/matches/${match.id}`) },
    ]);
    expect(JSON.stringify(messages)).not.toContain('hamstring');
  });

  test('tells the assigner of a release request without its reason', async ({
    department,
    server,
  }) => {
    const { referee, assignment } = await department.createAcceptedAssignment();
    await deliverMail(server);

    await referee.api.call(requestRelease, { params: { id: assignment.id }, body: { reason } });

    const messages = await deliverMail(server);
    expect(messages).toMatchObject([{ subject: expect.stringContaining('Release requested') }]);
    expect(JSON.stringify(messages)).not.toContain('hamstring');
  });

  test('leaves out an offer that was withdrawn before it was sent', async ({
    department,
    server,
  }) => {
    const { assignment } = await department.createPendingAssignment();
    await department.admin.api.call(withdrawAssignment, { params: { id: assignment.id } });

    const [{ text }] = await deliverMail(server);

    expect(text).toContain('Assignment withdrawn');
    expect(text).not.toContain('New assignment');
  });

  test('leaves out a withdrawal that a new offer has undone', async ({ department, server }) => {
    const { assignment, match, referee } = await department.createPendingAssignment();
    await department.admin.api.call(withdrawAssignment, { params: { id: assignment.id } });
    await department.sendOffer(match, referee);

    const [{ text }] = await deliverMail(server);

    expect(text).not.toContain('Assignment withdrawn');
  });

  test('leaves out a reminder whose match has moved later', async ({ department, server }) => {
    const { match } = await department.createAcceptedAssignment();
    await deliverMail(server);
    server.clock.setNow(addDuration(match.kickoffAt, -DAY_MS));
    await server.runDueJobs();
    await department.admin.api.call(matchEndpoints.updateMatch, {
      params: { id: match.id },
      body: { kickoffAt: addDuration(match.kickoffAt, DAY_MS) },
    });

    await deliverMail(server);

    expect(await server.store.notifications.list({ mailStatus: 'skipped' })).toMatchObject([
      { kind: 'reminder' },
    ]);
  });

  test('reports a postponed match as cancelled once it is', async ({ department, server }) => {
    const { match } = await department.createAcceptedAssignment();
    await deliverMail(server);
    const input = { params: { id: match.id }, body: { reason: 'Waterlogged pitch' } };
    await department.admin.api.call(matchEndpoints.postponeMatch, input);
    await department.admin.api.call(matchEndpoints.cancelMatch, input);

    expect(await deliverMail(server)).toMatchObject([
      { subject: expect.stringContaining('Match cancelled') },
    ]);
  });

  test.for([
    { receivesReminderMail: true, expectedCount: 1 },
    { receivesReminderMail: false, expectedCount: 0 },
  ])(
    'sends $expectedCount reminders when receivesReminderMail is $receivesReminderMail',
    async ({ receivesReminderMail, expectedCount }, { department, server }) => {
      const { referee, match } = await department.createAcceptedAssignment();
      await referee.api.call(profileEndpoints.updateProfile, { body: { receivesReminderMail } });
      await deliverMail(server);
      server.clock.setNow(addDuration(match.kickoffAt, -DAY_MS));
      await server.runDueJobs();

      expect(await deliverMail(server)).toHaveLength(expectedCount);
    },
  );

  test('nudges an unanswered offer once', async ({ department, server }) => {
    await department.createPendingAssignment();

    for (let hour = 0; hour < 47; hour += 1) await deliverMail(server, HOUR_MS);

    const nudges = server.mailer.messages.filter(({ subject }) =>
      subject.startsWith('Answer needed'),
    );
    expect(nudges).toHaveLength(1);
  });

  test('tells a deactivated referee of withdrawals only', async ({ department, server }) => {
    const { referee } = await department.createPendingAssignment();
    await department.admin.api.call(userEndpoints.updateUser, {
      params: { id: referee.id },
      body: { active: false },
    });

    expect(await deliverMail(server)).toMatchObject([
      { subject: expect.stringMatching(/^Assignment withdrawn: Team \d+ v Team \d+$/) },
    ]);
  });

  test('is recorded in the receipt', async ({ department, server }) => {
    const { match } = await department.createPendingAssignment();

    await deliverMail(server);

    const [{ receipt }] = (await department.getMatch(match)).assignments;
    expect(receipt).toMatchObject({ mailStatus: 'sent', mailedAt: server.clock.getNow() });
  });

  test('makes open staff screens refetch their receipts', async ({ department, server }) => {
    await department.createPendingAssignment();
    const client = await openEventClient(department.admin.api);

    await deliverMail(server);

    await expect.poll(() => client.events).toContainEqual({ type: 'invalidate', topic: 'matches' });
  });
});
