import { boolean, type InferType } from 'yup';
import { createEnumField, createLineField, createObjectSchema } from '../common/fields';
import { matchFilterFields } from '../matches/schemas';
import { CATEGORIES } from '../users/types';
import { TABLE_FORMATS } from './types';

/** The default is `xlsx`. */
const format = createEnumField(TABLE_FORMATS);
const { from, to, competitionId } = matchFilterFields;

export const templateQuerySchema = createObjectSchema({ format });
export const appointmentsQuerySchema = createObjectSchema({ ...matchFilterFields, format });
export const appointmentSheetQuerySchema = createObjectSchema(matchFilterFields);

export const matchCountsQuerySchema = createObjectSchema({ from, to, competitionId, format });
export type MatchCountsQuery = InferType<typeof matchCountsQuerySchema>;

export const refereesQuerySchema = createObjectSchema({
  active: boolean(),
  category: createEnumField(CATEGORIES),
  search: createLineField(120),
  format,
});
