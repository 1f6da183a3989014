import { declareType, defineEndpoint, type EmptyResponse } from '../common/endpoint';
import type { User } from '../users/types';
import type { DeviceSession, PersonalData } from './types';

export const accountEndpoints = {
  listOwnSessions: defineEndpoint({
    method: 'GET',
    path: '/users/me/sessions',
    access: 'user',
    summary: "List one's own signed-in devices, most recently used first",
    response: declareType<{ sessions: DeviceSession[] }>(),
  }),
  listUserSessions: defineEndpoint({
    method: 'GET',
    path: '/users/:id/sessions',
    access: 'staff',
    summary: 'List the signed-in devices of a referee or, as an admin, of a staff member',
    response: declareType<{ sessions: DeviceSession[] }>(),
  }),
  revokeSession: defineEndpoint({
    method: 'DELETE',
    path: '/sessions/:id',
    access: 'user',
    summary: "Sign one device out: one's own or, as staff, that of a user whom one manages",
    response: declareType<EmptyResponse>(),
  }),
  revokeUserSessions: defineEndpoint({
    method: 'DELETE',
    path: '/users/:id/sessions',
    access: 'staff',
    summary: 'Sign a user out on every device',
    response: declareType<EmptyResponse>(),
  }),
  exportPersonalData: defineEndpoint({
    method: 'GET',
    path: '/users/me/data',
    access: 'user',
    summary: "Download one's own data as a JSON attachment",
    response: declareType<PersonalData>(),
  }),
  anonymiseUser: defineEndpoint({
    method: 'POST',
    path: '/users/:id/anonymise',
    access: 'admin',
    summary: 'Deactivate a user, withdraw their future matches and erase their personal data',
    response: declareType<User>(),
  }),
};
