import type { InferType } from 'yup';
import { declareType, defineEndpoint, type EmptyResponse } from '../common/endpoint';
import { createEnumField, createObjectSchema } from '../common/fields';
import { pageFields } from '../common/page';
import { ATTENTION_KINDS, type AttentionList } from './types';

const attentionQuerySchema = createObjectSchema({
  kind: createEnumField(ATTENTION_KINDS),
  /** Applies to each kind, so that many items of one kind never hide another kind. */
  limit: pageFields.limit,
});
export type AttentionQuery = InferType<typeof attentionQuerySchema>;

export const attentionEndpoints = {
  /** Changes with the `matches`, `users` and `catalog` topics, and with the passing of time. */
  getAttention: defineEndpoint({
    method: 'GET',
    path: '/attention',
    access: 'staff',
    summary: 'Count what needs attention, and list the soonest items of each kind',
    query: attentionQuerySchema,
    response: declareType<AttentionList>(),
  }),
  retryFailedMail: defineEndpoint({
    method: 'POST',
    path: '/users/:id/retry-mail',
    access: 'staff',
    summary: "Queue a user's refused mail again",
    response: declareType<EmptyResponse>(),
  }),
};
