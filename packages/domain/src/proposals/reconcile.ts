import { getSlotId } from '../board/keys';
import type { BoardMatch, DraftKey } from '../board/types';
import { getRequired, indexById } from '../common/lookup';
import { buildSlot } from '../eligibility/judge';
import { getSchedule } from '../eligibility/schedules';
import { ExclusionRules } from './exclusion';
import type { ProposalConstraints } from './input';
import { needsPick } from './open-slots';
import type { ProposalSlot } from './types';

/** The returned function books a pick if the hard rules allow it beside those booked before. */
function createPickValidator(constraints: ProposalConstraints): (pick: DraftKey) => boolean {
  const rules = new ExclusionRules(constraints);
  const matchById = indexById(constraints.matches);
  const refereeById = indexById(constraints.referees);
  const schedules = new Map(constraints.schedules);
  return ({ matchId, role, refereeId }) => {
    const match = getRequired(matchById, matchId);
    const referee = refereeById.get(refereeId);
    const schedule = getSchedule(schedules, refereeId);
    if (
      !referee ||
      rules.findExclusion(referee, schedule, buildSlot(match, role, match), match.declinedIds)
    )
      return false;
    const booking = { matchId, role, refereeId, kickoffAt: match.kickoffAt };
    schedules.set(refereeId, { ...schedule, bookings: [...schedule.bookings, booking] });
    return true;
  };
}

/**
 * Lists every open slot of `board` with its outcome. `board` and `constraints` are newer than
 * `solvedSlots`, because staff and referees can change data while the solver runs.
 */
export function reconcileSlots(
  solvedSlots: readonly ProposalSlot[],
  board: readonly BoardMatch[],
  constraints: ProposalConstraints,
): ProposalSlot[] {
  const solvedSlotById = new Map(solvedSlots.map((slot) => [getSlotId(slot), slot]));
  const bookPick = createPickValidator(constraints);
  return board.flatMap((match) =>
    match.slots.flatMap((slot): ProposalSlot | [] => {
      const key = { matchId: match.id, role: slot.role };
      if (!needsPick(match, slot)) {
        return slot.isOpen && slot.draft
          ? { ...key, outcome: 'kept', refereeId: slot.draft.refereeId }
          : [];
      }
      const solvedSlot = solvedSlotById.get(getSlotId(key));
      const isCurrent = solvedSlot && (solvedSlot.outcome !== 'proposed' || bookPick(solvedSlot));
      return isCurrent ? solvedSlot : { ...key, outcome: 'outdated', refereeId: null };
    }),
  );
}
