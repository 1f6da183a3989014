import type { ErrorBody, ErrorCode } from '@centrespot/domain/common/errors';
import type { Translate } from '@centrespot/domain/messages/translator';

/** The server answered with one of the API's error bodies. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(`Request failed with status ${status} and code ${body.code}`);
  }
}

/** No answer came from the API. A proxy's error page or a Wi-Fi portal counts as `unreachable`. */
export class NetworkError extends Error {
  constructor(readonly reason: 'timeout' | 'unreachable') {
    super(`Request failed with reason ${reason}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.body.code);
}

export function getErrorMessage(error: unknown, t: Translate): string {
  if (error instanceof NetworkError) return t(`common.states.${error.reason}`);
  if (!(error instanceof ApiError)) return t('errors.internal');
  const [fieldMessage] = Object.values(error.body.fields ?? {});
  // A newer server can send a code that this release has no message for.
  return fieldMessage ?? t(`errors.${error.body.code}`, { defaultValue: error.body.message });
}
