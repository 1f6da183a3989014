import { format } from 'date-fns/format';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { buildTestRefereeAssignment, NOW } from '../../test/builders';
import { CREW_ROLES, type AssignmentStatus, type CrewRole } from '../assignments/types';
import type { MatchView } from '../matches/types';
import { computeStatistics } from './statistics';

afterEach(() => vi.unstubAllEnvs());

function buildOfficiated(role: CrewRole, match: Partial<MatchView> = {}) {
  return buildTestRefereeAssignment({
    role,
    status: 'accepted',
    match: { status: 'completed', kickoffAt: NOW, ...match },
  });
}

function buildWithStatus(status: AssignmentStatus, count: number) {
  return Array.from({ length: count }, () => buildTestRefereeAssignment({ status }));
}

test('totals by role leave out an accepted match that is still ahead', () => {
  const assignments = [buildOfficiated('main'), ...buildWithStatus('accepted', 1)];

  expect(computeStatistics(assignments, NOW).matchCountByRole).toEqual({
    main: 1,
    assistant: 0,
    fourth: 0,
  });
});

test('the totals by role add up to the match count', () => {
  const property = fc.property(fc.array(fc.constantFrom(...CREW_ROLES)), (roles) => {
    const { main, assistant, fourth } = computeStatistics(
      roles.map((role) => buildOfficiated(role)),
      NOW,
    ).matchCountByRole;

    expect(main + assistant + fourth).toBe(roles.length);
  });
  fc.assert(property, { seed: 1 });
});

test.for([
  { accepted: 4, declined: 1, expired: 0, expected: 80 },
  { accepted: 1, declined: 3, expired: 4, expected: 13 },
  { accepted: 23, declined: 17, expired: 0, expected: 58 },
  { accepted: 0, declined: 0, expired: 1, expected: 0 },
])('$accepted accepted, $declined declined and $expired expired give $expected%', (counts) => {
  const statuses = ['accepted', 'declined', 'expired'] as const;
  const assignments = statuses.flatMap((status) => buildWithStatus(status, counts[status]));

  expect(computeStatistics(assignments, NOW).answers.acceptanceRate).toBe(counts.expected);
});

test('pending and withdrawn assignments give no acceptance rate', () => {
  const assignments = [...buildWithStatus('pending', 1), ...buildWithStatus('withdrawn', 1)];

  expect(computeStatistics(assignments, NOW).answers.acceptanceRate).toBeNull();
});

test('the twelve months end with the current one', () => {
  vi.stubEnv('TZ', 'UTC');
  const kickoffs = [
    '2029-03-31T23:59:00.000Z',
    '2029-04-01T00:00:00.000Z',
    '2030-03-01T00:00:00.000Z',
  ];

  const { months } = computeStatistics(
    kickoffs.map((kickoffAt) => buildOfficiated('main', { kickoffAt })),
    NOW,
  );

  expect(months.map(({ matchCount }) => matchCount)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
});

test('a match at 23:30 on 31 December at UTC−5 counts in December', () => {
  vi.stubEnv('TZ', 'America/Lima');

  const { months } = computeStatistics(
    [buildOfficiated('main', { kickoffAt: '2030-01-01T04:30:00.000Z' })],
    NOW,
  );

  const countedMonths = months.filter(({ matchCount }) => matchCount > 0);
  expect(countedMonths.map(({ month }) => format(month, 'yyyy-MM'))).toEqual(['2029-12']);
});

test('stadiums are ordered by match count', () => {
  const assignments = ['a', 'b', 'b'].map((stadiumId) => buildOfficiated('main', { stadiumId }));

  expect(computeStatistics(assignments, NOW).topStadiums).toMatchObject([
    { stadiumId: 'b', matchCount: 2 },
    { stadiumId: 'a', matchCount: 1 },
  ]);
});
