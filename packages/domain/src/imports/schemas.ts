import { isPlainObject } from 'es-toolkit/predicate';
import { boolean, mixed, string } from 'yup';
import {
  createEnumField,
  createIntegerField,
  createLineField,
  createListField,
  createObjectSchema,
  idField,
} from '../common/fields';
import { isTimeZone } from '../common/time-zone';
import { overrideRefereeIdsField } from '../matches/schemas';
import { IMPORT_FIELDS, IMPORT_KINDS, type ColumnMapping } from './fields';
import { DATE_ORDERS, NAME_KINDS, ROW_DECISIONS, TIME_CHOICES } from './types';

const MAX_CHOICE_COUNT = 5000;
const FIELD_NAMES = new Set<string>(Object.values(IMPORT_FIELDS).flat());

function isColumnMapping(value: unknown): value is ColumnMapping {
  return (
    isPlainObject(value) &&
    Object.entries(value).every(
      ([field, header]) =>
        FIELD_NAMES.has(field) && (header === null || typeof header === 'string'),
    )
  );
}

/** A query string carries an object as JSON. Malformed JSON stays text and fails the type check. */
function castJson(value: unknown): unknown {
  try {
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    return value;
  }
}

const nameChoiceSchema = createObjectSchema({
  kind: createEnumField(NAME_KINDS).required(),
  name: createLineField(300).required(),
  recordId: createLineField(36).nullable().defined(),
});

const decisionSchema = createObjectSchema({
  line: createIntegerField(1, 2 ** 31 - 1).required(),
  decision: createEnumField(ROW_DECISIONS).required(),
});

const optionFields = {
  dryRun: boolean(),
  sheet: createLineField(120),
  hasHeader: boolean(),
  columns: mixed(isColumnMapping).transform(castJson),
  competitionId: idField,
  timeZone: createLineField(60).test(
    'timeZone',
    'invalidTimeZone',
    (value) => value === undefined || isTimeZone(value),
  ),
  dateOrder: createEnumField(DATE_ORDERS),
  timeChoice: createEnumField(TIME_CHOICES),
  startYear: createIntegerField(2000, 2100),
  createMissing: boolean(),
  createHomeStadiums: boolean(),
  skipErrors: boolean(),
  invite: boolean(),
  overrideRefereeIds: overrideRefereeIdsField.transform(castJson),
  names: createListField(nameChoiceSchema, MAX_CHOICE_COUNT).transform(castJson),
  decisions: createListField(decisionSchema, MAX_CHOICE_COUNT).transform(castJson),
};

export const importQuerySchema = createObjectSchema(optionFields);

export const importRequestSchema = createObjectSchema({
  kind: createEnumField(IMPORT_KINDS).required(),
  /** The bytes of the file in base64. */
  file: string().strict().defined(),
  ...optionFields,
});
