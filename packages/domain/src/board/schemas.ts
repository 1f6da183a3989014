import type { InferType } from 'yup';
import { CREW_ROLES } from '../assignments/types';
import {
  createEnumField,
  createListField,
  createObjectSchema,
  idField,
  ignoreNull,
  timestampField,
} from '../common/fields';
import { crewRoleField } from '../crew/schemas';
import { PROBLEM_KINDS } from '../eligibility/types';
import { matchFilterFields } from '../matches/schemas';

/** The most matches that the board shows, and that one request proposes, clears or sends. */
export const MAX_BOARD_MATCHES = 1000;
const MAX_BOARD_SLOTS = MAX_BOARD_MATCHES * CREW_ROLES.length;

export const matchIdsField = createListField(idField.required(), MAX_BOARD_MATCHES)
  .required()
  .min(1, 'chooseOne')
  .max(MAX_BOARD_MATCHES, 'tooManyMatches');

const { from, to, competitionId, round } = matchFilterFields;

/** Without `from` or `round`, the board starts now. */
export const boardQuerySchema = createObjectSchema({ from, to, competitionId, round });
export type BoardQuery = InferType<typeof boardQuerySchema>;

export const boardStartQuerySchema = createObjectSchema({ competitionId });

const slotFields = { matchId: idField.required(), role: crewRoleField.required() };

const draftChangeSchema = createObjectSchema({
  ...slotFields,
  /** Null clears the slot's draft. */
  refereeId: idField.nullable().defined(),
});
export type DraftChange = InferType<typeof draftChangeSchema>;

export const setDraftsSchema = createObjectSchema({
  drafts: createListField(draftChangeSchema, MAX_BOARD_SLOTS).required().min(1, 'chooseOne'),
});

export const clearDraftsSchema = createObjectSchema({ matchIds: matchIdsField });

const draftApprovalSchema = createObjectSchema({
  ...slotFields,
  refereeId: idField.required(),
  /** The kinds of problem that staff saw and accept. Any other kind keeps the draft unsent. */
  overrides: createListField(createEnumField(PROBLEM_KINDS).required(), 20),
});
export type DraftApproval = InferType<typeof draftApprovalSchema>;

export const sendDraftsSchema = createObjectSchema({
  /** The drafts that the summary showed, so that a colleague's newer ones are not sent unseen. */
  drafts: createListField(draftApprovalSchema, MAX_BOARD_SLOTS).required().min(1, 'chooseOne'),
  /** Capped at each match's kick-off. */
  respondBy: ignoreNull(timestampField),
});
export type SendDraftsInput = InferType<typeof sendDraftsSchema>;
