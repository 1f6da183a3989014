import {
  DomainError,
  createFieldError,
  type ErrorBody,
  type ErrorCode,
} from '@centrespot/domain/common/errors';
import { SECOND_MS } from '@centrespot/domain/common/time';
import { getTranslator, translateFieldErrors } from '@centrespot/domain/messages/translator';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { StoreUnavailableError } from '../store/store';
import { getRequestLanguage } from './request-language';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid: 400,
  unauthorized: 401,
  wrong_code: 401,
  not_registered: 403,
  forbidden: 403,
  not_found: 404,
  no_longer_active: 409,
  already_accepted: 409,
  clash: 409,
  ineligible: 409,
  slot_taken: 409,
  match_changed: 409,
  match_closed: 409,
  match_not_played: 409,
  duplicate: 409,
  last_admin: 409,
  user_anonymised: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

function toDomainError(error: Error): DomainError {
  if (error instanceof DomainError) return error;
  if (error instanceof StoreUnavailableError) {
    return new DomainError('unavailable', { retryAfterMs: SECOND_MS });
  }
  const { statusCode = 500, code } = error as Partial<FastifyError>;
  if (statusCode >= 500) return new DomainError('internal');
  if (statusCode === 413) return new DomainError('too_large');
  const isBodyError = code?.startsWith('FST_ERR_CTP');
  return isBodyError
    ? createFieldError('body', 'invalidJson')
    : createFieldError('request', 'invalidValue');
}

/** The one place where an error becomes an HTTP response. */
export function sendErrorResponse(
  error: Error,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, details } = toDomainError(error);
  const status = STATUS_BY_CODE[code];
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (status === 401) reply.header('WWW-Authenticate', 'Bearer');
  if (details.retryAfterMs !== undefined) {
    reply.header('Retry-After', Math.ceil(details.retryAfterMs / SECOND_MS));
  }

  const t = getTranslator(getRequestLanguage(request));
  const body: ErrorBody = {
    code,
    message: t(`errors.${code}`),
    fields: details.fields && translateFieldErrors(details.fields, t),
    warnings: details.warnings,
    clashes: details.warnings?.filter(({ kind }) => kind === 'clash'),
  };
  void reply.status(status).type('application/json').send(body);
}
