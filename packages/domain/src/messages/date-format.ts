import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { format } from 'date-fns/format';
import { formatDistance } from 'date-fns/formatDistance';
import { getLaterTimestamp, type Timestamp } from '../common/time';
import type { Catalog } from './en';
import { LOCALES, type Language } from './languages';

export type DateFormatName = keyof Catalog['common']['dateFormats'];
export type FormatDate = (instant: Timestamp | Date, formatName: DateFormatName) => string;

/** Returns a formatter for `timeZone`, or for the device's zone when it is omitted. */
export function createDateFormatter(language: Language, timeZone?: string): FormatDate {
  const patterns = LOCALES[language].catalog.common.dateFormats;
  const options = { locale: LOCALES[language].dateLocale };
  return (instant, formatName) =>
    timeZone === undefined
      ? format(instant, patterns[formatName], options)
      : formatInTimeZone(instant, timeZone, patterns[formatName], options);
}

/** Returns a phrase such as "5 minutes ago" for a past `instant`, which `now` may lag behind. */
export function formatRelativeTime(instant: Timestamp, now: Timestamp, language: Language): string {
  return formatDistance(instant, getLaterTimestamp(instant, now), {
    locale: LOCALES[language].dateLocale,
    addSuffix: true,
  });
}
