import type { Router } from '../http/router';
import type { Services } from '../services';
import { registerAccountRoutes } from './account/routes';
import { registerAlertRoutes } from './alerts/routes';
import { registerAssignmentRoutes } from './assignments/routes';
import { registerAttentionRoutes } from './attention/routes';
import { registerAuthRoutes } from './auth/routes';
import { registerAvailabilityRoutes } from './availability/routes';
import { registerBoardRoutes } from './board/routes';
import { registerCalendarFeedRoutes } from './calendar-feed/routes';
import { registerCandidateRoutes } from './candidates/routes';
import { registerCatalogRoutes } from './catalog/routes';
import { registerCrewRoutes } from './crew/routes';
import { registerExportRoutes } from './exports/routes';
import { registerFairnessRoutes } from './fairness/routes';
import { registerImportRoutes } from './imports/routes';
import { registerMatchRoutes } from './matches/routes';
import { registerNotificationRoutes } from './notifications/routes';
import { registerProposalRoutes } from './proposals/routes';
import { registerSyncRoutes } from './sync/routes';
import { registerSystemRoutes } from './system/routes';
import { registerTimelineRoutes } from './timeline/routes';
import { registerUserRoutes } from './users/routes';

const ROUTE_REGISTRARS: ((router: Router, services: Services) => void)[] = [
  registerSystemRoutes,
  registerAuthRoutes,
  registerUserRoutes,
  registerAccountRoutes,
  registerCatalogRoutes,
  registerMatchRoutes,
  registerCrewRoutes,
  registerCandidateRoutes,
  registerAssignmentRoutes,
  registerSyncRoutes,
  registerNotificationRoutes,
  registerAlertRoutes,
  registerAttentionRoutes,
  registerTimelineRoutes,
  registerCalendarFeedRoutes,
  registerAvailabilityRoutes,
  registerBoardRoutes,
  registerProposalRoutes,
  registerFairnessRoutes,
  registerImportRoutes,
  registerExportRoutes,
];

export function registerFeatureRoutes(router: Router, services: Services): void {
  for (const registerRoutes of ROUTE_REGISTRARS) registerRoutes(router, services);
}
