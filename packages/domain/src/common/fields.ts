import { parseISO } from 'date-fns/parseISO';
import { pick } from 'es-toolkit/object';
import {
  array,
  number,
  object,
  string,
  type AnyObject,
  type ArraySchema,
  type ISchema,
  type NumberSchema,
  type ObjectShape,
  type Schema,
  type StringSchema,
} from 'yup';
import { countCharacters } from './text';

// Every field is optional until a schema calls `required()`. Messages are `ValidationKey`s.
// OpenAPI takes its keywords from tests named `min` and `max`, and from `meta.jsonSchema`.

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const ISO_INSTANT_PATTERN =
  /^[12]\d{3}-\d\d-\d\dT([01]\d|2[0-3]):\d\d(:\d\d(\.\d+)?)?(Z|[+-][01]\d(:?\d\d)?)$/;
/** NUL and unpaired surrogates, neither of which PostgreSQL can store. */
const UNSTORABLE_PATTERN = /[\0\p{Surrogate}]/u;

/** A trimmed string. Restoring `original` prevents yup from casting numbers to strings. */
export const stringField = string()
  .transform((_cast: unknown, original: unknown) =>
    typeof original === 'string' ? original.trim() : original,
  )
  .test('storable', 'invalidCharacters', (value) => !value || !UNSTORABLE_PATTERN.test(value));

/** Multi-line text whose length in code points is within `[min, max]`, unless it is empty. */
export function createTextField(max: number, min = 1): StringSchema {
  return stringField
    .test({
      name: 'min',
      message: 'tooShort',
      params: { min },
      test: (value) => !value || countCharacters(value) >= min,
    })
    .test({
      name: 'max',
      message: 'tooLong',
      params: { max },
      test: (value) => !value || countCharacters(value) <= max,
    });
}

/** Single-line text. Line breaks and tabs, as pasted from a spreadsheet cell, become one space. */
export function createLineField(max: number): StringSchema {
  return createTextField(max).transform((value: unknown) =>
    typeof value === 'string' ? value.replace(/[\t\n\v\f\r\u2028\u2029]+/g, ' ') : value,
  );
}

/** Makes `field` nullable, and casts an empty input to null. */
export function allowBlank<Value extends string>(
  field: StringSchema<Value | undefined>,
): StringSchema<Value | null | undefined> {
  return field.transform((value: unknown) => (value === '' ? null : value)).nullable();
}

/** Treats null as absent, because many JSON encoders write an unset optional field as null. */
export function ignoreNull<Field extends Schema>(field: Field): Field {
  return field.transform((value: unknown) => value ?? undefined);
}

export function createEnumField<const Value extends string>(
  values: readonly Value[],
): StringSchema<Value | undefined> {
  return stringField.oneOf(values);
}

function castNumber(_cast: unknown, original: unknown): unknown {
  if (typeof original !== 'string') return original;
  const text = original.trim().replace(',', '.').replace('−', '-');
  if (text === '') return null;
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : NaN;
}

/** A number within `[min, max]`, or its text with a decimal point or a decimal comma. */
export function createNumberField(min: number, max: number): NumberSchema {
  return number()
    .transform(castNumber)
    .typeError('invalidNumber')
    .meta({ jsonSchema: { minimum: min, maximum: max } })
    .test({
      name: 'range',
      message: 'outOfRange',
      params: { min, max },
      test: (value) => value == null || (value >= min && value <= max),
    });
}

export function createIntegerField(min: number, max: number): NumberSchema {
  return createNumberField(min, max).integer('invalidInteger');
}

/** An array of at most `max` items. A longer one is refused without validating its items. */
export function createListField<Item>(
  itemField: ISchema<Item>,
  max: number,
): ArraySchema<Item[] | undefined, AnyObject> {
  return array<AnyObject, Item>(itemField)
    .transform((value: unknown) => (Array.isArray(value) ? value.slice(0, max + 1) : value))
    .max(max, 'tooMany');
}

/** A list of at most `max` distinct items, from which repeats are removed. */
export function createSetField<Item>(
  itemField: ISchema<Item>,
  max: number,
): ArraySchema<Item[] | undefined, AnyObject> {
  return createListField(itemField, max).transform((value: unknown, original: unknown) =>
    Array.isArray(original) ? [...new Set(original)].slice(0, max + 1) : value,
  );
}

/** An object that drops unknown keys before casting: yup throws on a key named `constructor`. */
export function createObjectSchema<Shape extends ObjectShape>(
  shape: Shape,
): ReturnType<typeof object<AnyObject, Shape>> {
  const keys = Object.keys(shape);
  return object(shape).transform((value: unknown) =>
    typeof value === 'object' && value !== null && !Array.isArray(value)
      ? pick(value as AnyObject, keys)
      : value,
  );
}

/** The body of a PATCH: any field may be absent, and a present one obeys the rules of `shape`. */
export function createPatchSchema<Shape extends ObjectShape>(
  shape: Shape,
): ReturnType<ReturnType<typeof createObjectSchema<Shape>>['partial']> {
  return createObjectSchema(shape).partial();
}

export function isUuid(text: string): boolean {
  return UUID_PATTERN.test(text);
}

export function castLowerCase(value: unknown): unknown {
  return typeof value === 'string' ? value.toLowerCase() : value;
}

/** A UUID of any version; yup's `uuid()` refuses version 7. */
export const idField = stringField
  .transform(castLowerCase)
  .meta({ jsonSchema: { format: 'uuid' } })
  .test('id', 'invalidValue', (value) => value == null || isUuid(value));

function parseIsoInstant(text: string): Date | null {
  const date = parseISO(text);
  return ISO_INSTANT_PATTERN.test(text) && !Number.isNaN(date.getTime()) ? date : null;
}

/** An ISO 8601 instant with an explicit offset, cast to a `Timestamp`. */
export const timestampField = stringField
  .transform((value: unknown) =>
    typeof value === 'string' ? (parseIsoInstant(value)?.toISOString() ?? value) : value,
  )
  .meta({ jsonSchema: { format: 'date-time' } })
  .test('instant', 'invalidTimestamp', (value) => value == null || parseIsoInstant(value) !== null);
