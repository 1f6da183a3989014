import type { Schema } from 'yup';
import type { Access } from '../users/abilities';

/** Carries a type through inference. It has no value at run time. */
export interface TypeMarker<Value> {
  readonly type?: Value;
}

/** The contract of one HTTP route, from which the server, the app and OpenAPI are all typed. */
export interface Endpoint<
  Path extends string = string,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A parameter named `id` is a UUID. */
  path: Path;
  access: Access;
  summary: string;
  query?: Schema<Query>;
  body?: Schema<Body>;
  response: TypeMarker<Result>;
  /** For OpenAPI: the media type of a request body that is not JSON. */
  requestMediaType?: string;
  /** For OpenAPI: the media type of a response that is not JSON. */
  responseMediaType?: string;
  /** A request repeated with the same `Idempotency-Key` header returns the first response. */
  supportsIdempotencyKey?: boolean;
}

type PathParamName<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | PathParamName<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

/** `PathParams<'/matches/:id/crew'>` is `{ id: string }`. */
export type PathParams<Path extends string> = Record<PathParamName<Path>, string>;

export type EmptyResponse = Record<string, never>;

export function declareType<Value>(): TypeMarker<Value> {
  return {};
}

export function defineEndpoint<Path extends string, Result, Query = undefined, Body = undefined>(
  endpoint: Endpoint<Path, Query, Body, Result>,
): Endpoint<Path, Query, Body, Result> {
  return endpoint;
}

/** What a client passes to call an endpoint. A part that the endpoint lacks is omitted. */
export type EndpointInput<Path extends string, Query, Body> = { query?: Query } & ([
  PathParamName<Path>,
] extends [never]
  ? { params?: undefined }
  : { params: PathParams<Path> }) &
  (undefined extends Body ? { body?: undefined } : { body: Body });

/** Substitutes `params` into `path` and appends the defined fields of `query`. */
export function buildRequestPath(
  path: string,
  params: Record<string, string> = {},
  query: object = {},
): string {
  const pathname = path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const queryString = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`)
    .join('&');
  return queryString === '' ? pathname : `${pathname}?${queryString}`;
}
