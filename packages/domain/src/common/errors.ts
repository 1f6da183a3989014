import type { CrewWarning } from '../eligibility/types';
import type { Catalog } from '../messages/en';

export type ErrorCode = keyof Catalog['errors'];
export type ValidationKey = keyof Catalog['validation'];

/** A validation failure as a catalog key, so that each side can translate it. */
export interface FieldError {
  key: ValidationKey;
  params?: Record<string, unknown>;
}

/** Field errors by path, such as `email` or `crew[0].refereeId`. */
export type FieldErrors = Record<string, FieldError>;

/** The JSON body of every response with a 4xx or 5xx status. */
export interface ErrorBody {
  code: ErrorCode;
  message: string;
  fields?: Record<string, string>;
  /** Every warning that the request did not override. */
  warnings?: CrewWarning[];
  /** The subset of `warnings` whose kind is `clash`. */
  clashes?: CrewWarning[];
}

/** A refusal that the caller can act on, as opposed to a defect or an outage. */
export class DomainError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: {
      fields?: FieldErrors;
      warnings?: CrewWarning[];
      retryAfterMs?: number;
    } = {},
  ) {
    super(`Request refused with code ${code}`);
    this.name = 'DomainError';
  }
}

export function createFieldError(
  path: string,
  key: ValidationKey,
  params?: FieldError['params'],
): DomainError {
  return new DomainError('invalid', { fields: { [path]: { key, params } } });
}

/** Returns the first record of a lookup, or throws `not_found` when it returned none. */
export function requireFirst<Value>(records: readonly Value[]): Value {
  const [record] = records;
  if (record === undefined) throw new DomainError('not_found');
  return record;
}
