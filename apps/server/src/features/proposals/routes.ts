import { randomUUID } from 'node:crypto';
import { proposalEndpoints } from '@centrespot/domain/proposals/endpoints';
import { toProposal } from '@centrespot/domain/proposals/proposal-record';
import { getCaller } from '../../http/authentication';
import { runIdempotently } from '../../http/idempotency';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { ProposalQueue } from './proposal-queue';
import { createProposal, discardProposal, getProposal } from './proposal-records';

export function registerProposalRoutes(router: Router, services: Services): void {
  const queue = new ProposalQueue(services);
  router.app.addHook('onClose', () => queue.close());

  // Not a command: the run must start after the transaction has committed, and only once.
  router.addRoute(proposalEndpoints.startProposal, async ({ request }, { body }) => {
    queue.assertHasCapacity();
    const actor = getCaller(request).user;
    const key = request.headers['idempotency-key'];
    const id = randomUUID();
    const record = await services.store.runTransaction((store) => {
      const context = { store, actor, now: services.clock.getNow() };
      if (!key) return createProposal(context, id, body);
      return runIdempotently(context, String(key), [request.routeOptions.url, body], () =>
        createProposal(context, id, body),
      );
    });
    if (record.id === id) queue.addProposal(record);
    return toProposal(record);
  });
  router.addQuery(proposalEndpoints.getProposal, (context, { params }) =>
    getProposal(context, params.id),
  );
  router.addCommand(proposalEndpoints.discardProposal, (context, { params }) =>
    discardProposal(context, params.id),
  );
}
