import type { Timestamp } from '../common/time';
import type { MatchView } from '../matches/types';
import { isAssignmentActive } from './status';
import {
  CREW_ROLES,
  type Assignment,
  type AssignmentRecord,
  type CrewMember,
  type CrewRow,
  type RefereeAssignment,
} from './types';

/** Copies the fields that leave the server. */
export function toAssignment(record: AssignmentRecord): Assignment {
  return {
    id: record.id,
    matchId: record.matchId,
    refereeId: record.refereeId,
    role: record.role,
    status: record.status,
    respondBy: record.respondBy,
    respondedAt: record.respondedAt,
    declineReason: record.declineReason,
    seenMatchVersion: record.seenMatchVersion,
    seenMatchSnapshot: record.seenMatchSnapshot,
    createdBy: record.createdBy,
    createdAt: record.createdAt,
    openedAt: record.openedAt,
    withdrawalCause: record.withdrawalCause,
    releaseRequest: record.releaseRequest,
  };
}

function toCrewMember(row: CrewRow, viewer: Assignment, match: MatchView): CrewMember {
  const member: CrewMember = { role: row.role, fullName: row.fullName };
  const areBothAccepted = row.status === 'accepted' && viewer.status === 'accepted';
  const isPhoneVisible =
    row.sharesPhone && areBothAccepted && match.status === 'scheduled' && row.id !== viewer.id;
  return isPhoneVisible && row.phone !== null ? { ...member, phone: row.phone } : member;
}

/** Match notes can hold gate codes and contacts, so only the active crew reads them. */
export function toRefereeMatch(match: MatchView, isOnCrew: boolean): MatchView {
  return isOnCrew ? match : { ...match, notes: null };
}

export function toRefereeAssignment(
  record: AssignmentRecord,
  match: MatchView,
  crewRows: readonly CrewRow[],
  now: Timestamp,
): RefereeAssignment {
  const crew = crewRows
    .filter((row) => isAssignmentActive(row, now))
    .sort((first, second) => CREW_ROLES.indexOf(first.role) - CREW_ROLES.indexOf(second.role))
    .map((row) => toCrewMember(row, record, match));
  return {
    ...toAssignment(record),
    match: toRefereeMatch(match, isAssignmentActive(record, now)),
    crew,
  };
}
