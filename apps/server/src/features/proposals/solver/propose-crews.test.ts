import { CREW_ROLES } from '@centrespot/domain/assignments/types';
import { addDuration, DAY_MS, HOUR_MS } from '@centrespot/domain/common/time';
import { buildSchedules } from '@centrespot/domain/eligibility/schedules';
import type { ProposalInput } from '@centrespot/domain/proposals/input';
import { KICKOFF } from '@centrespot/domain/test/builders';
import {
  buildTestFixture,
  buildTestProposalInput,
  buildTestProposalMatch,
  buildTestRosterEntry,
} from '@centrespot/domain/test/proposal-builders';
import { countBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import loadHighs from 'highs';
import { describe, expect, test } from 'vitest';
import { proposeCrews } from './propose-crews';

const highs = await loadHighs();

const NEAR = { id: 'near', homeLat: 53, homeLng: -2 };
const FAR = { id: 'far', homeLat: 50, homeLng: -2 };

function proposeSlots(fields: Pick<ProposalInput, 'matches' | 'roster'> & Partial<ProposalInput>) {
  return proposeCrews(highs, buildTestProposalInput(fields));
}

function proposeRefereeIds(...parameters: Parameters<typeof proposeSlots>) {
  return proposeSlots(...parameters).map(({ refereeId }) => refereeId);
}

/** A match of the team `town`, `weekOffset` weeks from `KICKOFF`. */
function buildTownFixture(weekOffset: number, refereeId: string) {
  return buildTestFixture({
    kickoffAt: addDuration(KICKOFF, weekOffset * 7 * DAY_MS),
    awayTeamId: 'town',
    crew: [{ role: 'main', refereeId }],
  });
}

describe('priorities', () => {
  test('filling a slot comes before an even load', () => {
    const matches = [
      buildTestProposalMatch(),
      buildTestProposalMatch({ minimumCategories: { main: 'fifa' } }),
    ];
    const roster = [
      buildTestRosterEntry({ id: 'fifa', category: 'fifa' }),
      buildTestRosterEntry({ id: 'overworked' }, { main: 200 }),
    ];

    expect(proposeRefereeIds({ matches, roster })).toEqual(['overworked', 'fifa']);
  });

  test('a shortage leaves a match without a fourth official before one without a referee', () => {
    const matches = [buildTestProposalMatch({ openRoles: ['main', 'fourth'] })];

    expect(
      proposeRefereeIds({ matches, roster: [buildTestRosterEntry(NEAR, { main: 30 })] }),
    ).toEqual(['near', null]);
  });

  test('an even load comes before a short trip', () => {
    const roster = [buildTestRosterEntry(NEAR, { main: 1 }), buildTestRosterEntry(FAR)];

    expect(proposeSlots({ matches: [buildTestProposalMatch()], roster })).toMatchObject([
      { refereeId: 'far', reason: { highlight: 'lowest_load', eligibleCount: 2 } },
    ]);
  });

  test('a short trip decides between equals', () => {
    const roster = [buildTestRosterEntry(FAR), buildTestRosterEntry(NEAR)];

    expect(proposeSlots({ matches: [buildTestProposalMatch()], roster })).toMatchObject([
      { refereeId: 'near', reason: { highlight: 'nearest', facts: { distanceKm: 0 } } },
    ]);
  });

  test('main and fourth appointments are evened out separately', () => {
    const matches = [buildTestProposalMatch({ openRoles: ['main', 'fourth'] })];
    const roster = [
      buildTestRosterEntry({ id: 'was-main' }, { main: 1 }),
      buildTestRosterEntry({ id: 'was-fourth' }, { fourth: 1 }),
    ];

    expect(proposeRefereeIds({ matches, roster })).toEqual(['was-fourth', 'was-main']);
  });

  test('a team goes to a referee who has had it less often', () => {
    const matches = [buildTestProposalMatch({ homeTeamId: 'town' })];
    const fixtures = [
      buildTownFixture(-3, 'near'),
      buildTownFixture(-2, 'near'),
      buildTownFixture(-1, 'other'),
    ];
    const roster = [buildTestRosterEntry(NEAR), buildTestRosterEntry(FAR)];

    expect(proposeSlots({ matches, roster, fixtures })).toMatchObject([
      { refereeId: 'far', reason: { highlight: 'new_to_teams' } },
    ]);
  });

  test.for([
    { position: 'previous', weekOffset: -1 },
    { position: 'next', weekOffset: 1 },
  ])('the referee of a team’s $position match is passed over', ({ weekOffset }) => {
    const matches = [buildTestProposalMatch({ homeTeamId: 'town' })];
    const roster = [
      buildTestRosterEntry(NEAR, { main: 1 }),
      buildTestRosterEntry(FAR, { main: 2 }),
    ];

    expect(
      proposeRefereeIds({ matches, roster, fixtures: [buildTownFixture(weekOffset, 'near')] }),
    ).toEqual(['far']);
  });

  test('a team’s matches within one proposal alternate between referees', () => {
    const matches = [53, 53, 50, 50].map((lat, index) =>
      buildTestProposalMatch({
        homeTeamId: 'town',
        stadium: { lat, lng: -2 },
        kickoffAt: addDuration(KICKOFF, index * DAY_MS),
      }),
    );

    const refereeIds = proposeRefereeIds({
      matches,
      roster: [buildTestRosterEntry(NEAR), buildTestRosterEntry(FAR)],
    });

    expect(refereeIds.join(' ')).toBeOneOf(['near far near far', 'far near far near']);
  });
});

test.for([
  { gapMs: 4 * HOUR_MS, filledCount: 1 },
  { gapMs: 4 * HOUR_MS + 1, filledCount: 2 },
])(
  'one referee fills $filledCount of two matches $gapMs ms apart across midnight',
  ({ gapMs, filledCount }) => {
    const kickoffAt = '2030-03-09T21:00:00.000Z';
    const matches = [
      buildTestProposalMatch({ kickoffAt }),
      buildTestProposalMatch({ kickoffAt: addDuration(kickoffAt, gapMs) }),
    ];

    expect(
      proposeRefereeIds({ matches, roster: [buildTestRosterEntry()] }).filter(Boolean),
    ).toHaveLength(filledCount);
  },
);

test('a round without referees has empty slots', () => {
  expect(proposeSlots({ matches: [buildTestProposalMatch()], roster: [] })).toMatchObject([
    { outcome: 'empty', exclusions: [] },
  ]);
});

describe('a period of many weeks', () => {
  const matches = range(60).map((index) =>
    buildTestProposalMatch({ kickoffAt: addDuration(KICKOFF, Math.floor(index / 5) * 7 * DAY_MS) }),
  );
  const input = buildTestProposalInput({
    matches,
    roster: range(12).map(() => buildTestRosterEntry()),
  });

  test('ends with an even load', () => {
    const matchCounts = countBy(proposeCrews(highs, input), ({ refereeId }) => String(refereeId));

    expect(Object.values(matchCounts)).toEqual(range(12).map(() => 5));
  });

  test.for([-8, 8])('avoids a referee booked %i hours from each kick-off', (hourOffset) => {
    const bookings = matches.map(({ id, kickoffAt }) => ({
      matchId: `other-${id}`,
      role: 'main' as const,
      refereeId: 'booked',
      kickoffAt: addDuration(kickoffAt, hourOffset * HOUR_MS),
    }));

    const refereeIds = proposeRefereeIds({
      matches,
      roster: [buildTestRosterEntry({ id: 'booked' }), buildTestRosterEntry({ id: 'free' })],
      schedules: buildSchedules(bookings, []),
    });

    expect(new Set(refereeIds.filter(Boolean))).toEqual(new Set(['free']));
  });

  test('reports rising progress', () => {
    const reports: number[] = [];

    proposeCrews(highs, input, (progress) => reports.push(progress));

    expect(new Set(reports).size).toBeGreaterThanOrEqual(3);
    expect(reports).toEqual(reports.toSorted((first, second) => first - second));
  });
});

test('a large round that is short of referees uses each of them every day', () => {
  const matches = range(60).map((index) =>
    buildTestProposalMatch({
      kickoffAt: addDuration(KICKOFF, (index % 2) * DAY_MS),
      openRoles: [...CREW_ROLES],
      minimumCategories:
        index < 20 ? {} : { main: 'fifa', assistant1: 'fifa', assistant2: 'fifa', fourth: 'fifa' },
    }),
  );
  const roster = range(80).map((index) =>
    buildTestRosterEntry({ category: index < 40 ? 'fifa' : 'regional' }),
  );

  expect(proposeRefereeIds({ matches, roster }).filter(Boolean)).toHaveLength(160);
});
