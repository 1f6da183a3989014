import { groupBy, union } from 'es-toolkit/array';
import { toPeriod } from '../availability/period';
import type { UnavailablePeriod } from '../availability/types';
import type { Booking } from './clash';
import { EMPTY_SCHEDULE, type Schedule } from './judge';

/** Schedules by referee id. A referee with no booking and no block is absent. */
export type Schedules = ReadonlyMap<string, Schedule>;

export interface RefereePeriod extends UnavailablePeriod {
  refereeId: string;
}

export function buildSchedules(
  bookings: readonly Booking[],
  blocks: readonly RefereePeriod[],
): Schedules {
  const bookingsByRefereeId = groupBy(bookings, ({ refereeId }) => refereeId);
  const blocksByRefereeId = groupBy(blocks, ({ refereeId }) => refereeId);
  const refereeIds = union(Object.keys(bookingsByRefereeId), Object.keys(blocksByRefereeId));
  return new Map(
    refereeIds.map((id) => [
      id,
      {
        bookings: bookingsByRefereeId[id] ?? [],
        blocks: blocksByRefereeId[id]?.map(toPeriod) ?? [],
      },
    ]),
  );
}

export function getSchedule(schedules: Schedules, refereeId: string): Schedule {
  return schedules.get(refereeId) ?? EMPTY_SCHEDULE;
}
