import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { addDuration, HOUR_MS } from '@centrespot/domain/common/time';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { syncEndpoints } from '@centrespot/domain/sync/endpoints';
import { describe, expect } from 'vitest';
import { test } from '../../../test/fixtures';

const { acceptAssignment, declineAssignment, withdrawAssignment } = assignmentEndpoints;

describe('accepting an offer', () => {
  test('moves it to the calendar with a reminder per lead time', async ({ department }) => {
    const { referee, assignment } = await department.createPendingAssignment();

    await referee.api.call(acceptAssignment, { params: { id: assignment.id }, body: {} });

    const sync = await referee.api.call(syncEndpoints.getSync);
    expect(sync.inbox).toEqual([]);
    expect(sync.calendar).toMatchObject([{ id: assignment.id, status: 'accepted' }]);
    expect(sync.reminders).toMatchObject([{ leadHours: 24 }, { leadHours: 2 }]);
  });

  test('answers 200 with the first result when repeated', async ({ department, server }) => {
    const { referee, assignment } = await department.createAcceptedAssignment();
    server.clock.advanceBy(HOUR_MS);

    const repeated = await referee.api.call(acceptAssignment, {
      params: { id: assignment.id },
      body: {},
    });

    expect(repeated).toEqual(assignment);
  });

  test('is refused after staff withdrew it', async ({ department }) => {
    const { referee, assignment } = await department.createPendingAssignment();
    const params = { id: assignment.id };
    await department.admin.api.call(withdrawAssignment, { params });

    const response = await referee.api.request(acceptAssignment, { params, body: {} });

    expect(response.status).toBe(409);
    expect(response.body).toEqual({
      code: 'no_longer_active',
      message: 'This assignment is no longer active',
    });
  });

  test('is refused at respondBy although no job has run', async ({ department, server }) => {
    const { referee, assignment } = await department.createPendingAssignment();
    server.clock.setNow(assignment.respondBy);

    const response = await referee.api.request(acceptAssignment, {
      params: { id: assignment.id },
      body: {},
    });

    expect(response.body.code).toBe('no_longer_active');
  });

  test('is refused for a match version older than the current one', async ({ department }) => {
    const { referee, match, assignment } = await department.createPendingAssignment();
    await department.admin.api.call(matchEndpoints.updateMatch, {
      params: { id: match.id },
      body: { kickoffAt: addDuration(match.kickoffAt, HOUR_MS) },
    });

    const response = await referee.api.request(acceptAssignment, {
      params: { id: assignment.id },
      body: { matchVersion: match.version },
    });

    expect(response.body.code).toBe('match_changed');
  });

  test("answers 404 for another referee's offer", async ({ department }) => {
    const { assignment } = await department.createPendingAssignment();
    const otherReferee = await department.createReferee();

    const response = await otherReferee.api.request(acceptAssignment, {
      params: { id: assignment.id },
      body: {},
    });

    expect(response.status).toBe(404);
  });
});

describe('declining an offer', () => {
  test.for([
    { length: 9, expectedStatus: 'pending' },
    { length: 10, expectedStatus: 'declined' },
    { length: 300, expectedStatus: 'declined' },
    { length: 301, expectedStatus: 'pending' },
  ])(
    'with a padded reason of $length characters leaves it $expectedStatus',
    async ({ length, expectedStatus }, { department }) => {
      const { referee, match, assignment } = await department.createPendingAssignment();
      const reason = `  ${'🤕'.repeat(length)}  `;

      await referee.api.request(declineAssignment, {
        params: { id: assignment.id },
        body: { reason },
      });

      const { assignments } = await department.getMatch(match);
      expect(assignments).toMatchObject([{ status: expectedStatus }]);
    },
  );
});
