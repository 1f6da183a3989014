import { boolean, type InferType } from 'yup';
import {
  allowBlank,
  createEnumField,
  createLineField,
  createObjectSchema,
  idField,
  stringField,
} from '../common/fields';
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

/** `yyyy-MM-dd` from a date picker, or empty. A browser's picker lets a year have two digits. */
const dayField = stringField.defined().matches(/^(2\d{3}-\d\d-\d\d)?$/, 'invalidDate');

/** The export screen, from which the query of each export is derived. */
export const exportFormSchema = createObjectSchema({
  firstDay: dayField,
  lastDay: dayField.test('order', 'endBeforeStart', (lastDay, { parent }) => {
    const { firstDay } = parent as { firstDay: string };
    return !lastDay || lastDay >= firstDay;
  }),
  competitionId: allowBlank(idField),
  teamId: allowBlank(idField),
  stadiumId: allowBlank(idField),
  round: allowBlank(matchFilterFields.round),
  status: allowBlank(matchFilterFields.status),
  category: allowBlank(createEnumField(CATEGORIES)),
  accounts: createEnumField(['active', 'all']),
  format,
});
export type ExportFormOutput = InferType<typeof exportFormSchema>;
