import type { CrewSlotSummary, StaffAssignment } from '../assignments/types';
import type { Competition, Stadium, Team } from '../catalog/types';
import type { Timestamp } from '../common/time';
import type { CrewWarning } from '../eligibility/types';

export const MATCH_STATUSES = ['scheduled', 'completed', 'cancelled', 'postponed'] as const;
export type MatchStatus = (typeof MATCH_STATUSES)[number];

export interface Match {
  id: string;
  competitionId: string;
  homeTeamId: string;
  awayTeamId: string;
  stadiumId: string;
  kickoffAt: Timestamp;
  status: MatchStatus;
  cancelReason: string | null;
  postponeReason: string | null;
  round: string | null;
  fixtureNo: string | null;
  /** Instructions from staff to the active crew. */
  notes: string | null;
  updatedAt: Timestamp;
  version: number;
}

/** A match with the catalog fields that screens, mail and files display. */
export interface MatchView extends Match {
  competition: Pick<Competition, 'name' | 'season' | 'roles'>;
  homeTeam: Pick<Team, 'name' | 'shortName'>;
  awayTeam: Pick<Team, 'name' | 'shortName'>;
  stadium: Pick<Stadium, 'name' | 'city' | 'address' | 'lat' | 'lng'>;
}

/** The displayed values of a match that the change banner compares. */
export interface MatchSnapshot {
  kickoffAt: Timestamp;
  stadium: string;
  homeTeam: string;
  awayTeam: string;
  competition: string;
  round: string | null;
  notes: string | null;
}

export interface MatchListItem extends MatchView {
  /** Per role, the active assignment or else the latest one. Roles never offered are absent. */
  crew: CrewSlotSummary[];
}

export interface MatchDetail extends MatchView {
  /** Every assignment, ended ones included, oldest first. Absent for referees. */
  assignments?: StaffAssignment[];
}

export interface MatchEditPreview {
  notifiedReferees: { refereeId: string; fullName: string }[];
  warnings: CrewWarning[];
}
