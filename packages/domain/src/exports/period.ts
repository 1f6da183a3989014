import { getLocalDate, getShiftedDate } from '../availability/local-date';
import { addDuration, type Timestamp } from '../common/time';
import { parseLocalDateTime } from '../common/time-zone';

/** The first and the last day of a period as `yyyy-MM-dd`. An empty one leaves that end open. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

function getDayStart(day: string, timeZone: string): Timestamp | undefined {
  // Some zones change their clocks at midnight, so that the day starts at 01:00.
  return (
    parseLocalDateTime(`${day}T00:00`, timeZone) ??
    parseLocalDateTime(`${day}T01:00`, timeZone) ??
    undefined
  );
}

/** Returns the kick-off bounds of a match filter: `from` is inclusive and `to` exclusive. */
export function toKickoffBounds(
  { firstDay, lastDay }: DayRange,
  timeZone: string,
): { from?: Timestamp; to?: Timestamp } {
  return {
    from: firstDay ? getDayStart(firstDay, timeZone) : undefined,
    to: lastDay ? getDayStart(getShiftedDate(lastDay, 1), timeZone) : undefined,
  };
}

export function toDayRange(
  { from, to }: { from?: Timestamp; to?: Timestamp },
  timeZone: string,
): DayRange {
  return {
    firstDay: from ? getLocalDate(from, timeZone) : '',
    lastDay: to ? getLocalDate(addDuration(to, -1), timeZone) : '',
  };
}

export const PERIOD_PRESETS = ['allDates', 'nextSevenDays', 'thisMonth', 'lastMonth'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

function getMonthRange(day: string): DayRange {
  const firstDay = `${day.slice(0, 7)}-01`;
  return {
    firstDay,
    lastDay: getShiftedDate(`${getShiftedDate(firstDay, 31).slice(0, 7)}-01`, -1),
  };
}

export function getPresetRange(preset: PeriodPreset, now: Timestamp, timeZone: string): DayRange {
  const today = getLocalDate(now, timeZone);
  switch (preset) {
    case 'allDates':
      return { firstDay: '', lastDay: '' };
    case 'nextSevenDays':
      return { firstDay: today, lastDay: getShiftedDate(today, 6) };
    case 'thisMonth':
      return getMonthRange(today);
    case 'lastMonth':
      return getMonthRange(getShiftedDate(getMonthRange(today).firstDay, -1));
  }
}
