import { toAssignment } from '@centrespot/domain/assignments/referee-view';
import type { Assignment } from '@centrespot/domain/assignments/types';
import { requireFirst } from '@centrespot/domain/common/errors';
import { getAssignment, type CrewChange } from '@centrespot/domain/crew/crew-change';
import type { UseCaseContext } from '../../services';
import { applyCrewRule } from '../crew/apply-crew-rule';

/** Applies `rule` to the match of an assignment. For a referee, another's one is `not_found`. */
export async function applyAssignmentRule(
  context: UseCaseContext,
  assignmentId: string,
  rule: (crew: CrewChange) => CrewChange,
): Promise<Assignment> {
  const { store, actor } = context;
  const refereeIds = actor.role === 'referee' ? [actor.id] : undefined;
  const { matchId } = requireFirst(
    await store.assignments.list({ ids: [assignmentId], refereeIds }),
  );
  const change = await applyCrewRule(context, matchId, rule);
  return toAssignment(getAssignment(change, assignmentId));
}
