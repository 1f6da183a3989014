import type { CrewRow } from '@centrespot/domain/assignments/types';
import type { Timestamp } from '@centrespot/domain/common/time';
import type { Match, MatchStatus, MatchView } from '@centrespot/domain/matches/types';
import type { LockOptions, PageFilter } from './filters';

export interface MatchFilter extends PageFilter {
  ids?: readonly string[];
  statuses?: readonly MatchStatus[];
  /** Inclusive. */
  kickoffFrom?: Timestamp;
  /** Exclusive. */
  kickoffBefore?: Timestamp;
  competitionId?: string;
  stadiumId?: string;
  /** Matches the home team or the away team. */
  teamIds?: readonly string[];
  round?: string;
  /** The direction of the order by kick-off and id. The default is ascending. */
  order?: 'asc' | 'desc';
}

export interface MatchWithCrew extends MatchView {
  /** Every assignment of the match, ended ones included, in creation order. */
  crew: CrewRow[];
}

export interface MatchRepository {
  list(filter: MatchFilter): Promise<Match[]>;
  listViews(filter: MatchFilter): Promise<MatchView[]>;
  listWithCrews(filter: MatchFilter): Promise<MatchWithCrew[]>;
  /** Locks the matches in id order until the transaction ends, and returns them. */
  lock(ids: readonly string[], options?: LockOptions): Promise<Match[]>;
  /** Locks the match of an assignment until the transaction ends, and returns it. */
  lockByAssignment(assignmentId: string): Promise<Match | undefined>;
  save(matches: readonly Match[]): Promise<void>;
}
