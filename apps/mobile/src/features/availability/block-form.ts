import { buildPeriod } from '@centrespot/domain/availability/period';
import {
  availabilityBlockSchema,
  type AvailabilityBlockInput,
} from '@centrespot/domain/availability/schemas';
import type { AvailabilityBlock, UnavailablePeriod } from '@centrespot/domain/availability/types';
import { DomainError } from '@centrespot/domain/common/errors';
import type { Timestamp } from '@centrespot/domain/common/time';
import { parseInput, type ValidationResult } from '@centrespot/domain/common/validation';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

export const BLOCK_KINDS = ['day', 'range', 'weekly'] as const;
type BlockKind = (typeof BLOCK_KINDS)[number];

/** A hidden field keeps its value, so that switching `kind` or `isAllDay` back loses nothing. */
export interface BlockFormValues {
  kind: BlockKind;
  startDate: string;
  rangeEndDate: string;
  weeklyEndDate: string;
  weekdays: number[];
  isAllDay: boolean;
  startTime: string;
  endTime: string;
  note: string;
}

export type BlockBody = UnavailablePeriod & Pick<AvailabilityBlockInput, 'note'>;

export function createBlockFormValues(dayKey: string): BlockFormValues {
  return {
    kind: 'day',
    startDate: dayKey,
    rangeEndDate: dayKey,
    weeklyEndDate: '',
    weekdays: [getISODay(parseISO(dayKey))],
    isAllDay: true,
    startTime: '09:00',
    endTime: '17:00',
    note: '',
  };
}

function getBlockKind({ startDate, endDate, weekdays }: UnavailablePeriod): BlockKind {
  if (weekdays !== null) return 'weekly';
  return endDate === startDate ? 'day' : 'range';
}

export function toBlockFormValues(block: AvailabilityBlock): BlockFormValues {
  const defaults = createBlockFormValues(block.startDate);
  const kind = getBlockKind(block);
  return {
    kind,
    startDate: block.startDate,
    rangeEndDate: block.endDate ?? '',
    weeklyEndDate: kind === 'day' ? '' : (block.endDate ?? ''),
    weekdays: block.weekdays ?? defaults.weekdays,
    isAllDay: block.startTime === null,
    startTime: block.startTime ?? defaults.startTime,
    endTime: block.endTime ?? defaults.endTime,
    note: block.note ?? '',
  };
}

function toBlockInput(values: BlockFormValues): AvailabilityBlockInput {
  const { kind, startDate, weekdays, isAllDay, startTime, endTime, note } = values;
  const endDates = { day: startDate, range: values.rangeEndDate, weekly: values.weeklyEndDate };
  return {
    startDate,
    endDate: endDates[kind],
    weekdays: kind === 'weekly' ? weekdays : null,
    startTime: isAllDay ? null : startTime,
    endTime: isAllDay ? null : endTime,
    note,
  };
}

/** Applies the server's schema and rules to the visible fields. Errors are keyed by form field. */
export function validateBlockForm(
  values: BlockFormValues,
  timeZone: string,
  now: Timestamp,
): ValidationResult<BlockBody> {
  // The server would read two empty times as the whole day.
  if (!values.isAllDay && values.startTime === '') {
    return { isValid: false, fields: { startTime: { key: 'required' } } };
  }
  try {
    const input = parseInput(availabilityBlockSchema, toBlockInput(values));
    return { isValid: true, value: { ...buildPeriod(input, timeZone, now), note: input.note } };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    const { endDate, ...fields } = error.details.fields ?? {};
    if (endDate) fields[values.kind === 'weekly' ? 'weeklyEndDate' : 'rangeEndDate'] = endDate;
    return { isValid: false, fields };
  }
}
