import type { ErrorBody } from '@centrespot/domain/common/errors';
import { SECOND_MS } from '@centrespot/domain/common/time';
import { delay } from 'es-toolkit/promise';
import type { ServerConnection } from '../services';
import { ApiError, NetworkError } from './errors';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const RETRY_DELAYS_MS = [300, 900];

export interface HttpRequest<Result> {
  path: string;
  init: RequestInit;
  /** Whether sending the request twice has the same effect as sending it once. */
  isRetryable: boolean;
  timeoutMs?: number;
  readBody: (response: Response) => Promise<Result>;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

async function sendAttempt<Result>(
  connection: ServerConnection,
  request: HttpRequest<Result>,
  signal: AbortSignal,
): Promise<Result> {
  try {
    const response = await connection.fetch(connection.apiUrl + request.path, {
      ...request.init,
      signal,
    });
    if (response.ok) return await request.readBody(response);
    const body: unknown = await response.json();
    throw isErrorBody(body) ? new ApiError(response.status, body) : new NetworkError('unreachable');
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new NetworkError(signal.aborted ? 'timeout' : 'unreachable');
  }
}

export function isOutage(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && error.status === 503);
}

/** Sends `request`, with back-off if it is retryable. One timeout covers all attempts. */
export async function sendRequest<Result>(
  connection: ServerConnection,
  request: HttpRequest<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), request.timeoutMs ?? REQUEST_TIMEOUT_MS);
  try {
    for (const retryDelayMs of request.isRetryable ? RETRY_DELAYS_MS : []) {
      try {
        return await sendAttempt(connection, request, controller.signal);
      } catch (error) {
        if (!isOutage(error) || controller.signal.aborted) throw error;
        await delay(retryDelayMs);
      }
    }
    return await sendAttempt(connection, request, controller.signal);
  } finally {
    clearTimeout(timer);
  }
}
