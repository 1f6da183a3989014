import { associationEndpoints } from '@centrespot/domain/association/endpoints';
import { declareType, defineEndpoint } from '@centrespot/domain/common/endpoint';
import type { Router } from '../../http/router';
import type { Services } from '../../services';

const healthEndpoint = defineEndpoint({
  method: 'GET',
  path: '/health',
  access: 'public',
  summary: 'Answer 200 when the store answers',
  response: declareType<{ status: 'ok' }>(),
});

export function registerSystemRoutes(router: Router, { store, settings }: Services): void {
  router.addRoute(healthEndpoint, async () => {
    await store.checkHealth();
    return { status: 'ok' as const };
  });
  router.addRoute(associationEndpoints.getAssociation, () => Promise.resolve(settings.association));
}
