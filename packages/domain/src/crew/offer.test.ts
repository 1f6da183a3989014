import { describe, expect, test } from 'vitest';
import { buildTestMatchView, createTestId, KICKOFF, NOW } from '../../test/builders';
import { ASSIGNER_ID, beginTestChange } from '../../test/crew-change';
import { catchRefusal } from '../../test/refusal';
import { addDuration, HOUR_MS } from '../common/time';
import { toMatchSnapshot } from '../matches/snapshot';
import type { CrewChange } from './crew-change';
import { offerSlots, resendAssignment } from './offer';
import type { SlotRequest } from './schemas';

const holder = { id: 'held', refereeId: 'ana', role: 'main', status: 'accepted' } as const;

function sendCrew(change: CrewChange, ...crew: SlotRequest[]) {
  return offerSlots(change, { crew }, createTestId);
}

describe('an offer', () => {
  test('starts pending at the current match version', () => {
    const change = beginTestChange({ match: { version: 3 } });

    expect(sendCrew(change, { role: 'main', refereeId: 'ana' })).toMatchObject({
      assignments: [{ status: 'pending', seenMatchVersion: 3, createdBy: ASSIGNER_ID }],
    });
  });

  test('notifies its referee', () => {
    const { notifications } = sendCrew(beginTestChange(), { role: 'main', refereeId: 'ana' });

    expect(notifications).toMatchObject([{ kind: 'offer', userId: 'ana' }]);
  });

  test('takes the deadline that staff set', () => {
    const respondBy = addDuration(NOW, HOUR_MS);
    const request = { crew: [{ role: 'main', refereeId: 'ana' }], respondBy } as const;

    expect(offerSlots(beginTestChange(), request, createTestId).assignments).toMatchObject([
      { respondBy, hasManualDeadline: true },
    ]);
  });

  test('leaves the other roles untouched', () => {
    const change = beginTestChange({ assignments: [holder] });

    const { assignments } = sendCrew(change, { role: 'fourth', refereeId: 'ben' });

    expect(assignments[0]).toBe(change.assignments[0]);
  });

  test('to the referee who holds the slot changes nothing', () => {
    const change = beginTestChange({ assignments: [holder] });

    expect(sendCrew(change, { role: 'main', refereeId: 'ana', replaces: 'held' })).toBe(change);
  });

  test.for(['declined', 'expired', 'withdrawn'] as const)(
    'after a %s one is a new row',
    (status) => {
      const change = beginTestChange({ assignments: [{ ...holder, status }] });

      expect(sendCrew(change, { role: 'main', refereeId: 'ana' }).assignments).toMatchObject([
        { status },
        { status: 'pending' },
      ]);
    },
  );

  test('of a second role is refused', () => {
    const change = beginTestChange({ assignments: [holder] });

    const { fields } = catchRefusal(() => sendCrew(change, { role: 'fourth', refereeId: 'ana' }));

    expect(fields).toEqual({ crew: { key: 'refereeTwice' } });
  });

  test.for([
    ['started', { now: KICKOFF }],
    ['cancelled', { match: { status: 'cancelled' } }],
    ['postponed', { match: { status: 'postponed' } }],
  ] as const)('for a %s match is refused', ([, state]) => {
    const change = beginTestChange(state);

    const { code } = catchRefusal(() => sendCrew(change, { role: 'main', refereeId: 'ana' }));

    expect(code).toBe('match_closed');
  });
});

describe('a replacement', () => {
  test('withdraws the holder and tells both referees', () => {
    const change = beginTestChange({ assignments: [holder] });

    expect(sendCrew(change, { role: 'main', refereeId: 'ben', replaces: 'held' })).toMatchObject({
      assignments: [{ status: 'withdrawn' }, { status: 'pending', refereeId: 'ben' }],
      notifications: [
        { kind: 'withdrawn', userId: 'ana' },
        { kind: 'offer', userId: 'ben' },
      ],
    });
  });

  test.for([
    ['names no assignment', {}],
    ['names another assignment', { replaces: 'other' }],
    ['has not seen the acceptance', { replaces: 'held', replacesStatus: 'pending' }],
  ] as const)('that %s is refused', ([, fields]) => {
    const change = beginTestChange({ assignments: [holder] });
    const slot = { role: 'main', refereeId: 'ben', ...fields } as const;

    expect(catchRefusal(() => sendCrew(change, slot)).code).toBe('slot_taken');
  });

  test('can swap the roles of two officials', () => {
    const fourth = { id: 'fourth', refereeId: 'ben', role: 'fourth' } as const;

    const { assignments } = sendCrew(
      beginTestChange({ assignments: [holder, fourth] }),
      { role: 'main', refereeId: 'ben', replaces: 'held' },
      { role: 'fourth', refereeId: 'ana', replaces: 'fourth' },
    );

    expect(assignments.filter(({ status }) => status !== 'withdrawn')).toMatchObject([
      { role: 'main', refereeId: 'ben' },
      { role: 'fourth', refereeId: 'ana' },
    ]);
  });
});

describe('sending again', () => {
  const snapshot = toMatchSnapshot(buildTestMatchView());

  test.for([
    ['offer', { status: 'pending' }],
    ['confirmation', {}],
    ['kickoff_changed', { seenMatchSnapshot: { ...snapshot, kickoffAt: NOW } }],
    ['details_changed', { seenMatchSnapshot: { ...snapshot, stadium: 'Mill Lane' } }],
  ] as const)('repeats what the referee may have missed: %s', ([kind, fields]) => {
    const change = beginTestChange({ assignments: [{ ...holder, ...fields }] });

    expect(resendAssignment(change, 'held').notifications).toMatchObject([{ kind, userId: 'ana' }]);
  });

  test('is refused for an ended assignment', () => {
    const change = beginTestChange({ assignments: [{ ...holder, status: 'declined' }] });

    expect(catchRefusal(() => resendAssignment(change, 'held')).code).toBe('no_longer_active');
  });
});
