import type { Assignment } from '../assignments/types';
import type { Timestamp } from '../common/time';
import type { MatchView } from '../matches/types';

/**
 * Wall-clock time at which a referee cannot work. One shape covers a day (`endDate` equals
 * `startDate`), a range of days, some hours of those days, and a weekly repeat.
 */
export interface UnavailablePeriod {
  /** `yyyy-MM-dd`. */
  startDate: string;
  /** Inclusive. Null means until further notice. */
  endDate: string | null;
  /** ISO weekdays, from 1 (Monday) to 7 (Sunday). Null means every day. */
  weekdays: number[] | null;
  /** `HH:mm`. Both times are null for whole days. */
  startTime: string | null;
  /** Exclusive. A time before `startTime` is on the next day. */
  endTime: string | null;
  timeZone: string;
}

export interface AvailabilityBlock extends UnavailablePeriod {
  id: string;
  refereeId: string;
  /** For the referee and staff. */
  note: string | null;
  /** The referee, or the staff member who entered it for them. */
  createdBy: string;
  createdAt: Timestamp;
}

/** A pending or accepted assignment on an upcoming match that a block overlaps. */
export interface CoveredAssignment extends Pick<
  Assignment,
  'id' | 'role' | 'status' | 'releaseRequest'
> {
  match: MatchView;
}

export interface AvailabilityBlockView extends AvailabilityBlock {
  /** In kick-off order. A block never withdraws them; the referee declines or asks for release. */
  coveredAssignments: CoveredAssignment[];
}
