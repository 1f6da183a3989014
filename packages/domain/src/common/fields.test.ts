import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { boolean, type Schema } from 'yup';
import {
  allowBlank,
  createEnumField,
  createIntegerField,
  createLineField,
  createListField,
  createNumberField,
  createObjectSchema,
  createPatchSchema,
  createSetField,
  createTextField,
  idField,
  stringField,
  timestampField,
} from './fields';
import { parseInput, validateInput } from './validation';

function castField(field: Schema, input: unknown) {
  return parseInput(createObjectSchema({ field }), { field: input }).field;
}

function getErrorKey(field: Schema, input: unknown) {
  const result = validateInput(createObjectSchema({ field }), { field: input });
  return result.isValid ? undefined : Object.values(result.fields)[0]?.key;
}

describe('text', () => {
  test.for([
    { input: ' ab ', key: 'tooShort' },
    { input: 'abc', key: undefined },
    { input: '  ⚽🟥🟨🟥🟨  ', key: undefined },
    { input: 'abcdef', key: 'tooLong' },
  ])('of 3 to 5 characters gives $key for $input', ({ input, key }) => {
    expect(getErrorKey(createTextField(5, 3), input)).toBe(key);
  });

  test.for([[12], [true], [['a']], [{}]])('refuses %j instead of casting it', ([input]) => {
    expect(getErrorKey(stringField, input)).toBe('invalidValue');
  });

  test.for(['a\0b', 'a\ud83d'])('refuses %j, which PostgreSQL cannot store', (input) => {
    expect(getErrorKey(stringField, input)).toBe('invalidCharacters');
  });

  test('on one line has its line breaks replaced by a space', () => {
    expect(castField(createLineField(40), 'Harwick\r\nTown\t')).toBe('Harwick Town');
  });

  test('that may be blank becomes null', () => {
    expect(castField(allowBlank(createLineField(40)), '  ')).toBeNull();
  });
});

describe('a number', () => {
  test.for([
    [' 53,4 ', 53.4],
    ['−2.9', -2.9],
    [90, 90],
    [-90, -90],
  ])('is read from %j', ([input, expected]) => {
    expect(castField(createNumberField(-90, 90), input)).toBe(expected);
  });

  test.for([
    { input: '12abc', key: 'invalidNumber' },
    { input: '0x10', key: 'invalidNumber' },
    { input: [5], key: 'invalidNumber' },
    { input: 1.5, key: 'invalidInteger' },
    { input: 91, key: 'outOfRange' },
    { input: '', key: 'required' },
  ])('gives $key for $input', ({ input, key }) => {
    expect(getErrorKey(createIntegerField(0, 90).required(), input)).toBe(key);
  });
});

describe('a timestamp', () => {
  test.for([
    ['2030-12-31T23:30-05:00', '2031-01-01T04:30:00.000Z'],
    ['2028-02-29T15:00:00Z', '2028-02-29T15:00:00.000Z'],
    ['2030-05-01T15:00:00.250000+00:00', '2030-05-01T15:00:00.250Z'],
  ])('%s becomes %s', ([input, expected]) => {
    expect(castField(timestampField, input)).toBe(expected);
  });

  test.for([
    '2030-02-31T15:00:00Z',
    '2030-02-29T15:00:00Z',
    '2030-05-01T25:00:00Z',
    '2030-05-01T15:60:00Z',
    '2030-05-01T15:00:00',
    '2030-05-01',
    '+275760-09-13T00:00:00Z',
  ])('%s is refused', (input) => {
    expect(getErrorKey(timestampField, input)).toBe('invalidTimestamp');
  });

  test('that the server wrote is read back unchanged', () => {
    const anyDate = fc.date({ min: new Date('2000'), max: new Date('2100'), noInvalidDate: true });
    const property = fc.property(anyDate, (date) => {
      expect(castField(timestampField, date.toISOString())).toBe(date.toISOString());
    });
    fc.assert(property, { seed: 3 });
  });
});

describe('an id', () => {
  test('may be a UUID of version 7, in either case', () => {
    const id = '01890a5d-ac96-774b-bcce-b302099a8057';

    expect(castField(idField, id.toUpperCase())).toBe(id);
  });

  test('is refused unless it is a UUID', () => {
    expect(getErrorKey(idField, '42')).toBe('invalidValue');
  });
});

describe('a list', () => {
  test('is refused above its maximum length', () => {
    expect(getErrorKey(createListField(stringField, 2), ['a', 'b'])).toBeUndefined();
    expect(getErrorKey(createListField(stringField, 2), ['a', 'b', 'c'])).toBe('tooMany');
  });

  test('of distinct items keeps an item that follows many repeats', () => {
    expect(castField(createSetField(stringField, 2), ['a', 'a', 'a', 'b'])).toEqual(['a', 'b']);
  });

  test('of distinct items is refused, not truncated, when too many remain', () => {
    expect(getErrorKey(createSetField(stringField, 2), ['a', 'a', 'b', 'c'])).toBe('tooMany');
  });
});

describe('an object', () => {
  const schema = createPatchSchema({
    name: createLineField(10).required(),
    season: createIntegerField(1900, 2200),
    active: boolean(),
    ids: createListField(idField.required(), 3),
  });

  test.for([
    ['an id', idField],
    ['a timestamp', timestampField],
    ['a choice', createEnumField(['main'])],
  ] as const)('reports %s that was left empty as required', ([, field]) => {
    expect(getErrorKey(field.required(), '')).toBe('required');
  });

  test('drops unknown keys, also one named constructor', () => {
    expect(parseInput(schema, { name: 'Cup', constructor: 1, role: 'admin' })).toEqual({
      name: 'Cup',
    });
  });

  test('as a patch may omit a required field', () => {
    expect(parseInput(schema, {})).toEqual({});
  });

  test.for([' ', null])('as a patch may not set a required field to %j', (name) => {
    expect(validateInput(schema, { name })).toMatchObject({
      fields: { name: { key: 'required' } },
    });
  });

  test.for(['name', 'season', 'active'])('is refused when %s has a key named toString', (key) => {
    expect(validateInput(schema, { [key]: { toString: 1 } }).isValid).toBe(false);
  });

  test('is validated without an exception whatever JSON its fields hold', () => {
    const anyBody = fc.dictionary(fc.constantFrom(...Object.keys(schema.fields)), fc.jsonValue());
    const property = fc.property(fc.oneof(anyBody, fc.jsonValue()), (input) => {
      expect(() => validateInput(schema, input)).not.toThrow();
    });
    fc.assert(property, { seed: 4, numRuns: 300 });
  });
});
