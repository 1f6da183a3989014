import { afterEach, expect, test, vi } from 'vitest';
import { buildTestRefereeAssignment } from '../../test/builders';
import { filterHistory, getOutcome } from './history';

afterEach(() => vi.unstubAllEnvs());

test.for([
  { fields: { status: 'accepted', match: { status: 'completed' } }, expected: 'completed' },
  { fields: { status: 'withdrawn', withdrawalCause: 'cancellation' }, expected: 'cancelled' },
  {
    fields: { status: 'withdrawn', withdrawalCause: 'staff', match: { status: 'cancelled' } },
    expected: 'withdrawn',
  },
  {
    fields: {
      status: 'withdrawn',
      withdrawalCause: 'postponement',
      match: { status: 'cancelled' },
    },
    expected: 'cancelled',
  },
  {
    fields: {
      status: 'withdrawn',
      withdrawalCause: 'postponement',
      match: { status: 'postponed' },
    },
    expected: 'withdrawn',
  },
  { fields: { status: 'declined', match: { status: 'cancelled' } }, expected: 'declined' },
  { fields: { status: 'expired', match: { status: 'completed' } }, expected: 'expired' },
] as const)('the outcome of $fields is $expected', ({ fields, expected }) => {
  expect(getOutcome(buildTestRefereeAssignment(fields))).toBe(expected);
});

test('the assistant filter matches both assistant roles', () => {
  const roles = ['main', 'assistant1', 'assistant2', 'fourth'] as const;
  const history = roles.map((role) => buildTestRefereeAssignment({ role }));

  const result = filterHistory(history, { roleGroup: 'assistant' });

  expect(result.map(({ role }) => role)).toEqual(['assistant1', 'assistant2']);
});

test('the competition filter spans seasons', () => {
  const competitions = [
    { name: 'Cup', season: 2029, roles: [] },
    { name: 'Cup', season: 2030, roles: [] },
    { name: 'League', season: 2030, roles: [] },
  ];
  const history = competitions.map((competition) =>
    buildTestRefereeAssignment({ match: { competition } }),
  );

  expect(filterHistory(history, { competitionName: 'Cup' })).toEqual(history.slice(0, 2));
});

test("the year filter follows the device's time zone", () => {
  vi.stubEnv('TZ', 'America/Lima');
  const history = [
    buildTestRefereeAssignment({ match: { kickoffAt: '2031-01-01T04:30:00.000Z' } }),
  ];

  expect(filterHistory(history, { year: '2030' })).toEqual(history);
  expect(filterHistory(history, { year: '2031' })).toEqual([]);
});
