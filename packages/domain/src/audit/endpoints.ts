import { declareType, defineEndpoint } from '../common/endpoint';
import { pageQuerySchema, type Page } from '../common/page';
import type { TimelineEntry } from './types';

export const timelineEndpoints = {
  getMatchTimeline: defineEndpoint({
    method: 'GET',
    path: '/matches/:id/timeline',
    access: 'staff',
    summary: "List a match's audit entries, newest first",
    query: pageQuerySchema,
    response: declareType<Page<TimelineEntry>>(),
  }),
  getUserTimeline: defineEndpoint({
    method: 'GET',
    path: '/users/:id/timeline',
    access: 'staff',
    summary: 'List the audit entries that concern a user, newest first',
    query: pageQuerySchema,
    response: declareType<Page<TimelineEntry>>(),
  }),
};
