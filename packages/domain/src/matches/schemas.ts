import type { InferType } from 'yup';
import {
  allowBlank,
  createEnumField,
  createIntegerField,
  createLineField,
  createListField,
  createObjectSchema,
  createPatchSchema,
  createTextField,
  idField,
  ignoreNull,
  timestampField,
} from '../common/fields';
import { pageFields } from '../common/page';
import { MATCH_STATUSES } from './types';

export const MAX_NOTES_LENGTH = 1000;
export const MAX_STATUS_REASON_LENGTH = 300;

export const matchVersionField = ignoreNull(createIntegerField(0, 2 ** 31 - 1));
export const overrideRefereeIdsField = ignoreNull(createListField(idField.required(), 4000));

const matchFields = {
  competitionId: idField.required(),
  homeTeamId: idField.required(),
  awayTeamId: idField.required(),
  stadiumId: idField.required(),
  kickoffAt: timestampField.required(),
  round: allowBlank(createLineField(60)),
  fixtureNo: allowBlank(createLineField(60)),
  notes: allowBlank(createTextField(MAX_NOTES_LENGTH)),
};

export const createMatchSchema = createObjectSchema(matchFields);
export type CreateMatchInput = InferType<typeof createMatchSchema>;

export const updateMatchSchema = createPatchSchema({
  ...matchFields,
  /** The version that the edit is based on. A different current one gives `match_changed`. */
  version: matchVersionField,
  overrideRefereeIds: overrideRefereeIdsField,
});
export type UpdateMatchInput = InferType<typeof updateMatchSchema>;

export const statusReasonSchema = createObjectSchema({
  reason: createTextField(MAX_STATUS_REASON_LENGTH).required(),
});

export const matchFilterFields = {
  /** Inclusive lower bound of the kick-off. */
  from: timestampField,
  /** Exclusive upper bound of the kick-off. */
  to: timestampField,
  status: createEnumField(MATCH_STATUSES),
  competitionId: idField,
  teamId: idField,
  stadiumId: idField,
  round: createLineField(60),
  /** Matches the name of either team. */
  search: createLineField(120),
};

export const matchQuerySchema = createObjectSchema({
  ...matchFilterFields,
  order: createEnumField(['asc', 'desc']),
  ...pageFields,
});
export type MatchQuery = InferType<typeof matchQuerySchema>;
