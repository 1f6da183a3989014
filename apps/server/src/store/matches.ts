import type { CrewRow } from '@centrespot/domain/assignments/types';
import type { Timestamp } from '@centrespot/domain/common/time';
import type { Match, MatchStatus, MatchView } from '@centrespot/domain/matches/types';
import type { PageFilter } from './filters';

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

export interface SerialisedMatchItem extends Pick<Match, 'id' | 'kickoffAt' | 'status'> {
  /** The earliest `respondBy` among the assignments that are stored as pending. */
  earliestDeadline: Timestamp | null;
  /** The JSON of a `MatchListItem` with the stored statuses. */
  json: string;
}

export interface MatchRepository {
  list(filter: MatchFilter): Promise<Match[]>;
  listViews(filter: MatchFilter): Promise<MatchView[]>;
  listWithCrews(filter: MatchFilter): Promise<MatchWithCrew[]>;
  listSerialisedItems(filter: MatchFilter): Promise<SerialisedMatchItem[]>;
  /** Locks the matches in id order until the transaction ends, and returns them. */
  lock(ids: readonly string[]): Promise<Match[]>;
  save(matches: readonly Match[]): Promise<void>;
}
