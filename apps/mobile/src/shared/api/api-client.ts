import {
  buildRequestPath,
  type Endpoint,
  type EndpointInput,
} from '@centrespot/domain/common/endpoint';
import { getCurrentLanguage } from '../i18n/i18n';
import type { DeviceFile, ServerConnection } from '../services';
import { hasErrorCode } from './errors';
import { isOutage, sendRequest } from './http';

export interface CallOptions {
  idempotencyKey?: string;
  /** The page to read from a paged endpoint. */
  cursor?: string;
  /** For uploads and downloads, which can take longer than the default. */
  timeoutMs?: number;
  /** Sent as `application/octet-stream` instead of a JSON body. */
  bytes?: Uint8Array<ArrayBuffer>;
}

export interface ApiClient {
  call<Path extends string, Query, Body, Result>(
    endpoint: Endpoint<Path, Query, Body, Result>,
    input: NoInfer<EndpointInput<Path, Query, Body>>,
    options?: CallOptions,
  ): Promise<Result>;
  /** Calls an endpoint that answers with an attachment. */
  downloadFile<Path extends string, Query, Body>(
    endpoint: Endpoint<Path, Query, Body>,
    input: NoInfer<EndpointInput<Path, Query, Body>>,
    options?: CallOptions,
  ): Promise<DeviceFile>;
}

interface ApiClientHooks {
  getToken: () => string | null;
  onTokenRejected?: (token: string | null) => void;
  onReachabilityChange?: (isReachable: boolean) => void;
}

interface UntypedInput {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

function buildRequestInit(
  endpoint: Endpoint,
  body: unknown,
  token: string | null,
  options: CallOptions,
): RequestInit {
  const headers: Record<string, string> = { 'Accept-Language': getCurrentLanguage() };
  if (token !== null) headers.Authorization = `Bearer ${token}`;
  if (options.idempotencyKey) headers['Idempotency-Key'] = options.idempotencyKey;
  if (endpoint.method === 'GET') return { method: 'GET', headers };
  headers['Content-Type'] = options.bytes ? 'application/octet-stream' : 'application/json';
  return { method: endpoint.method, headers, body: options.bytes ?? JSON.stringify(body ?? {}) };
}

async function readAttachment(response: Response): Promise<DeviceFile> {
  const name = /filename="([^"]+)"/.exec(response.headers.get('Content-Disposition') ?? '')?.[1];
  const mimeType = response.headers.get('Content-Type')?.split(';')[0];
  if (!name || !mimeType)
    throw new Error('Response lacks a Content-Disposition filename or a Content-Type');
  return { name, mimeType, bytes: new Uint8Array(await response.arrayBuffer()) };
}

export function createApiClient(connection: ServerConnection, hooks: ApiClientHooks): ApiClient {
  async function callEndpoint<Result>(
    endpoint: Endpoint,
    input: UntypedInput,
    options: CallOptions,
    readBody: (response: Response) => Promise<Result>,
  ): Promise<Result> {
    const token = hooks.getToken();
    try {
      const result = await sendRequest(connection, {
        path: buildRequestPath(endpoint.path, input.params, {
          cursor: options.cursor,
          ...(input.query ?? {}),
        }),
        init: buildRequestInit(endpoint, input.body, token, options),
        isRetryable: endpoint.method === 'GET' || options.idempotencyKey !== undefined,
        timeoutMs: options.timeoutMs,
        readBody,
      });
      hooks.onReachabilityChange?.(true);
      return result;
    } catch (error) {
      hooks.onReachabilityChange?.(!isOutage(error));
      if (hasErrorCode(error, 'unauthorized')) hooks.onTokenRejected?.(token);
      throw error;
    }
  }

  return {
    call: (endpoint, input, options = {}) =>
      callEndpoint(endpoint, input, options, (response) => response.json()),
    downloadFile: (endpoint, input, options = {}) =>
      callEndpoint(endpoint, input, options, readAttachment),
  };
}
