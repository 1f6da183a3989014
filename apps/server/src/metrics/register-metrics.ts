import { DomainError } from '@centrespot/domain/common/errors';
import { getDurationMs, SECOND_MS } from '@centrespot/domain/common/time';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { hashSha256 } from '../secrets';
import type { Services } from '../services';
import { StoreUnavailableError } from '../store/store';
import { deliveryLagHistogram, mailAttemptCounter, openStreamGauge } from './instruments';

function observeRequests(app: FastifyInstance, registry: Registry): void {
  const histogram = new Histogram({
    name: 'centrespot_http_request_duration_seconds',
    help: 'Duration of HTTP requests, by method, route pattern and status',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 5, 15],
    registers: [registry],
  });
  app.addHook('onResponse', (request, reply, done) => {
    // The pattern, unlike the URL, holds no feed token and has a bounded number of values.
    const route = request.routeOptions.url ?? 'unmatched';
    const labels = { method: request.method, route, status: reply.statusCode };
    histogram.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });
}

/** Returns the function that refreshes the gauges from the store. */
function createMailQueueCollector(
  { store, clock }: Services,
  registry: Registry,
): () => Promise<void> {
  const sizeGauge = new Gauge({
    name: 'centrespot_mail_queue_size',
    help: 'Notifications of all processes, by mail state: queued, delayed (part of queued) or failed',
    labelNames: ['state'],
    registers: [registry],
  });
  const ageGauge = new Gauge({
    name: 'centrespot_mail_queue_oldest_age_seconds',
    help: 'Age of the oldest notification whose mail is queued',
    registers: [registry],
  });
  const databaseGauge = new Gauge({
    name: 'centrespot_database_up',
    help: '1 if the database answered this scrape; at 0 the mail queue gauges are stale',
    registers: [registry],
  });
  return async () => {
    try {
      const summary = await store.notifications.summarizeMailQueue();
      const now = clock.getNow();
      sizeGauge.set({ state: 'queued' }, summary.queuedCount);
      sizeGauge.set({ state: 'delayed' }, summary.delayedCount);
      sizeGauge.set({ state: 'failed' }, summary.failedCount);
      ageGauge.set(getDurationMs(summary.oldestQueuedAt ?? now, now) / SECOND_MS);
      databaseGauge.set(1);
    } catch (error) {
      if (!(error instanceof StoreUnavailableError)) throw error;
      databaseGauge.set(0);
    }
  };
}

/** Serves `GET /metrics` to the holder of `metricsToken`. Without one, requests are not measured. */
export function registerMetrics(app: FastifyInstance, services: Services): void {
  const { metricsToken } = services.settings;
  if (metricsToken === null) return;

  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registry.registerMetric(deliveryLagHistogram);
  registry.registerMetric(mailAttemptCounter);
  registry.registerMetric(openStreamGauge);
  observeRequests(app, registry);
  const collectMailQueue = createMailQueueCollector(services, registry);

  // Hashes are compared, so that the time of the comparison reveals nothing about the token.
  const expectedHash = hashSha256(`Bearer ${metricsToken}`);
  app.get('/metrics', async (request, reply) => {
    if (hashSha256(request.headers.authorization ?? '') !== expectedHash) {
      throw new DomainError('unauthorized');
    }
    await collectMailQueue();
    reply.type(registry.contentType).header('Cache-Control', 'no-store');
    return registry.metrics();
  });
}
