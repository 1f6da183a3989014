import { isPlainObject } from 'es-toolkit/predicate';
import { ValidationError, type Schema } from 'yup';
import { validation } from '../messages/en/validation';
import { DomainError, type FieldError, type FieldErrors, type ValidationKey } from './errors';

export interface ValidationContext {
  /** ISO 3166 code of the country whose national phone number format is accepted. */
  country?: string;
}

export type ValidationResult<Value> =
  { isValid: true; value: Value } | { isValid: false; fields: FieldErrors };

/** The path under which an error of the whole input is reported. */
const ROOT_PATH = 'body';

const MAX_NESTING_DEPTH = 16;

/**
 * Finds the input on which yup throws instead of reporting an error: it prints a refused value
 * recursively, and it calls an object's own `toString` field when it casts.
 */
function findStructureError(value: unknown, depth = 1): FieldError | undefined {
  if (!Array.isArray(value) && !isPlainObject(value)) return undefined;
  if (depth > MAX_NESTING_DEPTH) return { key: 'tooDeep', params: { max: MAX_NESTING_DEPTH } };
  for (const [key, child] of Object.entries<unknown>(value)) {
    if (key === 'toString') return { key: 'invalidValue' };
    const error = findStructureError(child, depth + 1);
    if (error) return error;
  }
  return undefined;
}

function isValidationKey(message: string): message is ValidationKey {
  return message in validation;
}

/** Custom tests use a catalog key as their message; yup's built-in tests are mapped by type. */
function toFieldError(error: ValidationError): FieldError {
  // An empty field fails its format tests too, but the user has only left it out.
  if (error.params?.value === '') return { key: 'required' };
  if (isValidationKey(error.message)) {
    return { key: error.message, params: { min: error.params?.min, max: error.params?.max } };
  }
  const isMissing = ['required', 'optionality', 'nullable'].includes(error.type ?? '');
  return { key: isMissing ? 'required' : 'invalidValue' };
}

/** Casts and validates `input`, and reports the first error of each field. */
export function validateInput<Value>(
  schema: Schema<Value>,
  input: unknown,
  context: ValidationContext = {},
): ValidationResult<Value> {
  const structureError = findStructureError(input);
  if (structureError) return { isValid: false, fields: { [ROOT_PATH]: structureError } };
  try {
    const options = { abortEarly: false, disableStackTrace: true, context };
    return { isValid: true, value: schema.validateSync(input, options) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields: FieldErrors = {};
    for (const fieldError of error.inner) {
      fields[fieldError.path || ROOT_PATH] ??= toFieldError(fieldError);
    }
    return { isValid: false, fields };
  }
}

/** Returns the cast value of `input`, or throws `invalid` with an error per field. */
export function parseInput<Value>(
  schema: Schema<Value>,
  input: unknown,
  context: ValidationContext = {},
): Value {
  const result = validateInput(schema, input, context);
  if (!result.isValid) throw new DomainError('invalid', { fields: result.fields });
  return result.value;
}
