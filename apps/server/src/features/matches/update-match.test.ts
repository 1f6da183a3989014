import { addDuration, HOUR_MS } from '@centrespot/domain/common/time';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { describe, expect } from 'vitest';
import type { Department } from '../../../test/department';
import { START_TIME } from '../../../test/fake-clock';
import { test } from '../../../test/fixtures';
import { getSync, markAssignmentSeen, receiveMessages } from '../../../test/user-actions';

const { previewMatchEdit, updateMatch } = matchEndpoints;
const kickoffAt = '2030-03-16T14:00:00.000Z';

test('saving a match at 23:30 on 31 December at UTC−5 unchanged changes nothing', async ({
  department,
}) => {
  const localKickoff = '2030-12-31T23:30:00-05:00';
  const { referee, match } = await department.createAcceptedAssignment({ kickoffAt: localKickoff });
  const { cursor } = await getSync(referee);

  const savedMatch = await department.updateMatch(match, {
    ...match,
    kickoffAt: localKickoff,
    notes: '',
  });

  expect(savedMatch).toEqual(match);
  expect((await getSync(referee)).cursor).toBe(cursor);
});

test('an edit based on an older version is refused', async ({ department }) => {
  const match = await department.createMatch();
  await department.updateMatch(match, { round: '2' });

  const response = await department.admin.api.request(updateMatch, {
    params: { id: match.id },
    body: { kickoffAt, version: match.version },
  });

  expect(response).toMatchObject({ status: 409, body: { code: 'match_changed' } });
});

test("the id of the match's own team is refused as its stadium", async ({ department }) => {
  const match = await department.createMatch();

  const response = await department.admin.api.request(updateMatch, {
    params: { id: match.id },
    body: { stadiumId: match.homeTeamId },
  });

  expect(response.body.fields).toHaveProperty('stadiumId');
});

test('a new stadium is announced to the crew', async ({ department }) => {
  const { referee, match } = await department.createAcceptedAssignment();
  const stadium = await department.createStadium({ name: 'Mill Lane' });
  await receiveMessages(referee);

  await department.updateMatch(match, { stadiumId: stadium.id });

  expect(await receiveMessages(referee)).toMatchObject([
    { kind: 'details_changed', stadium: 'Mill Lane' },
  ]);
});

describe('a new kick-off', () => {
  test('is announced to the crew', async ({ department }) => {
    const { referee, match } = await department.createAcceptedAssignment();
    await receiveMessages(referee);

    await department.updateMatch(match, { kickoffAt });

    expect(await receiveMessages(referee)).toMatchObject([{ kind: 'kickoff_changed', kickoffAt }]);
  });

  test('stays unseen, beside the old one, however often the referee syncs', async ({
    department,
  }) => {
    const { referee, match } = await department.createAcceptedAssignment();

    await department.updateMatch(match, { kickoffAt });
    await getSync(referee);

    expect((await getSync(referee)).calendar).toMatchObject([
      {
        seenMatchVersion: 1,
        seenMatchSnapshot: { kickoffAt: match.kickoffAt },
        match: { version: 2, kickoffAt },
      },
    ]);
  });

  test('is seen once the referee opens the detail', async ({ department }) => {
    const { referee, match, assignment } = await department.createAcceptedAssignment();
    await department.updateMatch(match, { kickoffAt });

    await markAssignmentSeen(referee, assignment);

    expect((await department.getMatch(match)).assignments).toMatchObject([
      { seenMatchVersion: 2, seenMatchSnapshot: null },
    ]);
  });

  test('in three hours leaves a pending offer one hour', async ({ department }) => {
    const { referee, match } = await department.createPendingAssignment();

    await department.updateMatch(match, { kickoffAt: addDuration(START_TIME, 3 * HOUR_MS) });

    expect((await getSync(referee)).inbox).toMatchObject([
      { respondBy: addDuration(START_TIME, HOUR_MS) },
    ]);
  });
});

describe('moving an 18:00 match to 14:00 when its referee holds 12:00', () => {
  async function appointTwice(department: Department) {
    const { referee, match: noonMatch } = await department.createAcceptedAssignment({
      kickoffAt: '2030-03-16T12:00Z',
    });
    const match = await department.createMatch({ kickoffAt: '2030-03-16T18:00Z' });
    await department.appointReferee(match, referee);
    return {
      referee,
      match,
      clash: { kind: 'clash', refereeId: referee.id, matchId: noonMatch.id },
    };
  }

  test('is refused as a clash', async ({ department }) => {
    const { match, clash } = await appointTwice(department);

    const response = await department.admin.api.request(updateMatch, {
      params: { id: match.id },
      body: { kickoffAt },
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'clash', clashes: [clash] } });
    expect(await department.getMatch(match)).toMatchObject(match);
  });

  test('is saved with an override', async ({ department }) => {
    const { referee, match } = await appointTwice(department);

    await department.updateMatch(match, { kickoffAt, overrideRefereeIds: [referee.id] });

    expect(await department.getMatch(match)).toMatchObject({
      kickoffAt,
      assignments: [{ status: 'accepted' }],
    });
  });

  test('is previewed without being saved', async ({ department }) => {
    const { referee, match, clash } = await appointTwice(department);

    const preview = await department.admin.api.call(previewMatchEdit, {
      params: { id: match.id },
      body: { kickoffAt },
    });

    expect(preview).toMatchObject({
      notifiedReferees: [{ refereeId: referee.id }],
      warnings: [clash],
    });
    expect(await department.getMatch(match)).toMatchObject(match);
  });
});
