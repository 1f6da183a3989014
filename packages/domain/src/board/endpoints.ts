import { declareType, defineEndpoint } from '../common/endpoint';
import type { Timestamp } from '../common/time';
import {
  boardQuerySchema,
  boardStartQuerySchema,
  clearDraftsSchema,
  sendDraftsSchema,
  setDraftsSchema,
} from './schemas';
import type { Board, CompetitionRounds, ReviewedDraft, SendResult, SendSummary } from './types';

export const boardEndpoints = {
  getBoard: defineEndpoint({
    method: 'GET',
    path: '/board',
    access: 'staff',
    summary: 'Get the matches of a date range or a round, with each slot’s assignment and draft',
    query: boardQuerySchema,
    response: declareType<Board>(),
  }),
  getBoardStart: defineEndpoint({
    method: 'GET',
    path: '/board/start',
    access: 'staff',
    summary: 'Get the kick-off of the next match with an open slot, or else of the next match',
    query: boardStartQuerySchema,
    response: declareType<{ kickoffAt: Timestamp | null }>(),
  }),
  listRounds: defineEndpoint({
    method: 'GET',
    path: '/competitions/:id/rounds',
    access: 'staff',
    summary: 'List the rounds of a competition',
    response: declareType<CompetitionRounds>(),
  }),
  /** A referee who is drafted for another role of the same match moves to the new one. */
  setDrafts: defineEndpoint({
    method: 'PATCH',
    path: '/drafts',
    access: 'staff',
    summary: 'Place or clear drafts, all or none; a draft with warnings is saved with them',
    body: setDraftsSchema,
    response: declareType<{ drafts: ReviewedDraft[] }>(),
  }),
  clearDrafts: defineEndpoint({
    method: 'POST',
    path: '/drafts/clear',
    access: 'staff',
    summary: 'Delete every draft of some matches',
    body: clearDraftsSchema,
    response: declareType<{ clearedCount: number }>(),
  }),
  getSendSummary: defineEndpoint({
    method: 'GET',
    path: '/board/send-summary',
    access: 'staff',
    summary: 'Sort the drafts of a board into ready, warned and blocked',
    query: boardQuerySchema,
    response: declareType<SendSummary>(),
  }),
  sendDrafts: defineEndpoint({
    method: 'POST',
    path: '/drafts/send',
    access: 'staff',
    summary: 'Turn drafts into offers, with one notification per referee',
    body: sendDraftsSchema,
    response: declareType<SendResult>(),
    supportsIdempotencyKey: true,
  }),
};
