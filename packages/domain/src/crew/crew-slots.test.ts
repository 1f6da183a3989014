import { describe, expect, test } from 'vitest';
import { buildTestMatchView, NOW } from '../../test/builders';
import { buildTestStaffAssignment } from '../../test/staff-builders';
import type { StaffAssignment } from '../assignments/types';
import {
  addPick,
  getReplacementFields,
  listCrewSlots,
  listPostponedCrew,
  listReadyPicks,
  listVacatedRoles,
  toSlotRequest,
  type CrewPick,
} from './crew-slots';

const match = buildTestMatchView({
  competition: { name: 'Youth Cup', season: 2030, roles: ['main', 'assistant1'] },
});
const offer = buildTestStaffAssignment();
const pick: CrewPick = { role: 'main', refereeId: 'jo', fullName: 'Jo Quill', problems: [] };
const replacement = { ...pick, ...getReplacementFields(offer) };

function listSlots(assignments: StaffAssignment[], picks: CrewPick[] = [], now = NOW) {
  return listCrewSlots({ ...match, assignments }, picks, now);
}

describe('listCrewSlots', () => {
  test('lists a role that the competition does not need only while someone holds it', () => {
    const slots = listSlots([
      buildTestStaffAssignment({ role: 'assistant2', status: 'declined' }),
      buildTestStaffAssignment({ role: 'fourth', status: 'accepted' }),
    ]);

    expect(slots.map(({ role }) => role)).toEqual(['main', 'assistant1', 'fourth']);
  });

  test('frees a slot at its deadline', () => {
    const [slot] = listSlots([offer], [], offer.respondBy);

    expect(slot).toMatchObject({ assignment: { status: 'expired' }, holder: undefined });
  });

  test('drops a pick whose referee already holds the role', () => {
    const [slot] = listSlots([offer], [{ ...pick, refereeId: offer.refereeId }]);

    expect(slot?.pick).toBeUndefined();
  });
});

describe('addPick', () => {
  test('moves a referee who is picked for a second role', () => {
    const secondPick: CrewPick = { ...pick, role: 'assistant1' };

    expect(addPick([pick], secondPick)).toEqual([secondPick]);
  });
});

describe('listReadyPicks', () => {
  test('names the assignment and the status that a pick replaces', () => {
    expect(listReadyPicks(listSlots([offer], [replacement])).map(toSlotRequest)).toEqual([
      { role: 'main', refereeId: 'jo', replaces: offer.id, replacesStatus: 'pending' },
    ]);
  });

  test('leaves out the replacement of an offer that has since been accepted', () => {
    const slots = listSlots([{ ...offer, status: 'accepted' }], [replacement]);

    expect(listReadyPicks(slots)).toEqual([]);
  });

  test('leaves out a pick for a role that a colleague has since filled', () => {
    expect(listReadyPicks(listSlots([offer], [pick]))).toEqual([]);
  });

  test('keeps the replacement of an offer that has since been declined', () => {
    const slots = listSlots([{ ...offer, status: 'declined' }], [replacement]);

    expect(listReadyPicks(slots)).toMatchObject([{ refereeId: 'jo' }]);
  });
});

describe('listVacatedRoles', () => {
  const move: CrewPick = { ...pick, role: 'assistant1', refereeId: offer.refereeId };

  test('lists the role that a picked official leaves', () => {
    expect(listVacatedRoles(listSlots([offer], [move]))).toEqual(['main']);
  });

  test('leaves out a role for which someone else is picked', () => {
    expect(listVacatedRoles(listSlots([offer], [move, replacement]))).toEqual([]);
  });
});

describe('listPostponedCrew', () => {
  const withdrawn = buildTestStaffAssignment({
    status: 'withdrawn',
    withdrawalCause: 'postponement',
  });

  test('lists only those whom the postponement withdrew', () => {
    const declined = buildTestStaffAssignment({ role: 'assistant1', status: 'declined' });

    expect(listPostponedCrew(listSlots([withdrawn, declined]))).toMatchObject([
      { role: 'main', refereeId: withdrawn.refereeId },
    ]);
  });

  test('leaves out a deactivated referee', () => {
    const referee = { ...withdrawn.referee, active: false };

    expect(listPostponedCrew(listSlots([{ ...withdrawn, referee }]))).toEqual([]);
  });

  test('leaves out a referee who now holds another role', () => {
    const held = buildTestStaffAssignment({ role: 'assistant1', refereeId: withdrawn.refereeId });

    expect(listPostponedCrew(listSlots([withdrawn, held]))).toEqual([]);
  });
});
