import { formatISO } from 'date-fns/formatISO';
import { groupBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { RefereeAssignment } from '../assignments/types';
import type { Timestamp } from '../common/time';

export const EVENT_DURATION_HOURS = 2;
const DEFAULT_FIRST_HOUR = 11;
const DEFAULT_END_HOUR = 22;

export interface PositionedEvent {
  assignment: RefereeAssignment;
  /** The wall-clock time, such as 15.5 for 15:30. */
  startHour: number;
  /** Overlapping events share the width of their day. */
  columnIndex: number;
  columnCount: number;
}

/** Returns `yyyy-MM-dd` in the device's time zone. */
export function getDayKey(instant: Timestamp | Date): string {
  return formatISO(instant, { representation: 'date' });
}

/** Groups the accepted assignments, completed ones included, by `getDayKey` of their kick-off. */
export function groupEventsByDay(
  assignments: readonly RefereeAssignment[],
): Record<string, RefereeAssignment[]> {
  const events = assignments.filter(({ status }) => status === 'accepted');
  return groupBy(events, ({ match }) => getDayKey(match.kickoffAt));
}

function getStartHour({ match }: RefereeAssignment): number {
  const kickoff = new Date(match.kickoffAt);
  return kickoff.getHours() + kickoff.getMinutes() / 60;
}

/** Positions one day's events, given in kick-off order, on an hour grid. */
export function positionEvents(events: readonly RefereeAssignment[]): PositionedEvent[] {
  const overlapGroups: RefereeAssignment[][] = [];
  let groupEndHour = -Infinity;
  for (const event of events) {
    if (getStartHour(event) >= groupEndHour) overlapGroups.push([]);
    overlapGroups.at(-1)?.push(event);
    groupEndHour = getStartHour(event) + EVENT_DURATION_HOURS;
  }
  return overlapGroups.flatMap((group) =>
    group.map((assignment, columnIndex) => ({
      assignment,
      startHour: getStartHour(assignment),
      columnIndex,
      columnCount: group.length,
    })),
  );
}

/** Lists the grid's hours: the usual match times, extended to fit `events`, past 23 if needed. */
export function listGridHours(events: readonly RefereeAssignment[]): number[] {
  const startHours = events.map(getStartHour);
  const endHours = startHours.map((hour) => hour + EVENT_DURATION_HOURS);
  return range(
    Math.floor(Math.min(DEFAULT_FIRST_HOUR, ...startHours)),
    Math.ceil(Math.max(DEFAULT_END_HOUR, ...endHours)),
  );
}
