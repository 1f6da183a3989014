import { toAssignment } from '@centrespot/domain/assignments/referee-view';
import type { Assignment } from '@centrespot/domain/assignments/types';
import { DomainError } from '@centrespot/domain/common/errors';
import { beginCrewChange } from '@centrespot/domain/crew/begin-change';
import { getAssignment, type CrewChange } from '@centrespot/domain/crew/crew-change';
import type { UseCaseContext } from '../../services';
import { commitCrewChanges } from '../crew/commit-crew-changes';

/** Applies `rule` to the match of an assignment. For a referee, another's one is `not_found`. */
export async function applyAssignmentRule(
  context: UseCaseContext,
  assignmentId: string,
  rule: (crew: CrewChange) => CrewChange,
): Promise<Assignment> {
  const { store, actor, now } = context;
  const crew = await store.crews.lockByAssignment(assignmentId);
  const refereeId = crew?.assignments.find(({ id }) => id === assignmentId)?.refereeId;
  if (!crew || (actor.role === 'referee' && refereeId !== actor.id)) {
    throw new DomainError('not_found');
  }

  const change = rule(beginCrewChange(crew, actor.id, now));
  await commitCrewChanges(context, [change]);
  return toAssignment(getAssignment(change, assignmentId));
}
