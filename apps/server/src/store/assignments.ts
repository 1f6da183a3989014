import type {
  Assignment,
  AssignmentRecord,
  AssignmentStatus,
  CrewmateRow,
} from '@centrespot/domain/assignments/types';
import type { Timestamp } from '@centrespot/domain/common/time';
import type { MatchView } from '@centrespot/domain/matches/types';

export interface AssignmentFilter {
  ids?: readonly string[];
  matchIds?: readonly string[];
  refereeIds?: readonly string[];
  /** Stored statuses. An overdue offer is stored as pending until its match is next written. */
  statuses?: readonly AssignmentStatus[];
  /** Inclusive. */
  kickoffFrom?: Timestamp;
  /** Inclusive. */
  kickoffUntil?: Timestamp;
  /** Matches the pending assignments whose `respondBy` or `nudgeAt` is at or before this. */
  dueAt?: Timestamp;
  limit?: number;
}

export interface AssignmentWithMatch extends Assignment {
  match: MatchView;
  /** The match's assignments that are active at `now`, in no particular order. */
  crewRows: CrewmateRow[];
}

export interface AssignmentRepository {
  /** Ordered by `creationIndex`, so the assignments of one match are in creation order. */
  list(filter: AssignmentFilter): Promise<AssignmentRecord[]>;
  /** In no particular order. */
  listWithMatches(
    filter: Omit<AssignmentFilter, 'limit'>,
    now: Timestamp,
  ): Promise<AssignmentWithMatch[]>;
  /** Writes in array order, so a withdrawal must precede the assignment that replaces it. */
  save(assignments: readonly AssignmentRecord[]): Promise<void>;
}
