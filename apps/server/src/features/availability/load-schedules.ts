import { COVERAGE_MARGIN_DAYS } from '@centrespot/domain/availability/coverage';
import { getShiftedDate } from '@centrespot/domain/availability/local-date';
import {
  addDuration,
  getEarlierTimestamp,
  getLaterTimestamp,
  type Timestamp,
} from '@centrespot/domain/common/time';
import { CLASH_WINDOW_MS, type Booking } from '@centrespot/domain/eligibility/clash';
import { buildSchedules, type Schedules } from '@centrespot/domain/eligibility/schedules';
import type { SystemContext } from '../../services';

interface ScheduleRequest {
  /** Those of the matches to be judged. */
  kickoffs: readonly Timestamp[];
  /** The default is every referee. */
  refereeIds?: readonly string[];
  /** How far from `kickoffs` bookings are needed. The default is the clash window. */
  marginMs?: number;
  /** Drafts, or assignments that are not stored yet. */
  extraBookings?: readonly Booking[];
  /** The matches whose stored assignments `extraBookings` supersedes. */
  supersededMatchIds?: ReadonlySet<string>;
}

/** Reads the bookings and availability blocks that matter to matches at `kickoffs`. */
export async function loadSchedules(
  { store, now }: SystemContext,
  {
    kickoffs,
    refereeIds,
    marginMs = CLASH_WINDOW_MS,
    extraBookings = [],
    supersededMatchIds,
  }: ScheduleRequest,
): Promise<Schedules> {
  if (kickoffs.length === 0) return new Map();
  const firstKickoffAt = kickoffs.reduce(getEarlierTimestamp);
  const lastKickoffAt = kickoffs.reduce(getLaterTimestamp);
  const kickoffFrom = addDuration(firstKickoffAt, -marginMs);
  const kickoffUntil = addDuration(lastKickoffAt, marginMs);
  const dateFrom = getShiftedDate(firstKickoffAt, -COVERAGE_MARGIN_DAYS);
  const dateUntil = getShiftedDate(lastKickoffAt, COVERAGE_MARGIN_DAYS);

  const { bookings: storedBookings, blocks } = await store.roster.readSchedules(
    { refereeIds, kickoffFrom, kickoffUntil, dateFrom, dateUntil },
    now,
  );
  const refereeIdSet = refereeIds && new Set(refereeIds);
  const isRequested = ({ refereeId, kickoffAt }: Booking): boolean =>
    (refereeIdSet?.has(refereeId) ?? true) && kickoffAt >= kickoffFrom && kickoffAt <= kickoffUntil;
  return buildSchedules(
    [
      ...storedBookings.filter(({ matchId }) => !supersededMatchIds?.has(matchId)),
      ...extraBookings.filter(isRequested),
    ],
    blocks,
  );
}
