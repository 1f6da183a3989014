import type { InferType } from 'yup';
import { declareType, defineEndpoint } from '../common/endpoint';
import { createLineField, createObjectSchema, stringField } from '../common/fields';
import { pageFields, type Page } from '../common/page';
import { crewRoleField } from '../crew/schemas';
import type { Candidate } from './types';

const candidateQuerySchema = createObjectSchema({
  role: crewRoleField.required(),
  /** Matches the name, e-mail address or licence number. */
  search: createLineField(120),
  /** An offset into the ranking. */
  cursor: stringField.matches(/^\d{1,6}$/),
  limit: pageFields.limit,
});
export type CandidateQuery = InferType<typeof candidateQuerySchema>;

export const candidateEndpoints = {
  /** After kick-off, deactivated referees are listed too, because a correction can credit them. */
  listCandidates: defineEndpoint({
    method: 'GET',
    path: '/matches/:id/candidates',
    access: 'staff',
    summary: 'List the referees for a role, best first; those with a problem come last',
    query: candidateQuerySchema,
    response: declareType<Page<Candidate>>(),
  }),
};
