import { describe, expect, onTestFinished, vi } from 'vitest';
import { ApiClient } from '../../test/api-client';
import { openEventClient } from '../../test/event-client';
import { test as baseTest } from '../../test/fixtures';
import { deliverMail } from '../../test/mail';
import { startTestServer, testLogger } from '../../test/test-server';
import { openPostgresStore } from '../store/postgres/postgres-store';
import { StoreUnavailableError } from '../store/store';
import { deliveryLagHistogram } from './instruments';

const METRICS_TOKEN = 'a-long-random-metrics-token';

/** `scraper` calls a second server on the same database, which has a metrics token. */
const test = baseTest.extend<{ scraper: ApiClient }>({
  scraper: async ({ database }, provide) => {
    const store = await openPostgresStore(database.url, testLogger);
    const server = await startTestServer(store, { environment: { METRICS_TOKEN } });
    await provide(new ApiClient(server.url, METRICS_TOKEN));
    await server.close();
  },
});

async function scrapeMetrics(scraper: ApiClient) {
  return (await scraper.fetchPath('/metrics')).text();
}

describe('GET /metrics', () => {
  test('does not exist by default', async ({ server }) => {
    expect((await server.anonymousApi.fetchPath('/metrics')).status).toBe(404);
  });

  test("refuses any other token, an admin's included", async ({ department, scraper }) => {
    const api = new ApiClient(scraper.baseUrl, department.admin.api.token);

    expect((await api.fetchPath('/metrics')).status).toBe(401);
  });

  test('counts requests by route pattern', async ({ scraper }) => {
    await scraper.fetchPath('/calendar-feeds/secret/matches.ics');

    expect(await scrapeMetrics(scraper)).toContain(
      'centrespot_http_request_duration_seconds_count{method="GET",route="/calendar-feeds/:token/matches.ics",status="404"} 1',
    );
  });

  test('follows the number of open streams', async ({ department, scraper }) => {
    const client = await openEventClient(
      new ApiClient(scraper.baseUrl, department.admin.api.token),
    );
    expect(await scrapeMetrics(scraper)).toContain('centrespot_event_streams 1');

    client.close();

    await expect.poll(() => scrapeMetrics(scraper)).toContain('centrespot_event_streams 0');
  });

  test('still answers while the database is down', async ({ database }) => {
    const store = await openPostgresStore(database.url, testLogger);
    const server = await startTestServer(store, { environment: { METRICS_TOKEN } });
    onTestFinished(server.close);
    vi.spyOn(store.notifications, 'summarizeMailQueue').mockRejectedValue(
      new StoreUnavailableError(),
    );

    const text = await scrapeMetrics(new ApiClient(server.url, METRICS_TOKEN));

    expect(text).toContain('centrespot_database_up 0');
  });

  test('reports delayed mail', async ({ department, server, scraper }) => {
    await department.createReferee();
    server.mailer.failure = new Error('Timeout');
    await deliverMail(server);

    const text = await scrapeMetrics(scraper);

    expect(text).toContain('centrespot_mail_queue_size{state="delayed"} 1');
  });

  test('reports the delivery lag of mail', async ({ department, server, scraper }) => {
    deliveryLagHistogram.reset();
    await department.createReferee();

    await deliverMail(server, 7000);

    expect(await scrapeMetrics(scraper)).toContain(
      'centrespot_delivery_lag_seconds_sum{channel="mail"} 7',
    );
  });
});
