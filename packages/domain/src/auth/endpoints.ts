import { declareType, defineEndpoint, type EmptyResponse } from '../common/endpoint';
import { requestCodeSchema, verifyCodeSchema } from './schemas';
import type { SignInResult } from './types';

export const authEndpoints = {
  requestCode: defineEndpoint({
    method: 'POST',
    path: '/auth/code',
    access: 'public',
    summary: 'Mail a one-time sign-in code',
    body: requestCodeSchema,
    response: declareType<EmptyResponse>(),
  }),
  verifyCode: defineEndpoint({
    method: 'POST',
    path: '/auth/verify',
    access: 'public',
    summary: 'Exchange a one-time code for a bearer token',
    body: verifyCodeSchema,
    response: declareType<SignInResult>(),
  }),
  signOut: defineEndpoint({
    method: 'POST',
    path: '/auth/sign-out',
    access: 'user',
    summary: "Revoke the request's token and close its event streams",
    response: declareType<EmptyResponse>(),
  }),
};
