import { CREW_ROLES, type CrewRole } from '@centrespot/domain/assignments/types';
import type { Candidate } from '@centrespot/domain/candidates/types';

/** Unsaved choices: a referee's id per role, or null for a role that is being emptied. */
export type UnsavedPicks = Partial<Record<CrewRole, string | null>>;

export type CandidateStatus =
  | { kind: 'available' | 'notAvailable' | 'notEligible' | 'inactive' | 'selected' }
  | { kind: 'picked' | 'drafted' | 'appointed'; role: CrewRole };

/** Returns the most important fact about `candidate` when choosing for `role`. */
export function getCandidateStatus(
  { id, crewSlot, active, problems }: Candidate,
  role: CrewRole,
  picks: UnsavedPicks,
): CandidateStatus {
  const pickedRole = CREW_ROLES.find((crewRole) => picks[crewRole] === id);
  if (pickedRole === role) return { kind: 'selected' };
  if (pickedRole) return { kind: 'picked', role: pickedRole };

  // An unsaved pick for the candidate's saved role frees them.
  if (crewSlot && picks[crewSlot.role] === undefined) {
    if (!crewSlot.isDraft) return { kind: 'appointed', role: crewSlot.role };
    return crewSlot.role === role ? { kind: 'selected' } : { kind: 'drafted', role: crewSlot.role };
  }

  if (!active) return { kind: 'inactive' };
  if (problems.length === 0) return { kind: 'available' };
  const isOnlyBusy = problems.every(({ kind }) => kind === 'clash' || kind === 'unavailable');
  return { kind: isOnlyBusy ? 'notAvailable' : 'notEligible' };
}
