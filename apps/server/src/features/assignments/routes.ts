import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { resendAssignment } from '@centrespot/domain/crew/offer';
import { refuseRelease, requestRelease } from '@centrespot/domain/crew/release';
import { declineOffer, markAssignmentSeen } from '@centrespot/domain/crew/response';
import { withdrawAssignment } from '@centrespot/domain/crew/withdrawal';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { acceptAssignment } from './accept-assignment';
import { applyAssignmentRule } from './apply-assignment-rule';

export function registerAssignmentRoutes(router: Router, { clock }: Services): void {
  router.addCommand(assignmentEndpoints.acceptAssignment, (context, { params: { id }, body }) =>
    acceptAssignment(context, clock, id, body.matchVersion),
  );
  router.addCommand(assignmentEndpoints.declineAssignment, (context, { params: { id }, body }) =>
    applyAssignmentRule(context, id, (crew) => declineOffer(crew, id, body.reason)),
  );
  router.addCommand(assignmentEndpoints.markAssignmentSeen, (context, { params: { id }, body }) =>
    applyAssignmentRule(context, id, (crew) => markAssignmentSeen(crew, id, body.matchVersion)),
  );
  router.addCommand(assignmentEndpoints.requestRelease, (context, { params: { id }, body }) =>
    applyAssignmentRule(context, id, (crew) => requestRelease(crew, id, body.reason)),
  );
  router.addCommand(assignmentEndpoints.refuseRelease, (context, { params: { id } }) =>
    applyAssignmentRule(context, id, (crew) => refuseRelease(crew, id)),
  );
  router.addCommand(assignmentEndpoints.withdrawAssignment, (context, { params: { id } }) =>
    applyAssignmentRule(context, id, (crew) => withdrawAssignment(crew, id)),
  );
  router.addCommand(assignmentEndpoints.resendAssignment, (context, { params: { id } }) =>
    applyAssignmentRule(context, id, (crew) => resendAssignment(crew, id)),
  );
}
