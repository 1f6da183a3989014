import { randomUUID } from 'node:crypto';
import { timelineEndpoints } from '@centrespot/domain/audit/endpoints';
import { addDuration, DAY_MS, HOUR_MS } from '@centrespot/domain/common/time';
import { crewEndpoints } from '@centrespot/domain/crew/endpoints';
import type { SendCrewInput } from '@centrespot/domain/crew/schemas';
import { describe, expect } from 'vitest';
import type { Department } from '../../../test/department';
import { test } from '../../../test/fixtures';
import { acceptOffer, declineOffer, getSync, receiveMessages } from '../../../test/user-actions';

function requestCrew(department: Department, { id }: { id: string }, body: SendCrewInput) {
  return department.admin.api.request(crewEndpoints.sendCrew, { params: { id }, body });
}

describe('a crew request', () => {
  test('gives each of four referees a card and a message', async ({ department }) => {
    const referees = await Promise.all([1, 2, 3, 4].map(() => department.createReferee()));

    const assignments = await department.sendCrew(await department.createMatch(), referees);

    for (const [index, referee] of referees.entries()) {
      const { id, role } = assignments[index]!;
      expect((await getSync(referee)).inbox).toMatchObject([{ id, role }]);
      expect(await receiveMessages(referee)).toMatchObject([{ kind: 'offer', assignmentId: id }]);
    }
  });

  test('with one inactive referee saves no slot', async ({ department }) => {
    const match = await department.createMatch();
    const referee = await department.createReferee();
    const inactiveReferee = await department.createReferee({
      fullName: '$t(errors.clash) {{max}}',
    });
    await department.updateUser(inactiveReferee, { active: false });

    const response = await requestCrew(department, match, {
      crew: [
        { role: 'main', refereeId: referee.id },
        { role: 'fourth', refereeId: inactiveReferee.id },
      ],
    });

    expect(response.body.fields?.crew).toContain(inactiveReferee.fullName);
    expect((await department.getMatch(match)).assignments).toEqual([]);
  });

  test.for([
    ['an unknown user', () => randomUUID()],
    ['a staff member', (department: Department) => department.admin.id],
  ] as const)('for %s is refused', async ([, getUserId], { department }) => {
    const response = await requestCrew(department, await department.createMatch(), {
      crew: [{ role: 'main', refereeId: getUserId(department) }],
    });

    expect(response.body.fields).toEqual({ crew: 'Only registered referees can be appointed' });
  });

  test('cannot override one role per referee', async ({ department }) => {
    const { referee, match } = await department.createPendingAssignment();

    const response = await requestCrew(department, match, {
      crew: [{ role: 'fourth', refereeId: referee.id }],
      overrideRefereeIds: [referee.id],
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'duplicate' } });
  });

  test('cannot override one referee per role', async ({ department }) => {
    const { match } = await department.createPendingAssignment();
    const { id: refereeId } = await department.createReferee();

    const response = await requestCrew(department, match, {
      crew: [{ role: 'main', refereeId }],
      overrideRefereeIds: [refereeId],
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'slot_taken' } });
  });

  test('takes a slot at its deadline although no job has run', async ({ department, server }) => {
    const { match, assignment } = await department.createPendingAssignment();
    server.clock.setNow(assignment.respondBy);

    await department.sendOffer(match, await department.createReferee());

    expect((await department.getMatch(match)).assignments).toMatchObject([
      { status: 'expired' },
      { status: 'pending' },
    ]);
  });

  test('from a crew builder opened before an acceptance leaves it standing', async ({
    department,
  }) => {
    const { referee, match, assignment } = await department.createPendingAssignment();
    await acceptOffer(referee, assignment);

    const assignments = await department.sendCrew(match, [
      referee,
      await department.createReferee(),
    ]);

    expect(assignments).toMatchObject([
      { id: assignment.id, status: 'accepted' },
      { status: 'pending' },
    ]);
  });

  test('that replaces one official notifies nobody who stays', async ({ department }) => {
    const { referee: remaining, match } = await department.createPendingAssignment();
    const replaced = await department.createReferee();
    const replacement = await department.createReferee();
    const { id: replaces } = await department.sendOffer(match, replaced, 'fourth');
    await receiveMessages(remaining);

    await requestCrew(department, match, {
      crew: [
        { role: 'main', refereeId: remaining.id },
        { role: 'fourth', refereeId: replacement.id, replaces },
      ],
    });

    expect(await receiveMessages(remaining)).toEqual([]);
    expect(await receiveMessages(replaced)).toMatchObject([{ kind: 'withdrawn' }]);
    expect(await receiveMessages(replacement)).toMatchObject([{ kind: 'offer' }]);
  });
});

