import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, vi } from 'vitest';
import { ApiClient } from '../../test/api-client';
import { test as baseTest } from '../../test/fixtures';
import type { TestServer } from '../../test/test-server';
import { createLogger } from '../logger';
import { StoreUnavailableError } from '../store/store';

const test = baseTest.extend<{ webServer: TestServer }>({
  webServer: async ({ startPeerServer }, provide) => {
    const webDirectory = await mkdtemp(join(tmpdir(), 'centrespot-web-'));
    await writeFile(join(webDirectory, 'index.html'), '<title>Centrespot</title>');
    await writeFile(join(webDirectory, 'app.js'), 'original');
    await writeFile(join(webDirectory, 'app.js.gz'), gzipSync('compressed copy'));
    await provide(await startPeerServer({ webDirectory }));
    await rm(webDirectory, { recursive: true });
  },
});

describe('a store outage', () => {
  const outage = new StoreUnavailableError('connection refused');
  const silentLogger = createLogger('silent');

  test('fails the health check', async ({ startPeerServer }) => {
    const { anonymousApi, store } = await startPeerServer({ logger: silentLogger });
    vi.spyOn(store, 'checkHealth').mockRejectedValueOnce(outage);

    expect((await anonymousApi.fetchPath('/health')).status).toBe(503);
    expect((await anonymousApi.fetchPath('/health')).status).toBe(200);
  });

  test('is not a 401, which would sign a device out', async ({ department, startPeerServer }) => {
    const { url, store } = await startPeerServer({ logger: silentLogger });
    vi.spyOn(store.sessions, 'findCaller').mockRejectedValue(outage);

    const response = await new ApiClient(url, department.admin.api.token).fetchPath('/sync');

    expect(response.status).toBe(503);
  });
});

test('an unknown route answers with the error body', async ({ server }) => {
  const response = await server.anonymousApi.fetchPath('/unknown');

  expect(await response.json()).toEqual({ code: 'not_found', message: 'We could not find that' });
});

test.for([
  { origin: 'https://portal.example.org', expected: 'https://portal.example.org' },
  { origin: 'https://other.example.org', expected: null },
])(
  'a preflight from $origin allows the origin $expected',
  async ({ origin, expected }, { startPeerServer }) => {
    const { anonymousApi } = await startPeerServer({
      environment: { CORS_ORIGINS: 'https://portal.example.org' },
    });

    const { headers } = await anonymousApi.fetchPath('/users/me', {
      method: 'OPTIONS',
      headers: { Origin: origin, 'Access-Control-Request-Method': 'PATCH' },
    });

    expect(headers.get('Access-Control-Allow-Origin')).toBe(expected);
    expect(headers.get('Access-Control-Allow-Methods')).toContain('PATCH');
  },
);

test.for(['/health', '/sync', '/unknown'])(
  'a browser may not run the response of %s',
  async (path, { server }) => {
    const { headers } = await server.anonymousApi.fetchPath(path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'x-content-type-options': 'nosniff',
    });
  },
);

test.for([
  { publicUrl: 'https://referees.example.org', expected: 'max-age=31536000' },
  { publicUrl: 'http://referees.example.org', expected: null },
])(
  'a server at $publicUrl sends Strict-Transport-Security: $expected',
  async ({ publicUrl, expected }, { startPeerServer }) => {
    const { anonymousApi } = await startPeerServer({ environment: { PUBLIC_URL: publicUrl } });

    const { headers } = await anonymousApi.fetchPath('/health');

    expect(headers.get('Strict-Transport-Security')).toBe(expected);
  },
);

describe('the web app', () => {
  test.for(['/', '/app', '/app/assignments/42'])('is served at %s', async (path, { webServer }) => {
    const response = await webServer.anonymousApi.fetchPath(path);

    expect(await response.text()).toBe('<title>Centrespot</title>');
  });

  test.for([
    { encoding: 'br, gzip', expected: 'compressed copy' },
    { encoding: 'identity', expected: 'original' },
  ])(
    'sends the $expected to a client that accepts $encoding',
    async ({ encoding, expected }, { webServer }) => {
      const headers = { 'Accept-Encoding': encoding };

      const response = await webServer.anonymousApi.fetchPath('/app/app.js', { headers });

      expect(await response.text()).toBe(expected);
    },
  );

  test('has a content security policy that admits no outside host or inline script', async ({
    webServer,
  }) => {
    const { headers } = await webServer.anonymousApi.fetchPath('/app/');

    expect(headers.get('Content-Security-Policy')?.split(';')).toEqual([
      "default-src 'self'",
      "style-src 'self' 'unsafe-inline'",
      "img-src 'self' data:",
      "object-src 'none'",
      "base-uri 'none'",
      "form-action 'self'",
      "frame-ancestors 'none'",
    ]);
  });

  test.for([
    '/app/missing.js',
    '/app/assets/',
    '/app/..%2fsecret.txt',
    '/app/%00.js',
    '/app/100%25.js',
    '/app/index.html/child.js',
    `/app/${'x'.repeat(300)}.js`,
  ])('refuses %s', async (path, { webServer }) => {
    const response = await webServer.anonymousApi.fetchPath(path);

    expect(response.status).toBeOneOf([400, 404]);
  });
});
