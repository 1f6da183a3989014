import { syncEndpoints } from '@centrespot/domain/sync/endpoints';
import { userEndpoints } from '@centrespot/domain/users/endpoints';
import { describe, expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { getSync, updateProfile } from '../../../test/user-actions';

describe('deactivation', () => {
  test('withdraws pending offers', async ({ department }) => {
    const { referee, match } = await department.createPendingAssignment();

    await department.updateUser(referee, { active: false });

    expect((await department.getMatch(match)).assignments).toMatchObject([
      { status: 'withdrawn', withdrawalCause: 'deactivation' },
    ]);
  });

  test.for([
    { withdrawAccepted: undefined, status: 'accepted' },
    { withdrawAccepted: true, status: 'withdrawn' },
  ])(
    'with withdrawAccepted $withdrawAccepted leaves an accepted match $status',
    async ({ withdrawAccepted, status }, { department }) => {
      const { referee, match } = await department.createAcceptedAssignment();

      await department.updateUser(referee, { active: false, withdrawAccepted });

      expect((await department.getMatch(match)).assignments).toMatchObject([{ status }]);
    },
  );

  test('is confirmed against a list of the upcoming matches', async ({ department, server }) => {
    const { referee, match: playedMatch } = await department.createAcceptedAssignment();
    const upcoming = await department.appointReferee(await department.createMatch(), referee);
    server.clock.setNow(playedMatch.kickoffAt);
    server.clock.advanceBy(1);

    const { assignments } = await department.admin.api.call(userEndpoints.listUpcomingAssignments, {
      params: { id: referee.id },
    });

    expect(assignments).toMatchObject([{ id: upcoming.id }]);
  });

  test('discards the push token', async ({ department }) => {
    const referee = await department.createReferee();
    await updateProfile(referee, { pushToken: 'device-1' });

    expect((await department.updateUser(referee, { active: false })).pushToken).toBeNull();
  });
});

describe('reactivation', () => {
  test('does not revive a token', async ({ department }) => {
    const referee = await department.createReferee();
    await department.updateUser(referee, { active: false });

    await department.updateUser(referee, { active: true });

    expect((await referee.api.request(syncEndpoints.getSync)).status).toBe(401);
  });

  test('restores the calendar and its reminders', async ({ department }) => {
    const { referee } = await department.createAcceptedAssignment();
    const { calendar, reminders } = await getSync(referee);
    await department.updateUser(referee, { active: false });

    await department.updateUser(referee, { active: true });

    expect(await getSync(await department.signIn(referee))).toMatchObject({ calendar, reminders });
  });
});
