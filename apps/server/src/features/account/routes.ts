import { accountEndpoints } from '@centrespot/domain/account/endpoints';
import { getTranslator } from '@centrespot/domain/messages/translator';
import type { FastifyRequest } from 'fastify';
import { getCaller } from '../../http/authentication';
import type { Router } from '../../http/router';
import type { Services, UseCaseContext } from '../../services';
import { anonymiseUser } from './anonymise-user';
import { listDeviceSessions, revokeDeviceSession, revokeUserSessions } from './device-sessions';
import { exportPersonalData } from './personal-data';

export function registerAccountRoutes(router: Router, { store, clock, settings }: Services): void {
  /** These reads need the caller's session, which the context of `addQuery` lacks. */
  function readCaller(request: FastifyRequest): { context: UseCaseContext; sessionId: string } {
    const { user, session } = getCaller(request);
    return { context: { store, actor: user, now: clock.getNow() }, sessionId: session.id };
  }

  router.addRoute(accountEndpoints.listOwnSessions, async ({ request }) => {
    const { context, sessionId } = readCaller(request);
    return { sessions: await listDeviceSessions(context, context.actor.id, sessionId) };
  });
  router.addRoute(accountEndpoints.listUserSessions, async ({ request }, { params }) => {
    const { context, sessionId } = readCaller(request);
    return { sessions: await listDeviceSessions(context, params.id, sessionId) };
  });
  router.addRoute(accountEndpoints.exportPersonalData, async ({ request, reply }) => {
    const { context, sessionId } = readCaller(request);
    const personalData = await exportPersonalData(context, sessionId);
    reply.header('Content-Disposition', 'attachment; filename="centrespot-data.json"');
    return personalData;
  });

  router.addCommand(accountEndpoints.revokeSession, async (context, { params }) => {
    await revokeDeviceSession(context, params.id);
    return {};
  });
  router.addCommand(accountEndpoints.revokeUserSessions, async (context, { params }) => {
    await revokeUserSessions(context, params.id);
    return {};
  });
  router.addCommand(accountEndpoints.anonymiseUser, (context, { params }) => {
    const t = getTranslator(settings.association.language);
    return anonymiseUser(context, params.id, t);
  });
}
