import { boolean, type InferType } from 'yup';
import { matchIdsField } from '../board/schemas';
import { declareType, defineEndpoint } from '../common/endpoint';
import { createObjectSchema } from '../common/fields';
import type { Proposal } from './types';

const startProposalSchema = createObjectSchema({
  matchIds: matchIdsField,
  /** Lets a referee have several matches in a day, if they do not clash. */
  allowSameDay: boolean(),
});
export type StartProposalInput = InferType<typeof startProposalSchema>;

export const proposalEndpoints = {
  startProposal: defineEndpoint({
    method: 'POST',
    path: '/proposals',
    access: 'staff',
    summary: 'Start filling the open slots of up to 1,000 matches with drafts',
    body: startProposalSchema,
    response: declareType<Proposal>(),
    supportsIdempotencyKey: true,
  }),
  getProposal: defineEndpoint({
    method: 'GET',
    path: '/proposals/:id',
    access: 'staff',
    summary: 'Get the progress or the result of a proposal',
    response: declareType<Proposal>(),
  }),
  /** Cancel and Undo are one request, so a Cancel that arrives just too late leaves no drafts. */
  discardProposal: defineEndpoint({
    method: 'POST',
    path: '/proposals/:id/discard',
    access: 'staff',
    summary: 'Cancel a running proposal, or undo the unsent, unchanged drafts of a finished one',
    response: declareType<Proposal>(),
  }),
};
