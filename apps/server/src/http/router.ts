import type { Endpoint, PathParams } from '@centrespot/domain/common/endpoint';
import { DomainError } from '@centrespot/domain/common/errors';
import { isUuid } from '@centrespot/domain/common/fields';
import { parseInput, type ValidationContext } from '@centrespot/domain/common/validation';
import type { Access } from '@centrespot/domain/users/abilities';
import { omitBy } from 'es-toolkit/object';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import type { Services, UseCaseContext } from '../services';
import type { Repositories } from '../store/store';
import { assertAccess, authenticateRequest, getCaller } from './authentication';
import { runIdempotently } from './idempotency';

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

/** The validated parts of a request. */
export interface RouteInput<Path extends string, Query, Body> {
  params: PathParams<Path>;
  query: Query;
  body: Body;
}

export interface HttpExchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

type AddRoute<Context, SerialisedResult = never> = <Path extends string, Query, Body, Result>(
  endpoint: Endpoint<Path, Query, Body, Result>,
  handler: (
    context: Context,
    input: RouteInput<Path, Query, Body>,
  ) => Promise<NoInfer<Result> | SerialisedResult>,
  options?: RouteShorthandOptions,
) => void;

/** Registers endpoints. Every route checks `endpoint.access` and validates its input. */
export interface Router {
  app: FastifyInstance;
  /** A read by a signed-in user, outside a transaction. */
  addQuery: AddRoute<UseCaseContext>;
  /** A write by a signed-in user, in one transaction. */
  addCommand: AddRoute<UseCaseContext>;
  /** A route that is public, streams, serialises its result, or manages its own transactions. */
  addRoute: AddRoute<HttpExchange, Buffer | string>;
}

function parseRequest<Path extends string, Query, Body>(
  endpoint: Endpoint<Path, Query, Body>,
  request: FastifyRequest,
  context: ValidationContext,
): RouteInput<Path, Query, Body> {
  const params = { ...(request.params as Record<string, string>) };
  if (params.id !== undefined) {
    params.id = params.id.toLowerCase();
    if (!isUuid(params.id)) throw new DomainError('not_found');
  }
  // Forms and scripts send `?since=` for a parameter that has no value.
  const query = omitBy(request.query as Record<string, unknown>, (value) => value === '');
  return {
    params: params as PathParams<Path>,
    query: (endpoint.query && parseInput(endpoint.query, query, context)) as Query,
    body: (endpoint.body && parseInput(endpoint.body, request.body ?? {}, context)) as Body,
  };
}

/**
 * The rate limiter runs between these hooks, so it also counts the requests that are refused.
 * Both precede body parsing, so the body of a refused request is never read.
 */
function createAccessHooks(services: Services, access: Access): RouteShorthandOptions {
  if (access === 'public') return {};
  return {
    onRequest: [(request) => authenticateRequest(services, request)],
    preParsing(request, _reply, _payload, done) {
      assertAccess(request, access);
      done();
    },
  };
}

export function createRouter(app: FastifyInstance, services: Services): Router {
  const validationContext = { country: services.settings.association.country };

  function createContext(request: FastifyRequest, store: Repositories): UseCaseContext {
    return { store, actor: getCaller(request).user, now: services.clock.getNow() };
  }

  const addRoute: Router['addRoute'] = (endpoint, handler, options = {}) => {
    const { method, path, access } = endpoint;
    app.route({
      ...options,
      ...createAccessHooks(services, access),
      method,
      url: path,
      config: { ...options.config, endpoint },
      handler: async (request, reply) => {
        reply.header('Cache-Control', 'no-store');
        return handler({ request, reply }, parseRequest(endpoint, request, validationContext));
      },
    });
  };

  const addQuery: Router['addQuery'] = (endpoint, handler, options) => {
    addRoute(
      endpoint,
      ({ request }, input) => handler(createContext(request, services.store), input),
      options,
    );
  };

  const addCommand: Router['addCommand'] = (endpoint, handler, options) => {
    addRoute(
      endpoint,
      ({ request }, input) =>
        services.store.runTransaction((transaction) => {
          const context = createContext(request, transaction);
          const key = request.headers['idempotency-key'];
          if (!endpoint.supportsIdempotencyKey || !key) return handler(context, input);
          return runIdempotently(context, String(key), [endpoint.path, input], () =>
            handler(context, input),
          );
        }),
      options,
    );
  };

  return { app, addRoute, addQuery, addCommand };
}
