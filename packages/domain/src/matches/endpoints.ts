import { declareType, defineEndpoint } from '../common/endpoint';
import type { Page } from '../common/page';
import {
  createMatchSchema,
  matchQuerySchema,
  statusReasonSchema,
  updateMatchSchema,
} from './schemas';
import type { Match, MatchDetail, MatchEditPreview, MatchListItem } from './types';

export const matchEndpoints = {
  listMatches: defineEndpoint({
    method: 'GET',
    path: '/matches',
    access: 'staff',
    summary: 'List matches by kick-off, each with its crew',
    query: matchQuerySchema,
    response: declareType<Page<MatchListItem>>(),
  }),
  getMatch: defineEndpoint({
    method: 'GET',
    path: '/matches/:id',
    access: 'user',
    summary: 'Get a match; for staff, with all its assignments and their receipts',
    response: declareType<MatchDetail>(),
  }),
  createMatch: defineEndpoint({
    method: 'POST',
    path: '/matches',
    access: 'staff',
    summary: 'Create a match',
    body: createMatchSchema,
    response: declareType<Match>(),
    supportsIdempotencyKey: true,
  }),
  updateMatch: defineEndpoint({
    method: 'PATCH',
    path: '/matches/:id',
    access: 'staff',
    summary: 'Edit a match; a new kick-off reschedules a postponed one',
    body: updateMatchSchema,
    response: declareType<Match>(),
  }),
  previewMatchEdit: defineEndpoint({
    method: 'POST',
    path: '/matches/:id/edit-preview',
    access: 'staff',
    summary: 'List the referees whom an edit would notify and the warnings it would raise',
    body: updateMatchSchema,
    response: declareType<MatchEditPreview>(),
  }),
  cancelMatch: defineEndpoint({
    method: 'POST',
    path: '/matches/:id/cancel',
    access: 'staff',
    summary: 'Cancel a match and withdraw its crew',
    body: statusReasonSchema,
    response: declareType<Match>(),
  }),
  postponeMatch: defineEndpoint({
    method: 'POST',
    path: '/matches/:id/postpone',
    access: 'staff',
    summary: 'Postpone a match without a new date and withdraw its crew',
    body: statusReasonSchema,
    response: declareType<Match>(),
  }),
  reinstateMatch: defineEndpoint({
    method: 'POST',
    path: '/matches/:id/reinstate',
    access: 'staff',
    summary: 'Schedule a postponed match again at its original kick-off',
    response: declareType<Match>(),
  }),
};
