import { isLastUseOutdated, isSessionExpired } from '@centrespot/domain/auth/session';
import { DomainError } from '@centrespot/domain/common/errors';
import { hasAccess, type Access } from '@centrespot/domain/users/abilities';
import type { FastifyRequest } from 'fastify';
import { hashSha256 } from '../secrets';
import type { Services } from '../services';
import type { Caller } from '../store/sessions';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Sets `request.caller` if the request has the bearer token of a current session. */
export async function authenticateRequest(
  { store, clock }: Services,
  request: FastifyRequest,
): Promise<void> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) return;
  const caller = await store.sessions.findCaller(hashSha256(token));
  const now = clock.getNow();
  if (!caller?.user.active || isSessionExpired(caller.session, now)) return;
  request.caller = caller;
  if (isLastUseOutdated(caller.session, now)) {
    await store.sessions.setLastUsedAt(caller.session.id, now);
  }
}

export function assertAccess({ caller }: FastifyRequest, access: Access): void {
  if (!caller) throw new DomainError('unauthorized');
  if (!hasAccess(caller.user.role, access)) throw new DomainError('forbidden');
}

export function getCaller(request: FastifyRequest): Caller {
  if (!request.caller) {
    throw new Error(`Route ${request.routeOptions.url} is public and has no caller`);
  }
  return request.caller;
}
