import { describe, expect, test } from 'vitest';
import { buildTestAssignmentRecord, buildTestMatchView, KICKOFF, NOW } from '../../test/builders';
import { addDuration, HOUR_MS } from '../common/time';
import { toMatchSnapshot } from '../matches/snapshot';
import { toRefereeAssignment } from './referee-view';
import type { CrewmateRow } from './types';

const PHONE = '+447700900456';
const COMPLETION_TIME = addDuration(KICKOFF, 3 * HOUR_MS);
const match = buildTestMatchView({ notes: 'Gate code 4711' });

function buildCrewRow(fields: Partial<CrewmateRow> = {}): CrewmateRow {
  const referee = { fullName: 'Kit Lowe', phone: PHONE, sharesPhone: true };
  return { role: 'fourth', status: 'accepted', ...referee, ...fields };
}

test('the crew holds the names and roles of the officials, in role order', () => {
  const rows = [
    buildCrewRow({ role: 'fourth', fullName: 'Fourth' }),
    buildCrewRow({ role: 'assistant1', status: 'pending', fullName: 'Assistant' }),
  ];

  expect(toRefereeAssignment(buildTestAssignmentRecord(), match, rows, NOW).crew).toEqual([
    { role: 'assistant1', fullName: 'Assistant' },
    { role: 'fourth', fullName: 'Fourth' },
  ]);
});

describe("a crewmate's phone number", () => {
  test('is visible between accepted officials until the match completes', () => {
    const viewer = buildTestAssignmentRecord({ status: 'accepted' });
    const now = addDuration(COMPLETION_TIME, -1);

    const { crew } = toRefereeAssignment(viewer, match, [buildCrewRow()], now);

    expect(crew).toMatchObject([{ phone: PHONE }]);
  });

  test.for([
    ['it is not shared', 'accepted', { sharesPhone: false }, NOW],
    ['the crewmate has not accepted', 'accepted', { status: 'pending' }, NOW],
    ['the viewer has not accepted', 'pending', {}, NOW],
    ['the viewer was withdrawn', 'withdrawn', {}, NOW],
    ['the match has completed', 'accepted', {}, COMPLETION_TIME],
  ] as const)('is hidden when %s', ([, status, rowFields, now]) => {
    const viewer = buildTestAssignmentRecord({ status });

    const { crew } = toRefereeAssignment(viewer, match, [buildCrewRow(rowFields)], now);

    expect(crew).toEqual([{ role: 'fourth', fullName: 'Kit Lowe' }]);
  });
});

describe('match notes', () => {
  test.for(['pending', 'accepted'] as const)('are visible while %s', (status) => {
    const record = buildTestAssignmentRecord({ status });

    expect(toRefereeAssignment(record, match, [], NOW).match.notes).toBe('Gate code 4711');
  });

  test.for(['declined', 'withdrawn', 'expired'] as const)(
    'appear in no field once %s',
    (status) => {
      const record = buildTestAssignmentRecord({
        status,
        seenMatchSnapshot: toMatchSnapshot(match),
      });

      expect(JSON.stringify(toRefereeAssignment(record, match, [], NOW))).not.toContain(
        'Gate code',
      );
    },
  );
});
