import { describe, expect, test } from 'vitest';
import { buildTestMatchView, KICKOFF, NOW } from '../../test/builders';
import { beginNextChange, beginTestChange } from '../../test/crew-change';
import { catchRefusal } from '../../test/refusal';
import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS } from '../common/time';
import { toMatchSnapshot } from '../matches/snapshot';
import type { CrewChange } from './crew-change';
import { editMatch, type MatchEdit } from './match-edit';

const kickoffAt = addDuration(KICKOFF, DAY_MS);

function applyEdit(change: CrewChange, edit: MatchEdit) {
  return editMatch(change, edit, toMatchSnapshot(buildTestMatchView(change.match)));
}

describe('an edit', () => {
  test('increments the version', () => {
    expect(applyEdit(beginTestChange(), { round: '2' }).match).toMatchObject({
      round: '2',
      version: 2,
    });
  });

  test('that repeats the stored values changes nothing', () => {
    const change = beginTestChange({ assignments: [{}] });

    expect(applyEdit(change, { kickoffAt: KICKOFF, notes: null, version: 1 })).toBe(change);
  });

  test('based on an older version is refused', () => {
    const change = beginTestChange({ match: { version: 2 } });

    expect(catchRefusal(() => applyEdit(change, { kickoffAt, version: 1 })).code).toBe(
      'match_changed',
    );
  });

  test.for(['completed', 'cancelled'] as const)('of a %s match is refused', (status) => {
    const change = beginTestChange({ match: { status } });

    expect(catchRefusal(() => applyEdit(change, { round: '2' })).code).toBe('match_closed');
  });

  test('cannot make one team equal to the stored other', () => {
    const change = beginTestChange();

    const { fields } = catchRefusal(() =>
      applyEdit(change, { homeTeamId: change.match.awayTeamId }),
    );

    expect(fields).toEqual({ awayTeamId: { key: 'sameTeams' } });
  });

  test.for([
    { edit: { kickoffAt, stadiumId: 'other' }, kinds: ['kickoff_changed'] },
    { edit: { stadiumId: 'other' }, kinds: ['details_changed'] },
    { edit: { notes: 'Use gate B' }, kinds: ['details_changed'] },
    { edit: { round: '2' }, kinds: [] },
  ])('of $edit sends the active crew $kinds', ({ edit, kinds }) => {
    const change = beginTestChange({
      assignments: [{ status: 'declined' }, { status: 'accepted' }],
    });

    expect(applyEdit(change, edit).notifications.map(({ kind }) => kind)).toEqual(kinds);
  });

  test('after an unseen one keeps what the referee last saw', () => {
    const firstEdit = applyEdit(beginTestChange({ assignments: [{}] }), { kickoffAt });

    expect(applyEdit(beginNextChange(firstEdit), { round: '2' }).assignments).toMatchObject([
      { seenMatchVersion: 1, seenMatchSnapshot: { kickoffAt: KICKOFF, round: null } },
    ]);
  });
});

describe('a new kick-off', () => {
  test('must be in the future', () => {
    const { fields } = catchRefusal(() => applyEdit(beginTestChange(), { kickoffAt: NOW }));

    expect(fields).toEqual({ kickoffAt: { key: 'kickoffInPast' } });
  });

  test('leaves an acceptance standing', () => {
    const change = beginTestChange({ assignments: [{ status: 'accepted' }] });

    expect(applyEdit(change, { kickoffAt }).assignments).toMatchObject([
      { status: 'accepted', kickoffAt },
    ]);
  });

  test('moves the deadline and the nudge of a pending offer', () => {
    const change = beginTestChange({ assignments: [{ nudgeAt: addDuration(NOW, 36 * HOUR_MS) }] });

    const { assignments } = applyEdit(change, { kickoffAt: addDuration(NOW, 5 * HOUR_MS) });

    expect(assignments).toMatchObject([
      { respondBy: addDuration(NOW, HOUR_MS), nudgeAt: addDuration(NOW, 45 * MINUTE_MS) },
    ]);
  });

  test('causes no second nudge', () => {
    const change = beginTestChange({ assignments: [{ nudgeAt: null }] });

    expect(applyEdit(change, { kickoffAt }).assignments).toMatchObject([{ nudgeAt: null }]);
  });

  test('does not revive an overdue offer that is still stored as pending', () => {
    const change = beginTestChange({ assignments: [{ respondBy: NOW }] });

    expect(applyEdit(change, { kickoffAt }).assignments).toMatchObject([
      { status: 'expired', respondBy: NOW },
    ]);
  });

  test('is the only edit that schedules a postponed match again', () => {
    const change = beginTestChange({ match: { status: 'postponed' } });

    expect(applyEdit(change, { round: '2' }).match.status).toBe('postponed');
    expect(applyEdit(change, { kickoffAt }).match.status).toBe('scheduled');
  });
});
