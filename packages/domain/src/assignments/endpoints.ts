import { declareType, defineEndpoint } from '../common/endpoint';
import { displayedVersionSchema, reasonSchema } from './schemas';
import type { Assignment } from './types';

export const assignmentEndpoints = {
  acceptAssignment: defineEndpoint({
    method: 'POST',
    path: '/assignments/:id/accept',
    access: 'referee',
    summary: 'Accept an offer',
    body: displayedVersionSchema,
    response: declareType<Assignment>(),
  }),
  declineAssignment: defineEndpoint({
    method: 'POST',
    path: '/assignments/:id/decline',
    access: 'referee',
    summary: 'Decline an offer',
    body: reasonSchema,
    response: declareType<Assignment>(),
  }),
  markAssignmentSeen: defineEndpoint({
    method: 'POST',
    path: '/assignments/:id/seen',
    access: 'referee',
    summary: 'Record that the referee opened the assignment',
    body: displayedVersionSchema,
    response: declareType<Assignment>(),
  }),
  requestRelease: defineEndpoint({
    method: 'POST',
    path: '/assignments/:id/request-release',
    access: 'referee',
    summary: 'Ask to be released from an accepted assignment',
    body: reasonSchema,
    response: declareType<Assignment>(),
  }),
  refuseRelease: defineEndpoint({
    method: 'POST',
    path: '/assignments/:id/refuse-release',
    access: 'staff',
    summary: 'Refuse a release request',
    response: declareType<Assignment>(),
  }),
  withdrawAssignment: defineEndpoint({
    method: 'POST',
    path: '/assignments/:id/withdraw',
    access: 'staff',
    summary: 'Withdraw a pending or accepted assignment',
    response: declareType<Assignment>(),
  }),
  resendAssignment: defineEndpoint({
    method: 'POST',
    path: '/assignments/:id/resend',
    access: 'staff',
    summary: 'Notify the referee of an active assignment again',
    response: declareType<Assignment>(),
    supportsIdempotencyKey: true,
  }),
};
