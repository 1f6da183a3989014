import { randomUUID } from 'node:crypto';
import { addDuration, DAY_MS, HOUR_MS } from '@centrespot/domain/common/time';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { COMPLETION_DELAY_MS } from '@centrespot/domain/matches/lifecycle';
import type { Match } from '@centrespot/domain/matches/types';
import { describe, expect } from 'vitest';
import { START_TIME } from '../../../test/fake-clock';
import { test } from '../../../test/fixtures';
import { declineOffer, getSync, receiveMessages } from '../../../test/user-actions';

const { cancelMatch, createMatch, listMatches } = matchEndpoints;

describe('creating a match', () => {
  test.for([
    ['equal teams', 'awayTeamId', (match: Match) => match.homeTeamId],
    ['a kick-off that is now', 'kickoffAt', () => START_TIME],
    ['31 February', 'kickoffAt', () => '2031-02-31T15:00:00Z'],
    ['hour 25', 'kickoffAt', () => '2031-05-01T25:00:00Z'],
    ['a number as text', 'round', () => 12],
    ['a NUL character', 'notes', () => 'Gate\0B'],
    ['an unknown stadium', 'stadiumId', () => randomUUID()],
  ] as const)('with %s is refused for %s', async ([, field, getValue], { department }) => {
    const match = await department.createMatch();

    const response = await department.admin.api.request(createMatch, {
      body: { ...match, [field]: getValue(match) },
    });

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fields!)).toEqual([field]);
  });

  test('without teams reports them as missing, not as equal', async ({ department }) => {
    const response = await department.admin.api.request(createMatch);

    expect(response.body.fields).toMatchObject({
      homeTeamId: 'This is required',
      awayTeamId: 'This is required',
    });
  });
});

describe('the list of matches', () => {
  test.for([
    ['from', (match: Match) => match.kickoffAt],
    ['competitionId', (match: Match) => match.competitionId],
    ['teamId', (match: Match) => match.awayTeamId],
    ['stadiumId', (match: Match) => match.stadiumId],
    ['round', () => 'Final'],
    ['search', () => 'atletico'],
    ['status', () => 'scheduled'],
  ] as const)('is filtered by %s', async ([name, getValue], { department }) => {
    await department.cancelMatch(await department.createMatch());
    const awayTeam = await department.createTeam({ name: 'Atlético Harwick' });
    const match = await department.createMatch({ awayTeamId: awayTeam.id, round: 'Final' });

    const page = await department.admin.api.call(listMatches, {
      query: { [name]: getValue(match) },
    });

    expect(page.items).toMatchObject([{ id: match.id }]);
  });

  test('shows a due completion before any job has run', async ({ department, server }) => {
    const { id, kickoffAt } = await department.createMatch();
    const laterMatch = await department.createMatch({ kickoffAt: addDuration(kickoffAt, DAY_MS) });
    server.clock.setNow(addDuration(kickoffAt, COMPLETION_DELAY_MS));

    const page = await department.admin.api.call(listMatches);

    expect(page.items).toMatchObject([
      { id, status: 'completed' },
      { id: laterMatch.id, status: 'scheduled' },
    ]);
  });

  test('shows the latest assignment of each role', async ({ department }) => {
    const { referee, match, assignment } = await department.createPendingAssignment();
    await declineOffer(referee, assignment);
    const replacement = await department.sendOffer(match, await department.createReferee());

    const page = await department.admin.api.call(listMatches);

    expect(page.items).toMatchObject([
      { crew: [{ refereeId: replacement.refereeId, status: 'pending' }] },
    ]);
  });
});

describe('cancelling a match', () => {
  test('needs a reason', async ({ department }) => {
    const { id } = await department.createMatch();

    const response = await department.admin.api.request(cancelMatch, {
      params: { id },
      body: { reason: ' ' },
    });

    expect(response.body.fields).toEqual({ reason: 'This is required' });
  });

  test('moves it from the calendar to the history', async ({ department }) => {
    const { referee, match } = await department.createAcceptedAssignment();

    await department.cancelMatch(match, 'Floodlight failure');

    expect(await getSync(referee)).toMatchObject({
      calendar: [],
      history: [
        { status: 'withdrawn', match: { status: 'cancelled', cancelReason: 'Floodlight failure' } },
      ],
    });
  });

  test('twice tells the crew once', async ({ department }) => {
    const { referee, match } = await department.createAcceptedAssignment();

    await department.cancelMatch(match);
    await department.cancelMatch(match);

    expect(await receiveMessages(referee)).toMatchObject([{ kind: 'cancelled' }]);
  });

  test('after completion takes the credit back', async ({ department, server }) => {
    const { referee, match } = await department.createAcceptedAssignment();
    server.clock.setNow(addDuration(match.kickoffAt, 2 * DAY_MS));
    await server.runDueJobs();

    await department.cancelMatch(match);

    expect((await getSync(referee)).history).toMatchObject([{ status: 'withdrawn' }]);
  });
});

describe('a postponed match', () => {
  test('never completes and credits nobody', async ({ department, server }) => {
    const { referee, match } = await department.createAcceptedAssignment();
    server.clock.setNow(addDuration(match.kickoffAt, HOUR_MS));

    await department.postponeMatch(match);
    server.clock.advanceBy(DAY_MS);
    await server.runDueJobs();

    expect((await getSync(referee)).history).toMatchObject([
      { status: 'withdrawn', withdrawalCause: 'postponement', match: { status: 'postponed' } },
    ]);
  });

  test('is announced to its crew', async ({ department }) => {
    const { referee, match } = await department.createAcceptedAssignment();

    await department.postponeMatch(match);

    expect(await receiveMessages(referee)).toMatchObject([{ kind: 'postponed' }]);
  });

  test('can be offered to the same crew once it has a new kick-off', async ({ department }) => {
    const { referee, match } = await department.createAcceptedAssignment();
    const kickoffAt = addDuration(match.kickoffAt, 7 * DAY_MS);
    await department.postponeMatch(match);

    await department.updateMatch(match, { kickoffAt });
    await department.sendOffer(match, referee);

    expect((await getSync(referee)).inbox).toMatchObject([
      { match: { kickoffAt, status: 'scheduled', postponeReason: null } },
    ]);
  });

  test('can be reinstated at its original kick-off', async ({ department }) => {
    const { match } = await department.createAcceptedAssignment();
    await department.postponeMatch(match);

    const reinstatedMatch = await department.admin.api.call(matchEndpoints.reinstateMatch, {
      params: { id: match.id },
    });

    expect(reinstatedMatch).toMatchObject({ status: 'scheduled', kickoffAt: match.kickoffAt });
  });
});
