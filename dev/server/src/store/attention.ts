import { findLatestAssignment } from '@centrespot/domain/assignments/staff-view';
import { CREW_ROLES, type AssignmentRecord } from '@centrespot/domain/assignments/types';
import type { SlotState } from '@centrespot/domain/attention/facts';
import type { Timestamp } from '@centrespot/domain/common/time';
import type { MatchCrew } from '@centrespot/domain/crew/crew-change';
import type { Match } from '@centrespot/domain/matches/types';
import type { AttentionRepository } from '@centrespot/server/store/attention';
import { compact, groupBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { getReferencedRow, type SharedTables } from './tables';

function isSettled(slot: SlotState, respondByUntil: Timestamp): boolean {
  return (
    slot.isRefereeActive &&
    slot.releaseRequest === null &&
    slot.seenMatchSnapshot === null &&
    (slot.status === 'accepted' || (slot.status === 'pending' && slot.respondBy > respondByUntil))
  );
}

export function createAttentionRepository(tables: SharedTables): AttentionRepository {
  function listScheduledCrews(kickoffAfter: Timestamp): MatchCrew[] {
    const assignments = tables.assignments.select(({ kickoffAt }) => kickoffAt > kickoffAfter, {
      getSortKey: ({ creationIndex }) => creationIndex,
    });
    const assignmentsByMatchId = groupBy(assignments, ({ matchId }) => matchId);
    return tables.matches
      .select(({ status, kickoffAt }) => status === 'scheduled' && kickoffAt > kickoffAfter)
      .map((match) => ({ match, assignments: assignmentsByMatchId[match.id] ?? [] }));
  }

  function toSlotState(assignment: AssignmentRecord, match: Match): SlotState {
    const { roles } = getReferencedRow(tables.competitions, match.competitionId);
    return {
      ...pick(assignment, ['id', 'matchId', 'refereeId', 'role', 'status', 'respondBy']),
      ...pick(assignment, ['kickoffAt', 'releaseRequest', 'seenMatchSnapshot']),
      isRefereeActive: getReferencedRow(tables.users, assignment.refereeId).active,
      isRoleNeeded: roles.includes(assignment.role),
      stadiumName: getReferencedRow(tables.stadiums, match.stadiumId).name,
    };
  }

  return {
    listUnsettledSlots: async ({ kickoffAfter, respondByUntil }) =>
      listScheduledCrews(kickoffAfter).flatMap(({ match, assignments }) =>
        compact(CREW_ROLES.map((role) => findLatestAssignment(assignments, role)))
          .map((assignment) => toSlotState(assignment, match))
          .filter((slot) => !isSettled(slot, respondByUntil)),
      ),

    listUnofferedRoles: async ({ kickoffAfter, kickoffUntil }) =>
      listScheduledCrews(kickoffAfter)
        .map(({ match, assignments }) => ({
          matchId: match.id,
          kickoffAt: match.kickoffAt,
          roles: getReferencedRow(tables.competitions, match.competitionId).roles.filter(
            (role) => !findLatestAssignment(assignments, role),
          ),
        }))
        .filter(({ kickoffAt, roles }) => kickoffAt <= kickoffUntil && roles.length > 0),
  };
}
