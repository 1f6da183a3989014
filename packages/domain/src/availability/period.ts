import { uniq } from 'es-toolkit/array';
import { createFieldError } from '../common/errors';
import type { Timestamp } from '../common/time';
import { getLocalDate } from './local-date';
import type { AvailabilityBlockInput } from './schemas';
import type { UnavailablePeriod } from './types';

function assertValidTimes({ startTime, endTime }: UnavailablePeriod): void {
  if (startTime === null && endTime === null) return;
  if (startTime === null) throw createFieldError('startTime', 'required');
  if (endTime === null) throw createFieldError('endTime', 'required');
  if (startTime === endTime) throw createFieldError('endTime', 'sameTimes');
}

function assertValidDates(period: UnavailablePeriod, now: Timestamp): void {
  const { startDate, endDate, timeZone } = period;
  if (endDate === null) return;
  if (endDate < startDate) throw createFieldError('endDate', 'endBeforeStart');
  if (endDate < getLocalDate(now, timeZone)) {
    throw createFieldError(endDate === startDate ? 'startDate' : 'endDate', 'periodInPast');
  }
}

/** Applies the defaults to `input`, and throws `invalid` if its fields contradict each other. */
export function buildPeriod(
  input: AvailabilityBlockInput,
  defaultTimeZone: string,
  now: Timestamp,
): UnavailablePeriod {
  const defaultEndDate = input.weekdays ? null : input.startDate;
  const period: UnavailablePeriod = {
    startDate: input.startDate,
    endDate: input.endDate === undefined ? defaultEndDate : input.endDate,
    weekdays: input.weekdays ? uniq(input.weekdays).sort() : null,
    startTime: input.startTime ?? null,
    endTime: input.endTime ?? null,
    timeZone: input.timeZone ?? defaultTimeZone,
  };
  assertValidTimes(period);
  assertValidDates(period, now);
  return period;
}

/** Copies the period fields of `block`, which excludes its personal note. */
export function toPeriod(block: UnavailablePeriod): UnavailablePeriod {
  const { startDate, endDate, weekdays, startTime, endTime, timeZone } = block;
  return { startDate, endDate, weekdays, startTime, endTime, timeZone };
}
