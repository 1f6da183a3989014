import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { candidateEndpoints, type CandidateQuery } from '@centrespot/domain/candidates/endpoints';
import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import { addDuration, DAY_MS } from '@centrespot/domain/common/time';
import { userEndpoints } from '@centrespot/domain/users/endpoints';
import { describe, expect } from 'vitest';
import type { Department } from '../../../test/department';
import { test } from '../../../test/fixtures';
import { createBlock, placeDraft, SATURDAY, SUNDAY, toKickoff } from '../../../test/rounds';

function readPage(
  { admin }: Department,
  match: { id: string },
  query: Partial<CandidateQuery> = {},
) {
  return admin.api.call(candidateEndpoints.listCandidates, {
    params: { id: match.id },
    query: { role: 'main', ...query },
  });
}

async function listNames(...parameters: Parameters<typeof readPage>) {
  const { items } = await readPage(...parameters);
  return items.map(({ fullName }) => fullName);
}

async function getFirstMainLoad(...parameters: Parameters<typeof readPage>) {
  const { items } = await readPage(...parameters);
  return items[0]!.facts.seasonLoad.main;
}

describe('the ranking', () => {
  test('puts a lower load before a shorter trip', async ({ department }) => {
    const busy = await department.createReferee({ fullName: 'Busy', homeLat: 53.4, homeLng: -2.9 });
    await department.createReferee({ fullName: 'Far', homeLat: 51.5, homeLng: 0 });
    await department.createReferee({ fullName: 'Near', homeLat: 53.5, homeLng: -2.2 });
    await department.sendOffer(await department.createMatch(), busy);

    expect(await listNames(department, await department.createMatch())).toEqual([
      'Near',
      'Far',
      'Busy',
    ]);
  });

  test('puts the free first, then those busy that day, then those ruled out', async ({
    department,
  }) => {
    const match = await department.createMatch({ kickoffAt: toKickoff(SATURDAY) });
    const morningMatch = await department.createMatch({ kickoffAt: toKickoff(SATURDAY, '09:00') });
    await createBlock(department, await department.createReferee({ fullName: 'Away' }), {
      startDate: SATURDAY,
    });
    await department.sendOffer(
      morningMatch,
      await department.createReferee({ fullName: 'Busy' }),
      'fourth',
    );
    await department.sendOffer(
      await department.createMatch(),
      await department.createReferee({ fullName: 'Free' }),
    );

    expect(await listNames(department, match)).toEqual(['Free', 'Busy', 'Away']);
  });

  test('puts a referee who declined the match last', async ({ department }) => {
    const { referee, match, assignment } = await department.createPendingAssignment();
    await department.createReferee();
    await referee.api.call(assignmentEndpoints.declineAssignment, {
      params: { id: assignment.id },
      body: { reason: 'Away that weekend' },
    });

    const { items } = await readPage(department, match);

    expect(items).toMatchObject([{ hasDeclined: false }, { id: referee.id, hasDeclined: true }]);
  });

  test('is the same page by page when its head is unavailable', async ({ department }) => {
    const match = await department.createMatch({ kickoffAt: toKickoff(SATURDAY) });
    for (let index = 0; index < 7; index += 1) {
      const referee = await department.createReferee();
      if (index < 5) await createBlock(department, referee, { startDate: SATURDAY });
    }

    const names = [];
    let cursor: string | null = '0';
    while (cursor !== null) {
      const page = await readPage(department, match, { cursor, limit: 1 });
      names.push(...page.items.map(({ fullName }) => fullName));
      cursor = page.nextCursor;
    }

    expect(names).toEqual(await listNames(department, match));
  });
});

test('a candidate comes with the season’s facts and the weekend’s other matches', async ({
  department,
}) => {
  const referee = await department.createReferee({ homeLat: 52.4, homeLng: -2.9 });
  const match = await department.createMatch({ kickoffAt: toKickoff(SATURDAY) });
  const earlierMatch = await department.createMatch({
    kickoffAt: toKickoff('2030-03-05'),
    awayTeamId: match.homeTeamId,
  });
  const sundayMatch = await department.createMatch({ kickoffAt: toKickoff(SUNDAY) });
  await department.sendOffer(earlierMatch, referee);
  await placeDraft(department, sundayMatch, referee, 'assistant2');

  const { items } = await readPage(department, match);

  expect(items[0]).toMatchObject({
    facts: {
      seasonLoad: { main: 1, assistant: 1, fourth: 0 },
      homeTeam: { matchCount: 1, lastKickoffAt: earlierMatch.kickoffAt, isConsecutive: true },
      awayTeam: { matchCount: 0, lastKickoffAt: null, isConsecutive: false },
      distanceKm: 111,
    },
    nearbyMatches: [
      { matchId: sundayMatch.id, role: 'assistant2', isDraft: true, isSameDay: false },
    ],
  });
});

test('a member of the crew is shown with their role', async ({ department }) => {
  const { match } = await department.createPendingAssignment();

  const { items } = await readPage(department, match, { role: 'fourth' });

  expect(items).toMatchObject([{ crewSlot: { role: 'main', isDraft: false }, problems: [] }]);
});

test('the search ignores case and accents', async ({ department }) => {
  await department.createReferee({ fullName: 'José Núñez' });
  await department.createReferee({ fullName: 'Mary Smith' });

  expect(
    await listNames(department, await department.createMatch(), { search: 'NUNEZ jo' }),
  ).toEqual(['José Núñez']);
});

test('a deactivated referee is listed only for a correction after kick-off', async ({
  department,
  server,
}) => {
  const { id } = await department.createReferee({ fullName: 'Retired' });
  const match = await department.createMatch();
  await readPage(department, match);
  await department.admin.api.call(userEndpoints.updateUser, {
    params: { id },
    body: { active: false },
  });
  expect(await listNames(department, match)).toEqual([]);

  server.clock.setNow(match.kickoffAt);

  expect(await listNames(department, match)).toEqual(['Retired']);
});

describe('a cached season load', () => {
  test('rises with a new offer', async ({ department }) => {
    const referee = await department.createReferee();
    const match = await department.createMatch();
    await readPage(department, match);

    await department.sendOffer(await department.createMatch(), referee);

    expect(await getFirstMainLoad(department, match)).toBe(1);
  });

  test('falls at an offer’s deadline, before any job runs', async ({ department, server }) => {
    const { assignment } = await department.createPendingAssignment();
    const match = await department.createMatch();
    await readPage(department, match);

    server.clock.setNow(assignment.respondBy);

    expect(await getFirstMainLoad(department, match)).toBe(0);
  });

  test('falls when a played competition moves to another season', async ({
    department,
    server,
  }) => {
    const { match: playedMatch } = await department.createAcceptedAssignment();
    server.clock.setNow(addDuration(playedMatch.kickoffAt, DAY_MS));
    await server.runDueJobs();
    const match = await department.createMatch();
    await readPage(department, match);

    await department.admin.api.call(catalogEndpoints.competitions.update, {
      params: { id: playedMatch.competitionId },
      body: { season: 2029 },
    });

    expect(await getFirstMainLoad(department, match)).toBe(0);
  });
});
