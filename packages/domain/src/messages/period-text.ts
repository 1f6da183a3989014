import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { setISODay } from 'date-fns/setISODay';
import type { UnavailablePeriod } from '../availability/types';
import type { FormatDate } from './date-format';
import { formatList } from './list-format';
import type { Translate } from './translator';

// A period's dates are wall-clock dates, so `formatDate` must be for the device's time zone.

export function formatPeriodDates(
  { startDate, endDate }: UnavailablePeriod,
  t: Translate,
  formatDate: FormatDate,
): string {
  const firstDate = parseISO(startDate);
  const first = formatDate(firstDate, 'shortDate');
  if (endDate === null) return t('availability.period.openRange', { first });
  if (endDate === startDate) return first;
  const lastDate = parseISO(endDate);
  const last = formatDate(lastDate, isSameYear(firstDate, lastDate) ? 'shortDate' : 'date');
  return t('availability.period.range', { first, last });
}

/** Returns the weekdays of a weekly period, and the dates of any other. */
export function formatPeriodDays(
  period: UnavailablePeriod,
  t: Translate,
  formatDate: FormatDate,
): string {
  const { startDate, weekdays } = period;
  if (weekdays === null) return formatPeriodDates(period, t, formatDate);
  const formatName = weekdays.length === 1 ? 'weekday' : 'shortWeekday';
  const names = weekdays.map((day) => formatDate(setISODay(parseISO(startDate), day), formatName));
  return t('availability.period.weekly', { weekdays: formatList(names, t) });
}

/** Returns null for a period of whole days. */
export function formatPeriodHours(
  { startTime, endTime }: UnavailablePeriod,
  t: Translate,
): string | null {
  return startTime === null ? null : t('availability.period.hours', { startTime, endTime });
}

export function formatPeriod(
  period: UnavailablePeriod,
  t: Translate,
  formatDate: FormatDate,
): string {
  const days = formatPeriodDays(period, t, formatDate);
  const hours = formatPeriodHours(period, t);
  return hours === null ? days : t('availability.period.daysAndHours', { days, hours });
}
