import { describe, expect, test } from 'vitest';
import { buildTestAssignmentRecord, KICKOFF, NOW } from '../../test/builders';
import { addDuration, HOUR_MS, toTimestamp } from '../common/time';
import { buildReminders, selectDeliverableReminders } from './schedule';

const assignment = buildTestAssignmentRecord({ status: 'accepted' });

describe('building reminders', () => {
  test('makes one per lead time', () => {
    expect(buildReminders(assignment, [2, 24], NOW)).toMatchObject([
      { leadHours: 2, sendAt: '2030-03-11T07:00:00.000Z', sent: false },
      { leadHours: 24, sendAt: '2030-03-10T09:00:00.000Z', sent: false },
    ]);
  });

  test('skips a lead time from the moment that it is reached', () => {
    const sendAt = addDuration(KICKOFF, -24 * HOUR_MS);

    expect(buildReminders(assignment, [24], addDuration(sendAt, -1))).toHaveLength(1);
    expect(buildReminders(assignment, [24], sendAt)).toEqual([]);
  });

  test('counts 24 elapsed hours across a clock change', () => {
    const kickoffAt = toTimestamp('2030-03-31T15:00+02:00');

    expect(buildReminders({ ...assignment, kickoffAt }, [24], NOW)).toMatchObject([
      { sendAt: toTimestamp('2030-03-30T14:00+01:00') },
    ]);
  });

  test.for(['pending', 'declined', 'withdrawn', 'expired'] as const)(
    'makes none for the status %s',
    (status) => {
      expect(buildReminders({ ...assignment, status }, [2, 24], NOW)).toEqual([]);
    },
  );
});

describe('after downtime', () => {
  const reminders = buildReminders(assignment, [24, 2], NOW);

  test('only the shorter of two overdue lead times is delivered', () => {
    expect(selectDeliverableReminders(reminders, addDuration(KICKOFF, -1))).toMatchObject([
      { leadHours: 2 },
    ]);
  });

  test('nothing is delivered from kick-off on', () => {
    expect(selectDeliverableReminders(reminders, KICKOFF)).toEqual([]);
  });
});
