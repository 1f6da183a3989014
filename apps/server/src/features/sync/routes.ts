import { syncEndpoints } from '@centrespot/domain/sync/endpoints';
import { getCaller } from '../../http/authentication';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { getSync } from './get-sync';
import { serialiseSyncResponse } from './sync-json';

export function registerSyncRoutes(router: Router, services: Services): void {
  router.addRoute(syncEndpoints.getSync, async ({ request, reply }, { query }) => {
    const { response, compressedHistory } = await getSync(
      services,
      getCaller(request),
      query.since,
    );
    if (!compressedHistory) return response;
    reply.type('application/json; charset=utf-8');
    return serialiseSyncResponse(response, compressedHistory);
  });
}
