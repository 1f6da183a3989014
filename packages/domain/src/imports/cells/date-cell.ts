import { deburr } from 'es-toolkit/string';
import { DAY_MINUTES, DAY_MS, MINUTE_MS, SECOND_MS, toTimestamp } from '../../common/time';
import type { DateOrder } from '../types';
import { findMonth, isDateFillerWord } from './calendar-words';
import { isUndecided } from './text';
import { parseTimeCell, type TimeOfDay } from './time-cell';

export interface DateCell {
  /** The date as `yyyy-MM-dd` under each order, or null where the calendar lacks it. */
  dateByOrder: Record<DateOrder, string | null>;
  time?: TimeOfDay;
  /** The year of `dateByOrder` is a placeholder. */
  lacksYear?: boolean;
}

const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
/** Serial days from 1982 to 2119. */
const SERIAL_PATTERN = /^[3-7]\d{4}([.,]\d+)?$/;
/** Unix time in seconds or milliseconds, from 2001 to 2065. */
const UNIX_TIME_PATTERN = /^[12]\d{9}(\d{3})?$/;
/** No date with its time is longer, and the search for the split is quadratic in the length. */
const MAX_TEXT_LENGTH = 80;

function buildDate(yearText: string, month: number, day: number): string | null {
  if (!/^((19|20|21)\d\d|\d\d)$/.test(yearText)) return null;
  const date = new Date(Date.UTC(Number(yearText.padStart(4, '20')), month - 1, day));
  const isRealDate = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isRealDate ? date.toISOString().slice(0, 10) : null;
}

function toFixedDate(date: string | null): DateCell['dateByOrder'] | null {
  return date === null ? null : { dmy: date, mdy: date };
}

function parseDate(text: string): DateCell['dateByOrder'] | null {
  if (text.includes(':')) return null;
  const numbers = text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3').match(/\d+/g) ?? [];
  const words = text.match(/\p{L}+/gu) ?? [];
  const [first = '', second = '', third = ''] = numbers;

  if (numbers.length === 2) {
    // The last one, because "mar" is also a Tuesday.
    const monthWord = words.findLast((word) => findMonth(word) !== undefined) ?? '';
    const month = findMonth(monthWord);
    if (!month || !words.every((word) => word === monthWord || isDateFillerWord(word))) return null;
    // In "March 15.30" the numbers are a time.
    if (/\d\.\d/.test(text)) return null;
    const [day, year] = first.length === 4 ? [second, first] : [first, second];
    return toFixedDate(buildDate(year, month, Number(day)));
  }

  if (numbers.length !== 3 || !words.every(isDateFillerWord)) return null;
  // In "9 mar 15.30" the month is the word, and the year is missing.
  if (/\d.*\p{L}{3}.*\d/u.test(text)) return null;
  if (first.length === 4) return toFixedDate(buildDate(first, Number(second), Number(third)));
  // Likewise, "9/3 15" is a day, a month and an hour.
  if (third.length === 2 && !/\d([./-])\d+\1\d/.test(text)) return null;
  const dmy = buildDate(third, Number(second), Number(first));
  const mdy = buildDate(third, Number(first), Number(second));
  return dmy === null && mdy === null ? null : { dmy, mdy };
}

/** Reads "9 Mar" or "9/3" as a date of a leap year, so that 29 February exists. */
function parseDayAndMonth(text: string): DateCell['dateByOrder'] | null {
  return /\d{3}/.test(text) ? null : parseDate(`${text} 2000`);
}

function splitInstant(instantMs: number, zone?: number): DateCell {
  const minuteCount = Math.round(instantMs / MINUTE_MS);
  const date = toTimestamp(minuteCount * MINUTE_MS).slice(0, 10);
  return {
    dateByOrder: { dmy: date, mdy: date },
    time: { minutes: minuteCount % DAY_MINUTES, zone },
  };
}

function parseDateAndTime(
  dateText: string,
  timeText: string,
  parseDatePart: typeof parseDate,
): DateCell | null {
  const trimmedTimeText = timeText.replace(/^[-–|, ]+|[-–|, ]+$/g, '');
  const time = parseTimeCell(trimmedTimeText) ?? undefined;
  if (!time && !isUndecided(trimmedTimeText)) return null;
  const dateByOrder = parseDatePart(dateText);
  return dateByOrder && { dateByOrder, time };
}

function parseCell(text: string, parseDatePart: typeof parseDate): DateCell | null {
  const plainText = deburr(text.normalize('NFKC'))
    .toLowerCase()
    // With seconds, an ISO 8601 offset cannot be taken for the end of a period.
    .replace(/(?<=\d)t(\d\d:\d\d)(?=-)/, ' $1:00')
    .replace(/(?<=\d)t(?=\d)/, ' ');
  if (plainText.length > MAX_TEXT_LENGTH || !/\d/.test(plainText)) return null;
  if (SERIAL_PATTERN.test(plainText)) {
    return splitInstant(SERIAL_EPOCH_MS + Number(plainText.replace(',', '.')) * DAY_MS);
  }
  if (UNIX_TIME_PATTERN.test(plainText)) {
    return splitInstant(Number(plainText.slice(0, 10)) * SECOND_MS, 0);
  }

  for (const { index } of plainText.matchAll(/[ ,]/g)) {
    const [head, tail] = [plainText.slice(0, index), plainText.slice(index + 1)];
    const cell =
      parseDateAndTime(head, tail, parseDatePart) ??
      (head.includes(':') ? parseDateAndTime(tail, head, parseDatePart) : null);
    if (cell) return cell;
  }
  const dateByOrder = parseDatePart(plainText);
  return dateByOrder && { dateByOrder };
}

/** Reads a date with an optional time. Returns null unless all of `text` is understood. */
export function parseDateCell(text: string): DateCell | null {
  return parseCell(text, parseDate);
}

/** Excel displays a typed "9/3" as "09-Mar", and saves that text in a CSV file. */
export function parseYearlessDateCell(text: string): DateCell | null {
  const cell = parseCell(text, parseDayAndMonth);
  return cell && { ...cell, lacksYear: true };
}
