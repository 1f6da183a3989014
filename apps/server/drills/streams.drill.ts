import { get, type IncomingMessage } from 'node:http';
import { alertEndpoints } from '@centrespot/domain/alerts/endpoints';
import { retry } from 'es-toolkit/function';
import { expect } from 'vitest';
import type { ApiClient } from '../test/api-client';
import { test } from '../test/drill-fixtures';

const STREAM_COUNT = 5000;
const MAX_RESIDENT_BYTES = 500 * 1024 * 1024;

/** Resolves to a response that nothing reads yet. */
function requestStream({ baseUrl, token }: ApiClient) {
  return new Promise<IncomingMessage>((resolve, reject) => {
    const headers = { Authorization: `Bearer ${token}` };
    get(`${baseUrl}/events`, { headers, agent: false }, (response) => {
      if (response.statusCode === 200) return resolve(response);
      response.resume();
      reject(new Error(`GET /events returned status ${response.statusCode}`));
    }).on('error', reject);
  });
}

/** Retries as the app does, since a burst can overflow the kernel's accept queue. */
async function openStream(api: ApiClient) {
  const response = await retry(() => requestStream(api), { retries: 5, delay: 1000 });
  const stream = { text: '', close: () => response.destroy() };
  response.setEncoding('utf8').on('data', (chunk) => (stream.text += chunk));
  return stream;
}

test('5,000 streams reconnect at once and catch up, in bounded memory', async ({
  department,
  insertReferees,
  server,
  annotate,
}) => {
  const referees = await insertReferees(STREAM_COUNT);

  for (const title of ['First alert', 'Second alert', 'Third alert']) {
    await department.admin.api.call(alertEndpoints.sendAlert, { body: { title, body: 'Missed.' } });
    const streams = await Promise.all(referees.map(({ api }) => openStream(api)));

    await expect
      .poll(() => streams.filter(({ text }) => text.includes(title)).length)
      .toBe(STREAM_COUNT);
    const residentBytes = await server.readMetric('process_resident_memory_bytes');
    await annotate(`${Math.round(residentBytes / 1024 ** 2)} MB resident`);
    expect(residentBytes).toBeLessThan(MAX_RESIDENT_BYTES);

    for (const stream of streams) stream.close();
    await expect.poll(() => server.readMetric('centrespot_event_streams')).toBe(0);
  }
});

test('a client that never reads is disconnected', async ({
  department,
  insertReferees,
  server,
}) => {
  const [referee] = await insertReferees(1);
  const unreadResponse = await requestStream(referee.api);
  const countStreams = () => server.readMetric('centrespot_event_streams');
  expect(await countStreams()).toBe(1);

  // The kernel's socket buffers take several megabytes before the server has to queue anything.
  const body = { title: 'Four kilobytes', body: '🏟'.repeat(1000) };
  for (let alertCount = 1; alertCount <= 5000; alertCount += 1) {
    await department.admin.api.call(alertEndpoints.sendAlert, { body });
    if (alertCount % 100 === 0 && (await countStreams()) === 0) break;
  }

  expect(await countStreams()).toBe(0);
  unreadResponse.destroy();
});
