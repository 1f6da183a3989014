import type { Timestamp } from '../common/time';
import { getMatchStatus } from '../matches/lifecycle';
import type { MatchView } from '../matches/types';
import { isAssignmentActive } from './status';
import {
  CREW_ROLES,
  type Assignment,
  type CrewMember,
  type CrewmateRow,
  type RefereeAssignment,
} from './types';

/** Copies the fields that leave the server. */
export function toAssignment(record: Assignment): Assignment {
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

function toCrewMember(row: CrewmateRow, canReadPhone: boolean): CrewMember {
  const member: CrewMember = { role: row.role, fullName: row.fullName };
  const isPhoneVisible = canReadPhone && row.sharesPhone && row.status === 'accepted';
  return isPhoneVisible && row.phone !== null ? { ...member, phone: row.phone } : member;
}

/** Match notes can hold gate codes and contacts, so only the active crew reads them. */
export function toRefereeMatch(match: MatchView, isOnCrew: boolean): MatchView {
  return isOnCrew ? match : { ...match, notes: null };
}

export function toRefereeAssignment(
  record: Assignment,
  match: MatchView,
  crewRows: readonly CrewmateRow[],
  now: Timestamp,
): RefereeAssignment {
  const isOnCrew = isAssignmentActive(record, now);
  const canReadPhones = record.status === 'accepted' && getMatchStatus(match, now) === 'scheduled';
  const crew = [...crewRows]
    .sort((first, second) => CREW_ROLES.indexOf(first.role) - CREW_ROLES.indexOf(second.role))
    .map((row) => toCrewMember(row, canReadPhones && row.role !== record.role));
  return Object.assign(toAssignment(record), {
    // The snapshot holds the notes too.
    seenMatchSnapshot: isOnCrew ? record.seenMatchSnapshot : null,
    match: toRefereeMatch(match, isOnCrew),
    crew,
  });
}
