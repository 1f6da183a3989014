import { findLatestAssignment } from '../assignments/staff-view';
import { getAssignmentStatus, isAssignmentActive } from '../assignments/status';
import { CREW_ROLES, type CrewRole, type StaffAssignment } from '../assignments/types';
import type { Timestamp } from '../common/time';
import type { EligibilityProblem } from '../eligibility/types';
import type { MatchDetail } from '../matches/types';
import type { SlotRequest } from './schemas';

/** A referee whom staff have chosen for a role, before the request is sent. */
export interface CrewPick extends SlotRequest {
  fullName: string;
  problems: EligibilityProblem[];
}

export interface CrewSlot {
  role: CrewRole;
  /** The role's latest assignment, ended or not, with its current status. */
  assignment: StaffAssignment | undefined;
  /** `assignment` while it is active. */
  holder: StaffAssignment | undefined;
  pick: CrewPick | undefined;
}

/** Lists the roles that the competition needs, and any other role that someone holds. */
export function listCrewSlots(
  match: MatchDetail,
  picks: readonly CrewPick[],
  now: Timestamp,
): CrewSlot[] {
  return CREW_ROLES.flatMap((role) => {
    const latest = findLatestAssignment(match.assignments ?? [], role);
    const assignment = latest && { ...latest, status: getAssignmentStatus(latest, now) };
    const holder = assignment && isAssignmentActive(assignment, now) ? assignment : undefined;
    if (!holder && !match.competition.roles.includes(role)) return [];
    const pick = picks.find((item) => item.role === role && item.refereeId !== holder?.refereeId);
    return { role, assignment, holder, pick };
  });
}

/** Returns the request fields that replace `holder` only while its status stays the same. */
export function getReplacementFields(
  holder: StaffAssignment | undefined,
): Pick<SlotRequest, 'replaces' | 'replacesStatus'> {
  return {
    replaces: holder?.id,
    replacesStatus: holder && (holder.status === 'accepted' ? 'accepted' : 'pending'),
  };
}

/** Returns `picks` with `pick` in place of any that has the same role or the same referee. */
export function addPick(picks: readonly CrewPick[], pick: CrewPick): CrewPick[] {
  const otherPicks = picks.filter(
    ({ role, refereeId }) => role !== pick.role && refereeId !== pick.refereeId,
  );
  return [...otherPicks, pick];
}

/** Whether the role was filled or accepted after its pick was made. */
export function isPickStale({ holder, pick }: CrewSlot): boolean {
  if (!holder || !pick) return false;
  return pick.replaces !== holder.id || pick.replacesStatus !== holder.status;
}

/** Lists the picks that can be sent, which a stale one cannot. */
export function listReadyPicks(slots: readonly CrewSlot[]): CrewPick[] {
  return slots.flatMap((slot) => (slot.pick && !isPickStale(slot) ? slot.pick : []));
}

/** Lists the roles whose holder is picked for another role, with nobody picked in their place. */
export function listVacatedRoles(slots: readonly CrewSlot[]): CrewRole[] {
  const pickedIds = listReadyPicks(slots).map(({ refereeId }) => refereeId);
  return slots
    .filter(({ holder, pick }) => holder && !pick && pickedIds.includes(holder.refereeId))
    .map(({ role }) => role);
}

export function toSlotRequest({ fullName, problems, ...request }: CrewPick): SlotRequest {
  return request;
}

/** Lists the officials whom a postponement withdrew and who can take their role again. */
export function listPostponedCrew(slots: readonly CrewSlot[]): CrewPick[] {
  const holderIds = slots.map(({ holder }) => holder?.refereeId);
  return slots.flatMap(({ role, assignment }) => {
    if (assignment?.withdrawalCause !== 'postponement') return [];
    const { refereeId, referee } = assignment;
    if (!referee.active || holderIds.includes(refereeId)) return [];
    return { role, refereeId, fullName: referee.fullName, problems: [] };
  });
}
