import { DAY_MINUTES } from '../../common/time';
import { parseZone, type Zone } from './zone-text';

export interface TimeOfDay {
  /** Minutes since midnight. */
  minutes: number;
  /** The time in brackets of `20:00 (21:00)`. */
  secondMinutes?: number;
  zone?: Zone;
}

const PREFIX_PATTERN = /^(?:at|um|a las|as|a|ore|om|klo?\.?|godz\.?|ko|@) ?/;
const CLOCK_PATTERN =
  /^(\d{1,2})(?: ?[:.,hu] ?(\d\d)(?:[:.]\d\d(?:[.,]\d+)?)?|(\d\d))? ?(?:([ap])\.? ?m\b\.?|(uhr|uur|hrs?|hs?)\b\.?)?/;
/** Below this, a bare hour such as "3" may mean the afternoon. */
const MIN_BARE_HOUR = 10;

function parseClock(text: string): { minutes: number; remainder: string } | null {
  const match = CLOCK_PATTERN.exec(text.replace(/^\d{3}$/, '0$&'));
  if (!match) return null;
  const [clockText, hourText, separatedMinute, joinedMinute, meridiem, unit] = match;
  const minuteText = separatedMinute ?? joinedMinute;
  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  if (hour > 23 || minute > 59) return null;
  if (minuteText === undefined && !meridiem && !unit && hour < MIN_BARE_HOUR) return null;
  if (meridiem === 'a' && hour > 12) return null;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return { minutes: hourOfDay * 60 + minute, remainder: text.slice(clockText.length).trim() };
}

/** Reads a spreadsheet's fraction of a day. "0.30" is 00:30, because no match starts at 07:12. */
function parseDayFraction(text: string): number | null {
  if (!/^0?[.,]\d+$/.test(text)) return null;
  const minutes = Math.round(Number(text.replace(',', '.')) * DAY_MINUTES);
  const isClockTime = /^0[.,][0-5]\d$/.test(text) && minutes % 5 !== 0;
  return isClockTime || minutes >= DAY_MINUTES ? null : minutes;
}

/** Reads a time of day in 12- or 24-hour form. Returns null unless all of `text` is understood. */
export function parseTimeCell(text: string): TimeOfDay | null {
  const plainText = text.normalize('NFKC').toLowerCase().replace(PREFIX_PATTERN, '');
  const fractionMinutes = parseDayFraction(plainText);
  if (fractionMinutes !== null) return { minutes: fractionMinutes };

  // A spreadsheet stores a typed 15.30 as 15.3. "15.5" stays unread: it may mean half past.
  const clock = parseClock(plainText.replace(/^\d{1,2}[.,][0-4]$/, '$&0'));
  if (!clock) return null;
  const { minutes, remainder } = clock;
  if (/^(k\.?o\.?)?$/.test(remainder)) return { minutes };

  const suffix = remainder.replace(/^\((.*)\)$/, '$1');
  const secondClock = suffix === remainder ? null : parseClock(suffix);
  if (secondClock?.remainder === '') return { minutes, secondMinutes: secondClock.minutes };

  // "10:00-12:00" is a period, whereas "10:00:00-12:00" and "15:00-05:00" carry an offset.
  const endClock = /^[-–]/.test(remainder) ? parseClock(remainder.slice(1).trim()) : null;
  const hasSeconds = /^\d+:\d\d:\d\d/.test(plainText);
  if (endClock?.remainder === '' && endClock.minutes > minutes && !hasSeconds) {
    // In "2:00-4:00 pm" the start takes its half of the day from the end.
    const isStartAmbiguous = endClock.minutes - minutes > DAY_MINUTES / 2;
    return isStartAmbiguous ? null : { minutes };
  }
  const zone = parseZone(suffix);
  // "12-1" is a score and "11:00-1:00" a period on the 12-hour clock.
  const isFalseOffset = /^[-+]/.test(remainder) && !/:.*[-+]\d\d/.test(plainText);
  return zone === null || isFalseOffset ? null : { minutes, zone };
}
