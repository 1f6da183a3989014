import type { Assignment } from '@centrespot/domain/assignments/types';
import { DomainError } from '@centrespot/domain/common/errors';
import { acceptOffer } from '@centrespot/domain/crew/response';
import type { Clock, UseCaseContext } from '../../services';
import { applyAssignmentRule } from './apply-assignment-rule';

export async function acceptAssignment(
  context: UseCaseContext,
  clock: Clock,
  assignmentId: string,
  displayedVersion: number | undefined,
): Promise<Assignment> {
  const assignment = await applyAssignmentRule(context, assignmentId, (crew) =>
    acceptOffer(crew, assignmentId, displayedVersion),
  );
  // `context.now` precedes the wait for locks. If the deadline passed during that wait, an
  // assigner may already have treated the offer as expired and booked a clashing match.
  const isNewAcceptance = assignment.respondedAt === context.now;
  if (isNewAcceptance && clock.getNow() >= assignment.respondBy) {
    throw new DomainError('no_longer_active');
  }
  return assignment;
}
