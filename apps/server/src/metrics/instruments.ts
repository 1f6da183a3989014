import { getDurationMs, SECOND_MS, type Timestamp } from '@centrespot/domain/common/time';
import { Counter, Gauge, Histogram } from 'prom-client';

// These count per process, whether or not `registerMetrics` exposes them.

export const openStreamGauge = new Gauge({
  name: 'centrespot_event_streams',
  help: 'Open event streams',
  registers: [],
});

export const mailAttemptCounter = new Counter({
  name: 'centrespot_mail_attempts_total',
  help: 'Messages handed to the SMTP relay, by outcome: sent, deferred or refused',
  labelNames: ['outcome'],
  registers: [],
});

export const deliveryLagHistogram = new Histogram({
  name: 'centrespot_delivery_lag_seconds',
  help: 'Time from the creation of a notification to its delivery, by channel: stream or mail',
  labelNames: ['channel'],
  buckets: [0.01, 0.05, 0.25, 1, 5, 10, 30, 60, 300, 1800],
  registers: [],
});

export function observeDeliveryLag(
  channel: 'stream' | 'mail',
  records: readonly { createdAt: Timestamp }[],
  now: Timestamp,
): void {
  const histogram = deliveryLagHistogram.labels(channel);
  for (const { createdAt } of records) histogram.observe(getDurationMs(createdAt, now) / SECOND_MS);
}
