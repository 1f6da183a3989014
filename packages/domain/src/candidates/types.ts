import type { CrewRole } from '../assignments/types';
import type { Timestamp } from '../common/time';
import type { EligibilityProblem } from '../eligibility/types';
import type { Load } from '../fairness/role-groups';
import type { User } from '../users/types';

/** A referee's other matches of the season with one team, in any role. */
export interface TeamFacts {
  matchCount: number;
  /** The latest of them before this match. */
  lastKickoffAt: Timestamp | null;
  /** Whether the referee has the team's previous or next match. */
  isConsecutive: boolean;
}

/** Counts cover active assignments and drafts in every competition of the match's season. */
export interface CandidateFacts {
  seasonLoad: Load;
  homeTeam: TeamFacts;
  awayTeam: TeamFacts;
  /** Whole kilometres in a straight line. Null if the home or the stadium has no location. */
  distanceKm: number | null;
}

export interface NearbyMatch {
  matchId: string;
  kickoffAt: Timestamp;
  role: CrewRole;
  isDraft: boolean;
  /** Whether it is on the same day, in the association's time zone. */
  isSameDay: boolean;
  homeTeam: string;
  awayTeam: string;
}

export interface Candidate extends Pick<User, 'id' | 'fullName' | 'category' | 'active'> {
  facts: CandidateFacts;
  /** Empty for an eligible referee. */
  problems: EligibilityProblem[];
  /** The referee's other matches that weekend: within 72 hours, in kick-off order. */
  nearbyMatches: NearbyMatch[];
  /** The referee's place in this match's crew. Nobody can hold two roles. */
  crewSlot: { role: CrewRole; isDraft: boolean } | null;
  /** Whether the referee declined this match or was released from it. */
  hasDeclined: boolean;
}
