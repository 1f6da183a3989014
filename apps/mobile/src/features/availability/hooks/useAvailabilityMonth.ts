import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import type { AvailabilityBlockView } from '@centrespot/domain/availability/types';
import { getDayKey } from '@centrespot/domain/calendar/events';
import { addMonths } from 'date-fns/addMonths';
import { isSameMonth } from 'date-fns/isSameMonth';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { useMemo, useState } from 'react';
import { useServerNow } from '@/shared/sync/useServerNow';
import { buildAvailabilityDay, type AvailabilityDay, type Schedule } from '../availability-days';

export interface AvailabilityMonth {
  schedule: Schedule;
  selectedDay: AvailabilityDay;
  pageIndex: number;
  hasPreviousMonth: boolean;
  /** Returns the day that is selected after a step of `monthOffset`. */
  getSelectedKeyAt: (monthOffset: number) => string;
  selectDay: (dayKey: string) => void;
  stepMonth: (direction: -1 | 1) => void;
}

export function useAvailabilityMonth(
  blocks: AvailabilityBlockView[],
  heldAssignments: RefereeAssignment[],
): AvailabilityMonth {
  const todayKey = getDayKey(useServerNow());
  const [chosenKey, selectDay] = useState(todayKey);
  const [pageIndex, setPageIndex] = useState(0);
  const schedule = useMemo(() => {
    const matchDayKeys = heldAssignments.map(({ match }) => getDayKey(match.kickoffAt));
    return { blocks, matchDayKeys, todayKey };
  }, [blocks, heldAssignments, todayKey]);
  const today = parseISO(todayKey);
  // A past day cannot be blocked, so it is never selected.
  const selectedDate = max([parseISO(chosenKey), today]);

  function getSelectedKeyAt(monthOffset: number): string {
    return getDayKey(max([addMonths(selectedDate, monthOffset), today]));
  }

  function stepMonth(direction: -1 | 1): void {
    selectDay(getSelectedKeyAt(direction));
    setPageIndex(pageIndex + direction);
  }

  return {
    schedule,
    selectedDay: buildAvailabilityDay(schedule, selectedDate),
    pageIndex,
    hasPreviousMonth: !isSameMonth(selectedDate, today),
    getSelectedKeyAt,
    selectDay,
    stepMonth,
  };
}
