import { notificationEndpoints } from '@centrespot/domain/notifications/endpoints';
import { getCaller } from '../../http/authentication';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { acknowledgeMessages, getResumeSequence, listUndeliveredMessages } from './device-delivery';
import { EventHub } from './event-hub';
import { createEventStream } from './event-stream';

export function registerNotificationRoutes(router: Router, services: Services): void {
  const { store } = services;
  const hub = new EventHub(services);
  router.app.addHook('preClose', (done) => {
    hub.shutDown();
    done();
  });

  router.addRoute(
    notificationEndpoints.openEventStream,
    async ({ request, reply }) => {
      const caller = getCaller(request);
      const sequence = await getResumeSequence(store, caller.user, reply.sse.lastEventId);
      const stream = createEventStream(reply, caller, sequence);
      // A connection that closed during the query above would never leave the hub.
      if (reply.sse.isConnected) hub.addStream(stream);
      // The hub has not seen a revocation that committed between authentication and `addStream`.
      const sessions = await store.sessions.list({ id: caller.session.id }).catch(() => []);
      if (sessions.length === 0) stream.close();
      return undefined;
    },
    { sse: 'manual', compress: false, exposeHeadRoute: false },
  );
  router.addQuery(notificationEndpoints.listUndeliveredMessages, listUndeliveredMessages);
  router.addCommand(notificationEndpoints.acknowledgeMessages, async (context, { body }) => {
    await acknowledgeMessages(context, body.cursor);
    return {};
  });
}
