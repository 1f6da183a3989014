import type { Endpoint } from '@centrespot/domain/common/endpoint';
import type { ErrorBody } from '@centrespot/domain/common/errors';

interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Record<string, string>;
  body: unknown;
}

type Responder = (
  request: RecordedRequest,
  signal?: AbortSignal | null,
) => Response | Promise<Response>;

function matchesEndpoint(request: RecordedRequest, endpoint: Endpoint) {
  const pathPattern = new RegExp(`^${endpoint.path.replace(/:\w+/g, '[^/]+')}$`);
  return request.method === endpoint.method && pathPattern.test(request.path);
}

/** Answers the app's requests with what a test has set up. The latest setup of an endpoint wins. */
export class FakeServer {
  isReachable = true;
  private readonly requests: RecordedRequest[] = [];
  private readonly routes: { endpoint: Endpoint; respond: Responder }[] = [];

  readonly fetch = async (url: string, init: RequestInit) => {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const { pathname, searchParams } = new URL(url);
    const request = {
      method: init.method ?? 'GET',
      path: pathname,
      query: Object.fromEntries(searchParams),
      headers: init.headers as Record<string, string>,
      body: typeof init.body === 'string' ? JSON.parse(init.body) : init.body,
    };
    this.requests.push(request);
    const route = this.routes.findLast(({ endpoint }) => matchesEndpoint(request, endpoint));
    if (route) return route.respond(request, init.signal);
    return Response.json(
      { code: 'not_found', message: `No response for ${pathname}` },
      { status: 404 },
    );
  };

  setResponder(endpoint: Endpoint, respond: Responder) {
    this.routes.push({ endpoint, respond });
  }

  setResult<Result>(endpoint: Endpoint<string, unknown, unknown, Result>, result: NoInfer<Result>) {
    this.setResponder(endpoint, () => Response.json(result));
  }

  setError(endpoint: Endpoint, status: number, body: Omit<ErrorBody, 'message'>) {
    this.setResponder(endpoint, () => Response.json({ message: body.code, ...body }, { status }));
  }

  /** Leaves each request to `endpoint` unanswered until the app aborts it. */
  setUnresponsive(endpoint: Endpoint) {
    this.setResponder(
      endpoint,
      (_request, signal) =>
        new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
    );
  }

  listRequests(endpoint: Endpoint) {
    return this.requests.filter((request) => matchesEndpoint(request, endpoint));
  }
}