describe('a second match for a referee', () => {
  test.for([
    ['exactly 4 h later', 4 * HOUR_MS, 409],
    ['exactly 4 h earlier', -4 * HOUR_MS, 409],
    ['just over 4 h later', 4 * HOUR_MS + 1, 200],
    ['just over 4 h earlier', -4 * HOUR_MS - 1, 200],
  ] as const)(
    '%s is a clash only within the window',
    async ([, offsetMs, status], { department }) => {
      const { referee, match } = await department.createPendingAssignment();
      const secondMatch = await department.createMatch({
        kickoffAt: addDuration(match.kickoffAt, offsetMs),
      });

      const response = await requestCrew(department, secondMatch, {
        crew: [{ role: 'main', refereeId: referee.id }],
      });

      expect(response.status).toBe(status);
    },
  );

  test('does not clash with a declined one', async ({ department }) => {
    const { referee, match, assignment } = await department.createPendingAssignment();
    const secondMatch = await department.createMatch({ kickoffAt: match.kickoffAt });

    await declineOffer(referee, assignment);

    expect((await department.sendOffer(secondMatch, referee)).status).toBe('pending');
  });

  test('does not clash with an overdue offer', async ({ department, server }) => {
    const { referee, match, assignment } = await department.createPendingAssignment();
    const secondMatch = await department.createMatch({ kickoffAt: match.kickoffAt });

    server.clock.setNow(assignment.respondBy);

    expect((await department.sendOffer(secondMatch, referee)).status).toBe('pending');
  });

  test("is not covered by another referee's override", async ({ department }) => {
    const { referee, match } = await department.createPendingAssignment();
    const secondMatch = await department.createMatch({ kickoffAt: match.kickoffAt });

    const response = await requestCrew(department, secondMatch, {
      crew: [{ role: 'main', refereeId: referee.id }],
      overrideRefereeIds: [randomUUID()],
    });

    expect(response.body).toMatchObject({
      code: 'clash',
      clashes: [{ refereeId: referee.id, matchId: match.id }],
    });
  });

  test('has its override recorded', async ({ department }) => {
    const { referee, match } = await department.createPendingAssignment();
    const secondMatch = await department.createMatch({ kickoffAt: match.kickoffAt });

    await requestCrew(department, secondMatch, {
      crew: [{ role: 'main', refereeId: referee.id }],
      overrideRefereeIds: [referee.id],
    });

    const { items } = await department.admin.api.call(timelineEndpoints.getMatchTimeline, {
      params: { id: secondMatch.id },
    });
    expect(items[0]).toMatchObject({
      action: 'warning_overridden',
      actorId: department.admin.id,
      userId: referee.id,
      details: { problem: { kind: 'clash', matchId: match.id } },
    });
  });
});

describe('a correction after the match', () => {
  test('credits a swap made at the ground', async ({ department, server }) => {
    const { referee, match } = await department.createAcceptedAssignment();
    const fourthOfficial = await department.createReferee();
    await department.appointReferee(match, fourthOfficial, 'fourth');
    server.clock.setNow(addDuration(match.kickoffAt, DAY_MS));

    await department.admin.api.call(crewEndpoints.correctCrew, {
      params: { id: match.id },
      body: {
        crew: [
          { role: 'main', refereeId: fourthOfficial.id },
          { role: 'fourth', refereeId: referee.id },
        ],
      },
    });

    expect((await getSync(fourthOfficial)).history).toMatchObject([
      { role: 'main', status: 'accepted', match: { status: 'completed' } },
      { role: 'fourth', status: 'withdrawn' },
    ]);
  });

  test('can credit a referee who has since been deactivated', async ({ department, server }) => {
    const match = await department.createMatch();
    const referee = await department.createReferee();
    await department.updateUser(referee, { active: false });
    server.clock.setNow(match.kickoffAt);

    const { assignments } = await department.admin.api.call(crewEndpoints.correctCrew, {
      params: { id: match.id },
      body: { crew: [{ role: 'main', refereeId: referee.id }] },
    });

    expect(assignments).toMatchObject([{ refereeId: referee.id, status: 'accepted' }]);
  });
});
