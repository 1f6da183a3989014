import { mapValues, omitBy } from 'es-toolkit/object';
import fc from 'fast-check';
import type {
  SchemaDescription,
  SchemaFieldDescription,
  SchemaInnerTypeDescription,
  SchemaObjectDescription,
} from 'yup';

/** Valid values by a pattern of the field's name, so that input gets past the schema. */
export type ValueHints = [namePattern: RegExp, values: unknown[]][];

const EDGE_STRINGS = [
  '',
  ' ',
  '\0',
  '\ud83d',
  '\r\nBcc: x@example.org',
  '%_\\',
  `'"; --`,
  '{"a",NULL}',
  '$t(errors.clash) {{name}} ${path}',
  '=1+1',
  'constructor',
  '__proto__',
  'null',
  '-1',
  '99999999999999999999',
  '00000000-0000-0000-0000-000000000000',
  '2030-02-31T25:61:00Z',
  '1000-01-01T00:00:00Z',
  '2999-12-31T23:59:59.999Z',
  'ﷺ'.repeat(40),
  '한'.repeat(120),
  'x'.repeat(3000),
];

export const anyEdgeString = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_STRINGS), weight: 3 },
  fc.string({ unit: 'binary' }),
);

const anyEdgeValue = fc.oneof(
  { arbitrary: anyEdgeString, weight: 3 },
  fc.constantFrom(null, true, -1, 0.5, 2 ** 31, 1e308, 5e-324, [], [null], [[]], {}),
  fc.constantFrom({ toString: 1 }, [{ toString: 1 }], { constructor: 1 }, { length: 1e9 }),
  fc.jsonValue({ maxDepth: 2 }),
);

export function findHintedValues(hints: ValueHints, name: string) {
  const hint = hints.find(([namePattern]) => namePattern.test(name));
  return hint && fc.constantFrom(...hint[1]);
}

function createTypedValue(
  name: string,
  field: SchemaDescription,
  hints: ValueHints,
): fc.Arbitrary<unknown> {
  if (field.oneOf?.length > 0) return fc.constantFrom(...field.oneOf);
  switch (field.type) {
    case 'object': {
      const fields = (field as SchemaObjectDescription).fields as Record<string, SchemaDescription>;
      const arbitraries = mapValues(fields, (child, childName) => {
        const anyValue = createInput(childName, child, hints);
        return child.optional ? fc.oneof(anyValue, fc.constant(undefined)) : anyValue;
      });
      return fc.record(arbitraries).map((input) => omitBy(input, (value) => value === undefined));
    }
    case 'array': {
      const item = (field as SchemaInnerTypeDescription).innerType as SchemaDescription;
      return fc.array(createInput(name, item, hints), { minLength: 1, maxLength: 2 });
    }
    case 'boolean':
      return fc.boolean();
    case 'number':
      return findHintedValues(hints, name) ?? fc.integer({ min: 1, max: 3 });
    default:
      return findHintedValues(hints, name) ?? fc.string({ unit: 'grapheme', minLength: 10 });
  }
}

/** Generates an object whose fields may be bad, such as a query. */
export function createObjectInput(description: SchemaDescription, hints: ValueHints) {
  return createTypedValue('', description, hints) as fc.Arbitrary<object>;
}

/** Generates input in the shape of a schema, in which any part may be replaced by a bad value. */
export function createInput(name: string, field: SchemaFieldDescription, hints: ValueHints) {
  const typedValue = createTypedValue(name, field as SchemaDescription, hints);
  return fc.oneof({ arbitrary: typedValue, weight: 6 }, anyEdgeValue);
}
