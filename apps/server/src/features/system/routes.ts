import { associationEndpoints } from '@centrespot/domain/association/endpoints';
import { systemEndpoints } from '@centrespot/domain/system/endpoints';
import type { Router } from '../../http/router';
import type { Services } from '../../services';

export function registerSystemRoutes(router: Router, { store, settings }: Services): void {
  router.addRoute(systemEndpoints.getHealth, async () => {
    await store.checkHealth();
    return { status: 'ok' as const };
  });
  router.addRoute(associationEndpoints.getAssociation, () => Promise.resolve(settings.association));
}
