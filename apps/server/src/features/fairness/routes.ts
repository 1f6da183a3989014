import { fairnessEndpoints } from '@centrespot/domain/fairness/endpoints';
import type { Router } from '../../http/router';
import { getFairness } from './get-fairness';

export function registerFairnessRoutes(router: Router): void {
  router.addQuery(fairnessEndpoints.getFairness, (context, { params, query }) =>
    getFairness(context, params.id, query),
  );
}
