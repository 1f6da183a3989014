import { declareType, defineEndpoint, type EmptyResponse } from '../common/endpoint';
import { pageQuerySchema, type Page } from '../common/page';
import { markAlertsReadSchema, sendAlertSchema } from './schemas';
import type { AlertDetail, SentAlert } from './types';

export const alertEndpoints = {
  sendAlert: defineEndpoint({
    method: 'POST',
    path: '/alerts',
    access: 'staff',
    summary: 'Send an alert to all active referees or to one category',
    body: sendAlertSchema,
    response: declareType<SentAlert>(),
    supportsIdempotencyKey: true,
  }),
  listSentAlerts: defineEndpoint({
    method: 'GET',
    path: '/alerts',
    access: 'staff',
    summary: 'List sent alerts, newest first',
    query: pageQuerySchema,
    response: declareType<Page<SentAlert>>(),
  }),
  getSentAlert: defineEndpoint({
    method: 'GET',
    path: '/alerts/:id',
    access: 'staff',
    summary: 'Get an alert with the read state of each recipient',
    response: declareType<AlertDetail>(),
  }),
  markAlertsRead: defineEndpoint({
    method: 'POST',
    path: '/alerts/read',
    access: 'referee',
    summary: 'Mark received alerts as read',
    body: markAlertsReadSchema,
    response: declareType<EmptyResponse>(),
  }),
};
