import type { RefereeAssignment } from '../assignments/types';
import type { AssignmentLists } from './types';

function compareByKickoff(first: RefereeAssignment, second: RefereeAssignment): number {
  if (first.match.kickoffAt !== second.match.kickoffAt) {
    return first.match.kickoffAt < second.match.kickoffAt ? -1 : 1;
  }
  return `${first.createdAt}${first.id}` < `${second.createdAt}${second.id}` ? -1 : 1;
}

export function sortByKickoff(assignments: readonly RefereeAssignment[]): RefereeAssignment[] {
  return [...assignments].sort(compareByKickoff);
}

function getListName({ status, match }: RefereeAssignment): keyof AssignmentLists {
  if (status === 'pending') return 'inbox';
  return status === 'accepted' && match.status === 'scheduled' ? 'calendar' : 'history';
}

export function partitionAssignments(assignments: readonly RefereeAssignment[]): AssignmentLists {
  const lists: AssignmentLists = { inbox: [], calendar: [], history: [] };
  for (const assignment of sortByKickoff(assignments)) {
    lists[getListName(assignment)].push(assignment);
  }
  lists.history.reverse();
  return lists;
}
