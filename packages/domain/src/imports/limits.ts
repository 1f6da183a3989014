import { DomainError, type ValidationKey } from '../common/errors';

export const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;
export const MAX_COLUMN_COUNT = 500;
/** The number of non-empty rows in which the header is searched. */
export const MAX_PREAMBLE_ROW_COUNT = 25;

export function createSizeError(key: ValidationKey, max?: number): DomainError {
  return new DomainError('too_large', { fields: { file: { key, params: { max } } } });
}
