import { declareType, defineEndpoint, type EmptyResponse } from '../common/endpoint';
import { availabilityBlockSchema } from './schemas';
import type { AvailabilityBlockView } from './types';

/** A referee can access only their own blocks, and staff those of every referee. */
export const availabilityEndpoints = {
  listBlocks: defineEndpoint({
    method: 'GET',
    path: '/users/:id/availability',
    access: 'user',
    summary: 'List the current and future periods in which a referee cannot work',
    response: declareType<{ blocks: AvailabilityBlockView[] }>(),
  }),
  createBlock: defineEndpoint({
    method: 'POST',
    path: '/users/:id/availability',
    access: 'user',
    summary: 'Mark a day, a range, some hours or a weekly time as unavailable',
    body: availabilityBlockSchema,
    response: declareType<AvailabilityBlockView>(),
    supportsIdempotencyKey: true,
  }),
  replaceBlock: defineEndpoint({
    method: 'PUT',
    path: '/availability/:id',
    access: 'user',
    summary: 'Replace the period and the note of a block',
    body: availabilityBlockSchema,
    response: declareType<AvailabilityBlockView>(),
  }),
  deleteBlock: defineEndpoint({
    method: 'DELETE',
    path: '/availability/:id',
    access: 'user',
    summary: 'Delete a block',
    response: declareType<EmptyResponse>(),
  }),
};
