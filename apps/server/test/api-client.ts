import {
  buildRequestPath,
  type Endpoint,
  type EndpointInput,
} from '@centrespot/domain/common/endpoint';
import type { ErrorBody } from '@centrespot/domain/common/errors';

type Input<Path extends string, Query, Body> = EndpointInput<Path, Query, Body> & {
  headers?: Record<string, string>;
};

/** Calls a running server over HTTP, as the holder of `token`. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  /** Sends any request, for tests of files, headers and malformed input. */
  fetchPath(path: string, init: RequestInit & { headers?: Record<string, string> } = {}) {
    const authorization = this.token && { Authorization: `Bearer ${this.token}` };
    return fetch(this.baseUrl + path, { ...init, headers: { ...authorization, ...init.headers } });
  }

  /** Returns the response whatever its status. */
  async request<Path extends string, Query, Body, Result>(
    endpoint: Endpoint<Path, Query, Body, Result>,
    input?: NoInfer<Input<Path, Query, Body>>,
  ) {
    const path = buildRequestPath(endpoint.path, input?.params, input?.query ?? {});
    const response = await this.fetchPath(path, {
      method: endpoint.method,
      headers: { 'Content-Type': 'application/json', ...input?.headers },
      body: JSON.stringify(input?.body),
    });
    const body = (await response.json()) as Result & ErrorBody;
    return { status: response.status, headers: response.headers, body };
  }

  /** Returns the response body, and throws unless the status is 200. */
  async call<Path extends string, Query, Body, Result>(
    endpoint: Endpoint<Path, Query, Body, Result>,
    input?: NoInfer<Input<Path, Query, Body>>,
  ): Promise<Result> {
    const { status, body } = await this.request(endpoint, input);
    if (status === 200) return body;
    throw new Error(
      `${endpoint.method} ${endpoint.path} returned status ${status}: ${JSON.stringify(body)}`,
    );
  }
}
