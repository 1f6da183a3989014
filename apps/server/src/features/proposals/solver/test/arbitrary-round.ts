import { CREW_ROLES } from '@centrespot/domain/assignments/types';
import { addDuration, DAY_MS, HOUR_MS } from '@centrespot/domain/common/time';
import {
  buildTestFixture,
  buildTestProposalInput,
  buildTestProposalMatch,
  buildTestRosterEntry,
} from '@centrespot/domain/test/proposal-builders';
import { CATEGORIES, DUTIES } from '@centrespot/domain/users/types';
import fc from 'fast-check';

const START = '2030-03-09T00:00:00.000Z';
const TEAM_IDS = ['a', 'b', 'c', 'd', 'e', 'f'];

/** These include pairs exactly 4 h apart, and a clashing pair on either side of midnight. */
const kickoffArbitrary = fc
  .constantFrom(9, 13, 14, 18, 21, 25, 34, 39, 63)
  .map((hours) => addDuration(START, hours * HOUR_MS));
const teamsArbitrary = fc
  .shuffledSubarray(TEAM_IDS, { minLength: 2, maxLength: 2 })
  .map(([home, away]) => ({ homeTeamId: home!, awayTeamId: away! }));
const minimumCategoryArbitrary = fc.constantFrom(null, null, 'second' as const, 'first' as const);
const latitudeArbitrary = fc.integer({ min: 50, max: 55 });
const roleArbitrary = fc.constantFrom(...CREW_ROLES);

const refereeArbitrary = fc.record({
  profile: fc.record({
    duties: fc.subarray([...DUTIES], { minLength: 1 }),
    category: fc.constantFrom(...CATEGORIES, null),
    excludedTeamIds: fc.subarray(TEAM_IDS, { maxLength: 1 }),
    homeLat: fc.option(latitudeArbitrary),
    homeLng: fc.constant(-2),
  }),
  load: fc.record({ main: fc.nat(2), assistant: fc.nat(2), fourth: fc.nat(2) }),
  heldKickoffs: fc
    .option(kickoffArbitrary, { freq: 2 })
    .map((kickoffAt) => (kickoffAt ? [kickoffAt] : [])),
  blockedDates: fc.constantFrom([], [], ['2030-03-09'], ['2030-03-10']),
  pastMatches: fc.array(
    fc.record({
      teams: teamsArbitrary,
      role: roleArbitrary,
      daysAgo: fc.integer({ min: 3, max: 30 }),
    }),
    { maxLength: 2 },
  ),
});

/** A round in UTC whose blocks are single whole days and whose matches end by midnight. */
export function createRoundArbitrary(limits: {
  matchCount: number;
  roleCount: number;
  refereeCount: number;
}) {
  const matchArbitrary = fc.record({
    teams: teamsArbitrary,
    kickoffAt: kickoffArbitrary,
    stadium: fc.record({ lat: latitudeArbitrary, lng: fc.constant(-1) }),
    openRoles: fc.subarray([...CREW_ROLES], { minLength: 1, maxLength: limits.roleCount }),
    minimumCategories: fc.record({
      main: minimumCategoryArbitrary,
      assistant1: minimumCategoryArbitrary,
    }),
    declinedIds: fc.subarray(['referee-0']),
  });
  return fc
    .record({
      matches: fc.array(matchArbitrary, {
        minLength: 2,
        maxLength: limits.matchCount,
        size: 'max',
      }),
      referees: fc.array(refereeArbitrary, {
        minLength: 2,
        maxLength: limits.refereeCount,
        size: 'max',
      }),
      allowSameDay: fc.boolean(),
    })
    .map(({ matches, referees: refereeFields, allowSameDay }) => {
      const referees = refereeFields.map((fields, index) => ({
        ...fields,
        id: `referee-${index}`,
      }));
      const wholeDay = { weekdays: null, startTime: null, endTime: null, timeZone: 'UTC' };
      return buildTestProposalInput({
        allowSameDay,
        matches: matches.map(({ teams, ...fields }) =>
          buildTestProposalMatch({ ...teams, ...fields }),
        ),
        roster: referees.map(({ id, profile, load }) =>
          buildTestRosterEntry({ id, ...profile }, load),
        ),
        fixtures: referees.flatMap(({ id, pastMatches }) =>
          pastMatches.map(({ teams, role, daysAgo }) =>
            buildTestFixture({
              ...teams,
              kickoffAt: addDuration(START, -daysAgo * DAY_MS),
              crew: [{ role, refereeId: id }],
            }),
          ),
        ),
        schedules: new Map(
          referees.map(({ id, heldKickoffs, blockedDates }) => [
            id,
            {
              bookings: heldKickoffs.map((kickoffAt) => ({
                kickoffAt,
                matchId: 'held',
                role: 'main',
                refereeId: id,
              })),
              blocks: blockedDates.map((date) => ({ ...wholeDay, startDate: date, endDate: date })),
            },
          ]),
        ),
      });
    });
}
