import type { RefereeAssignment } from '../assignments/types';
import { requestCodeSchema, verifyCodeSchema } from '../auth/schemas';
import { declareType, defineEndpoint, type EmptyResponse } from '../common/endpoint';
import type { Page } from '../common/page';
import {
  createUserSchema,
  updateProfileSchema,
  updateUserSchema,
  userQuerySchema,
} from './schemas';
import type { User } from './types';

export const userEndpoints = {
  listUsers: defineEndpoint({
    method: 'GET',
    path: '/users',
    access: 'staff',
    summary: 'List users by name',
    query: userQuerySchema,
    response: declareType<Page<User>>(),
  }),
  getUser: defineEndpoint({
    method: 'GET',
    path: '/users/:id',
    access: 'staff',
    summary: 'Get a user',
    response: declareType<User>(),
  }),
  createUser: defineEndpoint({
    method: 'POST',
    path: '/users',
    access: 'staff',
    summary: 'Register and invite a referee or, as an admin, a staff member',
    body: createUserSchema,
    response: declareType<User>(),
    supportsIdempotencyKey: true,
  }),
  updateUser: defineEndpoint({
    method: 'PATCH',
    path: '/users/:id',
    access: 'staff',
    summary: 'Edit, deactivate or reactivate a user',
    body: updateUserSchema,
    response: declareType<User>(),
  }),
  inviteUser: defineEndpoint({
    method: 'POST',
    path: '/users/:id/invitation',
    access: 'staff',
    summary: "Send a user's invitation, or send it again",
    response: declareType<User>(),
    supportsIdempotencyKey: true,
  }),
  listUpcomingAssignments: defineEndpoint({
    method: 'GET',
    path: '/users/:id/assignments',
    access: 'staff',
    summary: "List a referee's pending and accepted assignments whose kick-off is ahead",
    response: declareType<{ assignments: RefereeAssignment[] }>(),
  }),
};

export const profileEndpoints = {
  getProfile: defineEndpoint({
    method: 'GET',
    path: '/users/me',
    access: 'user',
    summary: 'Get the signed-in user',
    response: declareType<User>(),
  }),
  updateProfile: defineEndpoint({
    method: 'PATCH',
    path: '/users/me',
    access: 'user',
    summary: "Change one's own phone number, preferences or push token",
    body: updateProfileSchema,
    response: declareType<User>(),
  }),
  requestEmailChange: defineEndpoint({
    method: 'POST',
    path: '/users/me/email/code',
    access: 'user',
    summary: 'Mail a one-time code to a new e-mail address',
    body: requestCodeSchema,
    response: declareType<EmptyResponse>(),
  }),
  confirmEmailChange: defineEndpoint({
    method: 'POST',
    path: '/users/me/email/verify',
    access: 'user',
    summary: 'Switch to the new e-mail address with its one-time code',
    body: verifyCodeSchema,
    response: declareType<User>(),
  }),
};
