import { timelineEndpoints } from '@centrespot/domain/audit/endpoints';
import { requireFirst } from '@centrespot/domain/common/errors';
import type { Router } from '../../http/router';
import { readTimeline } from './read-timeline';

export function registerTimelineRoutes(router: Router): void {
  router.addQuery(timelineEndpoints.getMatchTimeline, async ({ store }, { params, query }) => {
    const match = requireFirst(await store.matches.list({ ids: [params.id] }));
    return readTimeline(store, { matchId: match.id }, query);
  });
  router.addQuery(timelineEndpoints.getUserTimeline, async ({ store }, { params, query }) => {
    const user = requireFirst(await store.users.list({ ids: [params.id] }));
    return readTimeline(store, { userId: user.id }, query);
  });
}
