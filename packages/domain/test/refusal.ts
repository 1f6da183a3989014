import { DomainError } from '../src/common/errors';

/** Returns the code and details of the `DomainError` that `rule` throws. */
export function catchRefusal(rule: () => unknown) {
  try {
    rule();
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    return { code: error.code, ...error.details };
  }
  throw new Error('Expected rule to throw a DomainError');
}
