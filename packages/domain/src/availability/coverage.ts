import { memoize } from 'es-toolkit/function';
import { DAY_MINUTES, type Timestamp } from '../common/time';
import { formatLocalDateTime } from '../common/time-zone';
import { getShiftedDate } from './local-date';
import type { UnavailablePeriod } from './types';

/** How long after kick-off a match needs its officials. */
const MATCH_MINUTES = 120;

/**
 * A period can cover a match only if its dates are within this many days of the kick-off's UTC
 * date: one for the time zone, and one for hours that run past midnight.
 */
export const COVERAGE_MARGIN_DAYS = 2;

interface LocalDay {
  date: string;
  weekday: number;
  /** Minutes from the start of this day to kick-off. Negative on the day after. */
  kickoffMinute: number;
}

function toMinute(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** Lists the day of `kickoffAt` and both neighbours, as a match or a period can span midnight. */
function listLocalDays(kickoffAt: Timestamp, timeZone: string): LocalDay[] {
  const localKickoff = formatLocalDateTime(kickoffAt, timeZone);
  return [-1, 0, 1].map((dayOffset) => {
    const date = getShiftedDate(`${localKickoff}Z`, dayOffset);
    return {
      date,
      weekday: getWeekday(date),
      kickoffMinute: toMinute(localKickoff.slice(-5)) - dayOffset * DAY_MINUTES,
    };
  });
}

/** Whether `period` starts on the `yyyy-MM-dd` day `date`, whatever its hours. */
export function appliesOnDate(
  { startDate, endDate, weekdays }: UnavailablePeriod,
  date: string,
  weekday = getWeekday(date),
): boolean {
  const isInRange = date >= startDate && (endDate === null || date <= endDate);
  return isInRange && (weekdays === null || weekdays.includes(weekday));
}

function overlapsOnDay(period: UnavailablePeriod, day: LocalDay): boolean {
  if (!appliesOnDate(period, day.date, day.weekday)) return false;
  const { startTime, endTime } = period;
  const startMinute = startTime === null ? 0 : toMinute(startTime);
  const endMinuteOfDay = endTime === null ? 0 : toMinute(endTime);
  const endMinute = endMinuteOfDay > startMinute ? endMinuteOfDay : endMinuteOfDay + DAY_MINUTES;
  return startMinute < day.kickoffMinute + MATCH_MINUTES && day.kickoffMinute < endMinute;
}

export type CoveragePredicate = (period: UnavailablePeriod) => boolean;

/**
 * Returns a predicate for the periods that overlap a match at `kickoffAt`. It converts the
 * kick-off once per time zone, because a proposal tests thousands of periods against each match.
 */
export function createCoveragePredicate(kickoffAt: Timestamp): CoveragePredicate {
  const getLocalDays = memoize((timeZone: string) => listLocalDays(kickoffAt, timeZone));
  return (period) => getLocalDays(period.timeZone).some((day) => overlapsOnDay(period, day));
}
