import { candidateEndpoints } from '@centrespot/domain/candidates/endpoints';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { listCandidates } from './list-candidates';
import { RosterCache } from './roster-cache';

export function registerCandidateRoutes(router: Router, { settings }: Services): void {
  const dependencies = { rosterCache: new RosterCache(), timeZone: settings.association.timeZone };
  router.addQuery(candidateEndpoints.listCandidates, (context, { params, query }) =>
    listCandidates(context, dependencies, params.id, query),
  );
}
