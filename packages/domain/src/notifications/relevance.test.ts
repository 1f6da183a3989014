import { describe, expect, test } from 'vitest';
import { buildTestMatchView, buildTestRefereeAssignment, KICKOFF, NOW } from '../../test/builders';
import { addDuration, HOUR_MS } from '../common/time';
import { resolveNotificationKind } from './relevance';

const pending = buildTestRefereeAssignment({ status: 'pending' });
const accepted = buildTestRefereeAssignment({ status: 'accepted' });
const declined = buildTestRefereeAssignment({ status: 'declined', crew: [] });

describe('resolveNotificationKind', () => {
  test('keeps an offer until its deadline', () => {
    expect(resolveNotificationKind('offer', pending, addDuration(pending.respondBy, -1))).toBe(
      'offer',
    );
    expect(resolveNotificationKind('offer', pending, pending.respondBy)).toBeNull();
  });

  test('turns an accepted offer into a confirmation', () => {
    expect(resolveNotificationKind('offer', accepted, NOW)).toBe('confirmation');
  });

  test('keeps a reminder from its lead time until kick-off', () => {
    const kinds = [-2 * HOUR_MS - 1, -2 * HOUR_MS, -1, 0].map((offsetMs) =>
      resolveNotificationKind('reminder', accepted, addDuration(KICKOFF, offsetMs), 2),
    );

    expect(kinds).toEqual([null, 'reminder', 'reminder', null]);
  });

  test('keeps a decline until the role is filled again', () => {
    const refilled = { ...declined, crew: [{ role: declined.role, fullName: 'Replacement' }] };

    expect(resolveNotificationKind('declined', declined, NOW)).toBe('declined');
    expect(resolveNotificationKind('declined', refilled, NOW)).toBeNull();
  });

  test('drops a decline once the match is cancelled', () => {
    const match = buildTestMatchView({ status: 'cancelled' });

    expect(resolveNotificationKind('declined', { ...declined, match }, NOW)).toBeNull();
  });

  test('turns a postponement into a withdrawal once the match has a new date', () => {
    expect(resolveNotificationKind('postponed', { ...declined, status: 'withdrawn' }, NOW)).toBe(
      'withdrawn',
    );
  });
});
