import { describe, expect, test } from 'vitest';
import { buildTestMatchView, NOW } from '../../test/builders';
import { ASSIGNER_ID, beginNextChange, beginTestChange } from '../../test/crew-change';
import { catchRefusal } from '../../test/refusal';
import { addDuration, HOUR_MS } from '../common/time';
import { toMatchSnapshot } from '../matches/snapshot';
import { acceptOffer, declineOffer, markAssignmentSeen } from './response';

const id = 'offer';
const REASON = 'Away that weekend';
const seenMatchSnapshot = toMatchSnapshot(buildTestMatchView());
const editedState = { match: { version: 2 }, assignments: [{ id, seenMatchSnapshot }] };

describe('accepting', () => {
  test('works until the last millisecond before the deadline', () => {
    const change = beginTestChange({ assignments: [{ id, respondBy: addDuration(NOW, 1) }] });

    expect(acceptOffer(change, id).assignments).toMatchObject([
      { status: 'accepted', respondedAt: NOW },
    ]);
  });

  test('is refused for an older match version', () => {
    const change = beginTestChange(editedState);

    expect(catchRefusal(() => acceptOffer(change, id, 1)).code).toBe('match_changed');
  });

  test('does not mark an edit as seen', () => {
    const { assignments } = acceptOffer(beginTestChange(editedState), id, 2);

    expect(assignments).toMatchObject([{ seenMatchVersion: 1 }]);
  });

  test('again changes nothing, also after an edit', () => {
    const change = beginTestChange({ ...editedState, assignments: [{ id, status: 'accepted' }] });

    expect(acceptOffer(change, id, 1)).toBe(change);
  });

  test.for(['declined', 'withdrawn', 'expired'] as const)('is refused once %s', (status) => {
    const change = beginTestChange({ assignments: [{ id, status }] });

    expect(catchRefusal(() => acceptOffer(change, id)).code).toBe('no_longer_active');
  });
});

describe('declining', () => {
  test('stores the reason and tells the sender', () => {
    expect(declineOffer(beginTestChange({ assignments: [{ id }] }), id, REASON)).toMatchObject({
      assignments: [{ status: 'declined', declineReason: REASON, respondedAt: NOW }],
      notifications: [{ kind: 'declined', userId: ASSIGNER_ID }],
    });
  });

  test('again changes nothing', () => {
    const change = beginTestChange({ assignments: [{ id, status: 'declined' }] });

    expect(declineOffer(change, id, REASON)).toBe(change);
  });

  test.for([
    ['accepted', 'already_accepted'],
    ['withdrawn', 'no_longer_active'],
    ['expired', 'no_longer_active'],
  ] as const)('once %s gives %s', ([status, code]) => {
    const change = beginTestChange({ assignments: [{ id, status }] });

    expect(catchRefusal(() => declineOffer(change, id, REASON)).code).toBe(code);
  });
});

describe('opening the detail', () => {
  test('marks the displayed version as seen', () => {
    expect(markAssignmentSeen(beginTestChange(editedState), id, 2).assignments).toMatchObject([
      { seenMatchVersion: 2, seenMatchSnapshot: null },
    ]);
  });

  test('from an outdated cache leaves the edit unseen', () => {
    expect(markAssignmentSeen(beginTestChange(editedState), id, 1).assignments).toMatchObject([
      { seenMatchVersion: 1, seenMatchSnapshot },
    ]);
  });

  test('again keeps the time of the first visit', () => {
    const firstVisit = markAssignmentSeen(beginTestChange(editedState), id);
    const change = beginNextChange(firstVisit, addDuration(NOW, HOUR_MS));

    expect(markAssignmentSeen(change, id).assignments).toMatchObject([{ openedAt: NOW }]);
  });
});
