import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import sse from '@fastify/sse';
import { DomainError } from '@centrespot/domain/common/errors';
import { MINUTE_MS } from '@centrespot/domain/common/time';
import { HEARTBEAT_INTERVAL_MS } from '@centrespot/domain/notifications/endpoints';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { registerFeatureRoutes } from '../features/routes';
import { registerMetrics } from '../metrics/register-metrics';
import type { Services } from '../services';
import type { ServerSettings } from '../settings';
import { sendErrorResponse } from './error-response';
import { registerOpenApi } from './openapi';
import { createRouter } from './router';
import { registerSecurityHeaders } from './security-headers';
import { registerWebApp } from './web-app';

const MAX_JSON_BODY_BYTES = 256 * 1024;

async function registerCors(app: FastifyInstance, settings: ServerSettings): Promise<void> {
  if (settings.corsOrigins.length === 0) return;
  await app.register(cors, {
    origin: settings.corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Retry-After', 'Content-Disposition'],
  });
}

/** Accepts an empty body under the JSON content type, which Fastify's own parser refuses. */
function registerJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      void parseJson(request, body || '{}', done);
    },
  );
}

/** Logs the route pattern instead of the URL, which can hold a feed token or a search for a name. */
function registerRequestLog(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const fields = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      userId: request.caller?.user.id,
    };
    request.log.info(fields, 'request');
    done();
  });
}

export async function createHttpApp(services: Services): Promise<FastifyInstance> {
  const { settings } = services;
  const loggerInstance: FastifyBaseLogger = services.logger;
  const app = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: 2 * MINUTE_MS,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: sendErrorResponse,
  });
  app.decorate('defaultLanguage', settings.association.language);
  app.decorateRequest('caller', null);
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler((request, reply) =>
    sendErrorResponse(new DomainError('not_found'), request, reply),
  );
  registerJsonParser(app);
  registerRequestLog(app);

  registerSecurityHeaders(app, settings);
  await registerCors(app, settings);
  await app.register(rateLimit, {
    max: settings.rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    keyGenerator: (request) => request.caller?.session.id ?? request.ip,
    errorResponseBuilder: (_request, { ttl }) =>
      new DomainError('rate_limited', { retryAfterMs: ttl }),
  });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(sse, { heartbeatInterval: HEARTBEAT_INTERVAL_MS });
  await registerOpenApi(app, settings);

  registerMetrics(app, services);
  registerFeatureRoutes(createRouter(app, services), services);
  if (settings.webDirectory !== null) await registerWebApp(app, settings.webDirectory);
  return app;
}
