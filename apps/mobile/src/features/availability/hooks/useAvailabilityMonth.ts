import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { appliesOnDate } from '@centrespot/domain/availability/coverage';
import type { AvailabilityBlockView } from '@centrespot/domain/availability/types';
import { getDayKey } from '@centrespot/domain/calendar/events';
import { listVisibleDays, shiftPeriod } from '@centrespot/domain/calendar/period';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useWeekStart } from '@/shared/i18n/useWeekStart';
import { useServerNow } from '@/shared/sync/useServerNow';

export type DayState = 'past' | 'available' | 'partlyBlocked' | 'blocked';

export interface AvailabilityDay {
  key: string;
  date: Date;
  state: DayState;
  blocks: AvailabilityBlockView[];
  matchCount: number;
  isToday: boolean;
  /** False for the days that pad the month to whole weeks. */
  isInMonth: boolean;
}

export interface AvailabilityMonth {
  days: AvailabilityDay[];
  selectedDay: AvailabilityDay;
  hasPreviousMonth: boolean;
  selectDay: (dayKey: string) => void;
  stepMonth: (direction: -1 | 1) => void;
}

function getBlockedState(blocks: AvailabilityBlockView[]): DayState {
  if (blocks.length === 0) return 'available';
  return blocks.some(({ startTime }) => startTime === null) ? 'blocked' : 'partlyBlocked';
}

export function useAvailabilityMonth(
  blocks: AvailabilityBlockView[],
  heldAssignments: RefereeAssignment[],
): AvailabilityMonth {
  const weekStart = useWeekStart();
  const now = useServerNow();
  const todayKey = getDayKey(now);
  const [chosenKey, selectDay] = useState(todayKey);
  // A past day cannot be blocked, so it is never selected.
  const selectedDate = parseISO(chosenKey < todayKey ? todayKey : chosenKey);
  const matchDayKeys = heldAssignments.map(({ match }) => getDayKey(match.kickoffAt));

  function buildDay(date: Date): AvailabilityDay {
    const key = getDayKey(date);
    const dayBlocks = blocks.filter((block) => appliesOnDate(block, key));
    return {
      key,
      date,
      state: key < todayKey ? 'past' : getBlockedState(dayBlocks),
      blocks: dayBlocks,
      matchCount: matchDayKeys.filter((matchDayKey) => matchDayKey === key).length,
      isToday: key === todayKey,
      isInMonth: isSameMonth(date, selectedDate),
    };
  }

  return {
    days: listVisibleDays('month', selectedDate, weekStart).map(buildDay),
    selectedDay: buildDay(selectedDate),
    hasPreviousMonth: !isSameMonth(selectedDate, now),
    selectDay,
    stepMonth: (direction) => selectDay(getDayKey(shiftPeriod('month', selectedDate, direction))),
  };
}
