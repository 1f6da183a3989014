import { syncEndpoints } from '@centrespot/domain/sync/endpoints';
import { getCaller } from '../../http/authentication';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { getSync } from './get-sync';

export function registerSyncRoutes(router: Router, services: Services): void {
  router.addRoute(syncEndpoints.getSync, ({ request }, { query }) =>
    getSync(services, getCaller(request), query.since),
  );
}
