import type { CrewRole } from '@centrespot/domain/assignments/types';
import type { AvailabilityBlock } from '@centrespot/domain/availability/types';
import type { Draft, DraftKey } from '@centrespot/domain/board/types';
import type { Timestamp } from '@centrespot/domain/common/time';
import type { Booking } from '@centrespot/domain/eligibility/clash';
import type { RefereePeriod } from '@centrespot/domain/eligibility/schedules';
import type { Fixture, OpenDraft, RefereeProfile } from '@centrespot/domain/fairness/season';
import type { ProposalRecord } from '@centrespot/domain/proposals/types';
import type { UserRecord } from '@centrespot/domain/users/types';

export interface AvailabilityFilter {
  ids?: readonly string[];
  refereeIds?: readonly string[];
  /** Inclusive. A block without an end matches. */
  endDateFrom?: string;
  /** Exclusive. A block without an end does not match. */
  endDateBefore?: string;
}

/** A referee's lock covers their blocks. */
export interface AvailabilityRepository {
  /** Ordered by `startDate`. */
  list(filter: AvailabilityFilter): Promise<AvailabilityBlock[]>;
  save(blocks: readonly AvailabilityBlock[]): Promise<void>;
  delete(filter: AvailabilityFilter): Promise<void>;
}

export interface DraftFilter {
  matchIds?: readonly string[];
  keys?: readonly DraftKey[];
  proposalId?: string;
  /** Exclusive. */
  kickoffBefore?: Timestamp;
}

export interface DraftRepository {
  /** One lock for all drafts, held until the transaction ends. It precedes every other lock. */
  lock(): Promise<void>;
  /** In no particular order. */
  list(filter: DraftFilter): Promise<Draft[]>;
  /** The drafts on scheduled matches after `now` whose role has no active assignment. */
  listOpen(now: Timestamp): Promise<OpenDraft[]>;
  save(drafts: readonly Draft[]): Promise<void>;
  /** Returns the number of deleted drafts. */
  delete(filter: DraftFilter): Promise<number>;
}

export interface ProposalRepository {
  get(id: string): Promise<ProposalRecord | undefined>;
  lock(id: string): Promise<ProposalRecord | undefined>;
  /** The id of the most recently inserted proposal that includes any of `matchIds`. */
  findLatestId(matchIds: readonly string[]): Promise<string | undefined>;
  save(proposal: ProposalRecord): Promise<void>;
  deleteCreatedBefore(createdAt: Timestamp): Promise<void>;
}

export interface LoadCount {
  refereeId: string;
  role: CrewRole;
  matchCount: number;
  /** The earliest deadline among the counted offers, at which the count changes without a write. */
  earliestRespondBy: Timestamp | null;
}

/** Every bound is inclusive. */
export interface ScheduleFilter {
  refereeIds?: readonly string[];
  kickoffFrom: Timestamp;
  kickoffUntil: Timestamp;
  /** With `dateUntil`, the range of dates that a block must overlap. */
  dateFrom: string;
  dateUntil: string;
}

export interface ScheduleRows {
  /** Ordered by kick-off. */
  bookings: Booking[];
  /** Ordered by `startDate`. */
  blocks: RefereePeriod[];
}

/** Narrow reads for views over a whole season. Only assignments active at `now` count. */
export interface RosterRepository {
  /** Every referee, active or not, in the order of `UserRepository.list`. */
  listReferees(): Promise<RefereeProfile[]>;
  listSyncVersions(): Promise<Pick<UserRecord, 'id' | 'syncVersion'>[]>;
  /** The number of users plus the sum of their sync versions, which every change raises. */
  getRevision(): Promise<number>;
  countLoads(
    filter: { seasons: readonly number[]; refereeIds?: readonly string[] },
    now: Timestamp,
  ): Promise<LoadCount[]>;
  readSchedules(filter: ScheduleFilter, now: Timestamp): Promise<ScheduleRows>;
  /** Ordered by kick-off and id, each crew in no particular order. */
  listFixtures(
    filter: { competitionId?: string; seasons?: readonly number[]; teamIds?: readonly string[] },
    now: Timestamp,
  ): Promise<Fixture[]>;
}

export interface RoundRepositories {
  availability: AvailabilityRepository;
  drafts: DraftRepository;
  proposals: ProposalRepository;
  roster: RosterRepository;
}
