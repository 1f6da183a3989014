import { appliesOnDate } from '@centrespot/domain/availability/coverage';
import type { AvailabilityBlockView } from '@centrespot/domain/availability/types';
import { getDayKey } from '@centrespot/domain/calendar/events';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

export type DayState = 'past' | 'available' | 'partlyBlocked' | 'blocked';

export interface Schedule {
  blocks: AvailabilityBlockView[];
  /** One for each held assignment. */
  matchDayKeys: string[];
  todayKey: string;
}

export interface AvailabilityDay {
  key: string;
  date: Date;
  state: DayState;
  blocks: AvailabilityBlockView[];
  matchCount: number;
  isToday: boolean;
}

function getBlockedState(blocks: AvailabilityBlockView[]): DayState {
  if (blocks.length === 0) return 'available';
  return blocks.some(({ startTime }) => startTime === null) ? 'blocked' : 'partlyBlocked';
}

export function buildAvailabilityDay(
  { blocks, matchDayKeys, todayKey }: Schedule,
  date: Date,
): AvailabilityDay {
  const key = getDayKey(date);
  const dayBlocks = blocks.filter((block) => appliesOnDate(block, key));
  return {
    key,
    date,
    state: key < todayKey ? 'past' : getBlockedState(dayBlocks),
    blocks: dayBlocks,
    matchCount: matchDayKeys.filter((matchDayKey) => matchDayKey === key).length,
    isToday: key === todayKey,
  };
}

/** Counts the wholly or partly blocked days of `month`, from today on. */
export function countBlockedDays(schedule: Schedule, month: Date): number {
  return eachDayOfInterval({ start: startOfMonth(month), end: endOfMonth(month) })
    .map((date) => buildAvailabilityDay(schedule, date))
    .filter(({ state }) => state === 'blocked' || state === 'partlyBlocked').length;
}
