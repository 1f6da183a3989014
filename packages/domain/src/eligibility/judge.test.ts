import { describe, expect, test } from 'vitest';
import { buildTestMatch, buildTestUser, KICKOFF } from '../../test/builders';
import { CREW_ROLES, type CrewRole } from '../assignments/types';
import { addDuration, HOUR_MS } from '../common/time';
import { CATEGORIES, type User } from '../users/types';
import { buildSlot, EMPTY_SCHEDULE, findEligibilityProblems } from './judge';

const match = buildTestMatch();

function findProblems(fields: Partial<User>, role: CrewRole = 'main', schedule = EMPTY_SCHEDULE) {
  const slot = buildSlot(match, role, { minimumCategories: { main: 'first' } });
  return findEligibilityProblems(buildTestUser(fields), schedule, slot);
}

test.for([
  { duty: 'referee', roles: ['main', 'fourth'] },
  { duty: 'assistant', roles: ['assistant1', 'assistant2'] },
] as const)('the duty $duty qualifies for $roles', ({ duty, roles }) => {
  expect(CREW_ROLES.filter((role) => findProblems({ duties: [duty] }, role).length === 0)).toEqual(
    roles,
  );
});

test('a minimum admits its own category and the higher ones', () => {
  const admitted = [...CATEGORIES, null].filter(
    (category) => findProblems({ category }).length === 0,
  );

  expect(admitted).toEqual(['fifa', 'first']);
});

test('a role without a minimum admits a referee without a category', () => {
  expect(findProblems({ category: null }, 'fourth')).toEqual([]);
});

test('an excluded team is reported with its side', () => {
  expect(findProblems({ excludedTeamIds: ['other', match.awayTeamId] })).toEqual([
    { kind: 'excluded_team', teamId: match.awayTeamId, side: 'away' },
  ]);
});

describe('a booking', () => {
  function findBookingProblems(matchId: string, offsetMs: number) {
    const kickoffAt = addDuration(KICKOFF, offsetMs);
    return findProblems({}, 'main', {
      bookings: [{ matchId, kickoffAt, role: 'main', refereeId: 'referee' }],
      blocks: [],
    });
  }

  test.for([-4 * HOUR_MS, 0, 4 * HOUR_MS])('%i ms from kick-off is a clash', (offsetMs) => {
    expect(findBookingProblems('other', offsetMs)).toMatchObject([
      { kind: 'clash', matchId: 'other' },
    ]);
  });

  test.for([-4 * HOUR_MS - 1, 4 * HOUR_MS + 1])('%i ms from kick-off is no clash', (offsetMs) => {
    expect(findBookingProblems('other', offsetMs)).toEqual([]);
  });

  test('on the match itself is no clash', () => {
    expect(findBookingProblems(match.id, 0)).toEqual([]);
  });
});
