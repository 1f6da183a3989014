import { describe, expect, test } from 'vitest';
import { KICKOFF, NOW } from '../../test/builders';
import { ASSIGNER_ID, beginTestChange } from '../../test/crew-change';
import { catchRefusal } from '../../test/refusal';
import { addDuration } from '../common/time';
import { refuseRelease, requestRelease } from './release';

const id = 'accepted';
const reason = 'Pulled a hamstring';
const accepted = { id, status: 'accepted', refereeId: 'ana' } as const;
const requested = { ...accepted, releaseRequest: { reason, requestedAt: NOW, refusedAt: null } };
const refused = { ...accepted, releaseRequest: { reason, requestedAt: NOW, refusedAt: NOW } };

describe('a release request', () => {
  test('leaves the referee appointed and tells the sender', () => {
    const change = beginTestChange({ assignments: [accepted], now: addDuration(KICKOFF, -1) });

    expect(requestRelease(change, id, reason)).toMatchObject({
      assignments: [{ status: 'accepted', releaseRequest: { reason } }],
      notifications: [{ kind: 'release_requested', userId: ASSIGNER_ID }],
    });
  });

  test('that is repeated changes nothing', () => {
    const change = beginTestChange({ assignments: [requested] });

    expect(requestRelease(change, id, reason)).toBe(change);
  });

  test('can follow a refusal', () => {
    const change = beginTestChange({ assignments: [refused] });

    expect(requestRelease(change, id, reason).assignments).toMatchObject([requested]);
  });

  test('is refused from kick-off on', () => {
    const change = beginTestChange({ assignments: [accepted], now: KICKOFF });

    expect(catchRefusal(() => requestRelease(change, id, reason)).code).toBe('match_closed');
  });

  test('is refused after a withdrawal', () => {
    const change = beginTestChange({ assignments: [{ id, status: 'withdrawn' }] });

    expect(catchRefusal(() => requestRelease(change, id, reason)).code).toBe('no_longer_active');
  });
});

describe('refusing a release', () => {
  test('closes the request and tells the referee', () => {
    expect(refuseRelease(beginTestChange({ assignments: [requested] }), id)).toMatchObject({
      assignments: [refused],
      notifications: [{ kind: 'release_refused', userId: 'ana' }],
    });
  });

  test('again changes nothing', () => {
    const change = beginTestChange({ assignments: [refused] });

    expect(refuseRelease(change, id)).toBe(change);
  });

  test('needs a request', () => {
    const change = beginTestChange({ assignments: [accepted] });

    expect(catchRefusal(() => refuseRelease(change, id)).code).toBe('not_found');
  });
});
