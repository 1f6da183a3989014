import { describe, expect, test } from 'vitest';
import { KICKOFF } from '../../test/builders';
import { beginTestChange } from '../../test/crew-change';
import { catchRefusal } from '../../test/refusal';
import { addDuration, DAY_MS } from '../common/time';
import { cancelMatch, postponeMatch, reinstateMatch } from './match-status';

const REASON = 'Waterlogged pitch';

describe.for([
  { status: 'cancelled', applyRule: cancelMatch, withdrawalCause: 'cancellation' },
  { status: 'postponed', applyRule: postponeMatch, withdrawalCause: 'postponement' },
] as const)('marking a match $status', ({ status, applyRule, withdrawalCause }) => {
  test('withdraws and tells only the active crew', () => {
    const change = beginTestChange({
      assignments: [
        { status: 'declined' },
        { status: 'accepted', refereeId: 'ana' },
        { status: 'pending', refereeId: 'ben', role: 'fourth' },
      ],
    });

    const withdrawn = { status: 'withdrawn', withdrawalCause };
    expect(applyRule(change, REASON)).toMatchObject({
      assignments: [{ status: 'declined' }, withdrawn, withdrawn],
      notifications: [
        { kind: status, userId: 'ana' },
        { kind: status, userId: 'ben' },
      ],
    });
  });

  test('is allowed after completion', () => {
    const change = beginTestChange({ now: addDuration(KICKOFF, 2 * DAY_MS) });

    expect(applyRule(change, REASON).match.status).toBe(status);
  });

  test('again changes nothing', () => {
    const change = beginTestChange({ match: { status } });

    expect(applyRule(change, REASON)).toBe(change);
  });
});

test('a postponed match can be cancelled', () => {
  const change = beginTestChange({ match: { status: 'postponed', postponeReason: 'Frost' } });

  expect(cancelMatch(change, REASON).match).toMatchObject({
    status: 'cancelled',
    cancelReason: REASON,
    postponeReason: null,
  });
});

test('a cancelled match cannot be postponed', () => {
  const change = beginTestChange({ match: { status: 'cancelled' } });

  expect(catchRefusal(() => postponeMatch(change, REASON)).code).toBe('match_closed');
});

describe('reinstating', () => {
  test('schedules a postponed match at its original kick-off', () => {
    const change = beginTestChange({ match: { status: 'postponed', postponeReason: REASON } });

    expect(reinstateMatch(change).match).toMatchObject({
      status: 'scheduled',
      kickoffAt: KICKOFF,
      postponeReason: null,
    });
  });

  test('a scheduled match changes nothing', () => {
    const change = beginTestChange();

    expect(reinstateMatch(change)).toBe(change);
  });

  test('a cancelled match is refused', () => {
    const change = beginTestChange({ match: { status: 'cancelled' } });

    expect(catchRefusal(() => reinstateMatch(change))).toMatchObject({ code: 'match_closed' });
  });
});
