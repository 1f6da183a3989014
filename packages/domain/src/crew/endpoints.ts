import type { Assignment } from '../assignments/types';
import { declareType, defineEndpoint } from '../common/endpoint';
import { correctCrewSchema, sendCrewSchema } from './schemas';

export interface CrewResult {
  /** The active assignment of each role in the request, in request order. */
  assignments: Assignment[];
}

export const crewEndpoints = {
  sendCrew: defineEndpoint({
    method: 'POST',
    path: '/matches/:id/crew',
    access: 'staff',
    summary: 'Offer roles to referees, all or none',
    body: sendCrewSchema,
    response: declareType<CrewResult>(),
    supportsIdempotencyKey: true,
  }),
  correctCrew: defineEndpoint({
    method: 'POST',
    path: '/matches/:id/crew-corrections',
    access: 'staff',
    summary: 'Record who officiated a match that has started',
    body: correctCrewSchema,
    response: declareType<CrewResult>(),
    supportsIdempotencyKey: true,
  }),
};
